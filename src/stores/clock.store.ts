import { create } from 'zustand';

interface ClockStore {
  /** The relay's clock minus the phone's. */
  offsetMs: number;
}

export const useClockStore = create<ClockStore>(() => ({ offsetMs: 0 }));

/** Epoch milliseconds on the relay's clock. */
export const getNow = (): number =>
  Date.now() + useClockStore.getState().offsetMs;
