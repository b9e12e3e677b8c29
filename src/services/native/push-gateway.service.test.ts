import notifee from '@notifee/react-native';
import { AppState, Platform } from 'react-native';

import { createPushGateway } from './push-gateway.service';

const getStartCount = () =>
  jest
    .mocked(notifee.displayNotification)
    .mock.calls.filter(([{ android }]) => android.asForegroundService).length;

const createGateway = async (platform, cameraIds) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const gateway = createPushGateway();
  await Promise.all(
    cameraIds.map((cameraId) => gateway.register(cameraId, 'token', platform)),
  );
  return gateway;
};

beforeEach(() => {
  AppState.currentState = 'active';
});

test('starts one foreground service for several cameras', async () => {
  await createGateway('android', ['camera-1', 'camera-2']);

  expect(getStartCount()).toBe(1);
});

test('keeps the service while another camera is registered', async () => {
  const gateway = await createGateway('android', ['camera-1', 'camera-2']);

  await gateway.unregister('camera-1');

  expect(notifee.stopForegroundService).not.toHaveBeenCalled();
});

test('stops the service with the last camera', async () => {
  const gateway = await createGateway('android', ['camera-1']);

  await gateway.unregister('camera-1');

  expect(notifee.stopForegroundService).toHaveBeenCalledTimes(1);
});

test('defers a start from the background until the app is active', async () => {
  AppState.currentState = 'background';
  await createGateway('android', ['camera-1']);
  expect(getStartCount()).toBe(0);

  AppState.currentState = 'active';
  await jest.mocked(AppState.addEventListener).mock.lastCall[1]('active');

  expect(getStartCount()).toBe(1);
});

test('starts no service on iOS', async () => {
  await createGateway('ios', ['camera-1']);

  expect(getStartCount()).toBe(0);
});
