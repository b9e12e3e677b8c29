import {
  expect,
  getNotifications,
  getVisibleText,
  linkCamera,
  openLiveView,
  openTab,
  test,
} from './support';
import { setPhoneLabel } from './support/phone-label';
import { readPlayback } from './support/video';

test.beforeEach(({ page, camera }) => linkCamera(page, camera));

test('notifies when a further phone is linked, and lists it', async ({
  page,
  camera,
  createPhone,
}) => {
  const newPhone = await createPhone();
  await setPhoneLabel(newPhone, 'Pixel 8');
  await linkCamera(newPhone, camera);

  await getNotifications(page).filter({ hasText: 'Pixel 8' }).click();

  await expect(getVisibleText(page, 'North field · 2 of 5')).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Revoke Pixel 8' }),
  ).toBeVisible();
});

test('revoking a phone ends its live view and its notifications', async ({
  page,
  camera,
  createPhone,
  allowConsoleError,
}) => {
  allowConsoleError(/status of (401|404)/);
  const lostPhone = await createPhone();
  await setPhoneLabel(lostPhone, 'Pixel 8');
  await linkCamera(lostPhone, camera);
  await openLiveView(lostPhone);
  const { streamUrl } = await readPlayback(lostPhone);
  expect((await page.request.get(streamUrl)).status()).toBe(200);

  await openTab(page, 'Settings');
  await page.getByRole('button', { name: 'Linked phones: 2 of 5' }).click();
  await page.getByRole('button', { name: 'Revoke Pixel 8' }).click();
  await page.getByRole('button', { name: 'Revoke phone' }).click();

  await expect(getVisibleText(page, 'North field · 1 of 5')).toBeVisible();
  await expect(getVisibleText(lostPhone, /no longer linked/)).toBeVisible();
  expect((await page.request.get(streamUrl)).status()).toBe(404);
  const { sentence } = await camera.emitPassage({ category: 'person' });
  await expect(
    getNotifications(page).filter({ hasText: sentence }),
  ).toBeVisible();
  await expect(getNotifications(lostPhone)).toBeHidden();
});
