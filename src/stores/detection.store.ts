import { z } from 'zod';

import type { DetectionSettings, DetectionValues } from '@/api/types';

import { createCameraStore } from './create-camera-store';

const valuesSchema = z.object({
  enabled: z.boolean(),
  level: z.enum(['low', 'medium', 'high']),
});

/** The settings as the relay last stated them. */
export const detectionStore = createCameraStore<DetectionSettings>(
  'detection',
  valuesSchema.extend({
    cameraId: z.string(),
    updatedAt: z.iso.datetime(),
    pending: z.boolean(),
    version: z.int(),
    revision: z.int(),
    confirmedSettings: valuesSchema,
  }),
);

export interface DetectionChange {
  values: Partial<DetectionValues>;
  /** Absent while the change is being sent. */
  failure?: {
    /** In the owner's wording. */
    reason: string;
    /** The relay may hold the change: it has not answered since. */
    isOutcomeUnknown: boolean;
  };
}

/** This phone's latest change, until the relay holds it. One that a restart interrupted loads as failed. */
export const detectionChangeStore = createCameraStore<DetectionChange | null>(
  'detection-change',
  z
    .object({
      values: valuesSchema.partial(),
      failure: z
        .object({ reason: z.string(), isOutcomeUnknown: z.boolean() })
        .default({
          reason: 'The app was closed while it was being sent',
          isOutcomeUnknown: true,
        }),
    })
    .nullable(),
);

export const applyDetectionChange = (
  settings: DetectionSettings,
  change: DetectionChange | null | undefined,
): DetectionSettings =>
  change && !change.failure
    ? { ...settings, ...change.values, pending: true }
    : settings;
