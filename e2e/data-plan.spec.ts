import {
  closeLiveView,
  CONNECTION_ERROR,
  ENDED_LIVE_STREAM_ERROR,
  expect,
  linkCamera,
  openLiveView,
  openTab,
  test,
} from './support';

test.beforeEach(({ page, camera }) => linkCamera(page, camera));

test('Home warns from 80% of the plan, which survives a restart', async ({
  page,
  camera,
}) => {
  await camera.setState({ dataMonthMB: 409 });
  await openTab(page, 'My Camera');
  await page.getByRole('button', { name: /^Monthly plan/ }).click();
  await page.getByLabel('Plan size').fill('0,5');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('≈ 409 MB of a 0.5 GB plan')).toBeVisible();

  await page.goto('/');
  await expect(page.getByText('≈ 409 MB')).toBeVisible();
  await expect(page.getByText('4G plan running low')).toBeHidden();
  await camera.setState({ dataMonthMB: 410 });

  await expect(page.getByText('4G plan running low')).toBeVisible();
});

test('another phone’s viewing is its own line of the total', async ({
  page,
  camera,
  relay,
  database,
  createPhone,
  allowConsoleError,
}) => {
  allowConsoleError(ENDED_LIVE_STREAM_ERROR);
  allowConsoleError(CONNECTION_ERROR);
  await camera.setState({ dataMonthMB: 100 });
  const secondPhone = await createPhone();
  await linkCamera(secondPhone, camera);
  await openLiveView(secondPhone);
  await closeLiveView(secondPhone);

  // The relay stores its meter when it stops. The seconds watched then become 20 minutes.
  await relay.restart();
  await database.query(
    `UPDATE viewing_periods SET uploaded_ms = 20 * 60000
     WHERE camera_id = $1 AND start_at = (SELECT max(start_at) FROM viewing_periods WHERE camera_id = $1)`,
    [camera.id],
  );
  await page.goto('/my-camera');

  await expect(
    page.getByText('Live and replay on other phones').locator('..'),
  ).toContainText('≈ 30 MB');
  await expect(
    page.getByText('Live and replay on this phone').locator('..'),
  ).toContainText('≈ 0 MB');
  await expect(page.getByText('≈ 130 MB').first()).toBeVisible();
});
