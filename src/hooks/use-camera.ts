import {
  type Camera,
  findCamera,
  useCamerasStore,
} from '@/stores/cameras.store';

export const useCamera = (cameraId: string | undefined): Camera | undefined =>
  useCamerasStore((state) => findCamera(state, cameraId));
