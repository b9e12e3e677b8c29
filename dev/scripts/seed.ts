import dayjs from 'dayjs';
import type { Pool } from 'pg';

import type { CameraController } from '../camera/camera-controller';
import type { CameraCredentials } from '../camera/protocol';
import type { Simulator } from '../camera/simulator';
import { CAMERA_FIXTURES, type CameraFixture } from '../fixtures/cameras';
import { takeCameraOffline } from './backdate';
import { linkPhone } from './link-phone';
import type { RelayProcess } from './relay-process';

interface SeedTarget {
  database: Pool;
  relay: RelayProcess;
  simulator: Simulator;
}

/**
 * The relay keeps only a hash of each code, so the fixtures' credentials are
 * stored too: in the same database, so that dropping it leaves nothing stale.
 */
const CREATE_CREDENTIALS_TABLE = `
  CREATE SCHEMA IF NOT EXISTS simulator;
  CREATE TABLE IF NOT EXISTS simulator.credentials (
    activation_code text PRIMARY KEY,
    credentials jsonb NOT NULL
  )`;

const provisionFixture = async (
  { database, relay }: SeedTarget,
  { activationCode, linkedPhoneCount = 0 }: CameraFixture,
): Promise<CameraCredentials> => {
  const { rows } = await database.query<{ credentials: CameraCredentials }>(
    'SELECT credentials FROM simulator.credentials WHERE activation_code = $1',
    [activationCode],
  );
  if (rows[0]) return rows[0].credentials;

  const credentials = await relay.provisionCamera(activationCode);
  await database.query('INSERT INTO simulator.credentials VALUES ($1, $2)', [
    activationCode,
    credentials,
  ]);
  for (let index = 0; index < linkedPhoneCount; index += 1) {
    await linkPhone(relay.url, activationCode, `Phone ${index + 1}`);
  }
  return credentials;
};

const seedHistory = async (
  database: Pool,
  camera: CameraController,
  { historyDayCount, offlineMinutes = 0 }: CameraFixture,
) => {
  if (historyDayCount) {
    const lastContact = dayjs().subtract(offlineMinutes, 'minute').toDate();
    await camera.uploadHistory(historyDayCount, lastContact);
  }
  if (offlineMinutes) await takeCameraOffline(database, camera, offlineMinutes);
};

/** Starts every fixture camera. A second run keeps the links and adds the missing passages. */
export const seedFixtures = async (target: SeedTarget): Promise<void> => {
  await target.database.query(CREATE_CREDENTIALS_TABLE);
  // Added one by one, because the control page lists cameras in that order.
  const cameras = new Map<CameraFixture, CameraController>();
  for (const fixture of CAMERA_FIXTURES) {
    const credentials = await provisionFixture(target, fixture);
    cameras.set(
      fixture,
      await target.simulator.addCamera({ ...fixture, credentials }),
    );
  }
  await Promise.all(
    [...cameras].map(([fixture, camera]) =>
      seedHistory(target.database, camera, fixture),
    ),
  );
};

/** Deletes the fixture cameras with their links and passages. */
export const deleteFixtures = async ({
  database,
  relay,
}: SeedTarget): Promise<void> => {
  const { rows } = await database.query<{ credentials: CameraCredentials }>(
    'DELETE FROM simulator.credentials RETURNING credentials',
  );
  for (const { credentials } of rows) {
    // Unlike the deletion, the command tells the linked phones.
    await relay.runCommand(['reset-camera', credentials.cameraId]);
    await database.query('DELETE FROM cameras WHERE id = $1', [
      credentials.cameraId,
    ]);
  }
};
