import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, linkCamera, test } from './support';

const VIEWPORT_WIDTH = 390;
const PHOTO_CENTRE = { x: 195, y: 174 };
const VISITOR_SENTENCE = 'Someone opens the gate.';
const PICKUP_SENTENCE = 'A pickup leaves.';
const HOUR_MS = 3_600_000;
const VISITOR_TIME_MS = Math.floor(Date.now() / HOUR_MS - 1) * HOUR_MS;

const getPhotoScale = async (page: Page) =>
  (await page.getByTestId('current-photo').boundingBox())!.width /
  VIEWPORT_WIDTH;

/** Moves one finger per `[startX, endX]` pair across the middle of the photo. */
const dragFingers = async (page: Page, ...fingers: [number, number][]) => {
  const session = await page.context().newCDPSession(page);
  const stepCount = 10;
  for (let step = 0; step <= stepCount; step++) {
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: fingers.map(([startX, endX], id) => ({
        id,
        x: startX + ((endX - startX) * step) / stepCount,
        y: PHOTO_CENTRE.y,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', {
    type: 'touchEnd',
    touchPoints: [],
  });
};

test.use({ hasTouch: true, timezoneId: 'UTC' });

test.beforeEach(async ({ page, camera }) => {
  const visitor = await camera.emitPassage({
    category: 'person',
    sentence: VISITOR_SENTENCE,
    at: new Date(VISITOR_TIME_MS).toISOString(),
  });
  await camera.emitPassage({
    category: 'vehicle',
    sentence: PICKUP_SENTENCE,
    at: new Date(VISITOR_TIME_MS + 60_000).toISOString(),
  });
  await linkCamera(page, camera);
  await page.goto(`/passage/${camera.id}/${visitor.id}`);
  await expect(page.getByText('Around that time')).toBeVisible();
});

test('a pinch zooms the photo, a drag then pans it, and a double tap zooms out', async ({
  page,
}) => {
  await dragFingers(page, [170, 60], [220, 330]);
  await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(1.5);

  await dragFingers(page, [330, 60]);
  await page.mouse.dblclick(PHOTO_CENTRE.x, PHOTO_CENTRE.y, { delay: 40 });

  await expect.poll(() => getPhotoScale(page)).toBe(1);
  await expect(
    page.getByRole('heading', { name: VISITOR_SENTENCE }),
  ).toBeVisible();
});

test('a swipe shows the next passage, and Back leads to Home after a cold start', async ({
  page,
}) => {
  await dragFingers(page, [330, 60]);
  await expect(
    page.getByRole('heading', { name: PICKUP_SENTENCE }),
  ).toBeVisible();

  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByText('Latest passages')).toBeVisible();
});

test('Share hands over the photo, named by camera and time', async ({
  page,
}) => {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    page.getByRole('button', { name: 'Share photo' }).click(),
  ]);

  const [day, hour] = new Date(VISITOR_TIME_MS).toISOString().split(/[T:]/);
  expect(download.suggestedFilename()).toBe(
    `North field ${day} ${hour}.00.00.jpg`,
  );
  expect((await readFile(await download.path())).toString('hex', 0, 3)).toBe(
    'ffd8ff',
  );
});
