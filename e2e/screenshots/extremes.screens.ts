import {
  countDecodedImages,
  expect,
  getNotifications,
  getPassageRows,
  getVisibleText,
  openTab,
  submitActivationCode,
  test,
} from '../support';
import { captureScreen } from './capture';
import { linkReadyCamera } from './link-ready-camera';

const MAX_CAMERA_COUNT = 10;
const LONGEST_SENTENCE =
  'Someone in a red jacket and tall green boots walks along the fence with a yellow bucket, stops at the gate and calls the two horses to come.';

const createLongestName = (index: number) =>
  `Lower meadow by the old mill ${index}`;

test('ten cameras with the longest names, and the longest sentence', async ({
  page,
  camera,
  createCamera,
}) => {
  test.slow();
  expect([createLongestName(0).length, LONGEST_SENTENCE.length]).toEqual([
    30, 140,
  ]);
  for (let index = 1; index < MAX_CAMERA_COUNT; index += 1) {
    const otherCamera = await createCamera({ site: 'river' });
    await page.goto('/add-camera');
    await submitActivationCode(
      page,
      otherCamera.activationCode,
      createLongestName(index),
    );
    await expect(getVisibleText(page, 'Step 1 of 4')).toBeVisible();
  }
  await camera.uploadHistory(1);
  await linkReadyCamera(page, camera, createLongestName(0));

  await camera.emitPassage({ category: 'person', sentence: LONGEST_SENTENCE });
  await expect.poll(() => countDecodedImages(getNotifications(page))).toBe(1);
  await captureScreen(page, 'extremes-notification', {
    showNotifications: true,
  });

  await page.reload();
  await expect(getPassageRows(page).first()).toBeVisible();
  await captureScreen(page, 'extremes-home');

  for (const tab of ['Passages', 'Replay', 'My Camera', 'Settings']) {
    await openTab(page, tab);
    await captureScreen(
      page,
      `extremes-${tab.toLowerCase().replace(' ', '-')}`,
    );
  }

  await page.getByRole('button', { name: 'Remove camera' }).click();
  await captureScreen(page, 'extremes-remove');

  await page.goto('/passages');
  await page.getByRole('button', { name: /^Switch camera/ }).click();
  await captureScreen(page, 'extremes-camera-picker');

  await page.goto('/');
  await getPassageRows(page).first().click();
  await captureScreen(page, 'extremes-passage-detail');

  await page.goto(`/live/${camera.id}`);
  await expect(getVisibleText(page, 'LIVE')).toBeVisible();
  await captureScreen(page, 'extremes-live');

  await page.goto('/app-settings');
  await expect(page.getByText(/10 of 10/)).toBeVisible();
  await captureScreen(page, 'extremes-app-settings');

  await page.goto('/add-camera');
  await expect(
    page.getByText('This phone already has 10 cameras'),
  ).toBeVisible();
  await captureScreen(page, 'extremes-add-camera');
});
