import { requestCamera } from './client';
import type { CameraStatus } from './types';

/** Resolves with `null` until the camera first reports. */
export const fetchStatus = (cameraId: string): Promise<CameraStatus | null> =>
  requestCamera(cameraId, { url: '/status' });

export const requestSignalProbe = (cameraId: string): Promise<null> =>
  requestCamera(cameraId, { method: 'POST', url: '/signal-probe' });
