import path from 'node:path';

import { type Page, test } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';

/** Longer than the app's transitions and a thumbnail's load. */
const SETTLE_DELAY_MS = 700;

const HIDE_NOTIFICATIONS_STYLE =
  '[data-testid=notification-banner] { display: none }';

/** Writes `screenshots/{viewport}/{name}.png`. */
export const captureScreen = async (
  page: Page,
  name: string,
  { showNotifications = false } = {},
): Promise<void> => {
  await page.waitForTimeout(SETTLE_DELAY_MS);
  await page.screenshot({
    style: showNotifications ? undefined : HIDE_NOTIFICATIONS_STYLE,
    path: path.join(
      PROJECT_DIRECTORY,
      'screenshots',
      test.info().project.name,
      `${name}.png`,
    ),
  });
};

export { openTab } from '../support';
