import {
  expect,
  getNotifications,
  getVisibleText,
  linkCamera,
  openTab,
  readSettledNotifications,
  test,
  turnNotificationsOff,
} from './support';

test.beforeEach(({ page, camera }) => linkCamera(page, camera));

test('announces a camera silent for 30 minutes, and its return', async ({
  page,
  camera,
}) => {
  // The relay emits the offline status as the last contact crosses 10 minutes, so no backdating skips that.
  await camera.goOffline(9.95);
  await expect(getVisibleText(page, /^Offline since/)).toBeVisible();
  await camera.goOffline(31);

  await getNotifications(page)
    .filter({ hasText: 'No contact for over 30 minutes' })
    .click();

  await expect(page.getByRole('tab', { name: 'My Camera' })).toHaveAttribute(
    'aria-selected',
    'true',
  );
  await expect(getVisibleText(page, /^Offline since/)).toBeVisible();

  await camera.setState({ isPoweredOn: true });

  await expect(getNotifications(page)).toContainText(
    'The camera is back online',
  );
});

test('announces the battery once at 20% and once at 10%', async ({
  page,
  camera,
}) => {
  for (const batteryPct of [21, 20, 22, 19, 10, 9]) {
    await camera.setState({ batteryPct });
  }

  expect(await readSettledNotifications(page, camera)).toEqual([
    expect.stringContaining('down to 10%'),
    expect.stringContaining('down to 20%'),
  ]);
});

test('announces a card that goes missing twice only once', async ({
  page,
  camera,
}) => {
  for (const card of ['missing', 'ok', 'missing'] as const) {
    await camera.setState({ card });
  }

  expect(await readSettledNotifications(page, camera)).toEqual([
    expect.stringContaining('The memory card is missing'),
  ]);
});

test('announces nothing while notifications are off', async ({
  page,
  camera,
}) => {
  await openTab(page, 'Settings');
  await turnNotificationsOff(page);

  await camera.setState({ card: 'missing', batteryPct: 5 });

  expect(await readSettledNotifications(page, camera)).toEqual([]);
});
