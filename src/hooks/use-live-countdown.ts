import { formatCountdown } from '@/helpers/time';
import type { LiveState } from '@/stores/live.store';

import { useNow } from './use-now';

const SESSION_DURATION_MS = 5 * 60_000;

/** The time left in the live view, as "4:18". Re-renders its caller every second. */
export const useLiveCountdown = ({ phase, expiresAt }: LiveState): string => {
  const now = useNow(1000);
  if (phase === 'expired') return formatCountdown(0);
  return formatCountdown(
    Math.min(SESSION_DURATION_MS, (expiresAt ?? Infinity) - now),
  );
};
