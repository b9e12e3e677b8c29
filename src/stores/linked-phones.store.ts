import { z } from 'zod';

import type { LinkedPhone } from '@/api/types';

import { createCameraStore } from './create-camera-store';

export const linkedPhonesStore = createCameraStore<LinkedPhone[]>(
  'linked-phones',
  z.array(
    z.object({
      id: z.string(),
      phoneLabel: z.string().optional(),
      linkedAt: z.iso.datetime(),
      lastUsedAt: z.iso.datetime(),
      isCurrent: z.boolean(),
    }),
  ),
);
