import { Directory, File, Paths } from 'expo-file-system';
import * as Sharing from 'expo-sharing';

import type { PhotoSharing } from '@/services/device.service';

export const photoSharing: PhotoSharing = {
  sharePhoto: async (photoUri, fileName) => {
    // An Android receiver may read the copy after the sheet closes, so the next share deletes it.
    const directory = new Directory(Paths.cache, 'shared-photo');
    if (directory.exists) directory.delete();
    directory.create();
    const copy = new File(directory, fileName);
    await new File(photoUri).copy(copy);
    await Sharing.shareAsync(copy.uri, {
      mimeType: 'image/jpeg',
      UTI: 'public.jpeg',
    });
  },
};
