import { fetchPhoto } from '@/api/photos';
import type { Passage } from '@/api/types';
import { getDeviceServices } from '@/services/device.service';
import { photoIndexStore } from '@/stores/photo-index.store';
import { removePhotoUris, usePhotosStore } from '@/stores/photos.store';

export interface PhotoSource {
  cameraId: string;
  /** A passage's `photoUrl` or `thumbUrl`. */
  url: string;
}

const activeDownloads = new Map<string, Promise<string>>();

/** `…/passages/{passageId}/thumb.jpg` becomes `{passageId}.thumb.jpg`. */
export const getPhotoFileName = (url: string): string =>
  url.split('/').slice(-2).join('.');

export const getPhotoIndex = (cameraId: string): Promise<Set<string>> => {
  const existingIndex = photoIndexStore.getValue(cameraId);
  if (existingIndex) return existingIndex;
  const index = getDeviceServices()
    .photoFiles.listFileNames(cameraId)
    .then((fileNames) => new Set(fileNames));
  photoIndexStore.setValue(cameraId, index);
  index.catch(() => photoIndexStore.clearValue(cameraId));
  return index;
};

const downloadFile = async ({
  cameraId,
  url,
}: PhotoSource): Promise<string> => {
  const fileName = getPhotoFileName(url);
  const index = await getPhotoIndex(cameraId);
  const uri = await getDeviceServices().photoFiles.writeFile(
    cameraId,
    fileName,
    await fetchPhoto(cameraId, url),
  );
  index.add(fileName);
  return uri;
};

/** Concurrent calls for one URL share a request. Resolves with the file's URI. */
export const downloadPhoto = (source: PhotoSource): Promise<string> => {
  const download =
    activeDownloads.get(source.url) ??
    downloadFile(source).finally(() => activeDownloads.delete(source.url));
  activeDownloads.set(source.url, download);
  return download;
};

/** Resolves with the URI of the photo's file, and downloads the file if it is missing. */
export const loadPhoto = async (source: PhotoSource): Promise<string> => {
  const uri =
    (await getDeviceServices().photoFiles.findFile(
      source.cameraId,
      getPhotoFileName(source.url),
    )) ?? (await downloadPhoto(source));
  usePhotosStore.setState({ [source.url]: uri });
  return uri;
};

export const getPhotoFileNames = (passages: readonly Passage[]): Set<string> =>
  new Set(
    passages
      .flatMap(({ photoUrl, thumbUrl }) => [photoUrl, thumbUrl])
      .map(getPhotoFileName),
  );

export const deletePhotos = async (
  cameraId: string,
  shouldDelete: (fileName: string) => boolean,
): Promise<void> => {
  const index = await getPhotoIndex(cameraId);
  const deletedNames = new Set([...index].filter(shouldDelete));
  if (deletedNames.size === 0) return;
  await getDeviceServices().photoFiles.deleteFiles(cameraId, [...deletedNames]);
  deletedNames.forEach((fileName) => index.delete(fileName));
  removePhotoUris(cameraId, (url) => deletedNames.has(getPhotoFileName(url)));
};

/** For a file that could not be shown. The system may have purged the directory, so it is listed again. */
export const discardPhoto = async ({
  cameraId,
  url,
}: PhotoSource): Promise<void> => {
  photoIndexStore.clearValue(cameraId);
  await deletePhotos(
    cameraId,
    (fileName) => fileName === getPhotoFileName(url),
  );
  removePhotoUris(cameraId, (loadedUrl) => loadedUrl === url);
};
