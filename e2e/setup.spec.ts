import type { Page } from '@playwright/test';

import {
  countDecodedImages,
  expect,
  getVisibleText,
  openTab,
  submitActivationCode,
  test,
  type TestCamera,
} from './support';
import { readPlayback } from './support/video';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).click();

const openSetup = async (page: Page, camera: TestCamera) => {
  await page.goto('/add-camera');
  await submitActivationCode(page, camera.activationCode, 'North field');
  await expect(getVisibleText(page, 'Step 1 of 4')).toBeVisible();
};

const confirmMounting = async (page: Page) => {
  await page.getByRole('checkbox', { name: /panel faces south/ }).click();
  await page.getByRole('checkbox', { name: /2–3\sm/ }).click();
  await pressButton(page, 'It’s mounted');
};

const openWalkStep = async (page: Page, camera: TestCamera) => {
  await openSetup(page, camera);
  await pressButton(page, 'Continue');
  await confirmMounting(page);
  await pressButton(page, /The picture looks good|Continue anyway/);
  await expect(getVisibleText(page, 'Waiting for you to pass')).toBeVisible();
};

test('walks the four steps with a camera fresh from the box', async ({
  page,
  createCamera,
}) => {
  const camera = await createCamera({
    state: { isPoweredOn: false, signal: 'none' },
  });
  await openSetup(page, camera);

  await test.step('signal', async () => {
    await expect(getVisibleText(page, 'Waiting for the camera…')).toBeVisible();
    await camera.setState({ isPoweredOn: true });
    await expect(
      getVisibleText(page, 'Move the camera to another spot.'),
    ).toBeVisible();
    await expect
      .poll(() => camera.getSnapshot())
      .toMatchObject({ isProbing: true });
    await camera.setState({ signal: 'good' });
    await expect(getVisibleText(page, 'Good signal')).toBeVisible();
    await pressButton(page, 'Continue');
  });

  await test.step('mounting', async () => {
    await expect(
      page.getByRole('button', { name: 'Tick both points to go on' }),
    ).toBeDisabled();
    await confirmMounting(page);
  });

  await test.step('live picture', async () => {
    await expect
      .poll(async () => (await readPlayback(page)).frameCount)
      .toBeGreaterThan(10);
    await pressButton(page, 'The picture looks good');
    await expect
      .poll(() => camera.getSnapshot())
      .toMatchObject({ isStreaming: false });
  });

  await test.step('walk past', async () => {
    const passage = await camera.emitPassage({ category: 'person' });
    await expect(getVisibleText(page, 'North field is ready')).toBeVisible();
    const outcome = getVisibleText(page, 'Here is your first passage.').locator(
      '../..',
    );
    await expect(outcome).toContainText(passage.sentence);
    await expect.poll(() => countDecodedImages(outcome)).toBeGreaterThan(0);
    await pressButton(page, 'Finish');
  });

  await expect(page.getByRole('button', { name: 'Watch live' })).toBeEnabled();
  await expect(page.getByRole('button', { name: /Finish setup/ })).toBeHidden();
});

test('reports an unreachable camera after 3 minutes, and recovers on a late report', async ({
  page,
  createCamera,
}) => {
  const camera = await createCamera({ state: { isPoweredOn: false } });
  await page.clock.install();
  await openSetup(page, camera);
  await expect(getVisibleText(page, 'Waiting for the camera…')).toBeVisible();

  await page.clock.fastForward('03:01');

  await expect(getVisibleText(page, 'Camera not reachable')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();

  await camera.setState({ isPoweredOn: true });

  await expect(getVisibleText(page, 'Good signal')).toBeVisible();
});

test('ignores an earlier passage, and offers Retry and "Finish anyway" after 5 minutes', async ({
  page,
  camera,
}) => {
  await camera.emitPassage({ category: 'animal' });
  await page.clock.install();
  await openWalkStep(page, camera);

  await page.clock.fastForward('05:01');
  await pressButton(page, 'Retry');

  await expect(page.getByRole('timer')).toHaveText(/5:00|4:\d\d/);

  await page.clock.fastForward('05:01');
  await pressButton(page, 'Finish anyway');

  await expect(page.getByRole('button', { name: 'Watch live' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Finish setup/ })).toBeHidden();
});

test('shows a saved position in My Camera, and never sends it', async ({
  page,
  context,
  camera,
}) => {
  await context.grantPermissions(['geolocation']);
  await context.setGeolocation({ latitude: 48.8566, longitude: 2.3522 });
  const sentTexts: string[] = [];
  page.on('request', (request) =>
    sentTexts.push(`${request.url()} ${request.postData()}`),
  );
  page.on('websocket', (socket) =>
    socket.on('framesent', ({ payload }) => sentTexts.push(String(payload))),
  );
  await openSetup(page, camera);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Save location');

  await expect(getVisibleText(page, 'Location saved')).toBeVisible();
  await pressButton(page, 'Close setup');
  await openTab(page, 'My Camera');
  await expect(getVisibleText(page, /48\.8566°\sN/)).toBeVisible();
  expect(sentTexts.join('\n')).not.toContain('48.8566');
});

test('continues without a position when location is refused', async ({
  page,
  context,
  camera,
}) => {
  await context.grantPermissions([]);
  await openSetup(page, camera);
  await pressButton(page, 'Continue');

  await pressButton(page, 'Save location');

  await expect(
    getVisibleText(page, 'Not allowed. It is optional.'),
  ).toBeVisible();
  await confirmMounting(page);
  await expect(getVisibleText(page, 'Step 3 of 4')).toBeVisible();
  await pressButton(page, 'Close setup');
  await openTab(page, 'My Camera');
  await expect(getVisibleText(page, 'Memory card')).toBeVisible();
  await expect(getVisibleText(page, /°\s[NS]/)).toBeHidden();
});

test('resumes from Home after a restart, with the passage that arrived meanwhile', async ({
  page,
  camera,
}) => {
  await openWalkStep(page, camera);
  await page.goto('about:blank');
  await camera.emitPassage({ category: 'person' });

  await page.goto('/');
  await pressButton(page, /Finish setup/);

  await expect(getVisibleText(page, 'Step 4 of 4')).toBeVisible();
  await expect(getVisibleText(page, 'North field is ready')).toBeVisible();
});
