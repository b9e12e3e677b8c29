import type { Page } from '@playwright/test';

import { expect, linkCamera, test } from './support';
import { captureFrame, readPlayback } from './support/video';

const FRAMES_PER_SECOND = 15;

const watchLive = async (page: Page) => {
  await page.getByRole('button', { name: 'Watch live' }).click();
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible({
    timeout: 10_000,
  });
};

test.beforeEach(({ page, camera }) => linkCamera(page, camera));

test('"Watch live" plays moving video with sound within 10 s', async ({
  page,
}) => {
  await watchLive(page);
  const initialPlayback = await readPlayback(page);
  const initialFrame = await captureFrame(page);

  // Five seconds exceed the three segments of the first playlist, so the stream must be advancing.
  await expect
    .poll(async () => (await readPlayback(page)).frameCount)
    .toBeGreaterThan(initialPlayback.frameCount + 5 * FRAMES_PER_SECOND);

  const playback = await readPlayback(page);
  expect(playback.audioByteCount).toBeGreaterThan(
    initialPlayback.audioByteCount,
  );
  expect(playback.isAudible).toBe(true);
  expect(await captureFrame(page)).not.toBe(initialFrame);
});

test('closing the live view stops the camera’s upload', async ({
  page,
  camera,
}) => {
  await watchLive(page);
  expect((await camera.getSnapshot()).isStreaming).toBe(true);

  await page.getByRole('button', { name: 'Close live view' }).click();

  await expect
    .poll(async () => (await camera.getSnapshot()).isStreaming)
    .toBe(false);
});
