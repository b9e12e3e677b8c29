import type { CameraController } from '../../dev/camera/camera-controller';
import { takeCameraOffline } from '../../dev/scripts/backdate';
import type {
  TemporaryBackend,
  TemporaryCameraOptions,
} from '../../dev/scripts/temporary-backend';

export interface TestCamera extends CameraController {
  /** Powers the camera off, and moves its last contact `minutes` into the past. */
  goOffline: (minutes: number) => Promise<Date>;
}

export const createTestCamera = async (
  backend: TemporaryBackend,
  options?: TemporaryCameraOptions,
): Promise<TestCamera> => {
  const camera = await backend.createCamera(options);
  return Object.assign(camera, {
    goOffline: (minutes: number) =>
      takeCameraOffline(backend.database, camera, minutes),
  });
};
