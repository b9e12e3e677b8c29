import { expect, linkCamera, openTab, test } from './support';
import { readPlayback } from './support/video';

test.beforeEach(({ page, camera }) => linkCamera(page, camera));

test('My Camera shows "Card missing" once the camera reports it', async ({
  page,
  camera,
}) => {
  await openTab(page, 'My Camera');
  await expect(page.getByText('41.2 GB of 64 GB used')).toBeVisible();

  await camera.setState({ card: 'missing' });

  await expect(
    page.getByText('Card missing').filter({ visible: true }).last(),
  ).toBeVisible();
  await expect(page.getByText(/^Insert a card/)).toBeVisible();
  await expect(page.getByText(/GB used/)).toBeHidden();
});

test('live viewing adds to the data estimate, also after a restart', async ({
  page,
  camera,
}) => {
  // Two seconds of viewing are 0.05 MB, which rounds this figure up.
  await camera.setState({ dataMonthMB: 100.45 });
  await page.getByRole('button', { name: 'Watch live' }).click();
  await expect(page.getByText('LIVE', { exact: true })).toBeVisible();
  const { positionSeconds } = await readPlayback(page);
  await expect
    .poll(async () => (await readPlayback(page)).positionSeconds)
    .toBeGreaterThan(positionSeconds + 3);
  await page.getByRole('button', { name: 'Close live view' }).click();
  await expect(page.locator('video')).toHaveCount(0);

  await page.goto('/my-camera');

  await expect(page.getByText('≈ 100 MB')).toBeVisible();
  await expect(page.getByText('≈ 101 MB').first()).toBeVisible();
});
