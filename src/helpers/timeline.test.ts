import { setTimeZone } from '@/testing/time-zone';

import {
  findNearestItem,
  getDayRange,
  getEarlierStep,
  getRangeFraction,
  listAxisLabels,
  listTickTimes,
  snapToDay,
  snapToRecording,
} from './timeline';

const HOUR_MS = 3_600_000;
const day = { start: 0, end: 24 * HOUR_MS };

test.each([
  ['Europe/Paris', '2026-10-25', 25],
  ['Europe/Paris', '2027-03-28', 23],
  ['America/Santiago', '2026-09-06', 23],
  ['Australia/Adelaide', '2027-01-10', 24],
])('in %s, %s lasts %d hours', (timeZone, date, expected) => {
  setTimeZone(timeZone);

  const { start, end } = getDayRange(date);

  expect((end - start) / HOUR_MS).toBe(expected);
});

test('the two passes of a repeated hour are an hour apart on the timeline', () => {
  setTimeZone('Europe/Paris');
  const range = getDayRange('2026-10-25');

  const fractions = ['2026-10-25T00:30:00Z', '2026-10-25T01:30:00Z'].map((at) =>
    getRangeFraction(range, Date.parse(at)),
  );

  expect(fractions).toEqual([2.5 / 25, 3.5 / 25]);
});

test('axis labels follow the wall clock on a 25-hour day', () => {
  setTimeZone('Europe/Paris');
  const range = getDayRange('2026-10-25');

  const hours = listAxisLabels(range).map(
    ({ time }) => (time - range.start) / HOUR_MS,
  );

  expect(hours).toEqual([0, 7, 13, 19, 25]);
});

test.each([
  [9.45, 9.5],
  [-1, 0],
  [24, 23.75],
])('snapToDay moves hour %d to the quarter hour %d', (hours, expected) => {
  expect(snapToDay(day, hours * HOUR_MS, HOUR_MS / 4) / HOUR_MS).toBe(expected);
});

test('ticks stop at the edges of the day', () => {
  expect(
    listTickTimes(day, { start: -HOUR_MS, end: 1.5 * HOUR_MS }, HOUR_MS),
  ).toEqual([0, HOUR_MS]);
});

describe('with recordings of 02:00-03:00, 08:00-12:00 and 14:20-14:24', () => {
  const segments = [
    [120, 180],
    [480, 720],
    [860, 864],
  ].map(([start = 0, end = 0]) => ({
    start: start * 60_000,
    end: end * 60_000,
  }));

  test.each([
    [568, 570],
    [715, 705],
    [861, 860],
    [863, 860],
  ])('snapToRecording moves minute %d to %d', (minute, expected) => {
    expect(
      snapToRecording(day, segments, minute * 60_000, HOUR_MS / 4) / 60_000,
    ).toBe(expected);
  });

  test.each([
    [10, 9],
    [8, 2],
  ])('getEarlierStep moves hour %d to %d', (hour, expected) => {
    expect(
      getEarlierStep(day, segments, hour * HOUR_MS, HOUR_MS) / HOUR_MS,
    ).toBe(expected);
  });
});

test.each([
  ['09:41:30', '2027-01-10T09:42:00Z'],
  ['09:50:00', undefined],
])('findNearestItem within 5 minutes of %s finds %s', (time, expected) => {
  const items = [
    { at: '2027-01-10T09:42:00Z' },
    { at: '2027-01-10T09:39:00Z' },
  ];

  expect(
    findNearestItem(items, Date.parse(`2027-01-10T${time}Z`), 300_000)?.at,
  ).toBe(expected);
});
