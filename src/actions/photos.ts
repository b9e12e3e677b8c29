import { fetchPhoto } from '@/api/photos';
import { getDeviceServices } from '@/services/device.service';
import { usePhotosStore } from '@/stores/photos.store';

export interface PhotoSource {
  cameraId: string;
  /** A passage's `photoUrl` or `thumbUrl`. */
  url: string;
}

const activeLoads = new Map<string, Promise<string>>();

/** `…/passages/{passageId}/thumb.jpg` becomes `{passageId}.thumb.jpg`. */
export const getPhotoFileName = (url: string): string =>
  url.split('/').slice(-2).join('.');

const findOrDownloadFile = async ({
  cameraId,
  url,
}: PhotoSource): Promise<string> => {
  const { photoFiles } = getDeviceServices();
  const fileName = getPhotoFileName(url);
  const uri =
    (await photoFiles.findFile(cameraId, fileName)) ??
    (await photoFiles.writeFile(
      cameraId,
      fileName,
      await fetchPhoto(cameraId, url),
    ));
  usePhotosStore.setState({ [url]: uri });
  return uri;
};

/** Resolves with the URI of the photo's file, which is downloaded once. */
export const loadPhoto = (source: PhotoSource): Promise<string> => {
  const load =
    activeLoads.get(source.url) ??
    findOrDownloadFile(source).finally(() => activeLoads.delete(source.url));
  activeLoads.set(source.url, load);
  return load;
};
