import { dataPlanStore } from './data-plan.store';
import { detectionChangeStore, detectionStore } from './detection.store';
import { deviceTokensStore } from './device-tokens.store';
import { linkedPhonesStore } from './linked-phones.store';
import { loadStateStores } from './load-state.store';
import { passageSyncStore } from './passage-sync.store';
import { passagesStore } from './passages.store';
import { photoIndexStore } from './photo-index.store';
import { removePhotoUris } from './photos.store';
import { seenPassagesStore } from './seen-passages.store';
import { probeTimeStore, setupStore } from './setup.store';
import { shownNotificationsStore } from './shown-notifications.store';
import { statusStore, unconfirmedStatusStore } from './status.store';
import { otherViewingStore, viewingStore } from './viewing.store';

const PERSISTED_STORES = [
  statusStore,
  detectionStore,
  detectionChangeStore,
  passageSyncStore,
  seenPassagesStore,
  shownNotificationsStore,
  setupStore,
  linkedPhonesStore,
  viewingStore,
  otherViewingStore,
  dataPlanStore,
];
const MEMORY_STORES = [
  deviceTokensStore,
  probeTimeStore,
  unconfirmedStatusStore,
  ...Object.values(loadStateStores),
];

export const loadCameraStores = async (cameraId: string): Promise<void> => {
  await Promise.all(PERSISTED_STORES.map((store) => store.loadValue(cameraId)));
};

export const clearPassageStores = (cameraId: string): void => {
  passagesStore.clearValue(cameraId);
  photoIndexStore.clearValue(cameraId);
  removePhotoUris(cameraId);
};

export const clearCameraStores = (cameraId: string): void => {
  [...PERSISTED_STORES, ...MEMORY_STORES].forEach((store) =>
    store.clearValue(cameraId),
  );
  clearPassageStores(cameraId);
};
