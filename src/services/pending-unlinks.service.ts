import pLimit from 'p-limit';
import { z } from 'zod';

import { getDeviceServices } from './device.service';
import { readOptionalValue, removeValues, writeValue } from './storage.service';

export interface PendingUnlink {
  cameraId: string;
  deviceToken: string;
}

/** Secret storage cannot list its keys, so the camera IDs are kept beside it. */
const CAMERA_IDS_KEY = 'pending-unlinks';
const getTokenKey = (cameraId: string) => `v1.pending-unlink.${cameraId}`;

const runSerially = pLimit(1);

const readCameraIds = async () =>
  (await readOptionalValue(CAMERA_IDS_KEY, z.array(z.string()))) ?? [];

const removeCameraId = async (cameraId: string) => {
  const otherIds = (await readCameraIds()).filter((id) => id !== cameraId);
  await (otherIds.length > 0
    ? writeValue(CAMERA_IDS_KEY, otherIds)
    : removeValues([CAMERA_IDS_KEY]));
};

export const addPendingUnlink = ({
  cameraId,
  deviceToken,
}: PendingUnlink): Promise<void> =>
  runSerially(async () => {
    await writeValue(CAMERA_IDS_KEY, [
      ...new Set([...(await readCameraIds()), cameraId]),
    ]);
    await getDeviceServices().secrets.setSecret(
      getTokenKey(cameraId),
      deviceToken,
    );
  });

/** Drops an ID whose token is missing, as after a restore to another phone. */
export const listPendingUnlinks = (): Promise<PendingUnlink[]> =>
  runSerially(async () => {
    const unlinks: PendingUnlink[] = [];
    for (const cameraId of await readCameraIds()) {
      const deviceToken = await getDeviceServices().secrets.getSecret(
        getTokenKey(cameraId),
      );
      if (deviceToken) unlinks.push({ cameraId, deviceToken });
      else await removeCameraId(cameraId);
    }
    return unlinks;
  });

/** Keeps a record that a later removal of the same camera has replaced. */
export const deletePendingUnlink = ({
  cameraId,
  deviceToken,
}: PendingUnlink): Promise<void> =>
  runSerially(async () => {
    const { secrets } = getDeviceServices();
    if ((await secrets.getSecret(getTokenKey(cameraId))) !== deviceToken)
      return;
    await secrets.deleteSecret(getTokenKey(cameraId));
    await removeCameraId(cameraId);
  });
