import { z } from 'zod';

import type { ViewingLog } from '@/helpers/data-usage';

import { createCameraStore } from './create-camera-store';

const viewingLogSchema = z.record(z.iso.date(), z.number().nonnegative());

/** Metered by this phone's players. */
export const viewingStore = createCameraStore<ViewingLog>(
  'viewing',
  viewingLogSchema,
);

/** Metered by the relay: what the camera uploaded for other phones, and not also for this one. */
export const otherViewingStore = createCameraStore<ViewingLog>(
  'other-viewing',
  viewingLogSchema,
);
