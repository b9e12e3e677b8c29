import type { PermissionResponse } from 'expo';

import type { Permission, PermissionState } from './device.service';

const toPermissionState = ({
  status,
  canAskAgain,
}: PermissionResponse): PermissionState =>
  status === 'denied' && !canAskAgain ? 'blocked' : status;

/** Adapts an Expo module's pair of permission functions. */
export const createExpoPermission = (
  getResponse: () => Promise<PermissionResponse>,
  requestResponse: () => Promise<PermissionResponse>,
): Permission => ({
  getPermission: async () => toPermissionState(await getResponse()),
  requestPermission: async () => toPermissionState(await requestResponse()),
});
