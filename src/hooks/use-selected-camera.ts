import {
  type Camera,
  findSelectedCamera,
  useCamerasStore,
} from '@/stores/cameras.store';

export const useSelectedCamera = (): Camera | undefined =>
  useCamerasStore(findSelectedCamera);
