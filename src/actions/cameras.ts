import { z } from 'zod';

import { readDeviceToken } from '@/services/credentials.service';
import {
  readOptionalValue,
  readValue,
  writeValue,
} from '@/services/storage.service';
import { loadCameraStores } from '@/stores/camera-stores';
import {
  type Camera,
  cameraSchema,
  getCameras,
  useCamerasStore,
} from '@/stores/cameras.store';
import { deviceTokensStore } from '@/stores/device-tokens.store';

import { reportUnexpectedError, runInBackground } from './background';

const CAMERAS_KEY = 'camera-list';
const SELECTION_KEY = 'selected-camera';

/** An invalid camera is skipped, and the others are kept. */
const cameraListSchema = z
  .array(z.unknown())
  .transform((entries) =>
    entries.flatMap((entry) => cameraSchema.safeParse(entry).data ?? []),
  );

/** Resolves with whether there is a token. A backup restored to another phone holds none. */
const loadDeviceToken = async (cameraId: string): Promise<boolean> => {
  const deviceToken = await readDeviceToken(cameraId).catch(
    reportUnexpectedError,
  );
  if (deviceToken) deviceTokensStore.setValue(cameraId, deviceToken);
  return !!deviceToken;
};

const loadCamera = async (camera: Camera): Promise<Camera> => {
  const [hasToken] = await Promise.all([
    loadDeviceToken(camera.id),
    loadCameraStores(camera.id),
  ]);
  return { ...camera, isRevoked: !hasToken };
};

export const loadCameras = async (): Promise<void> => {
  const [cameras = [], selectedCameraId] = await Promise.all([
    readValue(CAMERAS_KEY, cameraListSchema),
    readOptionalValue(SELECTION_KEY, z.string()),
  ]);
  useCamerasStore.setState({
    cameras: await Promise.all(cameras.map(loadCamera)),
    selectedCameraId,
  });
};

export const saveCameras = (cameras: Camera[]): Promise<void> => {
  useCamerasStore.setState({ cameras });
  return writeValue(CAMERAS_KEY, cameras);
};

export const updateCamera = (
  cameraId: string,
  changes: Partial<Camera>,
): Promise<void> =>
  saveCameras(
    getCameras().map((camera) =>
      camera.id === cameraId ? { ...camera, ...changes } : camera,
    ),
  );

export const selectCamera = (cameraId: string): void => {
  useCamerasStore.setState({ selectedCameraId: cameraId });
  runInBackground(writeValue(SELECTION_KEY, cameraId));
};

/** Secret storage can fail for a while, for example before the phone is first unlocked. */
export const reloadMissingTokens = async (): Promise<void> => {
  for (const { id, isRevoked } of getCameras()) {
    if (isRevoked && (await loadDeviceToken(id)))
      await updateCamera(id, { isRevoked: false });
  }
};
