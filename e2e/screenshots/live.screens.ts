import { expect, linkCamera, test } from '../support';
import { holdTalkButton, installToneMicrophone } from '../support/microphone';
import { captureScreen } from './capture';
import { captureFullScreen } from './full-screen';
import { holdRequests } from './routes';

test('Live', async ({ page, camera, allowConsoleError }) => {
  allowConsoleError(/status of (404|504)/);
  await camera.emitPassage({ category: 'animal' });
  await installToneMicrophone(page);
  await linkCamera(page, camera);
  await page.getByRole('button', { name: 'Watch live' }).click();
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
  await captureScreen(page, 'live');

  await holdTalkButton(page);
  await expect(page.getByText('Speaking…')).toBeVisible();
  await expect
    .poll(async () => (await camera.getSnapshot()).talkDurationMs)
    .toBeGreaterThan(1500);
  await captureScreen(page, 'live-speaking');
  await page.mouse.up();
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible();

  await captureFullScreen(page, 'live-full-screen');

  await camera.setState({ isStreamStalled: true });
  await expect(page.getByText('Reconnecting…')).toBeVisible();
  await captureScreen(page, 'live-reconnecting');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible({
    timeout: 40_000,
  });
  await captureScreen(page, 'live-failed');

  await camera.goOffline(25);
  await page.reload();
  await expect(page.getByText(/^Camera offline since/)).toBeVisible();
  await captureScreen(page, 'live-camera-offline');
});

test('Live with the microphone denied, and after five minutes', async ({
  page,
  camera,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 404/);
  await camera.emitPassage({ category: 'animal' });
  await page.addInitScript(() =>
    localStorage.setItem('dev.permission.microphone', 'blocked'),
  );
  await page.clock.install();
  await linkCamera(page, camera);
  await page.getByRole('button', { name: 'Watch live' }).click();
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
  await captureScreen(page, 'live-microphone-denied');
  await captureFullScreen(page, 'live-full-screen-microphone-denied');
  await page.clock.fastForward('05:00');
  await expect(page.getByText('Continue?')).toBeVisible();
  await captureScreen(page, 'live-continue');
});

test('Live before the first frame, and with the phone offline', async ({
  page,
  context,
  camera,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_INTERNET_DISCONNECTED/);
  await camera.emitPassage({ category: 'animal' });
  await linkCamera(page, camera);
  await holdRequests(page, /\/cameras\/.*\/live$/);
  await page.getByRole('button', { name: 'Watch live' }).click();
  await expect(page.getByText('Connecting…')).toBeVisible();
  await captureScreen(page, 'live-connecting');

  await context.setOffline(true);
  await expect(
    page.getByText('This phone is offline', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'live-phone-offline');
});

test('Live while another phone speaks', async ({
  page,
  camera,
  createPhone,
}) => {
  const speaker = await createPhone();
  for (const phone of [speaker, page]) {
    await installToneMicrophone(phone);
    await linkCamera(phone, camera);
    await phone.getByRole('button', { name: 'Watch live' }).click();
    await expect(phone.getByText('LIVE', { exact: true })).toBeVisible();
  }
  await holdTalkButton(speaker);
  await expect
    .poll(async () => (await camera.getSnapshot()).talkDurationMs)
    .toBeGreaterThan(0);

  await holdTalkButton(page);
  await expect(page.getByText('Someone is already speaking')).toBeVisible();
  await captureScreen(page, 'live-busy');
});
