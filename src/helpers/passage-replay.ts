import dayjs from 'dayjs';

const LEAD_IN_SECONDS = 10;

/** The RFC 3339 instant from which replay shows a passage captured at `at`. */
export const getPassageReplayTime = (at: string): string =>
  dayjs(at).subtract(LEAD_IN_SECONDS, 'second').toISOString();
