import { z } from 'zod';

import type { DetectionSettings } from '@/api/types';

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
