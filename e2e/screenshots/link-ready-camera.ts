import type { Page } from '@playwright/test';

import { expect, linkCamera, type TestCamera } from '../support';

/** Links `camera` and returns on Home, with the setup finished and notifications allowed. */
export const linkReadyCamera = async (
  page: Page,
  camera: TestCamera,
  name?: string,
): Promise<void> => {
  await linkCamera(page, camera, name);
  await page.evaluate((cameraId) => {
    localStorage.setItem('dev.permission.notifications', 'granted');
    Object.keys(localStorage)
      .filter((key) => key.endsWith(`${cameraId}/setup`))
      .forEach((key) => localStorage.removeItem(key));
  }, camera.id);
  await page.reload();
  await expect(page.getByRole('switch', { name: 'Detection' })).toBeVisible();
  await expect(page.getByText('Finish setup')).toBeHidden();
};
