import dayjs from 'dayjs';

import { expect, getVisibleText, linkCamera, openTab, test } from '../support';
import { captureScreen } from './capture';
import { captureFullScreen } from './full-screen';

test('Replay player', async ({ page, camera, allowConsoleError }) => {
  allowConsoleError(/status of (404|504)/);
  const start = dayjs().subtract(1, 'day').hour(9).startOf('hour');
  await camera.setRecordings([
    { start: start.toDate(), end: start.add(45, 'minute').toDate() },
  ]);
  await camera.emitPassage({
    category: 'animal',
    at: start.add(12, 'minute').toISOString(),
  });
  await linkCamera(page, camera);
  await openTab(page, 'Replay');
  const clock = page.getByTestId('replay-clock');
  const seekBar = page.getByRole('slider', { name: 'Seek' });
  await expect(clock).toHaveText('09:11:50');
  await captureScreen(page, 'replay-player-ready');

  await seekBar.click();
  await expect(page.getByTestId('poster')).toBeHidden();
  await page.getByRole('button', { name: 'Pause' }).click();
  await captureScreen(page, 'replay-player-paused');
  await captureFullScreen(page, 'replay-player-full-screen');

  await seekBar.hover();
  await page.mouse.down();
  await page.mouse.move(380, 250, { steps: 8 });
  await page.mouse.up();
  await expect(getVisibleText(page, 'End of the recording')).toBeVisible();
  await captureScreen(page, 'replay-player-ended');

  await camera.setState({ isPoweredOn: false });
  await seekBar.click();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen(page, 'replay-player-failed');
});
