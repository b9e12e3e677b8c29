import { create } from 'zustand';

interface AppStore {
  /** True once enough of the cache is loaded to draw the first screen. */
  isReady: boolean;
}

export const useAppStore = create<AppStore>(() => ({ isReady: false }));
