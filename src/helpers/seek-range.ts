import dayjs from 'dayjs';

/** The seek bar spans one clock hour. */
export const SEEK_RANGE_SECONDS = 3600;

/** Counts back from `time`, because `startOf('hour')` picks the first pass of an hour that repeats. */
export const getHourStart = (time: number): number => {
  const local = dayjs(time);
  return (
    time - (local.minute() * 60 + local.second()) * 1000 - local.millisecond()
  );
};

/** The whole second at `fraction` of the hour. It never leaves that hour. */
export const getSeekTime = (hourStart: number, fraction: number): number =>
  hourStart +
  Math.max(
    0,
    Math.min(SEEK_RANGE_SECONDS - 1, Math.round(fraction * SEEK_RANGE_SECONDS)),
  ) *
    1000;
