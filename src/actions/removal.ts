import { deleteDeviceToken } from '@/services/credentials.service';
import { getDeviceServices } from '@/services/device.service';
import {
  listCachedDays,
  writeCachedDays,
} from '@/services/passage-cache.service';
import {
  addPendingUnlink,
  listPendingUnlinks,
} from '@/services/pending-unlinks.service';
import { closeSocket } from '@/services/socket.service';
import {
  getCameraKey,
  listKeys,
  removeValues,
} from '@/services/storage.service';
import { clearCameraStores, clearPassageStores } from '@/stores/camera-stores';
import { getCamera, getCameras } from '@/stores/cameras.store';
import {
  deviceTokensStore,
  getDeviceToken,
} from '@/stores/device-tokens.store';

import { reportUnexpectedError, runInBackground } from './background';
import { saveCameras, updateCamera } from './cameras';
import { dismissDetectionFailure } from './detection';
import { resetSync, waitForPassageCache } from './passage-cache';
import { sendPendingUnlinks } from './unlink';

/** Each deletion runs even if another fails. */
const runDeletions = async (deletions: Promise<void>[]) => {
  await Promise.all(
    deletions.map((deletion) => deletion.catch(reportUnexpectedError)),
  );
};

/** Deletes the token, the push registration, the displayed notifications and the photo files. */
const deleteAccess = (cameraId: string) => {
  const { notifier, photoFiles, pushGateway } = getDeviceServices();
  return runDeletions([
    deleteDeviceToken(cameraId),
    pushGateway.unregister(cameraId),
    notifier.cancelNotifications(cameraId),
    photoFiles.deleteDirectory(cameraId),
  ]);
};

const deleteCameraData = (cameraId: string) =>
  runDeletions([
    deleteAccess(cameraId),
    listKeys(getCameraKey(cameraId, '')).then(removeValues),
  ]);

/** Needs no network: the token moves to a pending unlink, which is sent until the relay answers. */
export const removeCamera = async (cameraId: string): Promise<void> => {
  const deviceToken = getDeviceToken(cameraId);
  if (deviceToken) await addPendingUnlink({ cameraId, deviceToken });

  const saving = saveCameras(getCameras().filter(({ id }) => id !== cameraId));
  clearCameraStores(cameraId);
  closeSocket(cameraId);
  await saving;
  await deleteCameraData(cameraId);
  runInBackground(sendPendingUnlinks());
};

/** Deletes what is left of a camera if the app was killed while removing it. */
export const finishInterruptedRemovals = async (): Promise<void> => {
  for (const { cameraId } of await listPendingUnlinks()) {
    if (!getCamera(cameraId)) await deleteCameraData(cameraId);
  }
};

/** Keeps the camera and its settings, so that it can be linked again, and deletes its passages and photos. */
export const handleRevocation = async (cameraId: string): Promise<void> => {
  deviceTokensStore.clearValue(cameraId);
  dismissDetectionFailure(cameraId);
  closeSocket(cameraId);
  await runDeletions([
    deleteAccess(cameraId),
    updateCamera(cameraId, { isRevoked: true }),
  ]);
  await waitForPassageCache(cameraId);
  resetSync(cameraId);
  clearPassageStores(cameraId);
  await writeCachedDays(cameraId, await listCachedDays(cameraId), []);
};
