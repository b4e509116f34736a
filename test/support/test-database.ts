import { randomUUID } from 'node:crypto';
import {
  createDatabaseIfMissing,
  DEFAULT_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
} from '@laneworth/dev/server/postgres';
import { config as loadEnvFile } from 'dotenv';

loadEnvFile({ quiet: true });

/** Creates an empty database with a unique name on the PostgreSQL server of `DATABASE_URL`. */
export async function createTestDatabase() {
  const name = `laneworth_test_${randomUUID().replaceAll('-', '')}`;
  const url = replaceDatabaseName(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL, name);
  try {
    await createDatabaseIfMissing(url);
  } catch (cause) {
    throw new Error(
      'Tests need PostgreSQL: start it, or set DATABASE_URL to a role with CREATEDB.',
      { cause },
    );
  }
  return { url, drop: () => dropDatabase(url) };
}
