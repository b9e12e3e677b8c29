import dayjs from 'dayjs';
import type { Pool } from 'pg';

/** Sets the camera's last contact to `minutes` ago, and returns that instant. */
export const backdateLastContact = async (
  database: Pool,
  cameraId: string,
  minutes: number,
): Promise<Date> => {
  const lastSeen = dayjs().subtract(minutes, 'minute').toDate();
  await database.query(
    'UPDATE cameras SET last_seen = $2, online_since = LEAST(online_since, $2) WHERE id = $1',
    [cameraId, lastSeen],
  );
  await database.query(
    'UPDATE status_reports SET reported_at = $2 WHERE camera_id = $1',
    [cameraId, lastSeen],
  );
  return lastSeen;
};
