import { z } from 'zod';

import { createCameraStore } from './create-camera-store';

export const passageSyncStore = createCameraStore(
  'passage-sync',
  z.object({
    /** The sequence number up to which the cache is complete. Absent until a sync finishes. */
    since: z.int().optional(),
    /** The time of the newest passage deleted as expired, in epoch milliseconds. */
    newestDeletedAt: z.number().optional(),
  }),
);
