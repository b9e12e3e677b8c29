import type { Locator, Page } from '@playwright/test';
import dayjs from 'dayjs';

import {
  expect,
  getPassageRows,
  linkCamera,
  openTab,
  test,
  type TestCamera,
} from './support';

test.beforeEach(({ allowConsoleError }) => allowConsoleError(/404.*\.jpg/));

/** Uploads ten passages on each of the last three days, named "Day 2, passage 0". */
const uploadThreeDays = (camera: TestCamera) => {
  const noon = dayjs().startOf('day').hour(12);
  return Promise.all(
    [1, 2, 3].flatMap((daysAgo) =>
      Array.from({ length: 10 }, (_, index) =>
        camera.emitPassage({
          category: 'animal',
          at: noon
            .subtract(daysAgo, 'day')
            .subtract(index, 'second')
            .toISOString(),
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

const readTop = (element: Locator) =>
  element.evaluate((node) => node.getBoundingClientRect().top);

const getDayBars = (page: Page) =>
  page
    .getByRole('group', { name: 'Jump to a day' })
    .getByRole('button', { disabled: false });

test('lists a 3-day-old passage under its day header, and not a 20-day-old one @acceptance', async ({
  page,
  camera,
  database,
}) => {
  const recentTime = dayjs().subtract(3, 'day');
  const recent = await camera.emitPassage({
    category: 'animal',
    at: recentTime.toISOString(),
  });
  // The relay discards an upload that is already 20 days old, so the row is backdated.
  const old = await camera.emitPassage({ category: 'person' });
  await database.query(
    "UPDATE passages SET at = at - interval '20 days' WHERE id = $1",
    [old.id],
  );
  expect(await camera.countPassages()).toBe(2);
  await linkCamera(page, camera);

  await openTab(page, 'Passages');

  const rows = getPassageRows(page);
  await expect(rows).toContainText(recent.sentence);
  await expect(rows).toHaveCount(1);
  // A sticky header is in the DOM twice.
  const header = page
    .getByRole('heading', { name: recentTime.format('dddd D MMMM') })
    .first();
  await expect(header).toBeVisible();
  await expect
    .poll(async () => (await readTop(rows)) - (await readTop(header)))
    .toBeGreaterThan(0);
});

test('a bar of the activity strip jumps to its day', async ({
  page,
  camera,
}) => {
  await openThreeDays(page, camera);

  await getDayBars(page).first().click();

  await expect(getRow(page, 'Day 3, passage 0')).toBeInViewport();
  await expect(getRow(page, 'Day 2, passage 9')).not.toBeInViewport();
});

test('a new passage does not move the rows until its pill is pressed', async ({
  page,
  camera,
}) => {
  await openThreeDays(page, camera);
  await getDayBars(page).nth(1).click();
  const row = getRow(page, 'Day 2, passage 2');
  await expect(row).toBeInViewport();
  await row.hover();
  const initialTop = await readTop(row);

  await camera.emitPassage({ category: 'person', sentence: 'A visitor.' });

  const pill = page.getByRole('button', { name: '1 new passage' });
  await expect(pill).toBeVisible();
  await expect.poll(() => readTop(row)).toBeCloseTo(initialTop, -1);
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

test('keeps its position while a passage is open', async ({ page, camera }) => {
  await openThreeDays(page, camera);
  await getDayBars(page).nth(1).click();
  const row = getRow(page, 'Day 2, passage 1');
  await expect(row).toBeInViewport();

  await row.click();
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(row).toBeInViewport();
});
