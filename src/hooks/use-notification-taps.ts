import { router } from 'expo-router';
import { useEffect } from 'react';

import { selectCamera } from '@/actions/cameras';
import {
  getDeviceServices,
  type NotificationTarget,
} from '@/services/device.service';
import { getCamera } from '@/stores/cameras.store';
import { showToast } from '@/stores/toast.store';

import { openPassage } from './navigation';

const openTarget = ({ cameraId, screen, passageId }: NotificationTarget) => {
  const isKnownCamera = getCamera(cameraId) !== undefined;
  if (isKnownCamera) selectCamera(cameraId);
  // Passage Detail explains a removed camera; the other screens would show another camera.
  if (passageId) openPassage({ cameraId, id: passageId });
  else if (!isKnownCamera)
    showToast({
      message: 'That camera is no longer on this phone',
      tone: 'warning',
    });
  else if (screen === 'linked-phones') router.push('/linked-phones');
  else if (router.canDismiss()) router.dismissTo('/my-camera');
  else router.navigate('/my-camera');
};

/** Selects the camera of a tapped notification and opens its screen. */
export const useNotificationTaps = (): void => {
  useEffect(() => getDeviceServices().notifier.subscribeToTaps(openTarget), []);
};
