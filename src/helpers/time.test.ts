import { setTimeZone } from '@/testing/time-zone';

import {
  formatAge,
  formatCountdown,
  formatDay,
  formatDayAndTime,
  formatUnambiguousTime,
} from './time';

const now = '2027-01-10T17:48:00';

test.each([
  ['2027-01-10T00:00:00', 'Today'],
  ['2027-01-09T23:59:59', 'Yesterday'],
  ['2027-01-08T12:00:00', 'Friday 8 January'],
])('formatDay names %s "%s"', (at, expected) => {
  expect(formatDay(at, now)).toBe(expected);
});

test.each([
  ['2027-01-10T17:23:00', '17:23'],
  ['2027-01-09T18:50:00', 'Yesterday 18:50'],
  ['2027-01-11T07:00:00', 'Tomorrow 07:00'],
  ['2027-01-04T07:12:00', 'Monday 07:12'],
  ['2027-01-03T07:12:00', '3 Jan 07:12'],
])('formatDayAndTime writes %s as "%s"', (at, expected) => {
  expect(formatDayAndTime(at, now)).toBe(expected);
});

test.each([
  ['2027-01-10T17:48:05', 'just now'],
  ['2027-01-10T17:47:20', '40 s ago'],
  ['2027-01-10T17:41:30', '6 min ago'],
  ['2027-01-10T15:00:00', '2 h ago'],
  ['2027-01-07T15:00:00', '3 days ago'],
])('formatAge writes %s as "%s"', (at, expected) => {
  expect(formatAge(at, now)).toBe(expected);
});

test.each([
  [252_000, '4:12'],
  [1, '0:01'],
  [-500, '0:00'],
])('formatCountdown writes %d ms as "%s"', (remainingMs, expected) => {
  expect(formatCountdown(remainingMs)).toBe(expected);
});

test.each([
  ['Europe/Paris', '2026-10-24T23:59:00Z', '01:59'],
  ['Europe/Paris', '2026-10-25T00:30:00Z', '02:30 summer time'],
  ['Europe/Paris', '2026-10-25T01:30:00Z', '02:30 winter time'],
  ['Europe/Paris', '2026-10-25T02:00:00Z', '03:00'],
  ['Europe/Paris', '2027-03-28T01:30:00Z', '03:30'],
  ['Australia/Adelaide', '2027-01-10T07:36:00Z', '18:06'],
])(
  'formatUnambiguousTime in %s writes %s as "%s"',
  (timeZone, at, expected) => {
    setTimeZone(timeZone);
    expect(formatUnambiguousTime(at)).toBe(expected);
  },
);
