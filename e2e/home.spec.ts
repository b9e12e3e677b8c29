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

test("switches to the second camera's name, status and passages @acceptance", async ({
  page,
  createCamera,
}) => {
  const northCamera = await createCamera({ state: { batteryPct: 82 } });
  const riverCamera = await createCamera({
    site: 'river',
    state: { batteryPct: 57 },
  });
  await northCamera.emitPassage({ category: 'animal', sentence: 'A horse.' });
  await riverCamera.emitPassage({ category: 'animal', sentence: 'A heron.' });
  await linkCamera(page, northCamera, 'North field');
  await linkCamera(page, riverCamera, 'River');
  const riverChip = page.getByRole('radio', { name: 'River, Online' });
  await page.getByRole('radio', { name: 'North field, Online' }).click();
  await expect(getVisibleText(page, '82%')).toBeVisible();
  await expect(getPassageRows(page)).toHaveText([/A horse/]);

  await riverChip.click();

  await expect(riverChip).toBeChecked();
  await expect(getVisibleText(page, '57%')).toBeVisible();
  await expect(getPassageRows(page)).toHaveText([/A heron/]);
});

test('keeps the selected camera after a restart', async ({
  page,
  createCamera,
}) => {
  for (const name of ['North field', 'River', 'Barn']) {
    await linkCamera(page, await createCamera(), name);
  }
  // Neither the first camera nor the last one linked, which are the plausible defaults.
  const riverChip = page.getByRole('radio', { name: 'River, Online' });
  await riverChip.click();
  await expect(riverChip).toBeChecked();

  await page.reload();

  await expect(riverChip).toBeChecked();
});
