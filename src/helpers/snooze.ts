import dayjs from 'dayjs';

import { formatDayAndTime } from './time';

const MORNING_HOUR = 7;

const getNextMorning = (now: number): number => {
  const morning = dayjs(now).hour(MORNING_HOUR).startOf('hour');
  return (morning.isAfter(now) ? morning : morning.add(1, 'day')).valueOf();
};

/** `getEnd` takes and returns epoch milliseconds. */
export const SNOOZE_OPTIONS = [
  {
    label: '1 hour',
    getEnd: (now: number) => dayjs(now).add(1, 'hour').valueOf(),
  },
  {
    label: '4 hours',
    getEnd: (now: number) => dayjs(now).add(4, 'hour').valueOf(),
  },
  { label: 'Until 07:00', getEnd: getNextMorning },
] as const;

/** `snoozedUntil` while it lies ahead; otherwise `undefined`. */
export const getActiveSnoozeEnd = (
  snoozedUntil: string | undefined,
  now: number,
): string | undefined =>
  snoozedUntil && Date.parse(snoozedUntil) > now ? snoozedUntil : undefined;

/** "18:48" or "tomorrow 07:00", to follow "until". */
export const formatSnoozeEnd = (snoozeEnd: string, now: number): string =>
  formatDayAndTime(snoozeEnd, now).toLowerCase();
