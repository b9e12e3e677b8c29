import { Directory, File, Paths } from 'expo-file-system';
import { readDirectoryAsync } from 'expo-file-system/legacy';

import type { PhotoFileStore } from '@/services/device.service';

import { deleteSharedPhoto } from './sharing.service';

/** The cache directory stays out of backups, and the relay can resend every photo. */
const getDirectory = (cameraId: string) =>
  new Directory(Paths.cache, 'photos', cameraId);

const deleteIfPresent = (entry: File | Directory) => {
  if (entry.exists) entry.delete();
};

export const photoFileStore: PhotoFileStore = {
  findFile: async (cameraId, fileName) => {
    const file = new File(getDirectory(cameraId), fileName);
    return file.exists ? file.uri : null;
  },
  writeFile: async (cameraId, fileName, content) => {
    const directory = getDirectory(cameraId);
    directory.create({ intermediates: true, idempotent: true });
    const file = new File(directory, fileName);
    const partialFile = new File(directory, `${fileName}.partial`);
    partialFile.write(new Uint8Array(content));
    await partialFile.move(file, { overwrite: true });
    return file.uri;
  },
  listFileNames: async (cameraId) => {
    const directory = getDirectory(cameraId);
    // `Directory.list` blocks JavaScript while it builds a native object for each of thousands of files.
    return directory.exists ? readDirectoryAsync(directory.uri) : [];
  },
  deleteFiles: async (cameraId, fileNames) => {
    const directory = getDirectory(cameraId);
    fileNames.forEach((fileName) =>
      deleteIfPresent(new File(directory, fileName)),
    );
    if (fileNames.length > 0) deleteSharedPhoto();
  },
  deleteDirectory: async (cameraId) => {
    deleteIfPresent(getDirectory(cameraId));
    deleteSharedPhoto();
  },
};
