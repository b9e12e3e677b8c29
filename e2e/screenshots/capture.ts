import path from 'node:path';

import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page, test } from '@playwright/test';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import { applySafeArea } from './safe-area';

/** Longer than the app's transitions and a thumbnail's load. */
const SETTLE_DELAY_MS = 700;

const HIDE_NOTIFICATIONS_STYLE =
  '[data-testid=notification-banner] { display: none }';

/** Returns one line per element that axe finds seriously or critically inaccessible. */
const findSeriousViolations = async (page: Page): Promise<string[]> => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        ({ html, failureSummary }) => `${id}: ${html} ${failureSummary}`,
      ),
    );
};

/** Writes `screenshots/{viewport}/{name}.png`, and checks the screen with axe. */
export const captureScreen = async (
  page: Page,
  name: string,
  { showNotifications = false } = {},
): Promise<void> => {
  await applySafeArea(page);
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
  expect
    .soft(await findSeriousViolations(page), `axe violations in ${name}`)
    .toEqual([]);
};
