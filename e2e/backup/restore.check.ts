import { execFile } from 'node:child_process';
import { rm } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';
import type { RelayProcess } from '../../dev/scripts/relay-process';
import type { TemporaryBackend } from '../../dev/scripts/temporary-backend';
import {
  countDecodedImages,
  expect,
  getPassageRows,
  getVisibleText,
  linkCamera,
  test,
} from '../support';

const runScript = (name: 'backup' | 'restore', relay: RelayProcess) =>
  promisify(execFile)(
    path.join(PROJECT_DIRECTORY, `deploy/${name}.sh`),
    [test.info().outputPath('backup')],
    {
      env: relay.environment,
    },
  );

const destroyStorage = async ({
  relay,
  database,
  photoDirectory,
}: TemporaryBackend) => {
  await relay.stop('SIGKILL');
  await database.query(
    'DROP SCHEMA IF EXISTS public, apalis CASCADE; CREATE SCHEMA public',
  );
  await rm(photoDirectory, { recursive: true });
};

const restoreRelay = async (backend: TemporaryBackend) => {
  await destroyStorage(backend);
  await runScript('restore', backend.relay);
  await backend.relay.start();
};

test.beforeEach(({ allowConsoleError }) =>
  allowConsoleError(/Failed to load resource|WebSocket/),
);

test('a restored relay accepts the activation code and serves the photos', async ({
  page,
  camera,
  backend,
}) => {
  await camera.emitPassage({
    category: 'person',
    sentence: 'Before the backup.',
  });
  await runScript('backup', backend.relay);

  await restoreRelay(backend);

  await linkCamera(page, camera);
  const row = getPassageRows(page).filter({ hasText: 'Before the backup.' });
  await expect.poll(() => countDecodedImages(row)).toBe(1);
});

test('a phone that synced after the backup gets the passages after the restore', async ({
  page,
  camera,
  backend,
}) => {
  await linkCamera(page, camera);
  await runScript('backup', backend.relay);
  await camera.emitPassage({
    category: 'animal',
    sentence: 'Lost with the relay.',
  });
  await page.reload();
  await expect(getPassageRows(page)).toHaveCount(1);
  await expect(getVisibleText(page, 'Online')).toBeVisible();
  await page.goto('about:blank');

  await restoreRelay(backend);
  await camera.emitPassage({
    category: 'person',
    sentence: 'After the restore.',
  });

  await page.goto('/');
  await expect(getPassageRows(page).first()).toContainText(
    'After the restore.',
  );
});

test('a restore leaves a database that is not empty unchanged', async ({
  camera,
  backend,
}) => {
  await runScript('backup', backend.relay);
  await camera.emitPassage({ category: 'animal' });

  await expect(runScript('restore', backend.relay)).rejects.toThrow(
    /already exists/,
  );

  expect(await camera.countPassages()).toBe(1);
});
