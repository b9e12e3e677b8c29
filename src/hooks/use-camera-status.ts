import { useMemo } from 'react';

import type { CameraStatus } from '@/api/types';
import { hasContactExpired, markOffline } from '@/helpers/online-state';
import { statusStore } from '@/stores/status.store';

import { useIsOffline } from './use-is-offline';
import { useNow } from './use-now';

const CHECK_INTERVAL_MS = 10_000;

/**
 * `undefined` until loaded, `null` for a camera that has never reported. It turns
 * offline by itself, except while the phone is offline and cannot receive reports.
 */
export const useCameraStatus = (
  cameraId: string,
): CameraStatus | null | undefined => {
  const status = statusStore.useValue(cameraId);
  const isPhoneOffline = useIsOffline();
  const now = useNow(CHECK_INTERVAL_MS);
  const isExpired =
    !!status && !isPhoneOffline && hasContactExpired(status, now);
  return useMemo(
    () => (status && isExpired ? markOffline(status) : status),
    [status, isExpired],
  );
};
