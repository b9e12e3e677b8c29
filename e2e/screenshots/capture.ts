import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';

/** Longer than the app's transitions and a thumbnail's load. */
const SETTLE_DELAY_MS = 700;

/** Writes `screenshots/{viewport}/{name}.png`. */
export const captureScreen = async (
  page: Page,
  name: string,
): Promise<void> => {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    path: path.join(
      PROJECT_DIRECTORY,
      'screenshots',
      test.info().project.name,
      `${name}.png`,
    ),
  });
};

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();
