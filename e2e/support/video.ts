import type { Page } from '@playwright/test';

/** Chromium's count of the compressed audio that it has decoded. */
type ChromiumVideo = HTMLVideoElement & { webkitAudioDecodedByteCount: number };

export interface PlaybackSnapshot {
  positionSeconds: number;
  frameCount: number;
  audioByteCount: number;
  isPaused: boolean;
  isAudible: boolean;
}

/** Reads the decoder's counters from the page's only video element. */
export const readPlayback = (page: Page): Promise<PlaybackSnapshot> =>
  page.locator('video').evaluate((video: ChromiumVideo) => ({
    positionSeconds: video.currentTime,
    frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
    audioByteCount: video.webkitAudioDecodedByteCount,
    isPaused: video.paused,
    isAudible: !video.muted && video.volume > 0,
  }));

/** Returns the picture on screen as a base64 PNG. */
export const captureFrame = async (page: Page): Promise<string> =>
  (await page.locator('video').screenshot()).toString('base64');
