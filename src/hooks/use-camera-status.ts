import { useMemo } from 'react';

import type { CameraStatus } from '@/api/types';
import { hasContactExpired, markOffline } from '@/helpers/online-state';
import { statusStore, unconfirmedStatusStore } from '@/stores/status.store';

import { useIsOffline } from './use-is-offline';
import { useNow } from './use-now';

const CHECK_INTERVAL_MS = 10_000;

const useContactState = (cameraId: string) => {
  const status = statusStore.useValue(cameraId);
  const isUnconfirmed = unconfirmedStatusStore.useValue(cameraId) ?? false;
  const isPhoneOffline = useIsOffline();
  const now = useNow(CHECK_INTERVAL_MS);
  const isExpired = !!status && hasContactExpired(status, now);
  return {
    status,
    isExpired,
    isOutdated: isPhoneOffline || (isUnconfirmed && isExpired),
  };
};

/** True when the status tells how the camera was at `relayTime`, and nothing about how it is now. */
export const useIsStatusOutdated = (cameraId: string): boolean =>
  useContactState(cameraId).isOutdated;

/**
 * `undefined` until loaded, `null` for a camera that has never reported. It turns
 * offline by itself, unless the phone may have missed the camera's reports.
 */
export const useCameraStatus = (
  cameraId: string,
): CameraStatus | null | undefined => {
  const { status, isExpired, isOutdated } = useContactState(cameraId);
  const shouldMarkOffline = isExpired && !isOutdated;
  return useMemo(
    () => (status && shouldMarkOffline ? markOffline(status) : status),
    [status, shouldMarkOffline],
  );
};
