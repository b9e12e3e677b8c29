import { hasErrorCode } from '@/api/errors';
import { fetchPassage, fetchPassagePage } from '@/api/passages';
import type { Passage } from '@/api/types';
import { readSince, writeSince } from '@/services/passage-cache.service';
import { getCamera } from '@/stores/cameras.store';
import { getPassages } from '@/stores/passages.store';

import { createRefreshAction } from './load-state';
import { storePassages, waitForPassageCache } from './passage-cache';

/** Shows each page as it arrives. `since` is stored last, so an interrupted sync is repeated. */
export const syncPassages = createRefreshAction(
  'passages',
  async (cameraId) => {
    await waitForPassageCache(cameraId);
    const since = await readSince(cameraId);
    let page = await fetchPassagePage(cameraId, { since });
    const { nextSince } = page;
    await storePassages(cameraId, page.passages);
    while (page.nextCursor) {
      page = await fetchPassagePage(cameraId, {
        since,
        cursor: page.nextCursor,
      });
      await storePassages(cameraId, page.passages);
    }
    if (nextSince !== since && getCamera(cameraId))
      await writeSince(cameraId, nextSince);
  },
);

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
  if (cachedPassage) return cachedPassage;
  try {
    const passage = await fetchPassage(cameraId, passageId);
    await storePassages(cameraId, [passage]);
    return passage;
  } catch (error) {
    if (hasErrorCode(error, 'not_found')) return null;
    throw error;
  }
};
