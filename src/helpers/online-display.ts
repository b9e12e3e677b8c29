import type { ColorName } from './theme';
import { formatDayAndTime } from './time';

export interface OnlineDisplay {
  label: string;
  dotColor: ColorName;
}

interface OnlineDisplayInput {
  /** `undefined` until loaded, `null` for a camera that has never reported. */
  status:
    | { online: boolean; stateSince: string; relayTime: string }
    | null
    | undefined;
  isRevoked: boolean;
  /** The status comes from the cache, and the relay has not confirmed it. */
  isOutdated: boolean;
  hasLoadFailed: boolean;
  now: number;
}

export const getOnlineDisplay = ({
  status,
  isRevoked,
  isOutdated,
  hasLoadFailed,
  now,
}: OnlineDisplayInput): OnlineDisplay => {
  if (isRevoked) return { label: 'No longer linked', dotColor: 'warning' };
  if (status === undefined)
    return {
      label: hasLoadFailed ? 'Status unknown' : 'Checking…',
      dotColor: 'muted',
    };
  if (status === null)
    return { label: 'Waiting for first contact', dotColor: 'muted' };
  if (!status.online) {
    return {
      label: `Offline since ${formatDayAndTime(status.stateSince, now)}`,
      dotColor: 'danger',
    };
  }
  if (isOutdated) {
    return {
      label: `Online at ${formatDayAndTime(status.relayTime, now)}`,
      dotColor: 'muted',
    };
  }
  return { label: 'Online', dotColor: 'accent' };
};
