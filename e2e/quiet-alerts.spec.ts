import type { Locator, Page } from '@playwright/test';

import {
  expect,
  getNotifications,
  getPassageRows,
  getVisibleText,
  linkCamera,
  openTab,
  readSettledNotifications,
  test,
  waitForRelayResponse,
} from './support';

const savePreference = (page: Page, control: Locator) =>
  Promise.all([waitForRelayResponse(page, 'PUT', '/push'), control.click()]);

const startSnooze = async (page: Page) => {
  await openTab(page, 'Settings');
  await page.getByRole('button', { name: /^Snooze:/ }).click();
  await savePreference(page, page.getByRole('button', { name: '1 hour' }));
  await openTab(page, 'Home');
};

test('mutes animals on one phone only, lists them, and still notifies people', async ({
  page,
  camera,
  createPhone,
}) => {
  const secondPhone = await createPhone();
  await linkCamera(secondPhone, camera);
  await linkCamera(page, camera);
  await openTab(page, 'Settings');
  await savePreference(page, page.getByRole('switch', { name: 'Animals' }));
  await openTab(page, 'Home');

  const animal = await camera.emitPassage({ category: 'animal' });

  await expect(getNotifications(secondPhone).first()).toContainText(
    animal.sentence,
  );
  await expect(getPassageRows(page)).toContainText(animal.sentence);
  expect(await readSettledNotifications(page, camera)).toEqual([]);

  const person = await camera.emitPassage({ category: 'person' });

  await expect(getNotifications(page)).toContainText(person.sentence);
});

test('a snooze silences passages until Home ends it', async ({
  page,
  camera,
}) => {
  await linkCamera(page, camera);
  await startSnooze(page);
  await expect(getVisibleText(page, /^Snoozed until/)).toBeVisible();

  await camera.emitPassage({ category: 'person' });

  expect(await readSettledNotifications(page, camera)).toEqual([]);

  await savePreference(page, page.getByRole('button', { name: 'End snooze' }));
  const vehicle = await camera.emitPassage({ category: 'vehicle' });

  await expect(getNotifications(page)).toContainText(vehicle.sentence);
});

test('a health alert passes through a snooze', async ({ page, camera }) => {
  await linkCamera(page, camera);
  await startSnooze(page);

  await camera.setState({ card: 'error' });

  await expect(getNotifications(page)).toContainText(
    'The memory card has an error',
  );
});
