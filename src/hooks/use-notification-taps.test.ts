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
