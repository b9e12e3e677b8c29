import { useMemo } from 'react';

import { createSeenPassages, type SeenPassages } from '@/helpers/seen-passages';
import type { Camera } from '@/stores/cameras.store';
import { seenPassagesStore } from '@/stores/seen-passages.store';

export const useSeenPassages = ({ id, linkedAt }: Camera): SeenPassages => {
  const seen = seenPassagesStore.useValue(id);
  return useMemo(() => seen ?? createSeenPassages(linkedAt), [seen, linkedAt]);
};
