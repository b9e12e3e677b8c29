import { expect, linkCamera, openTab, test } from './support';
import { readPlayback } from './support/video';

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

test('another phone’s viewing counts towards the total', async ({
  page,
  camera,
  createPhone,
  allowConsoleError,
}) => {
  allowConsoleError(/status of 404.*\/live\//);
  // Two seconds of viewing are 0.05 MB, which rounds this figure up.
  await camera.setState({ dataMonthMB: 100.45 });
  const secondPhone = await createPhone();
  await linkCamera(secondPhone, camera);
  await secondPhone.getByRole('button', { name: 'Watch live' }).click();
  await expect
    .poll(async () => (await readPlayback(secondPhone)).frameCount)
    .toBeGreaterThan(45);
  await secondPhone.getByRole('button', { name: 'Close live view' }).click();

  await expect(async () => {
    await page.goto('/my-camera');
    await expect(page.getByText('≈ 101 MB').first()).toBeVisible({
      timeout: 3000,
    });
  }).toPass({ timeout: 30_000 });
  await expect(page.getByText('≈ 100 MB')).toBeVisible();
});
