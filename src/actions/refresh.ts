import { getSocket, openSocket } from '@/services/socket.service';
import { getLinkedCameraIds } from '@/stores/cameras.store';
import { getDeviceToken } from '@/stores/device-tokens.store';

import { reportUnexpectedError, runInBackground } from './background';
import { refreshDetection } from './detection';
import { syncPassages } from './passages';
import { syncPushRegistration } from './push';
import { refreshStatus } from './status';
import { prefetchThumbnails } from './thumbnail-prefetch';

/** Also reopens a disconnected socket without waiting for its backoff. Never rejects: see `useLoadState`. */
export const refreshCamera = async (cameraId: string): Promise<void> => {
  const deviceToken = getDeviceToken(cameraId);
  if (!deviceToken) return;
  if (!getSocket(cameraId)?.connected) openSocket(cameraId, deviceToken);
  await Promise.all([
    refreshStatus(cameraId),
    refreshDetection(cameraId),
    syncPassages(cameraId),
    syncPushRegistration(cameraId).catch(reportUnexpectedError),
  ]);
  runInBackground(prefetchThumbnails(cameraId));
};

export const refreshAllCameras = async (): Promise<void> => {
  await Promise.all(getLinkedCameraIds().map(refreshCamera));
};
