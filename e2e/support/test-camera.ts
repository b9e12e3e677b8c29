import type { Pool } from 'pg';

import type { CameraController } from '../../dev/camera/camera-controller';
import {
  endThrottleWindows,
  takeCameraOffline,
} from '../../dev/scripts/backdate';

export interface TestCamera extends CameraController {
  /** Powers the camera off, and moves its last contact `minutes` into the past. */
  goOffline: (minutes: number) => Promise<Date>;
  /** Ends the 60 s throttle windows now, and makes deferred notifications due. */
  endThrottleWindows: () => Promise<void>;
  /** Counts the notifications that are scheduled, or sent but not acknowledged. */
  countPendingNotifications: () => Promise<number>;
  countLinks: () => Promise<number>;
  countPassages: () => Promise<number>;
}

/** Extends `camera` with the commands that read or backdate its rows in the relay's `database`. */
export const createTestCamera = (
  database: Pool,
  camera: CameraController,
): TestCamera => {
  const countRows = async (table: 'links' | 'notifications' | 'passages') => {
    const { rows } = await database.query(
      `SELECT FROM ${table} WHERE camera_id = $1`,
      [camera.id],
    );
    return rows.length;
  };
  return Object.assign(camera, {
    goOffline: (minutes: number) =>
      takeCameraOffline(database, camera, minutes),
    endThrottleWindows: () => endThrottleWindows(database, camera.id),
    countPendingNotifications: () => countRows('notifications'),
    countLinks: () => countRows('links'),
    countPassages: () => countRows('passages'),
  });
};
