import type { Passage } from '@/api/types';
import { getUtcDay, mergePassages } from '@/helpers/passage-list';
import {
  listCachedDays,
  readCachedDay,
  writeCachedDays,
} from '@/services/passage-cache.service';
import { getCamera } from '@/stores/cameras.store';
import { getPassages, passagesStore } from '@/stores/passages.store';

/** Enough rows to fill the first screen. */
const FIRST_ROW_COUNT = 20;

const cacheLoads = new Map<string, Promise<void>>();

const mergeIntoStore = (cameraId: string, passages: readonly Passage[]) => {
  if (getCamera(cameraId))
    passagesStore.setValue(
      cameraId,
      mergePassages(getPassages(cameraId), passages),
    );
};

const loadDays = async (cameraId: string, days: string[]) => {
  const passages: Passage[] = [];
  for (const day of days)
    passages.push(...(await readCachedDay(cameraId, day)));
  mergeIntoStore(cameraId, passages);
};

/** Resolves once the newest days are in the store. The older days load behind them. */
export const loadPassageCache = async (cameraId: string): Promise<void> => {
  const remainingDays = await listCachedDays(cameraId);
  while (
    remainingDays.length > 0 &&
    getPassages(cameraId).length < FIRST_ROW_COUNT
  ) {
    await loadDays(cameraId, remainingDays.splice(0, 1));
  }
  cacheLoads.set(cameraId, loadDays(cameraId, remainingDays));
};

export const waitForPassageCache = async (cameraId: string): Promise<void> => {
  await cacheLoads.get(cameraId);
};

/** Adds passages to the store and rewrites the cache entries of their days. */
export const storePassages = async (
  cameraId: string,
  passages: readonly Passage[],
): Promise<void> => {
  mergeIntoStore(cameraId, passages);
  // An entry is rewritten from the store, which must therefore hold its whole day.
  await waitForPassageCache(cameraId);
  const days = passages.map(({ at }) => getUtcDay(at));
  await writeCachedDays(cameraId, days, getPassages(cameraId));
};
