import { useEffect, useState } from 'react';

import { subscribeToAppState } from '@/services/app-state.service';
import { useClockStore } from '@/stores/clock.store';

/** Epoch milliseconds on the relay's clock, updated every `intervalMs` and on return to the foreground. */
export const useNow = (intervalMs = 30_000): number => {
  const offsetMs = useClockStore((state) => state.offsetMs);
  const [phoneTime, setPhoneTime] = useState(Date.now);

  useEffect(() => {
    const updateTime = () => setPhoneTime(Date.now());
    const timer = setInterval(updateTime, intervalMs);
    const unsubscribeFromAppState = subscribeToAppState(updateTime);
    const unsubscribeFromClock = useClockStore.subscribe(updateTime);
    return () => {
      clearInterval(timer);
      unsubscribeFromAppState();
      unsubscribeFromClock();
    };
  }, [intervalMs]);

  return phoneTime + offsetMs;
};
