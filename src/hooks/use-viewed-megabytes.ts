import { useState } from 'react';

import { getViewingMegabytes } from '@/helpers/data-usage';
import { viewingStore } from '@/stores/viewing.store';

/** The data that watching `cameraId` has used since the calling screen opened. */
export const useViewedMegabytes = (cameraId: string): number => {
  const log = viewingStore.useValue(cameraId) ?? {};
  const [initialLog] = useState(log);
  return getViewingMegabytes(
    Object.entries(log).reduce(
      (sum, [dayKey, seconds]) => sum + seconds - (initialLog[dayKey] ?? 0),
      0,
    ),
  );
};
