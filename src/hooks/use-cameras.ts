import { type Camera, useCamerasStore } from '@/stores/cameras.store';

export const useCameras = (): Camera[] =>
  useCamerasStore((state) => state.cameras);
