import { expect, getPassageRows, linkCamera, openTab, test } from './support';
import { getReplayClock, readStreamStarts, tapSlider } from './support/replay';
import { expectDecodedPlayback } from './support/video';

test.describe('in a half-hour time zone', () => {
  // UTC+09:30 all year round.
  test.use({ timezoneId: 'Australia/Darwin' });

  test('"Watch in replay" starts 10 s before the passage', async ({
    page,
    camera,
  }) => {
    const date = new Date(Date.now() - 2 * 86_400_000)
      .toISOString()
      .slice(0, 10);
    await camera.setRecordings([
      { start: `${date}T07:00:00Z`, end: `${date}T08:00:00Z` },
    ]);
    await camera.emitPassage({ category: 'person', at: `${date}T07:36:00Z` });
    await linkCamera(page, camera);
    await getPassageRows(page).filter({ hasText: '17:06' }).click();

    await page.getByRole('button', { name: 'Watch in replay' }).click();

    await expect(getReplayClock(page)).toHaveText(/^17:0[56]:\d\d/);
    await expectDecodedPlayback(page);
    expect(await readStreamStarts(camera)).toEqual([
      new Date(`${date}T07:35:50Z`),
    ]);
  });
});

test.describe('west of UTC', () => {
  test.use({ timezoneId: 'America/Chicago' });

  test('offers only the local day of a recording', async ({ page, camera }) => {
    await camera.setRecordings([
      { start: '2026-01-09T02:00:00Z', end: '2026-01-09T03:00:00Z' },
    ]);
    await linkCamera(page, camera);

    await openTab(page, 'Replay');

    const days = page
      .getByRole('radiogroup', { name: 'Day' })
      .getByRole('radio');
    await expect(days).toHaveAccessibleName(/Thursday 8 January/);
  });
});

test.describe('on the day that daylight saving ends', () => {
  test.use({ timezoneId: 'Europe/Paris' });

  test('each 02:30 of the 25-hour timeline plays its own footage', async ({
    page,
    camera,
  }) => {
    await camera.setRecordings([
      { start: '2025-10-25T22:00:00Z', end: '2025-10-26T23:00:00Z' },
    ]);
    await linkCamera(page, camera);
    await openTab(page, 'Replay');
    const timeline = page.getByRole('slider', { name: 'Day timeline' });

    await tapSlider(timeline, 2.5 / 25);
    await expectDecodedPlayback(page);
    await tapSlider(timeline, 3.5 / 25);

    await expect
      .poll(() => readStreamStarts(camera))
      .toEqual([
        new Date('2025-10-26T00:30:00Z'),
        new Date('2025-10-26T01:30:00Z'),
      ]);
    await expect(getReplayClock(page)).toHaveText(/^02:30/);
  });
});
