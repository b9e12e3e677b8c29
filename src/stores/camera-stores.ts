import { detectionStore } from './detection.store';
import { deviceTokensStore } from './device-tokens.store';
import { loadStateStores } from './load-state.store';
import { passagesStore } from './passages.store';
import { clearPhotoUris } from './photos.store';
import { statusStore } from './status.store';

const PERSISTED_STORES = [statusStore, detectionStore];
const MEMORY_STORES = [
  deviceTokensStore,
  passagesStore,
  ...Object.values(loadStateStores),
];

export const loadCameraStores = async (cameraId: string): Promise<void> => {
  await Promise.all(PERSISTED_STORES.map((store) => store.loadValue(cameraId)));
};

export const clearCameraStores = (cameraId: string): void => {
  [...PERSISTED_STORES, ...MEMORY_STORES].forEach((store) =>
    store.clearValue(cameraId),
  );
  clearPhotoUris(cameraId);
};
