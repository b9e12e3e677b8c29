import { requestSignalProbe } from '@/api/status';
import { getProbedMs } from '@/helpers/setup-phases';
import { probeTimeStore } from '@/stores/setup.store';

import { runInBackground } from './background';
import { refreshStatus } from './status';

/** Far below the probe's 3 minutes, so that a lost request is soon repeated. */
export const PROBE_INTERVAL_MS = 15_000;

/** Also fetches the status, in case the socket does not deliver it. */
const sendProbe = (cameraId: string) => {
  runInBackground(requestSignalProbe(cameraId));
  runInBackground(refreshStatus(cameraId));
};

/** Starts the wait for a report over. */
export const retrySignalProbe = (cameraId: string): void => {
  probeTimeStore.setValue(cameraId, { earlierMs: 0, startedAt: Date.now() });
  sendProbe(cameraId);
};

/** Keeps the camera reporting every 5 s. Returns the function that pauses the probe and keeps its time. */
export const startSignalProbe = (cameraId: string): (() => void) => {
  const getElapsedMs = () =>
    getProbedMs(probeTimeStore.getValue(cameraId), Date.now());
  probeTimeStore.setValue(cameraId, {
    earlierMs: getElapsedMs(),
    startedAt: Date.now(),
  });
  sendProbe(cameraId);
  const timer = setInterval(() => sendProbe(cameraId), PROBE_INTERVAL_MS);
  return () => {
    clearInterval(timer);
    probeTimeStore.setValue(cameraId, { earlierMs: getElapsedMs() });
  };
};

export const resetProbeTime = probeTimeStore.clearValue;
