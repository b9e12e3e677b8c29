import dayjs from 'dayjs';

import {
  expect,
  getPassageRows,
  getVisibleText,
  linkCamera,
  test,
} from './support';

test('shows an offline camera with its time, and disables "Watch live" @acceptance', async ({
  page,
  camera,
}) => {
  const lastSeen = await camera.goOffline(15);

  await linkCamera(page, camera);

  const offlineTime = dayjs(lastSeen).add(10, 'minute').format('HH:mm');
  await expect(
    getVisibleText(page, new RegExp(`Offline since .*${offlineTime}`)),
  ).toBeVisible();
  await expect(page.getByRole('button', { name: 'Watch live' })).toBeDisabled();
});

test("switches to another camera's name, status and passages, and keeps the selection @acceptance", async ({
  page,
  camera,
  createCamera,
}) => {
  const riverCamera = await createCamera({
    site: 'river',
    state: { batteryPct: 57 },
  });
  const northPassage = await camera.emitPassage({ category: 'vehicle' });
  const riverPassage = await riverCamera.emitPassage({ category: 'vehicle' });
  await linkCamera(page, riverCamera, 'River');
  await linkCamera(page, camera, 'North field');
  await expect(getPassageRows(page)).toContainText(northPassage.sentence);
  const riverChip = page.getByRole('radio', { name: 'River, Online' });

  await riverChip.click();

  await expect(riverChip).toBeChecked();
  await expect(getVisibleText(page, '57%')).toBeVisible();
  await expect(getPassageRows(page)).toContainText(riverPassage.sentence);

  await page.reload();

  await expect(riverChip).toBeChecked();
});
