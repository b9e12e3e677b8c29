import { expect, type Locator, type Page } from '@playwright/test';

import type { TestCamera } from './test-camera';

export const getNotifications = (page: Page): Locator =>
  page.getByTestId('notification-banner');

/**
 * Returns the texts of the banners on screen, newest first, once the relay has
 * nothing left to deliver. A phone acknowledges only after showing, so an empty
 * result proves that the preceding uploads notified nobody.
 */
export const readSettledNotifications = async (
  page: Page,
  camera: TestCamera,
): Promise<string[]> => {
  await expect.poll(() => camera.countPendingNotifications()).toBe(0);
  return getNotifications(page).allTextContents();
};

/** Counts the images inside `container` that the browser has decoded. */
export const countDecodedImages = (container: Locator): Promise<number> =>
  container
    .locator('img')
    .evaluateAll(
      (images: HTMLImageElement[]) =>
        images.filter((image) => image.naturalWidth > 0).length,
    );
