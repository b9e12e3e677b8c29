import { expect, type Locator, type Page } from '@playwright/test';

import type { TestCamera } from './test-camera';
import { readPlayback } from './video';

export const getReplayClock = (page: Page): Locator =>
  page.getByTestId('replay-clock');

/** Taps `slider` at `fraction` of its width. */
export const tapSlider = async (
  slider: Locator,
  fraction: number,
): Promise<void> => {
  const { width, height } = await slider.evaluate((element) => ({
    width: element.clientWidth,
    height: element.clientHeight,
  }));
  await slider.click({ position: { x: width * fraction, y: height / 2 } });
};

/** The card position at which each replay stream began, oldest first. */
export const readStreamStarts = async (camera: TestCamera): Promise<Date[]> => {
  const { replayFetches } = await camera.getSnapshot();
  return replayFetches
    .filter(({ sequence }) => sequence === 0)
    .map(({ start }) => new Date(start));
};

export const expectDecodedPlayback = async (page: Page): Promise<void> => {
  await expect
    .poll(async () => (await readPlayback(page)).positionSeconds)
    .toBeGreaterThan(0.5);
  const { frameCount, audioByteCount } = await readPlayback(page);
  expect(frameCount).toBeGreaterThan(0);
  expect(audioByteCount).toBeGreaterThan(0);
};
