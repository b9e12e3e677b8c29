import type { Page } from '@playwright/test';

import {
  closeLiveView,
  CONNECTION_ERROR,
  ENDED_LIVE_STREAM_ERROR,
  expect,
  getLiveBadge,
  linkCamera,
  openLiveView,
  test,
  type TestCamera,
} from './support';
import {
  captureFrame,
  expectDecodedPlayback,
  readPlayback,
} from './support/video';

const FRAMES_PER_SECOND = 15;
const PLAYBACK_START_TIMEOUT_MS = 10_000;
const UPLOAD_STOP_TIMEOUT_MS = 15_000;

const expectMovingVideo = async (page: Page) => {
  await expect(getLiveBadge(page)).toBeVisible();
  const { frameCount } = await readPlayback(page);
  await expect
    .poll(async () => (await readPlayback(page)).frameCount)
    .toBeGreaterThan(frameCount + FRAMES_PER_SECOND);
};

const expectUploadToStop = (camera: TestCamera) =>
  expect
    .poll(async () => (await camera.getSnapshot()).isStreaming, {
      timeout: UPLOAD_STOP_TIMEOUT_MS,
    })
    .toBe(false);

const setAppVisibility = (
  page: Page,
  visibilityState: DocumentVisibilityState,
) =>
  page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', {
      value,
      configurable: true,
    });
    document.dispatchEvent(new Event('visibilitychange'));
  }, visibilityState);

test.beforeEach(async ({ page, camera, allowConsoleError }) => {
  allowConsoleError(ENDED_LIVE_STREAM_ERROR);
  await linkCamera(page, camera);
});

test('"Watch live" plays moving video with sound within 10 s @acceptance', async ({
  page,
}) => {
  let sessionCount = 0;
  page.on('request', (request) => {
    if (request.method() === 'POST' && request.url().endsWith('/live'))
      sessionCount++;
  });

  await test.step(
    'from the tap to picture and sound',
    async () => {
      await openLiveView(page);
      await expectDecodedPlayback(page);
    },
    { timeout: PLAYBACK_START_TIMEOUT_MS },
  );

  const initialPlayback = await readPlayback(page);
  const initialFrame = await captureFrame(page);

  // Eight seconds exceed any one playlist, so the stream must be advancing.
  await expect
    .poll(async () => (await readPlayback(page)).frameCount)
    .toBeGreaterThan(initialPlayback.frameCount + 8 * FRAMES_PER_SECOND);

  const playback = await readPlayback(page);
  expect(playback.audioByteCount).toBeGreaterThan(
    initialPlayback.audioByteCount,
  );
  expect(sessionCount, 'sessions, of which a reconnect opens a second').toBe(1);
  expect(playback.isAudible).toBe(true);
  expect(await captureFrame(page)).not.toBe(initialFrame);
});

test('closing the live view stops the camera’s upload', async ({
  page,
  camera,
}) => {
  await openLiveView(page);
  expect((await camera.getSnapshot()).isStreaming).toBe(true);

  await closeLiveView(page);

  await expectUploadToStop(camera);
});

test('the video keeps playing when muted and in full screen', async ({
  page,
}) => {
  await openLiveView(page);

  await page.getByRole('button', { name: 'Mute' }).click();
  await page.getByRole('button', { name: 'Full screen' }).click();

  await expect(
    page.getByRole('button', { name: 'Exit full screen' }),
  ).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Hold to speak' }),
  ).toBeVisible();
  await expectMovingVideo(page);
  expect((await readPlayback(page)).isAudible).toBe(false);
});

test('a stalled upload turns "LIVE" into "Reconnecting…", until it recovers', async ({
  page,
  camera,
}) => {
  await openLiveView(page);

  await camera.setState({ isStreamStalled: true });
  await expect(page.getByText('Reconnecting…')).toBeVisible({
    timeout: 10_000,
  });
  await expect(getLiveBadge(page)).toBeHidden();

  await camera.setState({ isStreamStalled: false });
  await expectMovingVideo(page);
});

test('the picture returns by itself after a relay restart', async ({
  page,
  relay,
  allowConsoleError,
}) => {
  allowConsoleError(CONNECTION_ERROR);
  allowConsoleError(/status of (404|50\d)/);
  await openLiveView(page);

  const newSession = page.waitForResponse(
    (response) => response.url().endsWith('/live') && response.status() === 200,
    { timeout: 60_000 },
  );
  await relay.restart();
  await newSession;

  await expectMovingVideo(page);
});

test('the upload outlasts a backgrounded phone only while another one watches', async ({
  page,
  camera,
  createPhone,
}) => {
  const secondPhone = await createPhone();
  await linkCamera(secondPhone, camera);
  await openLiveView(page);
  await openLiveView(secondPhone);

  await setAppVisibility(page, 'hidden');
  await expect(page.locator('video')).toHaveCount(0);
  await expectMovingVideo(secondPhone);
  expect((await camera.getSnapshot()).isStreaming).toBe(true);

  await setAppVisibility(secondPhone, 'hidden');
  await expectUploadToStop(camera);
});

test('the stream stops after five minutes, and "Continue?" starts it again', async ({
  page,
  camera,
}) => {
  await page.clock.install();
  await page.reload();
  await openLiveView(page);

  await page.clock.fastForward('05:00');
  await expect(page.getByRole('heading', { name: 'Continue?' })).toBeVisible();
  await expectUploadToStop(camera);

  // The relay's clock did not advance, so the phone's returns to it.
  await page.clock.setSystemTime(Date.now());
  await page.getByRole('button', { name: 'Continue watching' }).click();
  await expectMovingVideo(page);
});
