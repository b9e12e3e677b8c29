import { RelayError } from '@/api/errors';
import { coalesceByKey } from '@/helpers/coalesce';
import { getCamera } from '@/stores/cameras.store';
import {
  type LoadState,
  loadStateStores,
  type LoadSubject,
} from '@/stores/load-state.store';

import { reportUnexpectedError } from './background';

type CameraTask = (cameraId: string) => Promise<void>;

/** Wraps `load` in an action that runs once at a time per camera, records its state and never rejects. */
export const createRefreshAction = (
  subject: LoadSubject,
  load: CameraTask,
): CameraTask =>
  coalesceByKey(async (cameraId) => {
    const setLoadState = (state: LoadState) => {
      if (getCamera(cameraId))
        loadStateStores[subject].setValue(cameraId, state);
    };
    setLoadState({ isLoading: true });
    try {
      await load(cameraId);
      setLoadState({ isLoading: false });
    } catch (error) {
      reportUnexpectedError(error);
      setLoadState({
        isLoading: false,
        error:
          error instanceof RelayError
            ? error
            : new RelayError('internal_error'),
      });
    }
  });
