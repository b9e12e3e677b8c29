import type { Locator, Page } from '@playwright/test';

import {
  CONNECTION_ERROR,
  expect,
  getNotifications,
  getPassageRows,
  getVisibleText,
  linkCamera,
  openTab,
  readSettledNotifications,
  test,
  type TestCamera,
  waitForRelayResponse,
} from './support';

const getDetectionSwitch = (page: Page) =>
  page.getByRole('switch', { name: 'Detection' });
const getLevel = (page: Page, name: string) =>
  page.getByRole('radio', { name });
const getPendingBadge = (page: Page) => getVisibleText(page, 'Pending');

/** Operates `control`, and waits until the relay has the request. */
const requestChange = (page: Page, control: Locator) =>
  Promise.all([
    waitForRelayResponse(page, 'PUT', '/detection'),
    control.click(),
  ]);

/** Lets the camera confirm, and waits until `page` shows it. */
const releaseConfirmation = async (page: Page, camera: TestCamera) => {
  await camera.setState({ isConfirmationHeld: false });
  await expect(getPendingBadge(page)).toBeHidden();
};

/** Operates `control`, and waits until the camera has confirmed the change. */
const changeAndConfirm = async (
  page: Page,
  camera: TestCamera,
  control: Locator,
) => {
  await camera.setState({ isConfirmationHeld: true });
  await requestChange(page, control);
  await expect(getPendingBadge(page)).toBeVisible();
  await releaseConfirmation(page, camera);
};

test.beforeEach(({ page, camera }) => linkCamera(page, camera));

test('detection off shows "Pending" until the camera confirms, and then no notification arrives @acceptance', async ({
  page,
  camera,
}) => {
  await expect(getDetectionSwitch(page)).toBeChecked();
  await camera.setState({ isConfirmationHeld: true });

  await requestChange(page, getDetectionSwitch(page));

  await expect(getPendingBadge(page)).toBeVisible();
  await expect(
    getVisibleText(page, 'Still on until the camera confirms'),
  ).toBeVisible();

  await releaseConfirmation(page, camera);

  await expect(getVisibleText(page, 'Detection off')).toBeVisible();
  expect((await camera.getSnapshot()).detection.enabled).toBe(false);

  const { id } = await camera.emitPassage({ category: 'person', force: true });

  expect(await readSettledNotifications(page, camera)).toEqual([]);
  await openTab(page, 'Passages');
  await expect(getVisibleText(page, 'Detection off')).toBeVisible();
  await expect(getPassageRows(page)).toHaveCount(0);

  // The control case: with detection on, the same passage does notify.
  await openTab(page, 'Home');
  await changeAndConfirm(page, camera, getDetectionSwitch(page));
  const passage = await camera.emitPassage({ category: 'person', id });

  await expect(getNotifications(page)).toContainText(passage.sentence);
});

test('shows a sensitivity changed from low to high after an app restart @acceptance', async ({
  page,
  camera,
}) => {
  await openTab(page, 'Settings');
  await changeAndConfirm(page, camera, getLevel(page, 'Low'));
  expect((await camera.getSnapshot()).detection.level).toBe('low');

  await changeAndConfirm(page, camera, getLevel(page, 'High'));
  await page.goto('/');
  await openTab(page, 'Settings');

  await expect(getLevel(page, 'High')).toBeChecked();
  await expect(getPendingBadge(page)).toBeHidden();
  expect((await camera.getSnapshot()).detection.level).toBe('high');
});

test('keeps a change pending through restarts and days offline, then applies it', async ({
  page,
  camera,
  relay,
  allowConsoleError,
}) => {
  allowConsoleError(CONNECTION_ERROR);
  await camera.goOffline(3 * 24 * 60);
  await requestChange(page, getDetectionSwitch(page));

  await relay.restart();
  await page.reload();

  await expect(
    getVisibleText(page, 'Still on until the camera is back online'),
  ).toBeVisible();

  await camera.setState({ isPoweredOn: true });

  await expect(getPendingBadge(page)).toBeHidden();
  expect((await camera.getSnapshot()).detection.enabled).toBe(false);
});

test('a second phone sees the last of several fast changes, pending and then confirmed', async ({
  page,
  camera,
  createPhone,
}) => {
  const secondPhone = await createPhone();
  await linkCamera(secondPhone, camera);
  await openTab(secondPhone, 'Settings');
  await openTab(page, 'Settings');
  await camera.setState({ isConfirmationHeld: true });

  for (const level of ['High', 'Medium', 'Low'])
    await getLevel(page, level).click();

  await expect(getLevel(secondPhone, 'Low')).toBeChecked();
  await expect(
    getVisibleText(secondPhone, 'Still on medium until the camera confirms'),
  ).toBeVisible();

  await releaseConfirmation(secondPhone, camera);

  expect((await camera.getSnapshot()).detection.level).toBe('low');
});

test('applies detection off again after the camera reboots with its defaults', async ({
  page,
  camera,
}) => {
  await changeAndConfirm(page, camera, getDetectionSwitch(page));
  await camera.setState({ isConfirmationHeld: true });

  await camera.reboot();

  await expect(
    getVisibleText(page, 'Still on until the camera confirms'),
  ).toBeVisible();

  await releaseConfirmation(page, camera);

  expect((await camera.getSnapshot()).detection.enabled).toBe(false);
});
