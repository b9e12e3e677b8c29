import { create } from 'zustand';

/** Counts the taps that have put other controls under the finger. */
export const useDoubleTapStore = create(() => ({ replacementCount: 0 }));

/** Call it when a tap replaces the controls, so that the second half of a double tap presses none of the new ones. */
export const ignoreSecondTap = (): void =>
  useDoubleTapStore.setState(({ replacementCount }) => ({
    replacementCount: replacementCount + 1,
  }));
