import { z } from 'zod';
import { connectDatabase, type DatabaseConnection } from '../db/connection';
import { migrateDatabase } from '../db/migrate';
import { databaseUrlSchema, parseEnvironment } from '../settings';

/** The actor of audit events. */
export const COMMAND_ACTOR = 'admin command';

const environmentSchema = z.object({ DATABASE_URL: databaseUrlSchema });

/** Connects to `DATABASE_URL`, migrates it, runs `work` and disconnects. */
export async function runWithDatabase(
  work: (connection: DatabaseConnection) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = parseEnvironment(environmentSchema, process.env);
  const connection = connectDatabase(DATABASE_URL);
  try {
    await migrateDatabase(connection.db);
    await work(connection);
  } finally {
    await connection.pool.end();
  }
}
