import { requestCamera } from './client';
import type { DetectionSettings, DetectionValues } from './types';

export const fetchDetection = (cameraId: string): Promise<DetectionSettings> =>
  requestCamera(cameraId, { url: '/detection' });

export const putDetection = (
  cameraId: string,
  data: DetectionValues,
): Promise<DetectionSettings> =>
  requestCamera(cameraId, { method: 'PUT', url: '/detection', data });
