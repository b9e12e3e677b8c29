import { requestSignalProbe } from '@/api/status';
import { probeStartStore } from '@/stores/setup.store';

import { runInBackground } from './background';
import { refreshStatus } from './status';

/** Far below the probe's 3 minutes, so that a lost request or a camera that connects late is soon probed. */
export const PROBE_INTERVAL_MS = 15_000;

/** Starts the wait for a report over. */
export const retrySignalProbe = (cameraId: string): void => {
  probeStartStore.setValue(cameraId, Date.now());
  runInBackground(requestSignalProbe(cameraId));
  runInBackground(refreshStatus(cameraId));
};

/** Keeps the camera reporting every 5 s. Returns the function that stops renewing the probe. */
export const startSignalProbe = (cameraId: string): (() => void) => {
  retrySignalProbe(cameraId);
  const timer = setInterval(
    () => runInBackground(requestSignalProbe(cameraId)),
    PROBE_INTERVAL_MS,
  );
  return () => {
    clearInterval(timer);
    probeStartStore.clearValue(cameraId);
  };
};
