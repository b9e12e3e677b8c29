import { create } from 'zustand';

/** While set, the root layout rotates to landscape, hides the status bar and uses the whole width. */
export const useFullScreenStore = create(() => ({ isFullScreen: false }));
