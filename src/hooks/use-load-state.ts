import { getDeviceToken } from '@/stores/device-tokens.store';
import {
  type LoadState,
  loadStateStores,
  type LoadSubject,
} from '@/stores/load-state.store';

/** Before its first refresh starts, a linked camera counts as loading. */
export const useLoadState = (
  cameraId: string,
  subject: LoadSubject,
): LoadState =>
  loadStateStores[subject].useValue(cameraId) ?? {
    isLoading: !!getDeviceToken(cameraId),
  };
