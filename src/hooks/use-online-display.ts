import { getOnlineDisplay, type OnlineDisplay } from '@/helpers/online-display';
import type { Camera } from '@/stores/cameras.store';

import { useCameraStatus } from './use-camera-status';
import { useIsOffline } from './use-is-offline';
import { useNow } from './use-now';

export const useOnlineDisplay = ({ id, isRevoked }: Camera): OnlineDisplay =>
  getOnlineDisplay({
    status: useCameraStatus(id),
    isRevoked,
    isPhoneOffline: useIsOffline(),
    now: useNow(),
  });
