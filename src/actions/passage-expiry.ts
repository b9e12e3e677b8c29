import {
  dropExpiredPassages,
  getRetentionCutoff,
  getUtcDay,
} from '@/helpers/passage-list';
import { subscribeToForeground } from '@/services/app-state.service';
import { writeCachedDays } from '@/services/passage-cache.service';
import { getCamera, getCameras } from '@/stores/cameras.store';
import { getNow } from '@/stores/clock.store';
import { passageSyncStore } from '@/stores/passage-sync.store';
import { getPassages, passagesStore } from '@/stores/passages.store';

import { runInBackground } from './background';
import { waitForPassageCache } from './passage-cache';
import { deletePhotos, getPhotoFileNames } from './photos';

export const EXPIRY_INTERVAL_MS = 3_600_000;

/** Resolves with the deleted rows. */
const deleteExpiredRows = async (cameraId: string) => {
  const passages = getPassages(cameraId);
  const retainedPassages = dropExpiredPassages(
    passages,
    getRetentionCutoff(getNow()),
  );
  const expiredPassages = passages.slice(retainedPassages.length);
  const [newestExpired] = expiredPassages;
  if (!newestExpired) return [];

  const syncState = passageSyncStore.getValue(cameraId);
  const newestDeletedAt = Math.max(
    Date.parse(newestExpired.at),
    syncState?.newestDeletedAt ?? 0,
  );
  passageSyncStore.setValue(cameraId, { ...syncState, newestDeletedAt });
  passagesStore.setValue(cameraId, retainedPassages);
  await writeCachedDays(
    cameraId,
    expiredPassages.map(({ at }) => getUtcDay(at)),
    retainedPassages,
  );
  return expiredPassages;
};

const deleteExpiredPassages = async (cameraId: string) => {
  await waitForPassageCache(cameraId);
  const expiredNames = getPhotoFileNames(await deleteExpiredRows(cameraId));
  if (!getCamera(cameraId)) return;
  // While the cache is incomplete, a file without a row may belong to a passage that is still to be refetched.
  const isComplete = passageSyncStore.getValue(cameraId)?.since !== undefined;
  const retainedNames = getPhotoFileNames(getPassages(cameraId));
  await deletePhotos(cameraId, (name) =>
    isComplete ? !retainedNames.has(name) : expiredNames.has(name),
  );
};

const deleteAllExpiredPassages = () =>
  getCameras().forEach(({ id }) => runInBackground(deleteExpiredPassages(id)));

/**
 * Deletes expired passages and their photos now, hourly and on return to the
 * foreground. It needs no network. Returns the function that stops it.
 */
export const startPassageExpiry = (): (() => void) => {
  deleteAllExpiredPassages();
  const timer = setInterval(deleteAllExpiredPassages, EXPIRY_INTERVAL_MS);
  const unsubscribeFromForeground = subscribeToForeground(
    deleteAllExpiredPassages,
  );
  return () => {
    clearInterval(timer);
    unsubscribeFromForeground();
  };
};
