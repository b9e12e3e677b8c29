import { getSocket } from '@/services/socket.service';
import { getLinkedCameraIds } from '@/stores/cameras.store';
import { getIsOffline, useConnectionStore } from '@/stores/connection.store';
import { loadStateStores } from '@/stores/load-state.store';

import { runInBackground } from './background';
import { refreshAllCameras, refreshCameraData, reopenSocket } from './refresh';
import { refreshStatus } from './status';
import { sendPendingUnlinks } from './unlink';

export const RETRY_INTERVAL_MS = 15_000;

const retryCamera = async (cameraId: string) => {
  // The client does not reconnect a socket that the relay closed or refused; it is then not `active`.
  if (!getSocket(cameraId)?.active) reopenSocket(cameraId);
  const hasFailed = Object.values(loadStateStores).some(
    (store) => store.getValue(cameraId)?.error,
  );
  if (hasFailed) await refreshCameraData(cameraId);
};

/** Repeats what failed. While the relay is unreachable, it sends one request for all cameras. */
export const retryFailures = async (): Promise<void> => {
  const { hasNetwork, isRelayReachable } = useConnectionStore.getState();
  const cameraIds = getLinkedCameraIds();
  const [firstCameraId] = cameraIds;
  if (!hasNetwork) return;
  runInBackground(sendPendingUnlinks());
  if (!firstCameraId) return;
  if (isRelayReachable) {
    await Promise.all(cameraIds.map(retryCamera));
    return;
  }
  await refreshStatus(firstCameraId);
  if (!getIsOffline()) await refreshAllCameras();
};
