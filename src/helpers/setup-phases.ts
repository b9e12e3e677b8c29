import type { SetupState } from './setup-machine';

export const SIGNAL_TIMEOUT_MS = 3 * 60_000;
/** A probed camera reports every 5 s. */
export const MAX_READING_AGE_MS = 20_000;
export const WALK_TIMEOUT_MS = 5 * 60_000;

/** One instant on both clocks, in epoch milliseconds. */
export interface SetupTime {
  relayNow: number;
  phoneNow: number;
}

/** The time spent probing: before the last pause, and since `startedAt` on the phone's clock unless paused. */
export interface ProbeTime {
  earlierMs: number;
  startedAt?: number;
}

export const getProbedMs = (
  probeTime: ProbeTime | undefined,
  phoneNow: number,
): number =>
  (probeTime?.earlierMs ?? 0) +
  Math.max(0, phoneNow - (probeTime?.startedAt ?? phoneNow));

export interface SignalReading<Signal> {
  signal: Signal;
  ageMs: number;
}

/** `lastReading` is stale: it says how the signal was, not how it is. */
export type SignalPhase<Signal> =
  | { name: 'measured'; reading: SignalReading<Signal> }
  | {
      name: 'waiting';
      remainingMs: number;
      lastReading?: SignalReading<Signal>;
    }
  | { name: 'unreachable'; lastReading?: SignalReading<Signal> }
  | { name: 'phone-offline' };

interface SignalInput<Signal> extends SetupTime {
  report: { signal: Signal; reportedAt: string } | null | undefined;
  probeTime: ProbeTime | undefined;
  isPhoneOffline: boolean;
}

/** The camera is unreachable once it has been both probed and silent for the timeout. */
export const getSignalPhase = <Signal>({
  report,
  probeTime,
  isPhoneOffline,
  relayNow,
  phoneNow,
}: SignalInput<Signal>): SignalPhase<Signal> => {
  if (isPhoneOffline) return { name: 'phone-offline' };
  const reading = report
    ? {
        signal: report.signal,
        ageMs: Math.max(0, relayNow - Date.parse(report.reportedAt)),
      }
    : undefined;
  if (reading && reading.ageMs <= MAX_READING_AGE_MS)
    return { name: 'measured', reading };

  const probedMs = getProbedMs(probeTime, phoneNow);
  const remainingMs =
    SIGNAL_TIMEOUT_MS - Math.min(probedMs, reading?.ageMs ?? Infinity);
  return remainingMs > 0
    ? { name: 'waiting', remainingMs, lastReading: reading }
    : { name: 'unreachable', lastReading: reading };
};

export type WalkPhase<Passage> =
  | { name: 'waiting'; remainingMs: number }
  | { name: 'succeeded'; passage: Passage }
  | { name: 'timed-out' };

/** `passages` is newest first. The first one captured since the step began counts, however late it arrives. */
export const getWalkPhase = <Passage extends { at: string }>(
  { stepStartedAt, waitStartedAt, offsetMs }: SetupState,
  passages: readonly Passage[],
  { relayNow, phoneNow }: SetupTime,
): WalkPhase<Passage> => {
  const relayStart = stepStartedAt + (offsetMs ?? relayNow - phoneNow);
  const earlierIndex = passages.findIndex(
    ({ at }) => Date.parse(at) < relayStart,
  );
  const passage =
    passages[(earlierIndex === -1 ? passages.length : earlierIndex) - 1];
  if (passage) return { name: 'succeeded', passage };
  const remainingMs = WALK_TIMEOUT_MS - Math.max(0, phoneNow - waitStartedAt);
  return remainingMs > 0
    ? { name: 'waiting', remainingMs }
    : { name: 'timed-out' };
};
