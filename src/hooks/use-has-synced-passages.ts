import { passageSyncStore } from '@/stores/passage-sync.store';

/** True once a sync has finished, in this run of the app or an earlier one: an empty list is then the real one. */
export const useHasSyncedPassages = (cameraId: string): boolean =>
  passageSyncStore.useValue(cameraId)?.since !== undefined;
