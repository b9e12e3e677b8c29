import AsyncStorage from '@react-native-async-storage/async-storage';

import { getDeviceServices } from '@/services/device.service';
import { writeValue } from '@/services/storage.service';
import { getCameras, useCamerasStore } from '@/stores/cameras.store';
import { detectionStore } from '@/stores/detection.store';
import { getPassages } from '@/stores/passages.store';
import { useStartupStore } from '@/stores/startup.store';
import { statusStore } from '@/stores/status.store';
import {
  changeAppState,
  flushPromises,
  restartApp,
  serveCamera,
  storeCameras,
} from '@/testing/app';
import { buildCamera, buildPassage, CAMERA_ID } from '@/testing/builders';
import { deferReply, mockRelay } from '@/testing/relay';

import { selectCamera } from './cameras';
import { runStartup } from './startup';

jest.mock('socket.io-client', () => jest.requireActual('@/testing/sockets'));
jest.useFakeTimers();

let relay;
beforeEach(() => {
  relay = mockRelay();
});

test('is ready with no camera on a fresh install', async () => {
  await restartApp();
  expect(useStartupStore.getState().isReady).toBe(true);
  expect(getCameras()).toEqual([]);
});

test('is ready before the relay answers', async () => {
  const reply = deferReply();
  relay.on(`GET /cameras/${CAMERA_ID}/status`, reply.handler);
  await storeCameras(buildCamera());

  await restartApp();

  expect(useStartupStore.getState().isReady).toBe(true);
  reply.resolve('network');
});

test('restores status, detection and passages with no network', async () => {
  const passage = buildPassage();
  serveCamera(relay, CAMERA_ID, [passage]);
  await storeCameras(buildCamera());
  await restartApp();

  mockRelay();
  await restartApp();

  expect(statusStore.getValue(CAMERA_ID)).toMatchObject({
    online: true,
    batteryPct: 82,
  });
  expect(detectionStore.getValue(CAMERA_ID)).toMatchObject({ level: 'medium' });
  expect(getPassages(CAMERA_ID)).toEqual([passage]);
});

test('restores the selected camera', async () => {
  await storeCameras(buildCamera(), buildCamera({ id: 'river', sortIndex: 1 }));
  selectCamera('river');
  await restartApp();
  expect(useCamerasStore.getState().selectedCameraId).toBe('river');
});

test('keeps the other cameras when one is invalid', async () => {
  const camera = buildCamera();
  await storeCameras(camera);
  await writeValue('camera-list', [{ id: 7 }, camera]);
  await restartApp();
  expect(getCameras()).toEqual([camera]);
});

test('ignores a status entry that is not JSON', async () => {
  await storeCameras(buildCamera());
  await AsyncStorage.setItem(`sunpost/v1/cameras/${CAMERA_ID}/status`, '{"onl');
  await restartApp();
  expect(statusStore.getValue(CAMERA_ID)).toBeUndefined();
});

test('starts when a cache entry cannot be read', async () => {
  await storeCameras(buildCamera());
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('row too big'));
  await restartApp();
  expect(getCameras()).toHaveLength(1);
});

test('recovers a token that was unreadable at start', async () => {
  await storeCameras(buildCamera());
  const { secrets } = getDeviceServices();
  const getSecret = secrets.getSecret.getMockImplementation();
  secrets.getSecret.mockRejectedValue(new Error('locked'));
  await restartApp();

  secrets.getSecret.mockImplementation(getSecret);
  changeAppState('active');
  await flushPromises();

  expect(getCameras()).toMatchObject([{ isRevoked: false }]);
});

describe('when the camera list cannot be read', () => {
  const storageError = new Error('database is locked');

  beforeEach(async () => {
    const getItem = jest.mocked(AsyncStorage.getItem);
    const implementation = getItem.getMockImplementation();
    getItem.mockRejectedValue(storageError);
    await runStartup();
    getItem.mockImplementation(implementation);
  });

  test('stores the error', () => {
    expect(useStartupStore.getState().error).toBe(storageError);
  });

  test('starts on a second attempt', async () => {
    await runStartup();
    expect(useStartupStore.getState()).toEqual({ isReady: true, error: null });
  });
});
