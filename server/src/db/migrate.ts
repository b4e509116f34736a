import { type Migration, Migrator, sql } from 'kysely';
import type { Database } from './connection';
import { MIGRATION_SCRIPTS } from './migrations';

function createMigration(script: string): Migration {
  return {
    async up(db) {
      await sql.raw(script).execute(db);
    },
  };
}

/** Kysely holds a lock meanwhile, so several processes may start at once. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(MIGRATION_SCRIPTS).map(([name, script]) => [name, createMigration(script)]),
  );
  const migrator = new Migrator({ db, provider: { getMigrations: async () => migrations } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw error;
}
