import { fetchStatus } from '@/api/status';
import { statusStore } from '@/stores/status.store';

import { synchronizeClock } from './clock';
import { createRefreshAction } from './load-state';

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
  if (!hasNewerEvent) statusStore.setValue(cameraId, status);
  if (status) await synchronizeClock(status.relayTime, requestedAt);
});
