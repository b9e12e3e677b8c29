import { fetchDetection } from '@/api/detection';
import type { DetectionSettings } from '@/api/types';
import { detectionStore } from '@/stores/detection.store';

import { createRefreshAction } from './load-state';

export const receiveDetectionEvent = (
  cameraId: string,
  settings: DetectionSettings,
): void => {
  const current = detectionStore.getValue(cameraId);
  if (!current || settings.revision >= current.revision)
    detectionStore.setValue(cameraId, settings);
};

/** Stores the response, unless settings of a later revision arrived during the request. */
const storeResponse = async (
  cameraId: string,
  request: Promise<DetectionSettings>,
): Promise<void> => {
  const settingsAtRequest = detectionStore.getValue(cameraId);
  const settings = await request;
  const current = detectionStore.getValue(cameraId);
  const isSuperseded =
    current &&
    current !== settingsAtRequest &&
    current.revision > settings.revision;
  if (!isSuperseded) detectionStore.setValue(cameraId, settings);
};

export const refreshDetection = createRefreshAction('detection', (cameraId) =>
  storeResponse(cameraId, fetchDetection(cameraId)),
);
