import type { Passage } from '@/api/types';

import { createMemoryCameraStore } from './create-camera-store';

export const NO_PASSAGES: readonly Passage[] = [];

/** Newest first. `passage-cache.service.ts` persists the lists by day. */
export const passagesStore = createMemoryCameraStore<readonly Passage[]>();

export const getPassages = (cameraId: string): readonly Passage[] =>
  passagesStore.getValue(cameraId) ?? NO_PASSAGES;
