import { z } from 'zod';

import { readDeviceToken } from '@/services/credentials.service';
import { readValue, writeValue } from '@/services/storage.service';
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

/** A backup restored to another phone holds the camera but no readable token. */
const loadCamera = async (camera: Camera): Promise<Camera> => {
  const [deviceToken] = await Promise.all([
    readDeviceToken(camera.id).catch(reportUnexpectedError),
    loadCameraStores(camera.id),
  ]);
  if (deviceToken) deviceTokensStore.setValue(camera.id, deviceToken);
  return { ...camera, isRevoked: !deviceToken };
};

export const loadCameras = async (): Promise<void> => {
  const [cameras = [], selectedCameraId] = await Promise.all([
    readValue(CAMERAS_KEY, cameraListSchema),
    readValue(SELECTION_KEY, z.string()),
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
