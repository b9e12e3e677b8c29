import {
  expect,
  getNotifications,
  getPassageRows,
  linkCamera,
  openTab,
  readSettledNotifications,
  test,
  turnNotificationsOff,
} from './support';

test.beforeEach(async ({ page, camera }) => {
  await linkCamera(page, camera, 'North field');
  await openTab(page, 'Settings');
});

test('notifies under the new name after a rename', async ({ page, camera }) => {
  await page.getByRole('button', { name: /^Name:/ }).click();
  await page.getByRole('textbox', { name: 'Name' }).fill('Écurie 🐴');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('button', { name: 'Name: Écurie 🐴' }),
  ).toBeVisible();

  await camera.emitPassage({ category: 'person' });

  await expect(getNotifications(page)).toContainText('Écurie 🐴');
});

test('lists a passage without notifying while notifications are off', async ({
  page,
  camera,
}) => {
  await turnNotificationsOff(page);
  await openTab(page, 'Home');

  const passage = await camera.emitPassage({ category: 'person' });

  await expect(getPassageRows(page)).toContainText(passage.sentence);
  expect(await readSettledNotifications(page, camera)).toEqual([]);
});
