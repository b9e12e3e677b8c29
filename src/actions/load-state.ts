import { RelayError } from '@/api/errors';
import { coalesceByKey } from '@/helpers/coalesce';
import { getCamera } from '@/stores/cameras.store';
import {
  type LoadState,
  loadStateStores,
  type LoadSubject,
} from '@/stores/load-state.store';

import { reportUnexpectedError } from './background';

/**
 * Wraps `load` in an action that runs once at a time per camera and records its
 * state. The action never rejects: it resolves with the final state.
 */
export const createRefreshAction = (
  subject: LoadSubject,
  load: (cameraId: string) => Promise<void>,
): ((cameraId: string) => Promise<LoadState>) =>
  coalesceByKey(async (cameraId) => {
    const recordState = (state: LoadState) => {
      if (getCamera(cameraId))
        loadStateStores[subject].setValue(cameraId, state);
      return state;
    };
    recordState({ isLoading: true });
    try {
      await load(cameraId);
      return recordState({ isLoading: false });
    } catch (error) {
      reportUnexpectedError(error);
      return recordState({
        isLoading: false,
        error:
          error instanceof RelayError
            ? error
            : new RelayError('internal_error'),
      });
    }
  });
