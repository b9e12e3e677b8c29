import { z } from 'zod';

import { createCameraStore } from './create-camera-store';

/** The monthly 4G plan in gigabytes; `null` once the owner has removed it. */
export const dataPlanStore = createCameraStore<number | null>(
  'data-plan',
  z.number().positive().nullable(),
);
