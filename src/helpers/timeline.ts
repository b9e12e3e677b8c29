import dayjs from 'dayjs';

/** Epoch milliseconds; `end` is exclusive. */
export interface TimeRange {
  start: number;
  end: number;
}

const AXIS_HOURS = [0, 6, 12, 18];

/** `YYYY-MM-DD` in the phone's time zone. */
export const getCalendarDay = (at: string | number): string =>
  dayjs(at).format('YYYY-MM-DD');

/** From midnight to midnight, which is 23 or 25 hours on the day of a clock change. */
export const getDayRange = (day: string): TimeRange => ({
  start: dayjs(day).valueOf(),
  end: dayjs(day).add(1, 'day').startOf('day').valueOf(),
});

export const getCenteredRange = (
  center: number,
  durationMs: number,
): TimeRange => ({
  start: center - durationMs / 2,
  end: center + durationMs / 2,
});

export const containsTime = (
  { start, end }: TimeRange,
  time: number,
): boolean => start <= time && time < end;

/** Where `time` lies in `range`: 0 at its start and 1 at its end. */
export const getRangeFraction = (
  { start, end }: TimeRange,
  time: number,
): number => (time - start) / (end - start);

export const getTimeAtFraction = (
  { start, end }: TimeRange,
  fraction: number,
): number => start + fraction * (end - start);

/** The nearest multiple of `stepMs` after the start of `day` that is still inside it. */
export const snapToDay = (
  day: TimeRange,
  time: number,
  stepMs: number,
): number => {
  const snappedTime =
    day.start + Math.round((time - day.start) / stepMs) * stepMs;
  return Math.min(Math.max(snappedTime, day.start), day.end - stepMs);
};

/** The multiples of `stepMs` after the start of `day` that lie in both ranges. */
export const listTickTimes = (
  day: TimeRange,
  window: TimeRange,
  stepMs: number,
): number[] => {
  const firstIndex = Math.max(
    0,
    Math.ceil((window.start - day.start) / stepMs),
  );
  const lastIndex = Math.floor(
    (Math.min(window.end, day.end) - day.start) / stepMs,
  );
  return Array.from(
    { length: lastIndex - firstIndex + 1 },
    (_, index) => day.start + (firstIndex + index) * stepMs,
  );
};

/** The day's axis. Labels follow the wall clock, so they are unevenly spaced on the day of a clock change. */
export const listAxisLabels = (
  day: TimeRange,
): { label: string; time: number }[] => [
  ...AXIS_HOURS.map((hour) => dayjs(day.start).hour(hour)).map((time) => ({
    label: time.format('HH:mm'),
    time: time.valueOf(),
  })),
  { label: '24:00', time: day.end },
];

/** Like `snapToDay`, but a time inside a recording never snaps out of it. */
export const snapToRecording = (
  day: TimeRange,
  segments: TimeRange[],
  time: number,
  stepMs: number,
): number => {
  const snappedTime = snapToDay(day, time, stepMs);
  const segment = segments.find((candidate) => containsTime(candidate, time));
  if (!segment || containsTime(segment, snappedTime)) return snappedTime;
  return Math.max(segment.start, snappedTime - stepMs);
};

/** One step earlier. A time in a gap would play the next recording, so it moves on into the previous one. */
export const getEarlierStep = (
  day: TimeRange,
  segments: TimeRange[],
  time: number,
  stepMs: number,
): number => {
  const earlierTime = snapToDay(day, time - stepMs, stepMs);
  const segment = segments.findLast(({ start }) => start <= earlierTime);
  if (!segment || containsTime(segment, earlierTime)) return earlierTime;
  return Math.max(segment.start, segment.end - stepMs);
};

/** The item closest to `time` within `maxDistanceMs`. Of equally close items, the last is returned. */
export const findNearestItem = <Item extends { at: string }>(
  items: readonly Item[],
  time: number,
  maxDistanceMs: number,
): Item | undefined => {
  const getDistance = ({ at }: Item) => Math.abs(Date.parse(at) - time);
  const minDistance = Math.min(maxDistanceMs, ...items.map(getDistance));
  return items.findLast((item) => getDistance(item) === minDistance);
};
