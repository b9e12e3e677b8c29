import notifee, {
  AuthorizationStatus,
  type NotificationSettings,
} from '@notifee/react-native';
import { Platform } from 'react-native';
import { z } from 'zod';

import type { Permission, PermissionState } from '@/services/device.service';
import { readValue, writeValue } from '@/services/storage.service';

const REQUESTED_KEY = 'notification-permission-requested';

const toPermissionState = async ({
  authorizationStatus,
}: NotificationSettings): Promise<PermissionState> => {
  if (authorizationStatus === AuthorizationStatus.NOT_DETERMINED)
    return 'undetermined';
  if (authorizationStatus !== AuthorizationStatus.DENIED) return 'granted';
  // Android also reports DENIED before its first prompt.
  const canPrompt =
    Platform.OS === 'android' && !(await readValue(REQUESTED_KEY, z.boolean()));
  return canPrompt ? 'undetermined' : 'blocked';
};

export const notificationPermission: Permission = {
  getPermission: async () =>
    toPermissionState(await notifee.getNotificationSettings()),
  requestPermission: async () => {
    await writeValue(REQUESTED_KEY, true);
    return toPermissionState(await notifee.requestPermission());
  },
};
