import { create } from 'zustand';

import type { Permission, PermissionState } from '@/services/device.service';

/** The last known state of each system permission, shared by every screen that shows it. */
export const usePermissionsStore = create(() => ({
  states: new Map<Permission, PermissionState>(),
}));

export const setPermissionState = (
  permission: Permission,
  state: PermissionState,
): void =>
  usePermissionsStore.setState(({ states }) => ({
    states: new Map(states).set(permission, state),
  }));
