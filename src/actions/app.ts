import { useAppStore } from '@/stores/app.store';
import { getCameras } from '@/stores/cameras.store';

import { runInBackground } from './background';
import { loadCameras } from './cameras';
import { loadClockOffset } from './clock';
import { startConnection } from './connection';
import { loadPassageCache } from './passage-cache';
import { startPassageExpiry } from './passage-expiry';
import { finishInterruptedRemovals } from './removal';
import { startLatePassageTracking } from './seen-passages';

/** Loads the cache, then connects. Resolves with the function that stops the app's timers and sockets. */
export const startApp = async (): Promise<() => void> => {
  await Promise.all([loadClockOffset(), loadCameras()]);
  await Promise.all(getCameras().map(({ id }) => loadPassageCache(id)));

  runInBackground(finishInterruptedRemovals());
  const stopFunctions = [
    startLatePassageTracking(),
    startPassageExpiry(),
    startConnection(),
  ];
  useAppStore.setState({ isReady: true });
  return () => stopFunctions.forEach((stop) => stop());
};
