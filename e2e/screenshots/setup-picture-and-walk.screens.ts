import { expect, submitActivationCode, test } from '../support';
import { captureScreen } from './capture';

test('Setup steps 3 and 4', async ({ page, camera, allowConsoleError }) => {
  allowConsoleError(/status of 404|ERR_INTERNET_DISCONNECTED/);
  const pressButton = (name: string | RegExp) =>
    page.getByRole('button', { name }).click();
  await page.clock.install();
  await page.goto('/add-camera');
  await submitActivationCode(page, camera.activationCode, 'North field');
  await pressButton(/^Continue/);
  await page.getByRole('checkbox', { name: /panel/ }).click();
  await page.getByRole('checkbox', { name: /2–3 m/ }).click();
  await pressButton('It’s mounted');
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
  await captureScreen(page, 'setup-3');

  await page.context().setOffline(true);
  await expect(
    page.getByText('This phone is offline', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'setup-3-phone-offline');
  await page.context().setOffline(false);

  await pressButton('The picture looks good');
  await expect(page.getByText('Waiting for you to pass')).toBeVisible();
  await captureScreen(page, 'setup-4');

  await page.clock.fastForward('05:01');
  await expect(page.getByText('No passage yet')).toBeVisible();
  await captureScreen(page, 'setup-4-timeout');

  await pressButton('Close setup');
  await page.getByRole('switch', { name: 'Detection' }).click();
  await expect(page.getByText('No passages or notifications')).toBeVisible();
  await pressButton('Finish setup');
  await pressButton('Retry');
  await captureScreen(page, 'setup-4-detection-off');

  await camera.setState({ isConfirmationHeld: true });
  await pressButton('Turn on detection');
  await captureScreen(page, 'setup-4-detection-pending');

  await camera.setState({ isConfirmationHeld: false });
  await expect(page.getByText('Detection is on, at medium.')).toBeVisible();
  await camera.emitPassage({ category: 'person' });
  await expect(page.getByText('North field is ready')).toBeVisible();
  await captureScreen(page, 'setup-4-passage');
});
