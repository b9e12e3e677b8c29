import dayjs from 'dayjs';

/** An RFC 3339 string or milliseconds since the epoch. */
export type Instant = string | number;

const WEEKDAY_NAME_LIMIT_DAYS = 6;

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

export const formatTimeWithSeconds = (at: Instant): string =>
  dayjs(at).format('HH:mm:ss');

/** "Today", "Yesterday" or "Friday 8 January". */
export const formatDay = (at: Instant, now: Instant): string =>
  getRelativeDayName(at, now) ?? dayjs(at).format('dddd D MMMM');

/** "17:23" today; otherwise "Yesterday 18:50", "Friday 07:12" or "28 Dec 07:12". */
export const formatDayAndTime = (at: Instant, now: Instant): string => {
  const dayCount = countDaysBetween(at, now);
  if (dayCount === 0) return formatTime(at);
  if (dayCount === 1) return `Yesterday ${formatTime(at)}`;
  if (dayCount === -1) return `Tomorrow ${formatTime(at)}`;
  const isThisWeek = dayCount > 0 && dayCount <= WEEKDAY_NAME_LIMIT_DAYS;
  return dayjs(at).format(isThisWeek ? 'dddd HH:mm' : 'D MMM HH:mm');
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
