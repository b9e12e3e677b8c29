import type { DetectionSettings } from '@/api/types';
import { detectionStore } from '@/stores/detection.store';

export const useDetection = (cameraId: string): DetectionSettings | undefined =>
  detectionStore.useValue(cameraId);
