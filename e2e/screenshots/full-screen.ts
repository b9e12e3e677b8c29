import type { Page } from '@playwright/test';

import { captureScreen } from './capture';

/** Enters full screen and turns the viewport, as a phone would; then undoes both. */
export const captureFullScreen = async (
  page: Page,
  name: string,
): Promise<void> => {
  const portrait = page.viewportSize()!;
  await page.getByRole('button', { name: 'Full screen' }).click();
  await page.setViewportSize({
    width: portrait.height,
    height: portrait.width,
  });
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Exit full screen' }).click();
  await page.setViewportSize(portrait);
};
