import { renderHook } from '@testing-library/react-native';
import { router } from 'expo-router';

import { getDeviceServices } from '@/services/device.service';
import { useCamerasStore } from '@/stores/cameras.store';
import { buildCamera } from '@/testing/builders';
import { seedCamera } from '@/testing/stores';

import { useNotificationTaps } from './use-notification-taps';

jest.mock('expo-router', () => jest.requireActual('@/testing/router'));

const tapNotification = (target) => {
  renderHook(useNotificationTaps);
  jest
    .mocked(getDeviceServices().notifier.subscribeToTaps)
    .mock.lastCall[0](target);
};

beforeEach(() => {
  seedCamera();
  seedCamera({ camera: buildCamera({ id: 'camera-2', sortIndex: 1 }) });
});

test('opens Passage Detail', () => {
  tapNotification({
    cameraId: 'camera-2',
    screen: 'passage',
    passageId: 'passage-1',
  });

  expect(router.push).toHaveBeenCalledWith('/passage/camera-2/passage-1');
});

test("selects the notification's camera", () => {
  tapNotification({
    cameraId: 'camera-2',
    screen: 'passage',
    passageId: 'passage-1',
  });

  expect(useCamerasStore.getState().selectedCameraId).toBe('camera-2');
});

test('opens My Camera from a health alert', () => {
  tapNotification({ cameraId: 'camera-2', screen: 'my-camera' });

  expect(router.dismissTo).toHaveBeenCalledWith('/my-camera');
});

test('opens Linked phones from a link alert', () => {
  tapNotification({ cameraId: 'camera-2', screen: 'linked-phones' });

  expect(router.push).toHaveBeenCalledWith('/linked-phones');
});

test("does not open another camera for a removed camera's alert", () => {
  tapNotification({ cameraId: 'removed-camera', screen: 'my-camera' });

  expect(router.dismissTo).not.toHaveBeenCalled();
});
