import { randomUUID } from 'node:crypto';

import { expect, linkCamera, test } from '../support';
import { captureScreen } from './capture';

const getPastTime = (minutes: number) =>
  new Date(Date.now() - minutes * 60_000).toISOString();

test('Passage Detail', async ({ page, camera, allowConsoleError }) => {
  allowConsoleError(/status of 404/);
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

  await page.goto(`/passage/${camera.id}/${randomUUID()}`);
  await expect(
    page.getByText('This passage is no longer available'),
  ).toBeVisible();
  await captureScreen(page, 'passage-detail-expired');
});
