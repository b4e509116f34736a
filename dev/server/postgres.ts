import pg from 'pg';

export const DEFAULT_DATABASE_URL = 'postgres://postgres@localhost:5432/laneworth_dev';

const CONNECTION_TIMEOUT_MS = 5000;
const INVALID_CATALOG_NAME = '3D000';

export function replaceDatabaseName(databaseUrl: string, databaseName: string): string {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

function quoteDatabaseName(databaseUrl: string): string {
  return pg.escapeIdentifier(decodeURIComponent(new URL(databaseUrl).pathname.slice(1)));
}

async function runStatement(databaseUrl: string, statement: string): Promise<void> {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
  });
  try {
    await client.connect();
    await client.query(statement);
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseUrl: string): Promise<void> {
  try {
    await runStatement(databaseUrl, 'select 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === INVALID_CATALOG_NAME)) throw error;
    await runStatement(
      replaceDatabaseName(databaseUrl, 'postgres'),
      `create database ${quoteDatabaseName(databaseUrl)}`,
    );
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(databaseUrl, 'postgres'),
    `drop database if exists ${quoteDatabaseName(databaseUrl)} with (force)`,
  );
}
