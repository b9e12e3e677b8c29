import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { PhotoSharing } from '@/services/device.service';

const getDirectory = () => new Directory(Paths.cache, 'shared-photo');

/** An Android receiver may read the copy after the sheet closes, so it is deleted later. */
export const deleteSharedPhoto = (): void => {
  const directory = getDirectory();
  if (directory.exists) directory.delete();
};

export const photoSharing: PhotoSharing = {
  sharePhoto: async (photoUri, fileName) => {
    deleteSharedPhoto();
    const directory = getDirectory();
    directory.create();
    const copy = new File(directory, fileName);
    await new File(photoUri).copy(copy);
    await Sharing.shareAsync(copy.uri, {
      mimeType: 'image/jpeg',
      UTI: 'public.jpeg',
    });
  },
};
