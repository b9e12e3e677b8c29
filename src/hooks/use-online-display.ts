import { getOnlineDisplay, type OnlineDisplay } from '@/helpers/online-display';
import type { Camera } from '@/stores/cameras.store';

import { useCameraStatus, useIsStatusOutdated } from './use-camera-status';
import { useLoadState } from './use-load-state';
import { useNow } from './use-now';

export const useOnlineDisplay = ({ id, isRevoked }: Camera): OnlineDisplay =>
  getOnlineDisplay({
    status: useCameraStatus(id),
    isRevoked,
    isOutdated: useIsStatusOutdated(id),
    hasLoadFailed: useLoadState(id, 'status').error !== undefined,
    now: useNow(),
  });
