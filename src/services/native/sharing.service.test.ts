import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { photoFileStore } from './photo-files.service';
import { photoSharing } from './sharing.service';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharePhoto = async () => {
  const uri = await photoFileStore.writeFile(
    'camera-1',
    'passage-1.jpg',
    new ArrayBuffer(4),
  );
  await photoSharing.sharePhoto(uri, 'Gate.jpg');
  return new File(jest.mocked(shareAsync).mock.lastCall[0]);
};

test('shares a copy under the given name', async () => {
  const { name, size } = await sharePhoto();

  expect({ name, size }).toEqual({ name: 'Gate.jpg', size: 4 });
});

test("deletes the copy with the camera's photos", async () => {
  const copy = await sharePhoto();

  await photoFileStore.deleteDirectory('camera-1');

  expect(copy.exists).toBe(false);
});
