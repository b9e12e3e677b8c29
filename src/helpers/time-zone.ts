/** The phone's IANA time zone. */
export const getTimeZone = (): string =>
  Intl.DateTimeFormat().resolvedOptions().timeZone;
