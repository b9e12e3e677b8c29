import {
  type ChildProcess,
  execFile,
  execFileSync,
  spawn,
} from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { promisify } from 'node:util';

import type { CameraCredentials } from '../camera/protocol';
import { LOOPBACK_ADDRESS } from './http-server';
import { PROJECT_DIRECTORY } from './paths';
import { isResponding, waitUntil } from './wait-until';

const SERVER_DIRECTORY = path.join(PROJECT_DIRECTORY, 'server');

const RELAY_BINARY =
  process.env.SUNPOST_RELAY_BINARY ??
  path.resolve(
    SERVER_DIRECTORY,
    process.env.CARGO_TARGET_DIR ?? 'target',
    'debug/sunpost-relay',
  );

/** Builds the debug binary, unless `SUNPOST_RELAY_BINARY` names a prebuilt one. */
export const buildRelay = (): void => {
  if (process.env.SUNPOST_RELAY_BINARY) return;
  execFileSync('cargo', ['build'], { cwd: SERVER_DIRECTORY, stdio: 'inherit' });
};

export interface RelayOptions {
  databaseUrl: string;
  photoDirectory: string;
  port: number;
  /** The listen address. Default: loopback. */
  host?: string;
  binary?: string;
  /** Additional `SUNPOST_*` variables. */
  environment?: Record<string, string>;
}

/** Runs `sunpost-relay` with development secrets. */
export class RelayProcess {
  readonly url: string;
  readonly binary: string;
  readonly environment: NodeJS.ProcessEnv;
  /** Everything that `start`'s processes have written to stdout and stderr. */
  log = '';
  private child?: ChildProcess;

  constructor(options: RelayOptions) {
    const {
      databaseUrl,
      photoDirectory,
      port,
      host = LOOPBACK_ADDRESS,
    } = options;
    this.url = `http://${LOOPBACK_ADDRESS}:${port}`;
    this.binary = options.binary ?? RELAY_BINARY;
    this.environment = {
      ...process.env,
      DATABASE_URL: databaseUrl,
      SUNPOST_TOKEN_SECRET: 'development-token-secret-not-for-production',
      SUNPOST_CODE_PEPPER: 'development-code-pepper-not-for-production',
      SUNPOST_DATABASE_POOL_SIZE: '4',
      SUNPOST_PHOTO_DIRECTORY: photoDirectory,
      SUNPOST_LISTEN_ADDRESS: `${host}:${port}`,
      ...options.environment,
    };
  }

  get pid(): number | undefined {
    return this.child?.pid;
  }

  /** Resolves once `/health` answers, which follows the migrations. */
  async start(): Promise<void> {
    const child = spawn(this.binary, ['serve'], { env: this.environment });
    for (const stream of [child.stdout, child.stderr]) {
      stream
        .setEncoding('utf8')
        .on('data', (text: string) => (this.log += text));
    }
    await once(child, 'spawn');
    this.child = child;
    child.once('exit', () => (this.child = undefined));
    await waitUntil(`the relay at ${this.url}`, () => {
      if (!this.child) {
        throw new Error(`The relay exited at startup:\n${this.log}`);
      }
      return isResponding(`${this.url}/health`);
    });
  }

  async stop(signal: NodeJS.Signals = 'SIGTERM'): Promise<void> {
    if (!this.child) return;
    this.child.kill(signal);
    await once(this.child, 'exit');
  }

  async restart(): Promise<void> {
    await this.stop();
    await this.start();
  }

  /** Runs a subcommand and returns its stdout. */
  async runCommand(args: string[]): Promise<string> {
    const { stdout } = await promisify(execFile)(this.binary, args, {
      env: this.environment,
    });
    return stdout;
  }

  async provisionCamera(activationCode?: string): Promise<CameraCredentials> {
    const args = activationCode ? ['--code', activationCode] : [];
    return JSON.parse(
      await this.runCommand(['provision', ...args]),
    ) as CameraCredentials;
  }
}
