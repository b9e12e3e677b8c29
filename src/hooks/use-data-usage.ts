import type { CameraStatus } from '@/api/types';
import { type DataUsage, getDataUsage } from '@/helpers/data-usage';
import { otherViewingStore, viewingStore } from '@/stores/viewing.store';

import { useNow } from './use-now';

/** The camera's own counters plus every phone's live and replay viewing. */
export const useDataUsage = (status: CameraStatus): DataUsage => {
  const thisPhone = viewingStore.useValue(status.cameraId) ?? {};
  const otherPhones = otherViewingStore.useValue(status.cameraId) ?? {};
  return getDataUsage(status, { thisPhone, otherPhones }, useNow());
};
