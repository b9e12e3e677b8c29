import { create } from 'zustand';

interface StartupStore {
  /** True once enough of the cache is loaded to draw the first screen. */
  isReady: boolean;
  /** Why the stored cameras could not be loaded. */
  error: Error | null;
}

export const useStartupStore = create<StartupStore>(() => ({
  isReady: false,
  error: null,
}));
