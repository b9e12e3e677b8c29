import type { SetupTime } from '@/helpers/setup-phases';
import { useClockStore } from '@/stores/clock.store';

import { useNow } from './use-now';

/** The current time on both clocks, updated every second. */
export const useSetupTime = (): SetupTime => {
  const relayNow = useNow(1000);
  const offsetMs = useClockStore((state) => state.offsetMs);
  return { relayNow, phoneNow: relayNow - offsetMs };
};
