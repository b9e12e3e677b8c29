import { getSocket, openSocket } from '@/services/socket.service';
import { getLinkedCameraIds } from '@/stores/cameras.store';
import { getDeviceToken } from '@/stores/device-tokens.store';

import { runInBackground } from './background';
import { refreshDetection } from './detection';
import { syncPassages } from './passages';
import { syncPushRegistration } from './push';
import { refreshStatus } from './status';
import { prefetchThumbnails } from './thumbnail-prefetch';
import { refreshOtherViewing } from './viewing';

/** Replaces a disconnected socket, without waiting for its backoff. */
export const reopenSocket = (cameraId: string): void => {
  const deviceToken = getDeviceToken(cameraId);
  if (deviceToken && !getSocket(cameraId)?.connected)
    openSocket(cameraId, deviceToken);
};

/** Never rejects: `useLoadState` tells what failed. */
export const refreshCameraData = async (cameraId: string): Promise<void> => {
  if (!getDeviceToken(cameraId)) return;
  await Promise.all([
    refreshStatus(cameraId),
    refreshDetection(cameraId),
    syncPassages(cameraId),
    syncPushRegistration(cameraId),
    refreshOtherViewing(cameraId),
  ]);
  runInBackground(prefetchThumbnails(cameraId));
};

export const refreshCamera = (cameraId: string): Promise<void> => {
  reopenSocket(cameraId);
  return refreshCameraData(cameraId);
};

export const refreshAllCameras = async (): Promise<void> => {
  await Promise.all(getLinkedCameraIds().map(refreshCamera));
};
