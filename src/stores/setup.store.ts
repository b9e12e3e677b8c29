import { z } from 'zod';

import { SETUP_STEPS, type SetupState } from '@/helpers/setup-machine';
import type { ProbeTime } from '@/helpers/setup-phases';

import {
  createCameraStore,
  createMemoryCameraStore,
} from './create-camera-store';

/** `null` once the setup is finished. */
export const setupStore = createCameraStore<SetupState | null>(
  'setup',
  z
    .object({
      step: z.enum(SETUP_STEPS),
      checklist: z.object({ panel: z.boolean(), height: z.boolean() }),
      stepStartedAt: z.number(),
      waitStartedAt: z.number(),
      offsetMs: z.number().optional(),
    })
    .nullable(),
);

export const probeTimeStore = createMemoryCameraStore<ProbeTime>();
