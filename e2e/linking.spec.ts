import { linkPhone } from '../dev/scripts/link-phone';
import { expect, linkCamera, submitActivationCode, test } from './support';

test('links a camera from a fresh install, opens Setup step 1 and lists it on Home @acceptance', async ({
  page,
  camera,
}) => {
  await page.goto('/');
  await page.getByRole('button', { name: 'Add a camera' }).click();

  await submitActivationCode(page, camera.activationCode, 'North field');

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  await page.getByRole('button', { name: 'Close setup' }).click();
  await expect(
    page.getByRole('radio', { name: 'North field, Online' }),
  ).toBeChecked();
});

test('keeps a linked camera after a restart', async ({ page, camera }) => {
  await linkCamera(page, camera, 'North field');

  await page.goto('/');

  await expect(page.getByText('North field').first()).toBeVisible();
});

test('links a code typed in lower case with spaces and dashes', async ({
  page,
  camera,
}) => {
  const code = camera.activationCode
    .toLowerCase()
    .replace(/(.{4})(.{4})/, '$1\u00a0$2\u2013');
  await page.goto('/add-camera');

  await submitActivationCode(page, code, 'North field');

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
});

test('refuses an unknown code and stores no camera @acceptance', async ({
  page,
  allowConsoleError,
}) => {
  allowConsoleError(/404.*\/cameras\/link/);
  await page.goto('/add-camera');

  await submitActivationCode(page, 'ZZZZZZZZZZZZ', 'North field');

  await expect(page.getByText('Unknown code')).toBeVisible();
  await page.goto('/');
  await expect(
    page.getByRole('button', { name: 'Add a camera' }),
  ).toBeVisible();
  expect(await page.evaluate(() => JSON.stringify(localStorage))).not.toContain(
    'North field',
  );
});

test('refuses a sixth phone', async ({
  page,
  camera,
  relay,
  allowConsoleError,
}) => {
  allowConsoleError(/409.*\/cameras\/link/);
  for (const phoneNumber of [1, 2, 3, 4, 5]) {
    await linkPhone(relay.url, camera.activationCode, `Phone ${phoneNumber}`);
  }
  await page.goto('/add-camera');

  await submitActivationCode(page, camera.activationCode, 'North field');

  await expect(page.getByText('Code already used on 5 phones')).toBeVisible();
});

test('refuses a camera that the phone already holds', async ({
  page,
  camera,
  allowConsoleError,
}) => {
  allowConsoleError(/409.*\/cameras\/link/);
  await linkCamera(page, camera);
  await page.goto('/add-camera');

  await submitActivationCode(page, camera.activationCode, 'Second name');

  await expect(page.getByText('Already added')).toBeVisible();
});

test('reports no network and keeps the typed name', async ({
  page,
  camera,
  relay,
  allowConsoleError,
}) => {
  allowConsoleError(/ERR_CONNECTION_REFUSED/);
  await page.goto('/add-camera');
  await relay.stop();

  await submitActivationCode(page, camera.activationCode, 'North field');

  await expect(page.getByText('No network')).toBeVisible();
  await expect(page.getByLabel('Name', { exact: true })).toHaveValue(
    'North field',
  );
});

test('uses one slot when the link is retried after a lost response', async ({
  page,
  camera,
  database,
  allowConsoleError,
}) => {
  allowConsoleError(/cameras\/link/);
  await page.route(
    '**/cameras/link',
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );
  await page.goto('/add-camera');
  await submitActivationCode(page, camera.activationCode, 'North field');
  await expect(page.getByText('No network')).toBeVisible();

  await page.getByRole('button', { name: /Retry|Add camera/ }).click();

  await expect(page.getByText('Step 1 of 4')).toBeVisible();
  const { rowCount } = await database.query(
    'SELECT 1 FROM links WHERE camera_id = $1',
    [camera.id],
  );
  expect(rowCount).toBe(1);
});
