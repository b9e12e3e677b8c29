import { hasErrorCode } from '@/api/errors';
import { fetchPassage, fetchPassagePage } from '@/api/passages';
import type { Passage, PassagePage } from '@/api/types';
import { getRetentionCutoff } from '@/helpers/passage-list';
import { getCamera } from '@/stores/cameras.store';
import { getNow } from '@/stores/clock.store';
import { passageSyncStore } from '@/stores/passage-sync.store';
import { getPassages } from '@/stores/passages.store';

import { createRefreshAction } from './load-state';
import { resetSync, storePassages, waitForPassageCache } from './passage-cache';
import { prefetchThumbnails } from './thumbnail-prefetch';

const isExpired = (time: number) => time < getRetentionCutoff(getNow());

/** Starts over if a wrong clock made the app delete passages that have not expired. */
const resolveSince = (cameraId: string): number | undefined => {
  const { since, newestDeletedAt } = passageSyncStore.getValue(cameraId) ?? {};
  if (newestDeletedAt === undefined || isExpired(newestDeletedAt)) return since;
  resetSync(cameraId);
  return undefined;
};

/** Shows each page as it arrives. `since` is stored last, so an interrupted sync is repeated. */
export const syncPassages = createRefreshAction(
  'passages',
  async (cameraId) => {
    await waitForPassageCache(cameraId);
    const since = resolveSince(cameraId);
    let page: PassagePage | undefined;
    do {
      page = await fetchPassagePage(cameraId, {
        since,
        cursor: page?.nextCursor ?? undefined,
      });
      await storePassages(cameraId, page.passages);
    } while (page.nextCursor);

    if (page.nextSince !== since) {
      passageSyncStore.setValue(cameraId, {
        ...passageSyncStore.getValue(cameraId),
        since: page.nextSince,
      });
    }
  },
);

/** An event never advances `since`: earlier passages may have been missed. */
export const receivePassageEvent = async (
  cameraId: string,
  passage: Passage,
): Promise<void> => {
  await storePassages(cameraId, [passage]);
  await prefetchThumbnails(cameraId);
};

/** From the cache, otherwise from the relay. `null` for an expired or unknown passage, or a removed camera. */
export const loadPassage = async (
  cameraId: string,
  passageId: string,
): Promise<Passage | null> => {
  await waitForPassageCache(cameraId);
  if (!getCamera(cameraId)) return null;
  const cachedPassage = getPassages(cameraId).find(
    ({ id }) => id === passageId,
  );
  if (cachedPassage)
    return isExpired(Date.parse(cachedPassage.at)) ? null : cachedPassage;
  try {
    const passage = await fetchPassage(cameraId, passageId);
    await storePassages(cameraId, [passage]);
    return passage;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
};
