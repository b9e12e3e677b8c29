import pLimit from 'p-limit';

import { hasErrorCode } from '@/api/errors';
import { coalesceByKey } from '@/helpers/coalesce';
import { getIsOffline } from '@/stores/connection.store';
import { getDeviceToken } from '@/stores/device-tokens.store';
import { getPassages } from '@/stores/passages.store';

import { reportUnexpectedError } from './background';
import { downloadPhoto, getPhotoFileName, getPhotoIndex } from './photos';

/** For all cameras together, which leaves bandwidth for what is on screen. */
export const PREFETCH_CONCURRENCY = 3;
/** The list is read again after each batch, so a new passage waits for one batch at most. */
export const PREFETCH_BATCH_SIZE = 12;

const limitConcurrency = pLimit(PREFETCH_CONCURRENCY);
/** The relay has no photo for these, so they are not requested again in this run of the app. */
const notFoundUrls = new Set<string>();

/** Resolves with whether the thumbnail needs no further attempt. */
const prefetchThumbnail = async (
  cameraId: string,
  url: string,
  index: Set<string>,
): Promise<boolean> => {
  try {
    if (!index.has(getPhotoFileName(url)))
      await downloadPhoto({ cameraId, url });
    return true;
  } catch (error) {
    reportUnexpectedError(error);
    if (hasErrorCode(error, 'not_found')) notFoundUrls.add(url);
    return notFoundUrls.has(url);
  }
};

const listNextUrls = (
  cameraId: string,
  index: Set<string>,
  attemptedUrls: Set<string>,
): string[] => {
  const urls: string[] = [];
  for (const { thumbUrl } of getPassages(cameraId)) {
    if (attemptedUrls.has(thumbUrl) || notFoundUrls.has(thumbUrl)) continue;
    if (!index.has(getPhotoFileName(thumbUrl))) urls.push(thumbUrl);
    if (urls.length === PREFETCH_BATCH_SIZE) break;
  }
  return urls;
};

/** Downloads the missing thumbnails, newest first. It stops when a whole batch fails; the next call resumes. */
export const prefetchThumbnails = coalesceByKey(async (cameraId) => {
  const attemptedUrls = new Set<string>();
  while (getDeviceToken(cameraId) && !getIsOffline()) {
    const index = await getPhotoIndex(cameraId);
    const urls = listNextUrls(cameraId, index, attemptedUrls);
    urls.forEach((url) => attemptedUrls.add(url));
    const results = await Promise.all(
      urls.map((url) =>
        limitConcurrency(prefetchThumbnail, cameraId, url, index),
      ),
    );
    if (!results.includes(true)) return;
  }
});
