import { getErrorMessage } from '@/api/errors';
import { createLink } from '@/api/links';
import { type LinkFormValues, MAX_CAMERA_COUNT } from '@/helpers/link-form';
import {
  getInstallationId,
  writeDeviceToken,
} from '@/services/credentials.service';
import { getDeviceServices } from '@/services/device.service';
import { addPendingUnlink } from '@/services/pending-unlinks.service';
import {
  type Camera,
  getCamera,
  getCameras,
  getLinkedCameraIds,
} from '@/stores/cameras.store';
import { getNow } from '@/stores/clock.store';
import { deviceTokensStore } from '@/stores/device-tokens.store';

import { runInBackground } from './background';
import { saveCameras, selectCamera } from './cameras';
import { refreshCamera } from './refresh';
import { startSetup } from './setup';
import { sendPendingUnlinks } from './unlink';

class CameraLimitError extends Error {
  constructor() {
    super(
      `The phone already holds MAX_CAMERA_COUNT (${MAX_CAMERA_COUNT}) cameras`,
    );
    this.name = 'CameraLimitError';
  }
}

export const getLinkErrorMessage = (error: unknown): string =>
  error instanceof CameraLimitError
    ? `This phone already has ${MAX_CAMERA_COUNT} cameras. Remove one to add another.`
    : getErrorMessage(error);

/** A camera that is linked again keeps its `sortIndex` and settings. */
const storeCamera = async (
  link: Pick<Camera, 'id' | 'name' | 'model'>,
): Promise<Camera> => {
  const cameras = getCameras();
  const camera: Camera = {
    notifyEnabled: true,
    sortIndex: (cameras.at(-1)?.sortIndex ?? -1) + 1,
    ...getCamera(link.id),
    ...link,
    linkedAt: new Date(getNow()).toISOString(),
    isRevoked: false,
  };
  const otherCameras = cameras.filter(({ id }) => id !== link.id);
  await saveCameras(
    [...otherCameras, camera].sort(
      (left, right) => left.sortIndex - right.sortIndex,
    ),
  );
  return camera;
};

/** Links, stores, selects and connects a camera, and starts the setup of a new one. A refusal rejects and stores nothing. */
export const linkCamera = async ({
  code,
  name,
}: LinkFormValues): Promise<Camera> => {
  const linkedCameraIds = getLinkedCameraIds();
  if (linkedCameraIds.length >= MAX_CAMERA_COUNT) throw new CameraLimitError();
  const { id, deviceToken, model } = await createLink({
    code,
    name,
    installationId: await getInstallationId(),
    phoneLabel: getDeviceServices().phoneLabel,
    linkedCameraIds,
  });

  // Only the response tells whether the code belongs to a revoked camera or to a further one.
  if (!getCamera(id) && getCameras().length >= MAX_CAMERA_COUNT) {
    await addPendingUnlink({ cameraId: id, deviceToken });
    runInBackground(sendPendingUnlinks());
    throw new CameraLimitError();
  }

  await writeDeviceToken(id, deviceToken);
  deviceTokensStore.setValue(id, deviceToken);
  const isNewCamera = !getCamera(id);
  const camera = await storeCamera({ id, name, model });
  if (isNewCamera) startSetup(id);
  selectCamera(id);
  runInBackground(refreshCamera(id));
  return camera;
};
