import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../../dev/scripts/paths';

export const TLS_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev/.data/tls');

/** Creates a self-signed certificate for loopback, which the workers' Node then trusts. */
export default function createCertificate(): void {
  mkdirSync(TLS_DIRECTORY, { recursive: true });
  const args =
    'req -x509 -newkey rsa:2048 -nodes -days 1 -subj /CN=127.0.0.1 -addext subjectAltName=IP:127.0.0.1 -keyout privkey.pem -out fullchain.pem';
  execFileSync('openssl', args.split(' '), {
    cwd: TLS_DIRECTORY,
    stdio: 'pipe',
  });
  process.env.NODE_EXTRA_CA_CERTS = path.join(TLS_DIRECTORY, 'fullchain.pem');
}
