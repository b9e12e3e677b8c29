import { expect, openTab, test } from '../support';
import { captureScreen } from './capture';
import { linkReadyCamera } from './link-ready-camera';

test('Home with two cameras', async ({
  page,
  context,
  camera,
  createCamera,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  const river = await createCamera({
    site: 'river',
    state: { signal: 'weak', batteryPct: 6, charging: false },
  });
  await camera.uploadHistory(2);
  await river.uploadHistory(2, new Date(Date.now() - 2 * 3_600_000));
  await river.goOffline(25);
  await linkReadyCamera(page, camera, 'North field');
  await linkReadyCamera(page, river, 'River');
  await expect(page.getByText(/^Offline since/)).toBeVisible();
  await captureScreen(page, 'home-camera-offline');

  await page.getByRole('radio', { name: /^North field/ }).click();
  await expect(page.getByText('Online', { exact: true })).toBeVisible();
  await captureScreen(page, 'home');

  await openTab(page, 'Passages');
  await page.getByRole('button', { name: /^Switch camera/ }).click();
  await captureScreen(page, 'camera-picker');
  await page
    .getByRole('dialog')
    .getByRole('radio', { name: /^North field/ })
    .click();

  await openTab(page, 'Home');
  await context.setOffline(true);
  await expect(page.getByText(/^Online at/)).toBeVisible();
  await captureScreen(page, 'home-phone-offline');
});

test('Home with no passages', async ({ page, camera }) => {
  await linkReadyCamera(page, camera);
  await expect(page.getByText('No passages in the last 14 days')).toBeVisible();
  await captureScreen(page, 'home-empty');
});
