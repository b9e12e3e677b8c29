import { expect, linkCamera, openTab, test } from '../support';
import { captureScreen } from './capture';

test('My Camera', async ({ page, camera }) => {
  await linkCamera(page, camera);
  await openTab(page, 'My Camera');
  await expect(page.getByText(/^Online since/)).toBeVisible();
  await captureScreen(page, 'my-camera');

  await page.getByRole('button', { name: /^Monthly plan/ }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'my-camera-plan-error');
  await page.getByLabel('Plan size').fill('0,6');
  await page.getByRole('button', { name: 'Save' }).click();
  await captureScreen(page, 'my-camera-plan');
  await openTab(page, 'Home');
  await expect(page.getByText('4G plan running low')).toBeVisible();
  await captureScreen(page, 'home-plan-warning');
  await openTab(page, 'My Camera');

  await camera.setState({
    card: 'missing',
    signal: 'weak',
    batteryPct: 6,
    charging: false,
  });
  await camera.goOffline(25);
  await page.reload();
  await expect(page.getByText(/^Offline since/)).toBeVisible();
  await captureScreen(page, 'my-camera-offline');
});

test('My Camera before the first report', async ({ page, createCamera }) => {
  await linkCamera(page, await createCamera({ state: { isPoweredOn: false } }));
  await openTab(page, 'My Camera');
  await expect(
    page.getByText('The camera has not connected yet'),
  ).toBeVisible();
  await captureScreen(page, 'my-camera-never-reported');
});
