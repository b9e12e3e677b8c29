import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { chmod, mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { isResponding, waitUntil } from '../../dev/scripts/wait-until';
import { TLS_DIRECTORY } from './certificate';
import { readDeployFile } from './deploy-files';

export interface Nginx {
  readLog: (name: 'access' | 'error') => Promise<string>;
  stop: () => Promise<void>;
}

const TEMPORARY_PATH_KINDS = [
  'client_body',
  'proxy',
  'fastcgi',
  'uwsgi',
  'scgi',
];

/** Runs `deploy/nginx.conf` at `publicUrl`, changing only its addresses, paths and process limits. */
export const startNginx = async (
  publicUrl: string,
  relayUrl: string,
): Promise<Nginx> => {
  const directory = await mkdtemp(path.join(tmpdir(), 'sunpost-nginx-'));
  // When root starts nginx, its workers run as another user.
  await chmod(directory, 0o755);
  const temporaryPaths = TEMPORARY_PATH_KINDS.map(
    (kind) => `${kind}_temp_path ${directory}/${kind};`,
  );
  const configurationPath = path.join(directory, 'nginx.conf');
  await writeFile(
    configurationPath,
    await readDeployFile('nginx.conf', {
      'listen 443': `listen ${new URL(publicUrl).host}`,
      'listen [::]': '# listen [::]',
      '127.0.0.1:8080': new URL(relayUrl).host,
      '/etc/sunpost/tls': TLS_DIRECTORY,
      '/var/log/nginx': directory,
      '/run': directory,
      'http {': `http { ${temporaryPaths.join(' ')}`,
      'worker_processes auto': 'worker_processes 1',
      worker_rlimit_nofile: '# worker_rlimit_nofile',
      'worker_connections 65536': 'worker_connections 512',
    }),
  );

  const child = spawn(
    'nginx',
    ['-c', configurationPath, '-e', 'stderr', '-g', 'daemon off;'],
    { stdio: 'inherit' },
  );
  await once(child, 'spawn');
  await waitUntil('nginx', () => {
    if (child.exitCode !== null)
      throw new Error(`nginx exited with ${child.exitCode}`);
    return isResponding(`${publicUrl}/health`);
  });

  return {
    readLog: (name) => readFile(path.join(directory, `${name}.log`), 'utf8'),
    stop: async () => {
      child.kill();
      await once(child, 'exit');
      await rm(directory, { recursive: true });
    },
  };
};
