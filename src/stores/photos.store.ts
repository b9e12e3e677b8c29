import { create } from 'zustand';

/** The file URI of each photo loaded since the app started, by relay URL. */
export const usePhotosStore = create<Record<string, string>>(() => ({}));

export const clearPhotoUris = (cameraId: string): void => {
  const entries = Object.entries(usePhotosStore.getState());
  const otherEntries = entries.filter(
    ([url]) => !url.startsWith(`/cameras/${cameraId}/`),
  );
  usePhotosStore.setState(Object.fromEntries(otherEntries), true);
};
