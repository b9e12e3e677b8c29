import { expect, type Page } from '@playwright/test';

/** Chromium's count of the compressed audio that it has decoded. */
type ChromiumVideo = HTMLVideoElement & { webkitAudioDecodedByteCount: number };

export interface PlaybackSnapshot {
  streamUrl: string;
  positionSeconds: number;
  frameCount: number;
  audioByteCount: number;
  isPaused: boolean;
  isAudible: boolean;
}

/** Reads the decoder's counters from the page's only video element. */
export const readPlayback = (page: Page): Promise<PlaybackSnapshot> =>
  page.locator('video').evaluate((video: ChromiumVideo) => ({
    streamUrl: video.currentSrc,
    positionSeconds: video.currentTime,
    frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
    audioByteCount: video.webkitAudioDecodedByteCount,
    isPaused: video.paused,
    isAudible: !video.muted && video.volume > 0,
  }));

/** Waits until the stream has played half a second, and expects decoded frames and audible sound. */
export const expectDecodedPlayback = async (page: Page): Promise<void> => {
  await expect
    .poll(async () => (await readPlayback(page)).positionSeconds)
    .toBeGreaterThan(0.5);
  const { frameCount, audioByteCount, isAudible } = await readPlayback(page);
  expect(frameCount).toBeGreaterThan(0);
  expect(audioByteCount).toBeGreaterThan(0);
  expect(isAudible).toBe(true);
};

/** Waits until the position has advanced by `seconds`. */
export const waitForPlayback = async (
  page: Page,
  seconds: number,
): Promise<void> => {
  const { positionSeconds } = await readPlayback(page);
  await expect
    .poll(async () => (await readPlayback(page)).positionSeconds)
    .toBeGreaterThan(positionSeconds + seconds);
};

/** Returns the picture on screen as a base64 PNG. */
export const captureFrame = async (page: Page): Promise<string> =>
  (await page.locator('video').screenshot()).toString('base64');
