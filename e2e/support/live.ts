import { expect, type Locator, type Page } from '@playwright/test';

import { getVisibleText } from './app';

export const getLiveBadge = (page: Page): Locator =>
  getVisibleText(page, 'LIVE');

/** Opens the live view from Home, and returns once it plays. */
export const openLiveView = async (page: Page): Promise<void> => {
  await page.getByRole('button', { name: 'Watch live' }).click();
  await expect(getLiveBadge(page)).toBeVisible();
};

export const closeLiveView = (page: Page): Promise<void> =>
  page.getByRole('button', { name: 'Close live view' }).click();
