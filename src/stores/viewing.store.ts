import { z } from 'zod';

import type { ViewingLog } from '@/helpers/data-usage';

import { createCameraStore } from './create-camera-store';

export const viewingStore = createCameraStore<ViewingLog>(
  'viewing',
  z.record(z.iso.date(), z.number().nonnegative()),
);
