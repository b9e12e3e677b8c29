import type { Locator, Page } from '@playwright/test';

export const getNotifications = (page: Page): Locator =>
  page.getByTestId('notification-banner');

/** Counts the images inside `container` that the browser has decoded. */
export const countDecodedImages = (container: Locator): Promise<number> =>
  container
    .locator('img')
    .evaluateAll(
      (images: HTMLImageElement[]) =>
        images.filter((image) => image.naturalWidth > 0).length,
    );
