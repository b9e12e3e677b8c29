import { getErrorMessage } from '@/api/errors';
import { createLink } from '@/api/links';
import { type LinkFormValues, MAX_CAMERA_COUNT } from '@/helpers/link-form';
import {
  getInstallationId,
  writeDeviceToken,
} from '@/services/credentials.service';
import { getDeviceServices } from '@/services/device.service';
import {
  type Camera,
  getCameras,
  getLinkedCameraIds,
} from '@/stores/cameras.store';
import { getNow } from '@/stores/clock.store';
import { deviceTokensStore } from '@/stores/device-tokens.store';

import { runInBackground } from './background';
import { saveCameras, selectCamera } from './cameras';
import { refreshCamera } from './refresh';

export class CameraLimitError extends Error {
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

/** Links, stores, selects and connects a camera. A refusal rejects and stores nothing. */
export const linkCamera = async ({
  code,
  name,
}: LinkFormValues): Promise<Camera> => {
  if (getCameras().length >= MAX_CAMERA_COUNT) throw new CameraLimitError();
  const { id, deviceToken, model } = await createLink({
    code,
    name,
    installationId: await getInstallationId(),
    phoneLabel: getDeviceServices().phoneLabel,
    linkedCameraIds: getLinkedCameraIds(),
  });
  await writeDeviceToken(id, deviceToken);
  deviceTokensStore.setValue(id, deviceToken);

  const otherCameras = getCameras().filter((camera) => camera.id !== id);
  const camera: Camera = {
    id,
    name,
    model,
    linkedAt: new Date(getNow()).toISOString(),
    notifyEnabled: true,
    sortIndex: (otherCameras.at(-1)?.sortIndex ?? -1) + 1,
    isRevoked: false,
  };
  await saveCameras([...otherCameras, camera]);
  selectCamera(id);
  runInBackground(refreshCamera(id));
  return camera;
};
