import { requestCamera } from './client';
import type { DetectionRequest, DetectionSettings } from './types';

export const fetchDetection = (cameraId: string): Promise<DetectionSettings> =>
  requestCamera(cameraId, { url: '/detection' });

export const putDetection = (
  cameraId: string,
  data: DetectionRequest,
): Promise<DetectionSettings> =>
  requestCamera(cameraId, { method: 'PUT', url: '/detection', data });
