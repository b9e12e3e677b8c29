import fc from 'fast-check';

import { setTimeZone } from '@/testing/time-zone';

import { groupByDay, listWindowDays } from './day-groups';

const DAY_MS = 86_400_000;
const PROPERTY_OPTIONS = { seed: 14, numRuns: 40 };

/** Each window holds a clock change: at night, at midnight, of 30 minutes, or none. */
const WINDOWS = [
  ['Europe/Paris', '2026-10-30T12:00:00Z'],
  ['Europe/Paris', '2027-04-02T12:00:00Z'],
  ['America/Santiago', '2026-09-10T12:00:00Z'],
  ['America/Havana', '2026-11-05T12:00:00Z'],
  ['Australia/Lord_Howe', '2027-04-08T12:00:00Z'],
  ['Asia/Kathmandu', '2027-01-10T12:00:00Z'],
];

describe.each(WINDOWS)('in %s up to %s', (timeZone, end) => {
  const now = Date.parse(end);
  const dateFormat = new Intl.DateTimeFormat('en-CA', { timeZone });
  const getDate = (at: string | number) => dateFormat.format(new Date(at));
  // Quarter hours, or the millisecond before, so that items fall on both sides of midnight.
  const itemLists = fc
    .array(fc.tuple(fc.nat(14 * 96 - 1), fc.nat(1)), {
      maxLength: 200,
      size: 'max',
    })
    .map((ages) =>
      ages
        .map(
          ([quarterHours, milliseconds]) =>
            now - quarterHours * 900_000 - milliseconds,
        )
        .sort((left, right) => right - left)
        .map((time) => ({ at: new Date(time).toISOString() })),
    );
  const checkProperty = (assertion: (items: { at: string }[]) => void) =>
    fc.assert(fc.property(itemLists, assertion), PROPERTY_OPTIONS);

  beforeEach(() => setTimeZone(timeZone));

  test('groups keep every item once, in order', () =>
    checkProperty((items) => {
      expect(groupByDay(items).flatMap((group) => group.items)).toEqual(items);
    }));

  test('each item is under its own calendar date', () =>
    checkProperty((items) => {
      const groupDates = groupByDay(items).flatMap((group) =>
        group.items.map(() => getDate(group.dayStart)),
      );
      expect(groupDates).toEqual(items.map(({ at }) => getDate(at)));
    }));

  test('a calendar date has one group', () =>
    checkProperty((items) => {
      expect(groupByDay(items)).toHaveLength(
        new Set(items.map(({ at }) => getDate(at))).size,
      );
    }));

  test('the window’s days hold every item', () =>
    checkProperty((items) => {
      expect(
        listWindowDays(groupByDay(items), now).flatMap((day) => day.items),
      ).toHaveLength(items.length);
    }));

  test('the window has each of the last 14 dates once', () =>
    checkProperty((items) => {
      const dates = listWindowDays(groupByDay(items), now).map((day) =>
        getDate(day.dayStart),
      );
      expect(dates.slice(-14)).toEqual(
        Array.from({ length: 14 }, (_, index) =>
          getDate(now - (13 - index) * DAY_MS),
        ),
      );
    }));
});

test('both passes of a repeated hour share one group', () => {
  setTimeZone('Europe/Paris');

  const groups = groupByDay([
    { at: '2026-10-25T01:30:00Z' },
    { at: '2026-10-25T00:30:00Z' },
  ]);

  expect(groups).toHaveLength(1);
});
