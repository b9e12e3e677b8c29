import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { expect, getVisibleText, test } from '../support';
import { captureScreen } from './capture';
import { linkReadyCamera } from './link-ready-camera';
import { holdRequests } from './routes';

const RELAY_REQUESTS = /\/cameras\//;

const SCREENS: Record<string, (cameraId: string) => string> = {
  home: () => '/',
  passages: () => '/passages',
  replay: () => '/replay',
  'my-camera': () => '/my-camera',
  settings: () => '/settings',
  'linked-phones': () => '/linked-phones',
  'passage-detail': (cameraId) => `/passage/${cameraId}/${randomUUID()}`,
};

const deleteCameraCache = (page: Page, cameraId: string) =>
  page.evaluate(
    (id) =>
      Object.keys(localStorage)
        .filter((key) => key.includes(`/${id}/`))
        .forEach((key) => localStorage.removeItem(key)),
    cameraId,
  );

for (const [name, getPath] of Object.entries(SCREENS)) {
  test(`${name} with no cache`, async ({ page, camera, allowConsoleError }) => {
    allowConsoleError(/status of 500/);
    await linkReadyCamera(page, camera);
    const failRequests = await holdRequests(page, RELAY_REQUESTS);
    // The socket would deliver the status.
    await page.routeWebSocket(RELAY_REQUESTS, () => {});
    await deleteCameraCache(page, camera.id);

    await page.goto(getPath(camera.id));
    await expect(page.getByText('North field').last()).toBeVisible();
    await captureScreen(page, `${name}-loading`);

    failRequests();
    await expect(getVisibleText(page, 'Retry').first()).toBeVisible();
    await captureScreen(page, `${name}-error`);
  });
}
