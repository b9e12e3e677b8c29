import { z } from 'zod';

import type { CameraStatus } from '@/api/types';

import {
  createCameraStore,
  createMemoryCameraStore,
} from './create-camera-store';

const statusSchema = z.object({
  cameraId: z.string(),
  online: z.boolean(),
  stateSince: z.iso.datetime(),
  lastSeen: z.iso.datetime(),
  reportedAt: z.iso.datetime(),
  relayTime: z.iso.datetime(),
  signal: z.enum(['none', 'weak', 'fair', 'good']),
  card: z.enum(['ok', 'full', 'missing', 'error']),
  cardUsedMB: z.number(),
  cardTotalMB: z.number(),
  dataMonthMB: z.number(),
  data30dMB: z.number(),
  batteryPct: z.number().optional(),
  charging: z.boolean().optional(),
});

/** `null` for a camera that has never reported. */
export const statusStore = createCameraStore<CameraStatus | null>(
  'status',
  statusSchema.nullable(),
);

/** True from a launch, a return to the foreground or a lost socket, until the relay states the status again. */
export const unconfirmedStatusStore = createMemoryCameraStore<boolean>();
