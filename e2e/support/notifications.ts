import { expect, type Locator, type Page } from '@playwright/test';

import { waitForRelayResponse } from './app';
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

/** Turns the camera's notifications off on the open Settings tab, and waits until the relay has the change. */
export const turnNotificationsOff = async (page: Page): Promise<void> => {
  await Promise.all([
    waitForRelayResponse(page, 'DELETE', '/push'),
    page.getByRole('switch', { name: 'Notifications' }).click(),
  ]);
};
