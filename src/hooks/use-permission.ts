import { useCallback, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { runInBackground } from '@/actions/background';
import type { Permission, PermissionState } from '@/services/device.service';

interface PermissionControl {
  /** `undefined` until the system has answered. */
  state: PermissionState | undefined;
  requestPermission: () => Promise<PermissionState>;
}

/** Tracks a system permission, and reads it again when the app returns from the system settings. */
export const usePermission = (permission: Permission): PermissionControl => {
  const [state, setState] = useState<PermissionState>();

  useEffect(() => {
    const readPermission = () =>
      runInBackground(permission.getPermission().then(setState));
    readPermission();
    const subscription = AppState.addEventListener('change', (appState) => {
      if (appState === 'active') readPermission();
    });
    return () => subscription.remove();
  }, [permission]);

  const requestPermission = useCallback(async () => {
    const nextState = await permission.requestPermission();
    setState(nextState);
    return nextState;
  }, [permission]);

  return { state, requestPermission };
};
