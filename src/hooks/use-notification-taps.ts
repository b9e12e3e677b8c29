import { router } from 'expo-router';
import { useEffect } from 'react';

import { selectCamera } from '@/actions/cameras';
import {
  getDeviceServices,
  type NotificationTarget,
} from '@/services/device.service';
import { getCamera } from '@/stores/cameras.store';

import { openPassage } from './navigation';

const openTarget = ({ cameraId, screen, passageId }: NotificationTarget) => {
  if (getCamera(cameraId)) selectCamera(cameraId);
  if (passageId) openPassage({ cameraId, id: passageId });
  else router.dismissTo(`/${screen}`);
};

/** Selects the camera of a tapped notification and opens its screen. */
export const useNotificationTaps = (): void => {
  useEffect(() => getDeviceServices().notifier.subscribeToTaps(openTarget), []);
};
