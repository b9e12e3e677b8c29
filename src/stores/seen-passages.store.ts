import { z } from 'zod';

import type { SeenPassages } from '@/helpers/seen-passages';

import { createCameraStore } from './create-camera-store';

export const seenPassagesStore = createCameraStore<SeenPassages>(
  'seen-passages',
  z.object({
    seenUntil: z.number(),
    openedTimes: z.record(z.string(), z.number()),
    lateTimes: z.record(z.string(), z.number()),
  }),
);
