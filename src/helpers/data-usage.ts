import dayjs from 'dayjs';

const VIEWING_MEGABYTES_PER_MINUTE = 1.5;

/** Seconds of live and replay watched, by `YYYY-MM-DD` in the phone's time zone. */
export type ViewingLog = Record<string, number>;

export interface DataUsage {
  /** This month, as the camera reports it: everything but live and replay. */
  cameraMB: number;
  /** This month's live and replay on this phone. */
  viewingMB: number;
  otherViewingMB: number;
  monthMB: number;
  last30DaysMB: number;
}

interface CameraCounters {
  dataMonthMB: number;
  data30dMB: number;
  reportedAt: string;
}

/** Covers both the last 30 days and a whole month. */
const RETENTION_DAY_COUNT = 31;

const formatDayKey = (day: dayjs.Dayjs): string => day.format('YYYY-MM-DD');

const getEntriesFrom = (log: ViewingLog, firstDay: dayjs.Dayjs) =>
  Object.entries(log).filter(([dayKey]) => dayKey >= formatDayKey(firstDay));

export const getViewingMegabytes = (seconds: number): number =>
  (seconds / 60) * VIEWING_MEGABYTES_PER_MINUTE;

const sumMegabytesFrom = (log: ViewingLog, firstDay: dayjs.Dayjs): number =>
  getViewingMegabytes(
    getEntriesFrom(log, firstDay).reduce(
      (sum, [, seconds]) => sum + seconds,
      0,
    ),
  );

/** Adds `seconds` to the day of `now`, and drops the days that no estimate needs any more. */
export const addViewing = (
  log: ViewingLog,
  seconds: number,
  now: number,
): ViewingLog => {
  const today = dayjs(now);
  const dayKey = formatDayKey(today);
  return {
    ...Object.fromEntries(
      getEntriesFrom(log, today.subtract(RETENTION_DAY_COUNT, 'day')),
    ),
    [dayKey]: (log[dayKey] ?? 0) + seconds,
  };
};

export const getDataUsage = (
  counters: CameraCounters,
  { thisPhone, otherPhones }: Record<'thisPhone' | 'otherPhones', ViewingLog>,
  now: number,
): DataUsage => {
  const monthStart = dayjs(now).startOf('month');
  const windowStart = dayjs(now).subtract(29, 'day').startOf('day');
  // A counter that was reported before its period began describes an earlier one. The camera's month is UTC's.
  const isMonthCurrent = counters.reportedAt >= monthStart.format('YYYY-MM');
  const cameraMB = isMonthCurrent ? counters.dataMonthMB : 0;
  const camera30DaysMB = windowStart.isAfter(counters.reportedAt)
    ? 0
    : counters.data30dMB;
  const viewingMB = sumMegabytesFrom(thisPhone, monthStart);
  const otherViewingMB = sumMegabytesFrom(otherPhones, monthStart);
  return {
    cameraMB,
    viewingMB,
    otherViewingMB,
    monthMB: cameraMB + viewingMB + otherViewingMB,
    last30DaysMB:
      camera30DaysMB +
      sumMegabytesFrom(thisPhone, windowStart) +
      sumMegabytesFrom(otherPhones, windowStart),
  };
};
