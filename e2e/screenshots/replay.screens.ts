import { expect, getVisibleText, linkCamera, openTab, test } from '../support';
import { captureScreen } from './capture';
import { captureFullScreen } from './full-screen';

const getYesterdayAt = (hours: number, minutes = 0): Date => {
  const date = new Date();
  date.setDate(date.getDate() - 1);
  date.setHours(hours, minutes, 0, 0);
  return date;
};

test('Replay', async ({ page, context, camera, allowConsoleError }) => {
  allowConsoleError(/Failed to load resource|ERR_INTERNET_DISCONNECTED/);
  await camera.uploadHistory(6);
  await camera.emitPassage({
    category: 'vehicle',
    at: getYesterdayAt(9, 12).toISOString(),
  });
  await camera.emitPassage({
    category: 'person',
    at: getYesterdayAt(9, 42).toISOString(),
  });
  await linkCamera(page, camera);
  await openTab(page, 'Replay');
  const timeline = page.getByRole('slider', { name: 'Day timeline' });
  await expect(timeline).toBeVisible();
  await captureScreen(page, 'replay');

  await page.getByRole('radio', { name: 'Yesterday' }).click();
  const width = await timeline.evaluate((element) => element.clientWidth);
  await timeline.click({ position: { x: (width * 9.5) / 24, y: 25 } });
  await expect(page.getByTestId('replay-clock')).toHaveText(/09:30:0[1-9]/);
  await captureScreen(page, 'replay-playing');

  await page
    .getByRole('slider', { name: 'Hour ruler' })
    .hover({ position: { x: 200, y: 50 } });
  await page.mouse.down();
  const box = await page
    .getByRole('slider', { name: 'Hour ruler' })
    .boundingBox();
  await page.mouse.move(100, (box?.y ?? 0) + 50, { steps: 8 });
  await captureScreen(page, 'replay-dragging');
  await page.mouse.up();

  await captureFullScreen(page, 'replay-full-screen');

  await context.setOffline(true);
  await captureScreen(page, 'replay-phone-offline');
});

test('Replay with nothing to play', async ({ page, camera }) => {
  await linkCamera(page, camera);
  await camera.setState({ card: 'missing' });
  await openTab(page, 'Replay');
  await expect(
    getVisibleText(page, 'No recording on the memory card'),
  ).toBeVisible();
  await captureScreen(page, 'replay-no-card');

  await camera.setState({ card: 'error' });
  await expect(
    getVisibleText(page, 'The memory card cannot be read'),
  ).toBeVisible();
  await captureScreen(page, 'replay-card-error');

  await camera.setState({ card: 'ok' });
  await camera.setRecordings([
    { start: getYesterdayAt(8), end: getYesterdayAt(12) },
  ]);
  await camera.goOffline(25);
  await page.reload();
  await expect(getVisibleText(page, /^Camera offline since/)).toBeVisible();
  await captureScreen(page, 'replay-camera-offline');
});
