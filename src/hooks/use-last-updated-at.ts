import { statusStore } from '@/stores/status.store';

/** When the relay last stated the camera's status. */
export const useLastUpdatedAt = (cameraId: string): string | undefined =>
  statusStore.useValue(cameraId)?.relayTime;
