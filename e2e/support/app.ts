import {
  expect,
  type Locator,
  type Page,
  type Response,
} from '@playwright/test';

import type { TestCamera } from './test-camera';

export const waitForRelayResponse = (
  page: Page,
  method: string,
  pathSuffix: string,
): Promise<Response> =>
  page.waitForResponse(
    (response) =>
      response.request().method() === method &&
      response.url().endsWith(pathSuffix),
  );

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

/** Links `camera` through the app's form, closes Setup, and returns on Home with push registered. */
export const linkCamera = async (
  page: Page,
  camera: TestCamera,
  name = 'North field',
): Promise<void> => {
  await page.goto('/add-camera');
  await Promise.all([
    waitForRelayResponse(page, 'PUT', `/cameras/${camera.id}/push`),
    submitActivationCode(page, camera.activationCode, name),
  ]);
  await page.getByRole('button', { name: 'Close setup' }).click();
  await expect(page.getByRole('button', { name: 'Watch live' })).toBeVisible();
};

/** Returns once the tab is selected, so that no later assertion matches the previous one. */
export const openTab = async (page: Page, name: string): Promise<void> => {
  const tab = page.getByRole('tab', { name });
  await tab.click();
  await expect(tab).toHaveAttribute('aria-selected', 'true');
};

/** The passage rows of the visible screen. */
export const getPassageRows = (page: Page): Locator =>
  page.getByRole('button', {
    name: /\d\d:\d\d.*(Person|Vehicle|Animal|Other): /,
  });

/** Excludes inactive tabs, which stay in the DOM behind the active one. */
export const getVisibleText = (page: Page, text: string | RegExp): Locator =>
  page
    .getByText(text, { exact: true })
    .and(page.locator(':visible:not([aria-hidden="true"] *)'));

/** Counts the images inside `container` that the browser has decoded. */
export const countDecodedImages = (container: Locator): Promise<number> =>
  container
    .locator('img')
    .evaluateAll(
      (images: HTMLImageElement[]) =>
        images.filter((image) => image.naturalWidth > 0).length,
    );
