import { connectDatabase, type DatabaseConnection } from '../db/connection';
import { migrateDatabase } from '../db/migrate';
import { parseCommandSettings } from '../settings';

/** The actor of audit events. */
export const COMMAND_ACTOR = 'admin command';

/** Connects to `DATABASE_URL`, migrates it, runs `work` and disconnects. */
export async function runWithDatabase(
  work: (connection: DatabaseConnection) => Promise<void>,
): Promise<void> {
  const { DATABASE_URL } = parseCommandSettings(process.env);
  const connection = connectDatabase(DATABASE_URL);
  try {
    await migrateDatabase(connection.db);
    await work(connection);
  } finally {
    await connection.pool.end();
  }
}
