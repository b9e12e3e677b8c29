import { Platform } from 'react-native';

import { deletePushRegistration, putPushRegistration } from '@/api/push';
import { getPushToken } from '@/services/credentials.service';
import { getDeviceServices } from '@/services/device.service';
import { getCamera, SWITCHABLE_CATEGORIES } from '@/stores/cameras.store';

import { createRefreshAction } from './load-state';

/** Makes the push gateway and the relay agree with the camera's notification settings. */
export const syncPushRegistration = createRefreshAction(
  'push',
  async (cameraId) => {
    const { pushGateway } = getDeviceServices();
    const pushToken = await getPushToken();
    const camera = getCamera(cameraId);
    if (!camera || camera.isRevoked) {
      await pushGateway.unregister(cameraId);
    } else if (camera.notifyEnabled) {
      await Promise.all([
        pushGateway.register(cameraId, pushToken, Platform.OS),
        putPushRegistration(cameraId, {
          pushToken,
          platform: Platform.OS,
          enabledCategories: SWITCHABLE_CATEGORIES.filter(
            (category) => !camera.mutedCategories?.includes(category),
          ),
          snoozedUntil: camera.snoozedUntil,
        }),
      ]);
    } else {
      await Promise.all([
        pushGateway.unregister(cameraId),
        deletePushRegistration(cameraId),
      ]);
    }
  },
);
