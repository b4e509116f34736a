import { databaseUrlSchema } from '@laneworth/server/settings';
import getPort from 'get-port';
import pg from 'pg';
import { createDatabaseIfMissing } from '../server/postgres';

const INSUFFICIENT_PRIVILEGE = '42501';

/** A failure to start whose message says what to do. */
export class LaunchError extends Error {}

export async function requireFreePort(port: number): Promise<void> {
  if ((await getPort({ port })) === port) return;
  throw new LaunchError(
    `Port ${port} is in use. Stop the program that listens on it, then run "npm run dev" again.`,
  );
}

function describeDatabaseFailure(error: unknown, { host, username, pathname }: URL): string {
  if (error instanceof pg.DatabaseError && error.code === INSUFFICIENT_PRIVILEGE) {
    return `PostgreSQL user "${username}" may not create or open database "${pathname.slice(1)}". Grant it CREATEDB, or set DATABASE_URL in .env.`;
  }
  // pg itself, not the server, throws the SASL error for a missing password.
  if (error instanceof pg.DatabaseError || /SASL/.test(String(error))) {
    return `PostgreSQL at ${host} refused the login of user "${username}". Set DATABASE_URL=postgres://USER:PASSWORD@${host}${pathname} in .env.`;
  }
  return `PostgreSQL does not answer at ${host}. Start it, or set DATABASE_URL in .env.`;
}

export async function prepareDatabase(databaseUrl: string): Promise<void> {
  if (!databaseUrlSchema.safeParse(databaseUrl).success) {
    throw new LaunchError(
      'DATABASE_URL is not valid. Write it as postgres://USER:PASSWORD@HOST:5432/DATABASE.',
    );
  }
  try {
    await createDatabaseIfMissing(databaseUrl);
  } catch (error) {
    throw new LaunchError(describeDatabaseFailure(error, new URL(databaseUrl)));
  }
}
