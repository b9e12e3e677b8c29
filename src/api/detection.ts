import { requestCamera } from './client';
import type { DetectionSettings } from './types';

export const fetchDetection = (cameraId: string): Promise<DetectionSettings> =>
  requestCamera(cameraId, { url: '/detection' });
