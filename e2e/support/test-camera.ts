import type { CameraController } from '../../dev/camera/camera-controller';
import {
  endThrottleWindows,
  takeCameraOffline,
} from '../../dev/scripts/backdate';
import type {
  TemporaryBackend,
  TemporaryCameraOptions,
} from '../../dev/scripts/temporary-backend';

export interface TestCamera extends CameraController {
  /** Powers the camera off, and moves its last contact `minutes` into the past. */
  goOffline: (minutes: number) => Promise<Date>;
  /** Ends the 60 s throttle windows now, and makes deferred notifications due. */
  endThrottleWindows: () => Promise<void>;
  /** Counts the notifications that are scheduled, or sent but not acknowledged. */
  countPendingNotifications: () => Promise<number>;
}

export const createTestCamera = async (
  backend: TemporaryBackend,
  options?: TemporaryCameraOptions,
): Promise<TestCamera> => {
  const camera = await backend.createCamera(options);
  return Object.assign(camera, {
    goOffline: (minutes: number) =>
      takeCameraOffline(backend.database, camera, minutes),
    endThrottleWindows: () => endThrottleWindows(backend.database, camera.id),
    countPendingNotifications: async () => {
      const { rows } = await backend.database.query(
        'SELECT 1 FROM notifications WHERE camera_id = $1',
        [camera.id],
      );
      return rows.length;
    },
  });
};
