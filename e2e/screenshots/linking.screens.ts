import { expect, submitActivationCode, test } from '../support';
import { captureScreen } from './capture';

test('Welcome and Add Camera', async ({ page, context, allowConsoleError }) => {
  allowConsoleError(/Failed to load resource/);
  await page.goto('/');
  await expect(page.getByText('No account. No password.')).toBeVisible();
  await captureScreen(page, 'welcome');

  await page.getByRole('button', { name: 'Add a camera' }).click();
  await captureScreen(page, 'add-camera');

  await submitActivationCode(page, 'AAAA', '');
  await expect(page.getByText('Enter a name')).toBeVisible();
  await captureScreen(page, 'add-camera-invalid');

  await submitActivationCode(page, 'AAAA-BBBB-CCCC', 'North field');
  await expect(page.getByText('Unknown code')).toBeVisible();
  await captureScreen(page, 'add-camera-unknown-code');

  await context.setOffline(true);
  await page.getByRole('button', { name: 'Add camera' }).click();
  await expect(page.getByText('No network')).toBeVisible();
  await captureScreen(page, 'add-camera-no-network');
});

test('An unfinished setup', async ({ page, context, camera }) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Add a camera' }).click();
  await submitActivationCode(page, camera.activationCode, 'North field');
  await page.getByRole('button', { name: 'Continue', exact: true }).click();
  await captureScreen(page, 'setup-mount');

  await context.grantPermissions([]);
  await page.getByRole('button', { name: 'Save location' }).click();
  await expect(page.getByText('No location saved')).toBeVisible();
  await captureScreen(page, 'setup-mount-location-refused');

  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: -34.93, longitude: 138.6 });
  await page.reload();
  await page.getByRole('button', { name: 'Save location' }).click();
  await expect(page.getByText('Location saved', { exact: true })).toBeVisible();
  await page.getByRole('checkbox', { name: /panel/ }).click();
  await page.getByRole('checkbox', { name: /sits/ }).click();
  await captureScreen(page, 'setup-mount-done');

  await page.getByRole('button', { name: 'Close setup' }).click();
  await expect(page.getByText('Finish setup')).toBeVisible();
  await captureScreen(page, 'home-finish-setup');
});
