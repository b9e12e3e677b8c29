import type { IconName } from '@/helpers/icons';
import { formatDayAndTime } from '@/helpers/time';

import { useCamera } from './use-camera';
import { useCameraStatus } from './use-camera-status';
import { useIsOffline } from './use-is-offline';
import { useNow } from './use-now';

export interface StreamRestriction {
  cause: 'unlinked' | 'phone-offline' | 'camera-offline';
  icon: IconName;
  title: string;
  message: string;
}

/** Returns why `cameraId` cannot stream now, or undefined when it can. */
export const useStreamRestriction = (
  cameraId: string,
): StreamRestriction | undefined => {
  const camera = useCamera(cameraId);
  const status = useCameraStatus(cameraId);
  const isOffline = useIsOffline();
  const now = useNow();

  if (!camera || camera.isRevoked) {
    return {
      cause: 'unlinked',
      icon: 'link-variant-off',
      title: 'This camera is no longer linked',
      message: 'Add it again with its activation code to watch.',
    };
  }
  if (isOffline) {
    return {
      cause: 'phone-offline',
      icon: 'cloud-off-outline',
      title: 'This phone is offline',
      message: 'Watching needs a connection.',
    };
  }
  if (status === null) {
    return {
      cause: 'camera-offline',
      icon: 'cctv-off',
      title: 'The camera has not connected yet',
      message: 'Switch it on, somewhere with a 4G signal.',
    };
  }
  if (status?.online === false) {
    return {
      cause: 'camera-offline',
      icon: 'cctv-off',
      title: `Camera offline since ${formatDayAndTime(status.stateSince, now)}`,
      message: 'It may be out of battery or 4G signal.',
    };
  }
  return undefined;
};
