import type { Page } from '@playwright/test';

import { linkPhone } from '../dev/scripts/link-phone';
import {
  CONNECTION_ERROR,
  expect,
  linkCamera,
  submitActivationCode,
  test,
} from './support';

const CAMERA_NAME = 'North field';

const getWelcomeButton = (page: Page) =>
  page.getByRole('button', { name: 'Add a camera' });

const getCameraChip = (page: Page) =>
  page.getByRole('radio', { name: `${CAMERA_NAME}, Online` });

/** Opens the app on a fresh install, and goes from Welcome to Add Camera. */
const openAddCamera = async (page: Page) => {
  await page.goto('/');
  await getWelcomeButton(page).click();
};

const addCamera = async (page: Page, activationCode: string) => {
  await openAddCamera(page);
  await submitActivationCode(page, activationCode, CAMERA_NAME);
};

test('links a camera from a fresh install, opens Setup step 1 and lists it on Home @acceptance', async ({
  page,
  camera,
}) => {
  await addCamera(page, camera.activationCode);

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await page.getByRole('button', { name: 'Close setup' }).click();
  await expect(getCameraChip(page)).toBeChecked();
});

test('keeps a linked camera after a restart', async ({ page, camera }) => {
  await linkCamera(page, camera, CAMERA_NAME);

  await page.reload();

  await expect(getCameraChip(page)).toBeChecked();
});

test('links a code typed in lower case with spaces and dashes', async ({
  page,
  camera,
}) => {
  const code = camera.activationCode
    .toLowerCase()
    .replace(/(.{4})(.{4})/, '$1\u00a0$2\u2013');

  await addCamera(page, code);

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
});

test.describe('when the relay refuses the code', () => {
  test.beforeEach(({ allowConsoleError }) =>
    allowConsoleError(/status of 40[49].*\/cameras\/link/),
  );

  test('shows "Unknown code" and stores no camera @acceptance', async ({
    page,
  }) => {
    await addCamera(page, 'ZZZZZZZZZZZZ');

    await expect(page.getByText('Unknown code')).toBeVisible();
    await page.goto('/');
    await expect(getWelcomeButton(page)).toBeVisible();
    expect(
      await page.evaluate(() => JSON.stringify(localStorage)),
    ).not.toContain(CAMERA_NAME);
  });

  test('shows "Code already used on 5 phones" on a sixth phone', async ({
    page,
    camera,
    relay,
  }) => {
    for (const phoneNumber of [1, 2, 3, 4, 5]) {
      await linkPhone(relay.url, camera.activationCode, `Phone ${phoneNumber}`);
    }

    await addCamera(page, camera.activationCode);

    await expect(page.getByText('Code already used on 5 phones')).toBeVisible();
  });

  test('shows "Already added" for a camera that the phone holds', async ({
    page,
    camera,
  }) => {
    await linkCamera(page, camera);
    await page.goto('/add-camera');

    await submitActivationCode(page, camera.activationCode, 'Second name');

    await expect(page.getByText('Already added')).toBeVisible();
  });
});

test.describe('when no response arrives', () => {
  test.beforeEach(({ allowConsoleError }) =>
    allowConsoleError(CONNECTION_ERROR),
  );

  test('shows "No network" and keeps the typed name', async ({
    page,
    camera,
    relay,
  }) => {
    await openAddCamera(page);
    await relay.stop();

    await submitActivationCode(page, camera.activationCode, CAMERA_NAME);

    await expect(page.getByText('No network')).toBeVisible();
    await expect(page.getByLabel('Name', { exact: true })).toHaveValue(
      CAMERA_NAME,
    );
  });

  test('a retry reuses the slot of the link that the relay created', async ({
    page,
    camera,
  }) => {
    await page.route(
      '**/cameras/link',
      async (route) => {
        await route.fetch();
        await route.abort();
      },
      { times: 1 },
    );
    await addCamera(page, camera.activationCode);
    await expect(page.getByText('No network')).toBeVisible();
    expect(await camera.countLinks()).toBe(1);

    await page.getByRole('button', { name: 'Retry' }).click();

    await expect(page.getByText('Step 1 of 4')).toBeVisible();
    expect(await camera.countLinks()).toBe(1);
  });
});
