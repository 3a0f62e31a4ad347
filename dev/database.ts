import { userInfo } from 'node:os';

import pg from 'pg';

import { OperatorError } from '@/lib/process/operator-error';

const INVALID_CATALOG_NAME = '3D000';
const SOCKET_DIRECTORY = process.platform === 'linux' ? '/var/run/postgresql' : '/tmp';

/** Returns `DATABASE_URL`, or the database `treadlight` on the server that `psql` uses by default. */
export function getDevDatabaseUrl(): string {
  if (process.env.DATABASE_URL) return process.env.DATABASE_URL;
  const parameters = new URLSearchParams({
    host: process.env.PGHOST ?? SOCKET_DIRECTORY,
    user: process.env.PGUSER ?? userInfo().username,
  });
  return `postgresql:///treadlight?${parameters}`;
}

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = `/${databaseName}`;
  return url.toString();
}

export function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

export class DatabaseConnectionError extends OperatorError {
  constructor(cause: unknown) {
    const rootCause: unknown = cause instanceof AggregateError ? cause.errors[0] : cause;
    super(
      [
        `Cannot connect to PostgreSQL: ${rootCause instanceof Error ? rootCause.message : rootCause}`,
        '  Start the server (Debian: sudo service postgresql start).',
        '  Create a role for yourself (Debian: sudo -u postgres createuser -s $USER).',
        '  Or set DATABASE_URL=postgresql://USER:PASSWORD@HOST:5432/treadlight.',
      ].join('\n'),
      { cause },
    );
  }
}

/** Runs `statement` in the `postgres` maintenance database of the server at `databaseUrl`. */
export async function runMaintenanceStatement(databaseUrl: string, statement: string) {
  const client = await connectClient(replaceDatabaseName(databaseUrl, 'postgres'));
  try {
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  if (await checkDatabaseExists(databaseUrl)) return;
  const identifier = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await runMaintenanceStatement(
    databaseUrl,
    `create database ${identifier} template template0 encoding 'UTF8'`,
  );
}

async function checkDatabaseExists(databaseUrl: string): Promise<boolean> {
  try {
    const client = await connectClient(databaseUrl);
    await client.end();
    return true;
  } catch (error) {
    const cause = error instanceof DatabaseConnectionError ? error.cause : null;
    if (cause instanceof pg.DatabaseError && cause.code === INVALID_CATALOG_NAME) return false;
    throw error;
  }
}

async function connectClient(databaseUrl: string): Promise<pg.Client> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  try {
    await client.connect();
  } catch (error) {
    throw new DatabaseConnectionError(error);
  }
  return client;
}
