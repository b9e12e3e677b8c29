import notifee, { AuthorizationStatus } from '@notifee/react-native';
import { Platform } from 'react-native';

import { notificationPermission } from './notification-permission';

const setStatus = (authorizationStatus) => {
  jest
    .mocked(notifee.getNotificationSettings)
    .mockResolvedValue({ authorizationStatus });
  jest
    .mocked(notifee.requestPermission)
    .mockResolvedValue({ authorizationStatus });
};

test('is undetermined on a fresh install', async () => {
  setStatus(
    Platform.select({
      android: AuthorizationStatus.DENIED,
      ios: AuthorizationStatus.NOT_DETERMINED,
    }),
  );

  expect(await notificationPermission.getPermission()).toBe('undetermined');
});

test('stays blocked after a refused request', async () => {
  setStatus(AuthorizationStatus.DENIED);

  await notificationPermission.requestPermission();

  expect(await notificationPermission.getPermission()).toBe('blocked');
});

test('is granted after an accepted request', async () => {
  setStatus(AuthorizationStatus.AUTHORIZED);

  expect(await notificationPermission.requestPermission()).toBe('granted');
});
