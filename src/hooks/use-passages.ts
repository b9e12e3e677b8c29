import { useMemo } from 'react';

import type { Passage } from '@/api/types';
import {
  dropExpiredPassages,
  getRetentionCutoff,
} from '@/helpers/passage-list';
import { NO_PASSAGES, passagesStore } from '@/stores/passages.store';

import { useNow } from './use-now';

/** The last 14 days, newest first. A passage keeps its identity when the list changes. */
export const usePassages = (cameraId: string): readonly Passage[] => {
  const passages = passagesStore.useValue(cameraId) ?? NO_PASSAGES;
  const cutoff = getRetentionCutoff(useNow());
  return useMemo(
    () => dropExpiredPassages(passages, cutoff),
    [passages, cutoff],
  );
};
