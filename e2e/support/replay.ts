import type { Locator, Page } from '@playwright/test';

import type { TestCamera } from './test-camera';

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
