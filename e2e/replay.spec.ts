import dayjs from 'dayjs';

import {
  expect,
  getPassageRows,
  getVisibleText,
  linkCamera,
  openTab,
  test,
} from './support';
import { getReplayClock, readStreamStarts, tapSlider } from './support/replay';
import {
  expectDecodedPlayback,
  readPlayback,
  waitForPlayback,
} from './support/video';

const day = dayjs().subtract(3, 'day').startOf('day');
const getInstant = (time: string) =>
  dayjs(`${day.format('YYYY-MM-DD')}T${time}`).toDate();

test('plays a day from a tap at 09:30, with pause, seek and full screen @acceptance', async ({
  page,
  camera,
}) => {
  const yesterday = day.add(2, 'day');
  await camera.setRecordings([
    { start: getInstant('08:00'), end: getInstant('12:00') },
    { start: yesterday.hour(15).toDate(), end: yesterday.hour(16).toDate() },
  ]);
  await linkCamera(page, camera);
  await openTab(page, 'Replay');
  await page.getByRole('radio', { name: day.format('dddd D MMMM') }).click();
  expect(await readStreamStarts(camera)).toEqual([]);

  await test.step('play', async () => {
    await tapSlider(
      page.getByRole('slider', { name: 'Day timeline' }),
      dayjs(getInstant('09:30')).diff(day) / day.add(1, 'day').diff(day),
    );
    await expectDecodedPlayback(page);
    expect(await readStreamStarts(camera)).toEqual([getInstant('09:30')]);
    await expect(getReplayClock(page)).toHaveText(/^09:30:\d\d/);
  });

  await test.step('pause', async () => {
    await page.getByRole('button', { name: 'Pause' }).click();
    await expect
      .poll(() => readPlayback(page))
      .toMatchObject({ isPaused: true });
    await page.getByRole('button', { name: 'Play', exact: true }).click();
    await waitForPlayback(page, 0.5);
  });

  await test.step('seek', async () => {
    const { streamUrl } = await readPlayback(page);
    await tapSlider(page.getByRole('slider', { name: 'Seek' }), 0.75);
    await expect.poll(() => readStreamStarts(camera)).toHaveLength(2);
    const [, seekStart] = await readStreamStarts(camera);
    expect(
      Math.abs(dayjs(seekStart).diff(getInstant('09:45'), 'minute')),
    ).toBeLessThan(3);
    await expect
      .poll(() => readPlayback(page))
      .not.toMatchObject({ streamUrl });
    await expectDecodedPlayback(page);
    await expect(getReplayClock(page)).toHaveText(/^09:4\d:\d\d/);
  });

  await test.step('full screen', async () => {
    await page
      .getByRole('button', { name: 'Full screen', exact: true })
      .click();
    await page.setViewportSize({ width: 844, height: 390 });
    await expect(page.getByRole('tab', { name: 'Replay' })).toBeHidden();
    await expect
      .poll(async () => (await page.locator('video').boundingBox())?.width)
      .toBeGreaterThan(600);
    await waitForPlayback(page, 0.5);

    await page.getByRole('button', { name: 'Exit full screen' }).click();
    await expect(page.getByRole('tab', { name: 'Replay' })).toBeVisible();
  });
});

test('replays a passage that has just happened', async ({
  page,
  camera,
  database,
}) => {
  await camera.uploadHistory(1);
  await linkCamera(page, camera);
  const { at } = await camera.emitPassage({ category: 'person' });
  const { rowCount } = await database.query(
    'SELECT 1 FROM recording_segments WHERE camera_id = $1 AND end_at >= $2',
    [camera.id, at],
  );
  expect(rowCount, 'recordings that reach the passage').toBe(1);
  await getPassageRows(page).first().click();

  await page.getByRole('button', { name: 'Watch in replay' }).click();

  await expectDecodedPlayback(page);
});

test('skips a gap, and ends after the last recording', async ({
  page,
  camera,
  allowConsoleError,
}) => {
  // The relay answers `no_recording` past the last recording.
  allowConsoleError(/404.*\/replay\)/);
  await camera.setRecordings([
    { start: getInstant('09:00:00'), end: getInstant('09:30:37') },
    { start: getInstant('09:32:00'), end: getInstant('09:32:04') },
  ]);
  await camera.emitPassage({
    category: 'person',
    at: getInstant('09:31:00').toISOString(),
  });
  await linkCamera(page, camera);
  await getPassageRows(page).click();

  await page.getByRole('button', { name: 'Watch in replay' }).click();

  await expect
    .poll(() => readStreamStarts(camera))
    .toEqual([getInstant('09:32:00')]);
  await expect(getVisibleText(page, 'End of the recording')).toBeVisible();
});

test('continues from one recording to the next, across midnight', async ({
  page,
  camera,
}) => {
  const nextDay = day.add(1, 'day');
  await camera.setRecordings([
    { start: getInstant('23:59:54'), end: getInstant('23:59:58') },
    { start: nextDay.hour(6).toDate(), end: nextDay.hour(7).toDate() },
  ]);
  await linkCamera(page, camera);
  await openTab(page, 'Replay');
  await page.getByRole('radio', { name: day.format('dddd D MMMM') }).click();

  await tapSlider(page.getByRole('slider', { name: 'Day timeline' }), 0.5);

  await expect
    .poll(() => readStreamStarts(camera))
    .toEqual([getInstant('23:59:54'), nextDay.hour(6).toDate()]);
  await expect(
    page.getByRole('radio', { name: nextDay.format('dddd D MMMM') }),
  ).toBeChecked();
});

test('shows "Card missing" in My Camera and the empty message in Replay @acceptance', async ({
  page,
  camera,
}) => {
  await camera.setRecordings([
    { start: getInstant('08:00'), end: getInstant('12:00') },
  ]);
  await camera.setState({ card: 'missing' });
  await linkCamera(page, camera);

  await openTab(page, 'My Camera');
  await expect(getVisibleText(page, 'Card missing')).toBeVisible();

  await openTab(page, 'Replay');
  await expect(
    getVisibleText(page, 'No recording on the memory card'),
  ).toBeVisible();
});
