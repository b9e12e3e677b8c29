import { z } from 'zod';

import { readOptionalValue, writeValue } from '@/services/storage.service';
import { useClockStore } from '@/stores/clock.store';

const OFFSET_KEY = 'clock-offset';
const TOLERANCE_MS = 1000;

export const loadClockOffset = async (): Promise<void> => {
  useClockStore.setState({
    offsetMs: (await readOptionalValue(OFFSET_KEY, z.number())) ?? 0,
  });
};

/**
 * The relay read `relayTime` between `requestedAt` (on the phone's clock) and now.
 * The offset changes only when it contradicts that, so latency never moves it.
 */
export const synchronizeClock = async (
  relayTime: string,
  requestedAt: number,
): Promise<void> => {
  const minOffsetMs = Date.parse(relayTime) - Date.now();
  const maxOffsetMs = Date.parse(relayTime) - requestedAt;
  const currentOffsetMs = useClockStore.getState().offsetMs;
  if (
    currentOffsetMs >= minOffsetMs - TOLERANCE_MS &&
    currentOffsetMs <= maxOffsetMs + TOLERANCE_MS
  )
    return;
  const offsetMs = Math.round((minOffsetMs + maxOffsetMs) / 2);
  useClockStore.setState({ offsetMs });
  await writeValue(OFFSET_KEY, offsetMs);
};
