import { setTimeZone } from '@/testing/time-zone';

import { getHourStart, getSeekTime } from './seek-range';

test.each([
  ['Europe/Paris', '2026-10-25T00:30:00Z', '2026-10-25T00:00:00Z'],
  ['Europe/Paris', '2026-10-25T01:30:00Z', '2026-10-25T01:00:00Z'],
  ['Australia/Adelaide', '2027-01-10T07:35:50.500Z', '2027-01-10T07:30:00Z'],
])('in %s, the hour of %s starts at %s', (timeZone, time, expectedStart) => {
  setTimeZone(timeZone);
  expect(getHourStart(Date.parse(time))).toBe(Date.parse(expectedStart));
});

test.each([
  [-0.2, 0],
  [0.5, 1_800_000],
  [1.2, 3_599_000],
])(
  'seeks a fraction of %d to %d ms into the hour',
  (fraction, expectedTime) => {
    expect(getSeekTime(0, fraction)).toBe(expectedTime);
  },
);
