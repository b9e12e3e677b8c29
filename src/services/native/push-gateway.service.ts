import notifee from '@notifee/react-native';
import pLimit from 'p-limit';
import { AppState, Platform } from 'react-native';

import { getDeviceServices, type PushGateway } from '@/services/device.service';

import { prepareAndroidOptions } from './notification-channels';

const startForegroundService = async () =>
  notifee.displayNotification({
    id: 'connection',
    title: 'Sunpost is watching your cameras',
    body: 'This keeps their notifications coming while the app is closed.',
    android: {
      ...(await prepareAndroidOptions('connection')),
      asForegroundService: true,
      ongoing: true,
    },
  });

/**
 * Notifications arrive on the relay's sockets. On Android a foreground service keeps those
 * open while any camera is registered. iOS has no equivalent: Apple's push service plugs in here.
 */
export const createPushGateway = (): PushGateway => {
  const cameraIds = new Set<string>();
  let isServiceRunning = false;

  const updateService = async () => {
    const isServiceNeeded = Platform.OS === 'android' && cameraIds.size > 0;
    if (isServiceNeeded === isServiceRunning) return;
    // Android 12 and later refuse to start a foreground service from the background.
    if (isServiceNeeded && AppState.currentState !== 'active') return;
    await (isServiceNeeded
      ? startForegroundService()
      : notifee.stopForegroundService());
    isServiceRunning = isServiceNeeded;
  };
  const limit = pLimit(1);
  const enqueueUpdate = () => limit(updateService);

  // The task never settles, so the service runs until stopForegroundService.
  notifee.registerForegroundService(() => new Promise(() => {}));
  AppState.addEventListener('change', () =>
    enqueueUpdate().catch(getDeviceServices().crashReporter.reportError),
  );

  return {
    register: (cameraId) => {
      cameraIds.add(cameraId);
      return enqueueUpdate();
    },
    unregister: (cameraId) => {
      cameraIds.delete(cameraId);
      return enqueueUpdate();
    },
  };
};
