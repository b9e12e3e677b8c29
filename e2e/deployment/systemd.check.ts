import { spawnSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';

import { expect, test } from '../support';
import { readDeployFile } from './deploy-files';

test('systemd accepts the unit without a warning', async ({
  relay,
}, testInfo) => {
  const unitPath = testInfo.outputPath('sunpost-relay.service');
  await writeFile(
    unitPath,
    await readDeployFile('sunpost-relay.service', {
      '/usr/local/bin/sunpost-relay': relay.binary,
    }),
  );

  const { status, stderr } = spawnSync(
    'systemd-analyze',
    ['verify', unitPath],
    { encoding: 'utf8' },
  );

  expect({ status, stderr }).toEqual({ status: 0, stderr: '' });
});
