import { networkInterfaces } from 'node:os';

import getPort from 'get-port';
import which from 'which';

import { createDatabaseIfMissing, DATABASE_URL } from './database';
import { buildRelay } from './relay-process';

/** A failure whose message says what to do; it is printed without a stack trace. */
export class PreflightError extends Error {}

/** Returns the port in the environment variable `name`, or `defaultPort`, if it is free. */
export const selectPort = async (
  name: string,
  defaultPort: number,
): Promise<number> => {
  const port = Number(process.env[name] ?? defaultPort);
  if (!Number.isInteger(port) || port < 1024 || port > 65_535) {
    throw new PreflightError(`${name} must be an integer from 1024 to 65535.`);
  }
  if ((await getPort({ port })) !== port) {
    throw new PreflightError(
      `Port ${port} is in use. Stop the program that listens on it, or set ${name} to another port.`,
    );
  }
  return port;
};

export const getLanAddress = (): string => {
  const address = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
  if (!address) {
    throw new PreflightError(
      "--lan found no IPv4 network. Connect to the phone's Wi-Fi network.",
    );
  }
  return address;
};

export const prepareDatabase = async (): Promise<void> => {
  try {
    await createDatabaseIfMissing(DATABASE_URL);
  } catch (error) {
    throw new PreflightError(
      `PostgreSQL is unavailable (${String(error)}).\n` +
        'Start it, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/DATABASE with a user that may create databases.',
    );
  }
};

export const prepareRelay = (): void => {
  if (
    !process.env.SUNPOST_RELAY_BINARY &&
    !which.sync('cargo', { nothrow: true })
  ) {
    throw new PreflightError(
      'cargo is not on PATH. Install Rust from https://rustup.rs, then open a new terminal.',
    );
  }
  try {
    buildRelay();
  } catch {
    throw new PreflightError(
      "cargo build failed. If the linker cannot find -lpq, install libpq's development files (libpq-dev on Debian).",
    );
  }
};
