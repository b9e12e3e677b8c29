import { randomUUID } from 'node:crypto';

import { Client, DatabaseError, escapeIdentifier } from 'pg';

export const DATABASE_URL =
  process.env.DATABASE_URL ??
  'postgres://postgres:postgres@127.0.0.1:5432/sunpost_dev';

const CONNECTION_TIMEOUT_MS = 10_000;
const UNDEFINED_DATABASE_CODE = '3D000';

const getDatabaseName = (databaseUrl: string) =>
  decodeURIComponent(new URL(databaseUrl).pathname.slice(1));

const replaceDatabaseName = (databaseUrl: string, name: string) => {
  const url = new URL(databaseUrl);
  url.pathname = name;
  return url.href;
};

const executeStatement = async (databaseUrl: string, statement: string) => {
  const client = new Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  await client.connect();
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
};

const createDatabase = (databaseUrl: string) =>
  executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `CREATE DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))}`,
  );

export const dropDatabase = (databaseUrl: string): Promise<void> =>
  executeStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `DROP DATABASE ${escapeIdentifier(getDatabaseName(databaseUrl))} WITH (FORCE)`,
  );

export const createDatabaseIfMissing = async (
  databaseUrl: string,
): Promise<void> => {
  try {
    await executeStatement(databaseUrl, 'SELECT 1');
  } catch (error) {
    const isMissing =
      error instanceof DatabaseError && error.code === UNDEFINED_DATABASE_CODE;
    if (!isMissing) throw error;
    await createDatabase(databaseUrl);
  }
};

/** Creates an empty database on the server of `DATABASE_URL` and returns its URL. */
export const createTemporaryDatabase = async (): Promise<string> => {
  const name = `sunpost_temporary_${randomUUID().replaceAll('-', '')}`;
  const databaseUrl = replaceDatabaseName(DATABASE_URL, name);
  await createDatabase(databaseUrl);
  return databaseUrl;
};
