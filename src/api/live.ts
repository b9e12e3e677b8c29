import { requestCamera } from './client';
import type { LiveSession } from './types';

export const createLiveSession = (cameraId: string): Promise<LiveSession> =>
  requestCamera(cameraId, { method: 'POST', url: '/live' });

export const deleteLiveSession = (
  cameraId: string,
  sessionId: string,
): Promise<null> =>
  requestCamera(cameraId, { method: 'DELETE', url: `/live/${sessionId}` });
