import { create } from 'zustand';

/** Why the app could not load what the phone has stored. */
export const useStartupStore = create<{ error: Error | null }>(() => ({
  error: null,
}));
