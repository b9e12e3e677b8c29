import dayjs from 'dayjs';
import type { Pool } from 'pg';

import type { CameraController } from '../camera/camera-controller';

/** Powers `camera` off, sets its last contact to `minutes` ago, and returns that instant. */
export const takeCameraOffline = async (
  database: Pool,
  camera: CameraController,
  minutes: number,
): Promise<Date> => {
  await camera.setState({ isPoweredOn: false });
  const lastSeen = dayjs().subtract(minutes, 'minute').toDate();
  await database.query(
    'UPDATE cameras SET last_seen = $2, online_since = LEAST(online_since, $2) WHERE id = $1',
    [camera.id, lastSeen],
  );
  await database.query(
    'UPDATE status_reports SET reported_at = $2 WHERE camera_id = $1',
    [camera.id, lastSeen],
  );
  return lastSeen;
};

/** Ends the camera's throttle windows, and makes its deferred notifications and summaries due. */
export const endThrottleWindows = async (
  database: Pool,
  cameraId: string,
): Promise<void> => {
  await database.query(
    'UPDATE links SET window_opened_at = NULL WHERE camera_id = $1',
    [cameraId],
  );
  await database.query(
    'UPDATE notifications SET deliver_at = $2 WHERE camera_id = $1 AND released_at IS NULL',
    [cameraId, new Date()],
  );
};
