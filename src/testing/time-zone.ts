import { runInThisContext } from 'node:vm';

// Jest gives tests a copy of `process.env`, and only the real one changes the time zone.
const { env } = runInThisContext('process') as NodeJS.Process;
const initialTimeZone = Intl.DateTimeFormat().resolvedOptions().timeZone;

/** Sets the phone's time zone to the IANA name `timeZone` until the test ends. */
export const setTimeZone = (timeZone: string): void => {
  env.TZ = timeZone;
};

afterEach(() => setTimeZone(initialTimeZone));
