import type { Passage } from '@/api/types';
import { createListeners } from '@/helpers/listeners';
import { getUtcDay, mergePassages } from '@/helpers/passage-list';
import {
  listCachedDays,
  readCachedDay,
  removeCachedDay,
  writeCachedDays,
} from '@/services/passage-cache.service';
import { getCamera } from '@/stores/cameras.store';
import { passageSyncStore } from '@/stores/passage-sync.store';
import { getPassages, passagesStore } from '@/stores/passages.store';

import { reportUnexpectedError } from './background';

/** Enough rows to fill the first screen. */
const FIRST_ROW_COUNT = 20;

const arrivalListeners =
  createListeners<[cameraId: string, passages: readonly Passage[]]>();

/** Reports the passages that are new to a complete cache, whatever their capture time. */
export const subscribeToPassageArrivals = arrivalListeners.subscribe;

const cacheLoads = new Map<string, Promise<void>>();

const mergeIntoStore = (cameraId: string, passages: readonly Passage[]) => {
  if (getCamera(cameraId))
    passagesStore.setValue(
      cameraId,
      mergePassages(getPassages(cameraId), passages),
    );
};

/** The next sync then fetches all 14 days. */
export const resetSync = (cameraId: string): void =>
  passageSyncStore.setValue(cameraId, {});

/** An invalid entry is dropped and resets the sync, which then refetches it. */
const readDay = async (cameraId: string, day: string): Promise<Passage[]> => {
  const passages = await readCachedDay(cameraId, day);
  if (passages) return passages;
  resetSync(cameraId);
  await removeCachedDay(cameraId, day).catch(reportUnexpectedError);
  return [];
};

const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));

/** Parses one day per task, so that rendering and touches are not delayed. */
const loadOlderDays = async (cameraId: string, days: string[]) => {
  const passages: Passage[] = [];
  for (const day of days) {
    await yieldToEventLoop();
    passages.push(...(await readDay(cameraId, day)));
  }
  mergeIntoStore(cameraId, passages);
};

/** Resolves once the newest days are in the store. The older days load asynchronously. */
export const loadPassageCache = async (cameraId: string): Promise<void> => {
  const days = await listCachedDays(cameraId).catch((error: unknown) => {
    reportUnexpectedError(error);
    resetSync(cameraId);
    return [];
  });
  let loadedDayCount = 0;
  for (const day of days) {
    if (getPassages(cameraId).length >= FIRST_ROW_COUNT) break;
    mergeIntoStore(cameraId, await readDay(cameraId, day));
    loadedDayCount += 1;
  }
  cacheLoads.set(cameraId, loadOlderDays(cameraId, days.slice(loadedDayCount)));
};

export const waitForPassageCache = async (cameraId: string): Promise<void> => {
  await cacheLoads.get(cameraId);
};

/** Adds passages to the store and rewrites the cache entries of their days. */
export const storePassages = async (
  cameraId: string,
  passages: readonly Passage[],
): Promise<void> => {
  if (passageSyncStore.getValue(cameraId)?.since !== undefined) {
    const knownIds = new Set(getPassages(cameraId).map(({ id }) => id));
    const newPassages = passages.filter(({ id }) => !knownIds.has(id));
    if (newPassages.length > 0) arrivalListeners.emit(cameraId, newPassages);
  }
  mergeIntoStore(cameraId, passages);
  // An entry is rewritten from the store, which must therefore hold its whole day.
  await waitForPassageCache(cameraId);
  const days = passages.map(({ at }) => getUtcDay(at));
  await writeCachedDays(cameraId, days, getPassages(cameraId));
};
