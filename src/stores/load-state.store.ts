import type { RelayError } from '@/api/errors';

import { createMemoryCameraStore } from './create-camera-store';

export interface LoadState {
  isLoading: boolean;
  error?: RelayError;
}

/** The state of the latest refresh of each subject. */
export const loadStateStores = {
  status: createMemoryCameraStore<LoadState>(),
  detection: createMemoryCameraStore<LoadState>(),
  passages: createMemoryCameraStore<LoadState>(),
  push: createMemoryCameraStore<LoadState>(),
};

export type LoadSubject = keyof typeof loadStateStores;
