import {
  expect,
  getPassageRows,
  getVisibleText,
  linkCamera,
  openTab,
  test,
} from '../support';
import { captureScreen } from './capture';

const LONGEST_SENTENCE =
  'Someone in a long red raincoat walks slowly along the northern fence with two buckets, then stops at the gate and looks towards the shelter.';

test('Passages', async ({ page, context, camera, allowConsoleError }) => {
  allowConsoleError(/Failed to load resource|ERR_INTERNET_DISCONNECTED/);
  await camera.uploadHistory(14);
  await linkCamera(page, camera);
  await openTab(page, 'Passages');
  await expect(getPassageRows(page).first()).toBeVisible();
  await captureScreen(page, 'passages');

  await page.getByRole('button', { name: /^Yesterday, / }).click();
  await captureScreen(page, 'passages-yesterday');

  await camera.emitPassage({ category: 'other', hasPhoto: false });
  await camera.emitPassage({ category: 'person', sentence: LONGEST_SENTENCE });
  await expect(page.getByText('2 new passages')).toBeVisible();
  await captureScreen(page, 'passages-new');

  await page.getByText('2 new passages').click();
  await expect(page.getByText('2 new passages')).toBeHidden();
  await context.setOffline(true);
  await expect(page.getByText(/^Last updated/).last()).toBeVisible();
  await captureScreen(page, 'passages-offline');
});

test('Passages with no rows', async ({ page, camera }) => {
  await linkCamera(page, camera);
  await openTab(page, 'Passages');
  await expect(
    getVisibleText(page, 'No passages in the last 14 days'),
  ).toBeVisible();
  await captureScreen(page, 'passages-empty');
});

test('Passages with no match', async ({ page, camera }) => {
  await camera.emitPassage({ category: 'animal' });
  await linkCamera(page, camera);
  await openTab(page, 'Passages');
  await page.getByRole('radio', { name: /^People/ }).click();
  await captureScreen(page, 'passages-no-match');
});
