import { expect, getVisibleText, openTab, test } from '../support';
import { captureScreen } from './capture';
import { linkReadyCamera } from './link-ready-camera';
import { fulfillWithError } from './routes';

test('Detection', async ({ page, camera }) => {
  await camera.emitPassage({ category: 'animal' });
  await linkReadyCamera(page, camera);
  await openTab(page, 'Settings');
  await captureScreen(page, 'settings');

  await camera.setState({ isConfirmationHeld: true });
  await page.getByRole('radio', { name: 'High' }).click();
  await captureScreen(page, 'settings-level-pending');

  await openTab(page, 'Home');
  await page.getByRole('switch', { name: 'Detection' }).click();
  await captureScreen(page, 'home-detection-pending');

  await camera.setState({ isConfirmationHeld: false });
  await expect(getVisibleText(page, 'Pending')).toBeHidden();
  await openTab(page, 'Passages');
  await captureScreen(page, 'passages-detection-off');
});

test('Camera Settings', async ({
  page,
  context,
  camera,
  allowConsoleError,
}) => {
  allowConsoleError(/Failed to load resource|ERR_INTERNET_DISCONNECTED/);
  await linkReadyCamera(page, camera);
  await openTab(page, 'Settings');

  await page.getByRole('button', { name: /^Name:/ }).click();
  await captureScreen(page, 'settings-rename');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Remove camera' }).click();
  await captureScreen(page, 'settings-remove');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.route('**/detection', (route) =>
    route.request().method() === 'PUT'
      ? fulfillWithError(route, 400, 'invalid_request')
      : route.fallback(),
  );
  await page.getByRole('radio', { name: 'Low' }).click();
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen(page, 'settings-detection-failed');
  await page.getByRole('button', { name: 'Dismiss' }).click();

  await context.setOffline(true);
  await captureScreen(page, 'settings-offline');
});

test('A revoked link', async ({ page, camera, relay, allowConsoleError }) => {
  allowConsoleError(/Failed to load resource/);
  await linkReadyCamera(page, camera);
  await relay.runCommand(['reset-camera', camera.id]);
  await page.reload();
  await expect(
    getVisibleText(page, 'This phone is no longer linked'),
  ).toBeVisible();
  await captureScreen(page, 'home-revoked');
});

test('Quiet alerts', async ({ page, camera }) => {
  await camera.emitPassage({ category: 'animal' });
  await linkReadyCamera(page, camera);
  await openTab(page, 'Settings');
  await page.getByRole('switch', { name: 'Animals' }).click();
  await page.getByRole('button', { name: /^Snooze:/ }).click();
  await captureScreen(page, 'settings-snooze');

  await page.getByRole('button', { name: 'Until 07:00' }).click();
  await captureScreen(page, 'settings-quiet');
  await openTab(page, 'Home');
  await captureScreen(page, 'home-snoozed');
});

test('Notifications blocked by the system', async ({ page, camera }) => {
  await linkReadyCamera(page, camera);
  await page.evaluate(() =>
    localStorage.setItem('dev.permission.notifications', 'blocked'),
  );
  await page.reload();
  await expect(getVisibleText(page, 'No alerts can arrive')).toBeVisible();
  await captureScreen(page, 'home-notifications-blocked');
});
