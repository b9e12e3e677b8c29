import { z } from 'zod';

import { readValue, writeValue } from '@/services/storage.service';
import { useClockStore } from '@/stores/clock.store';

const OFFSET_KEY = 'clock-offset';
/** Smaller differences are network latency. */
const TOLERANCE_MS = 2000;

export const loadClockOffset = async (): Promise<void> => {
  useClockStore.setState({
    offsetMs: (await readValue(OFFSET_KEY, z.number())) ?? 0,
  });
};

export const synchronizeClock = async (relayTime: string): Promise<void> => {
  const offsetMs = Date.parse(relayTime) - Date.now();
  if (Math.abs(offsetMs - useClockStore.getState().offsetMs) <= TOLERANCE_MS)
    return;
  useClockStore.setState({ offsetMs });
  await writeValue(OFFSET_KEY, offsetMs);
};
