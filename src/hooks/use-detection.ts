import { useMemo } from 'react';

import type { DetectionSettings } from '@/api/types';
import {
  applyDetectionChange,
  detectionChangeStore,
  detectionStore,
} from '@/stores/detection.store';

/** The requested values, with a change that is still being sent, beside `confirmedSettings`. */
export const useDetection = (
  cameraId: string,
): DetectionSettings | undefined => {
  const settings = detectionStore.useValue(cameraId);
  const change = detectionChangeStore.useValue(cameraId);
  return useMemo(
    () => settings && applyDetectionChange(settings, change),
    [settings, change],
  );
};

/** Why the last change was rolled back, in the owner's wording. */
export const useDetectionFailure = (cameraId: string): string | undefined =>
  detectionChangeStore.useValue(cameraId)?.failure?.reason;

/** True while it is not known whether the relay holds the change that failed. */
export const useIsDetectionOutcomeUnknown = (cameraId: string): boolean =>
  detectionChangeStore.useValue(cameraId)?.failure?.isOutcomeUnknown ?? false;
