import { useCallback, useEffect } from 'react';

import { runInBackground } from '@/actions/background';
import { subscribeToForeground } from '@/services/app-state.service';
import type { Permission, PermissionState } from '@/services/device.service';
import {
  setPermissionState,
  usePermissionsStore,
} from '@/stores/permissions.store';

interface PermissionControl {
  /** `undefined` until the system has answered. */
  state: PermissionState | undefined;
  requestPermission: () => Promise<PermissionState>;
}

/** Tracks a system permission, and reads it again when the app returns from the system settings. */
export const usePermission = (permission: Permission): PermissionControl => {
  const state = usePermissionsStore(({ states }) => states.get(permission));

  useEffect(() => {
    const readPermission = () =>
      runInBackground(
        permission
          .getPermission()
          .then((currentState) => setPermissionState(permission, currentState)),
      );
    readPermission();
    return subscribeToForeground(readPermission);
  }, [permission]);

  const requestPermission = useCallback(async () => {
    const nextState = await permission.requestPermission();
    setPermissionState(permission, nextState);
    return nextState;
  }, [permission]);

  return { state, requestPermission };
};
