import { create } from 'zustand';

/** The file URI of each photo loaded since the app started, by relay URL. */
export const usePhotosStore = create<Record<string, string>>(() => ({}));

export const removePhotoUris = (
  cameraId: string,
  shouldRemove: (url: string) => boolean = () => true,
): void => {
  const retainedEntries = Object.entries(usePhotosStore.getState()).filter(
    ([url]) => !(url.startsWith(`/cameras/${cameraId}/`) && shouldRemove(url)),
  );
  usePhotosStore.setState(Object.fromEntries(retainedEntries), true);
};
