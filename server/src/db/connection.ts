import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Tables } from './tables';

const CONNECTION_TIMEOUT_MS = 10_000;

export type Database = Kysely<Tables>;

export interface DatabaseConnection {
  db: Database;
  /** For COPY and for libraries that take a pool. `pool.end()` closes `db` too. */
  pool: pg.Pool;
}

export function connectDatabase(databaseUrl: string): DatabaseConnection {
  const types = new pg.TypeOverrides();
  // A `date` stays a calendar date; pg would make it an instant at local midnight.
  types.setTypeParser(pg.types.builtins.DATE, (text) => text);

  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    types,
  });
  // A dropped connection emits `error`, which ends the process if unhandled. The pool replaces
  // the connection, and a query in progress rejects by itself.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  const db = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
  return { db, pool };
}
