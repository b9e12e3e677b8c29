import { requestCamera } from './client';
import type { PushRegistration } from './types';

export const putPushRegistration = (
  cameraId: string,
  data: PushRegistration,
): Promise<null> =>
  requestCamera(cameraId, { method: 'PUT', url: '/push', data });

export const deletePushRegistration = (cameraId: string): Promise<null> =>
  requestCamera(cameraId, { method: 'DELETE', url: '/push' });
