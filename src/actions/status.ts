import { fetchStatus } from '@/api/status';
import type { CameraStatus } from '@/api/types';
import { getNow } from '@/stores/clock.store';
import { statusStore, unconfirmedStatusStore } from '@/stores/status.store';

import { synchronizeClock } from './clock';
import { createRefreshAction } from './load-state';

const MAX_EVENT_DELAY_MS = 10_000;

export const markStatusUnconfirmed = (cameraId: string): void =>
  unconfirmedStatusStore.setValue(cameraId, true);

const storeStatus = (cameraId: string, status: CameraStatus | null): void => {
  statusStore.setValue(cameraId, status);
  unconfirmedStatusStore.setValue(cameraId, false);
};

export const refreshStatus = createRefreshAction('status', async (cameraId) => {
  const statusAtRequest = statusStore.getValue(cameraId);
  const requestedAt = Date.now();
  const status = await fetchStatus(cameraId);
  const currentStatus = statusStore.getValue(cameraId);
  const hasNewerEvent =
    currentStatus &&
    currentStatus !== statusAtRequest &&
    (!status ||
      Date.parse(currentStatus.relayTime) > Date.parse(status.relayTime));
  if (!hasNewerEvent) storeStatus(cameraId, status);
  if (status) await synchronizeClock(status.relayTime, requestedAt);
});

/** An event can be late, so one that contradicts the clock only prompts a request, which is timed. */
export const receiveStatusEvent = (
  cameraId: string,
  status: CameraStatus,
): void => {
  storeStatus(cameraId, status);
  if (Math.abs(Date.parse(status.relayTime) - getNow()) > MAX_EVENT_DELAY_MS)
    void refreshStatus(cameraId);
};
