import { randomUUID } from 'node:crypto';

import { expect, linkCamera, test } from '../support';
import { captureScreen } from './capture';
import { captureFullScreen } from './full-screen';

const getPastTime = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

test('Passage Detail', async ({ page, context, camera, allowConsoleError }) => {
  allowConsoleError(/status of 404|ERR_INTERNET_DISCONNECTED/);
  await camera.emitPassage({ category: 'vehicle', at: getPastTime(50) });
  const visitor = await camera.emitPassage({
    category: 'person',
    at: getPastTime(43),
  });
  await camera.emitPassage({ category: 'animal', at: getPastTime(6) });
  await linkCamera(page, camera);

  await page.goto(`/passage/${camera.id}/${visitor.id}`);
  await expect(page.getByText('Around that time')).toBeVisible();
  await captureScreen(page, 'passage-detail');

  await page.getByTestId('photo-viewer').dblclick({ delay: 40 });
  await captureScreen(page, 'passage-detail-zoomed');

  await captureFullScreen(page, 'passage-detail-full-screen');

  await context.setOffline(true);
  await expect(
    page.getByText('This phone is offline', { exact: true }),
  ).toBeVisible();
  await captureScreen(page, 'passage-detail-offline');
  await context.setOffline(false);

  await page.goto(`/passage/${camera.id}/${randomUUID()}`);
  await expect(
    page.getByText('This passage is no longer available'),
  ).toBeVisible();
  await captureScreen(page, 'passage-detail-expired');
});
