import type { Page } from '@playwright/test';

import {
  expect,
  getPassageRows,
  linkCamera,
  openTab,
  test,
  type TestCamera,
} from './support';

const DAY_MS = 86_400_000;

test.beforeEach(({ allowConsoleError }) => allowConsoleError(/404.*\.jpg/));

/** Uploads ten passages on each of the last three days, named "Day 2, passage 0". */
const uploadThreeDays = (camera: TestCamera) => {
  const noon = new Date().setHours(12, 0, 0, 0);
  return Promise.all(
    [1, 2, 3].flatMap((daysAgo) =>
      Array.from({ length: 10 }, (_, index) =>
        camera.emitPassage({
          category: 'animal',
          at: new Date(noon - daysAgo * DAY_MS - index * 1000).toISOString(),
          sentence: `Day ${daysAgo}, passage ${index}`,
          hasPhoto: false,
        }),
      ),
    ),
  );
};

const getRow = (page: Page, sentence: string) =>
  getPassageRows(page).filter({ hasText: sentence });

const openThreeDays = async (page: Page, camera: TestCamera) => {
  await uploadThreeDays(camera);
  await linkCamera(page, camera);
  await page.goto('/passages');
  await expect(getRow(page, 'Day 1, passage 0')).toBeInViewport();
};

const getDayBars = (page: Page) =>
  page
    .getByRole('group', { name: 'Jump to a day' })
    .getByRole('button', { disabled: false });

test('a bar of the activity strip jumps to its day', async ({
  page,
  camera,
}) => {
  await openThreeDays(page, camera);

  await getDayBars(page).first().click();

  await expect(getRow(page, 'Day 3, passage 0')).toBeInViewport();
  await expect(getRow(page, 'Day 2, passage 9')).not.toBeInViewport();
});

test('a new passage leaves the rows in place until its pill is pressed', async ({
  page,
  camera,
}) => {
  await openThreeDays(page, camera);
  await getDayBars(page).nth(1).click();
  const row = getRow(page, 'Day 2, passage 2');
  await expect(row).toBeInViewport();
  await row.hover();
  const positionBefore = await row.boundingBox();

  await camera.emitPassage({ category: 'person', sentence: 'A visitor.' });

  const pill = page.getByRole('button', { name: '1 new passage' });
  await expect(pill).toBeVisible();
  await expect
    .poll(async () => (await row.boundingBox())?.y)
    .toBeCloseTo(positionBefore?.y ?? NaN, -1);
  await pill.click();
  await expect(getRow(page, 'A visitor.')).toBeInViewport();
  await expect(pill).toBeHidden();
});

test('a new passage shows at the top with a dot, until the tab is left', async ({
  page,
  camera,
}) => {
  await openThreeDays(page, camera);

  await camera.emitPassage({ category: 'person', sentence: 'A visitor.' });

  await expect(getRow(page, 'A visitor.')).toBeInViewport({ ratio: 1 });
  await expect(getRow(page, 'A visitor.')).toHaveAccessibleName(/^New, /);
  await openTab(page, 'Settings');
  await page.goto('/passages');
  await expect(getRow(page, 'A visitor.')).toHaveAccessibleName(/^\d\d:\d\d/);
});
