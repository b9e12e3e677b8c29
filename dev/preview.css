/*
 * A phone keeps the layout of a covered screen. The browser's stack navigator removes it,
 * so that a list there would measure rows of no height, mount them all and lose its position.
 */
[aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
