import {
  countDecodedImages,
  expect,
  getNotifications,
  getPassageRows,
  linkCamera,
  test,
} from './support';

test.beforeEach(({ page, camera }) => linkCamera(page, camera, 'North field'));

test('shows a new passage on Home', async ({ page, camera }) => {
  const passage = await camera.emitPassage({ category: 'vehicle' });

  await expect(getPassageRows(page)).toContainText(passage.sentence);
});

test('notifies a passage with the camera name, sentence and photo', async ({
  page,
  camera,
}) => {
  const passage = await camera.emitPassage({ category: 'person' });

  const notification = getNotifications(page);
  await expect(notification).toContainText('North field');
  await expect(notification).toContainText(passage.sentence);
  await expect.poll(() => countDecodedImages(notification)).toBe(1);
});

test('opens Passage Detail from the notification', async ({ page, camera }) => {
  const passage = await camera.emitPassage({ category: 'person' });

  await getNotifications(page).click();

  await expect(page).toHaveURL(new RegExp(passage.id));
  await expect(
    page.getByText(passage.sentence).filter({ visible: true }),
  ).toBeVisible();
});
