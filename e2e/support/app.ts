import { expect, type Locator, type Page } from '@playwright/test';

import type { TestCamera } from './test-camera';

/** Fills in and submits the Add Camera form, which must be open. */
export const submitActivationCode = async (
  page: Page,
  activationCode: string,
  name: string,
): Promise<void> => {
  await page.getByLabel('Activation code').fill(activationCode);
  await page.getByLabel('Name', { exact: true }).fill(name);
  await page.getByRole('button', { name: 'Add camera' }).click();
};

/** Links `camera` through the app's form, and returns on Home with push registered. */
export const linkCamera = async (
  page: Page,
  camera: TestCamera,
  name = 'North field',
): Promise<void> => {
  await page.goto('/add-camera');
  await Promise.all([
    page.waitForResponse(
      (response) =>
        response.request().method() === 'PUT' &&
        response.url().endsWith(`/cameras/${camera.id}/push`),
    ),
    submitActivationCode(page, camera.activationCode, name),
  ]);
  await expect(page.getByRole('button', { name: 'Watch live' })).toBeVisible();
};

export const openTab = (page: Page, name: string): Promise<void> =>
  page.getByRole('tab', { name }).click();

/** The passage rows of the visible screen. */
export const getPassageRows = (page: Page): Locator =>
  page.getByRole('button', {
    name: /\d\d:\d\d.*(Person|Vehicle|Animal|Other): /,
  });
