import type { Page } from '@playwright/test';

import { expect, submitActivationCode, test } from '../support';
import { captureScreen } from './capture';

const openSignalStep = async (page: Page, activationCode: string) => {
  await page.goto('/add-camera');
  await submitActivationCode(page, activationCode, 'North field');
  await expect(
    page.getByRole('heading', { name: 'Check the 4G signal' }),
  ).toBeVisible();
};

const captureState = async (page: Page, title: string, name: string) => {
  await expect(page.getByText(title, { exact: true })).toBeVisible();
  await captureScreen(page, `setup-signal-${name}`);
};

test('Setup, signal readings', async ({ page, camera }) => {
  await openSignalStep(page, camera.activationCode);

  for (const [signal, title] of [
    ['good', 'Good signal'],
    ['fair', 'Fair signal'],
    ['weak', 'Weak signal'],
    ['none', 'No signal'],
  ] as const) {
    await camera.setState({ signal });
    await captureState(page, title, signal);
  }

  await camera.goOffline(1);
  await page.reload();
  await captureState(page, 'Waiting for the camera…', 'stale');
});

test('Setup, no reading', async ({
  page,
  context,
  createCamera,
  allowConsoleError,
}) => {
  const camera = await createCamera({ state: { isPoweredOn: false } });
  await page.clock.install();
  await openSignalStep(page, camera.activationCode);
  await captureState(page, 'Waiting for the camera…', 'waiting');

  await page.clock.fastForward('03:01');
  await captureState(page, 'Camera not reachable', 'unreachable');

  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await context.setOffline(true);
  await captureState(page, 'Your phone is offline', 'phone-offline');
});
