import type { Page } from '@playwright/test';

/** The AsyncStorage keys that contain `cameraId`. The preview keeps them in `localStorage`. */
export const listStorageKeys = (
  page: Page,
  cameraId: string,
): Promise<string[]> =>
  page.evaluate(
    (id) =>
      Object.keys(localStorage).filter(
        (key) => key.startsWith('sunpost/') && key.includes(id),
      ),
    cameraId,
  );

/** The camera's photo files. The preview keeps them in Cache Storage. */
export const listPhotoFiles = (
  page: Page,
  cameraId: string,
): Promise<string[]> =>
  page.evaluate(async (cacheName) => {
    if (!(await caches.has(cacheName))) return [];
    const requests = await (await caches.open(cacheName)).keys();
    return requests.map(({ url }) => new URL(url).pathname.slice(1));
  }, `photos/${cameraId}`);

/** Writes a passage and its photo into the phone's cache, as an earlier run of the app would have. */
export const preloadPassage = (
  page: Page,
  cameraId: string,
  id: string,
  at: Date,
): Promise<void> => {
  const path = `/cameras/${cameraId}/passages/${id}`;
  const passage = {
    id,
    cameraId,
    at: at.toISOString(),
    category: 'person',
    sentence: 'Someone opens the gate.',
    photoUrl: `${path}/photo.jpg`,
    thumbUrl: `${path}/thumb.jpg`,
  };
  return page.evaluate(async (row) => {
    localStorage.setItem(
      `sunpost/v1/cameras/${row.cameraId}/passages/${row.at.slice(0, 10)}`,
      JSON.stringify([row]),
    );
    const cache = await caches.open(`photos/${row.cameraId}`);
    await cache.put(`/${row.id}.photo.jpg`, new Response('photo'));
  }, passage);
};
