import { expect, linkCamera, test } from '../support';
import { captureScreen, openTab } from './capture';

test('Passages', async ({ page, camera }) => {
  await linkCamera(page, camera);
  await openTab(page, 'Passages');
  await captureScreen(page, 'passages-empty');

  await camera.uploadHistory(14);
  await page.reload();
  await expect(page.getByRole('heading', { name: 'Passages' })).toBeVisible();
  await captureScreen(page, 'passages');
});
