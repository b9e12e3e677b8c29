import type { CameraStatus } from '@/api/types';
import { type DataUsage, getDataUsage } from '@/helpers/data-usage';
import { viewingStore } from '@/stores/viewing.store';

import { useNow } from './use-now';

/** The camera's own counters plus live and replay viewing. */
export const useDataUsage = (status: CameraStatus): DataUsage =>
  getDataUsage(status, viewingStore.useValue(status.cameraId) ?? {}, useNow());
