import { getCameras } from '@/stores/cameras.store';
import { useStartupStore } from '@/stores/startup.store';

import { runInBackground } from './background';
import { loadCameras } from './cameras';
import { loadClockOffset } from './clock';
import { startConnection } from './connection';
import { startNotifications } from './notifications';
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
    startNotifications(),
    startConnection(),
  ];
  useStartupStore.setState({ isReady: true });
  return () => stopFunctions.forEach((stop) => stop());
};

/** Starts the app. A failure is stored for the root layout, which offers to run this again. */
export const runStartup = async (): Promise<void> => {
  useStartupStore.setState({ error: null });
  await startApp().catch((error: Error) => useStartupStore.setState({ error }));
};
