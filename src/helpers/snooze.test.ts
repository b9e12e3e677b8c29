import { setTimeZone } from '@/testing/time-zone';

import { SNOOZE_OPTIONS } from './snooze';

const [oneHour, fourHours, untilMorning] = SNOOZE_OPTIONS;

test.each([
  [oneHour, '2027-01-10T17:48:00+01:00', '2027-01-10T18:48:00+01:00'],
  [fourHours, '2027-01-10T22:00:00+01:00', '2027-01-11T02:00:00+01:00'],
  [untilMorning, '2027-01-10T22:00:00+01:00', '2027-01-11T07:00:00+01:00'],
  [untilMorning, '2027-01-10T02:00:00+01:00', '2027-01-10T07:00:00+01:00'],
  [untilMorning, '2027-01-10T07:00:00+01:00', '2027-01-11T07:00:00+01:00'],
  [untilMorning, '2026-10-24T22:00:00+02:00', '2026-10-25T07:00:00+01:00'],
])(
  'snooze case %# ends at the expected time in Paris',
  ({ getEnd }, now, expected) => {
    setTimeZone('Europe/Paris');

    expect(getEnd(Date.parse(now))).toBe(Date.parse(expected));
  },
);
