import dayjs from 'dayjs';

/** An RFC 3339 string or milliseconds since the epoch. */
export type Instant = string | number;

const WEEKDAY_NAME_LIMIT_DAYS = 6;
/** Longer than any daylight saving shift. */
const CLOCK_CHANGE_MARGIN_MS = 3 * 3_600_000;

/** The phone's IANA time zone. */
export const getTimeZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Counts calendar days in the phone's time zone, so a 23- or 25-hour day counts as one. */
const countDaysBetween = (earlier: Instant, later: Instant): number =>
  Math.round(
    dayjs(later)
      .startOf('day')
      .diff(dayjs(earlier).startOf('day'), 'day', true),
  );

const getRelativeDayName = (at: Instant, now: Instant): string | undefined =>
  ['Today', 'Yesterday'][countDaysBetween(at, now)];

export const formatTime = (at: Instant): string => dayjs(at).format('HH:mm');

const getUtcOffsetMs = (time: number): number =>
  dayjs(time).utcOffset() * 60_000;

/** " summer time" or " winter time" inside the hour that repeats when daylight saving ends; otherwise "". */
export const getRepeatedHourSuffix = (at: Instant): string => {
  const time = dayjs(at).valueOf();
  const shiftMs =
    getUtcOffsetMs(time - CLOCK_CHANGE_MARGIN_MS) -
    getUtcOffsetMs(time + CLOCK_CHANGE_MARGIN_MS);
  if (shiftMs <= 0) return '';
  if (getUtcOffsetMs(time + shiftMs) !== getUtcOffsetMs(time))
    return ' summer time';
  return getUtcOffsetMs(time - shiftMs) !== getUtcOffsetMs(time)
    ? ' winter time'
    : '';
};

/** Like `formatTime`, but the two passes of a repeated hour differ. */
export const formatUnambiguousTime = (at: Instant): string =>
  formatTime(at) + getRepeatedHourSuffix(at);

export const formatTimeWithSeconds = (at: Instant): string =>
  dayjs(at).format('HH:mm:ss');

/** "Today", "Yesterday" or "Friday 8 January". */
export const formatDay = (at: Instant, now: Instant): string =>
  getRelativeDayName(at, now) ?? dayjs(at).format('dddd D MMMM');

/** "17:23" today; otherwise "Yesterday 18:50", "Friday 07:12" or "28 Dec 07:12". */
export const formatDayAndTime = (at: Instant, now: Instant): string => {
  const dayCount = countDaysBetween(at, now);
  const time = formatUnambiguousTime(at);
  if (dayCount === 0) return time;
  if (dayCount === 1) return `Yesterday ${time}`;
  if (dayCount === -1) return `Tomorrow ${time}`;
  const isThisWeek = dayCount > 0 && dayCount <= WEEKDAY_NAME_LIMIT_DAYS;
  return `${dayjs(at).format(isThisWeek ? 'dddd' : 'D MMM')} ${time}`;
};

/** "just now", "40 s ago", "6 min ago", "2 h ago" or "3 days ago". */
export const formatAge = (at: Instant, now: Instant): string => {
  const seconds = dayjs(now).diff(at, 'second');
  if (seconds < 1) return 'just now';
  if (seconds < 60) return `${seconds} s ago`;
  if (seconds < 3600) return `${Math.floor(seconds / 60)} min ago`;
  const hours = Math.floor(seconds / 3600);
  return hours < 48 ? `${hours} h ago` : `${Math.floor(hours / 24)} days ago`;
};

/** "4:12". Rounds up, so "0:00" appears only once `remainingMs` has run out. */
export const formatCountdown = (remainingMs: number): string => {
  const seconds = Math.max(0, Math.ceil(remainingMs / 1000));
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
};
