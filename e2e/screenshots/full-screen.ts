import type { Page } from '@playwright/test';

import { captureScreen } from './capture';

/** Captures full screen upright, and turned as a phone would turn it; then leaves it. */
export const captureFullScreen = async (
  page: Page,
  name: string,
): Promise<void> => {
  const portrait = page.viewportSize()!;
  await page.getByRole('button', { name: 'Full screen' }).click();
  await captureScreen(page, `${name}-upright`);
  await page.setViewportSize({
    width: portrait.height,
    height: portrait.width,
  });
  await captureScreen(page, name);
  await page.getByRole('button', { name: 'Exit full screen' }).click();
  await page.setViewportSize(portrait);
};
