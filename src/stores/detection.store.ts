import { z } from 'zod';

import type { DetectionSettings, DetectionValues } from '@/api/types';

import {
  createCameraStore,
  createMemoryCameraStore,
} from './create-camera-store';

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
  /** The owner's wording of why it was rolled back. Absent while it is being sent. */
  failure?: string;
}

/** This phone's latest change, until the relay holds it. */
export const detectionChangeStore = createMemoryCameraStore<DetectionChange>();

export const applyDetectionChange = (
  settings: DetectionSettings,
  change: DetectionChange | undefined,
): DetectionSettings =>
  change && !change.failure
    ? { ...settings, ...change.values, pending: true }
    : settings;
