import type { PhotoFileStore } from '@/services/device.service';

const getCacheName = (cameraId: string) => `photos/${cameraId}`;
const openCache = (cameraId: string) => caches.open(getCacheName(cameraId));

/** One Cache Storage cache per camera, with an entry `/<fileName>` per file. */
export const photoFileStore: PhotoFileStore = {
  findFile: async (cameraId, fileName) => {
    const response = await caches.match(`/${fileName}`, {
      cacheName: getCacheName(cameraId),
    });
    return response ? URL.createObjectURL(await response.blob()) : null;
  },
  writeFile: async (cameraId, fileName, content) => {
    const blob = new Blob([content], { type: 'image/jpeg' });
    await (await openCache(cameraId)).put(`/${fileName}`, new Response(blob));
    return URL.createObjectURL(blob);
  },
  listFileNames: async (cameraId) => {
    const requests = await (await openCache(cameraId)).keys();
    return requests.map((request) => new URL(request.url).pathname.slice(1));
  },
  deleteFiles: async (cameraId, fileNames) => {
    const cache = await openCache(cameraId);
    await Promise.all(
      fileNames.map((fileName) => cache.delete(`/${fileName}`)),
    );
  },
  deleteDirectory: async (cameraId) => {
    await caches.delete(getCacheName(cameraId));
  },
};
