import {
  closeLiveView,
  ENDED_LIVE_STREAM_ERROR,
  expect,
  getVisibleText,
  linkCamera,
  openLiveView,
  openTab,
  test,
} from './support';
import { waitForPlayback } from './support/video';

test.beforeEach(({ page, camera }) => linkCamera(page, camera));

test('My Camera shows "Card missing" once the camera reports it', async ({
  page,
  camera,
}) => {
  await openTab(page, 'My Camera');
  await expect(page.getByText('41.2 GB of 64 GB used')).toBeVisible();

  await camera.setState({ card: 'missing' });

  await expect(getVisibleText(page, 'Card missing')).toBeVisible();
  await expect(page.getByText(/^Insert a card/)).toBeVisible();
  await expect(page.getByText(/GB used/)).toBeHidden();
});

test('live viewing adds to the data estimate, also after a restart', async ({
  page,
  camera,
  allowConsoleError,
}) => {
  allowConsoleError(ENDED_LIVE_STREAM_ERROR);
  // Two seconds of viewing are 0.05 MB, which rounds this figure up.
  await camera.setState({ dataMonthMB: 100.45 });
  await openLiveView(page);
  await waitForPlayback(page, 3);
  await closeLiveView(page);
  await expect(page.locator('video')).toHaveCount(0);

  await page.goto('/my-camera');

  await expect(page.getByText('≈ 100 MB')).toBeVisible();
  await expect(page.getByText('≈ 101 MB').first()).toBeVisible();
});
