import pLimit from 'p-limit';
import type { SqliteConnection, SqlValue } from '../../ports/sqlite';

export interface SqlExecutor {
  queryRows: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  runStatement: (sql: string, parameters?: SqlValue[]) => Promise<unknown>;
}

export interface DeviceDatabase extends SqlExecutor {
  /** `work` must use the executor it is given: a call on the database would wait for `work`. */
  runTransaction: <Result>(work: (transaction: SqlExecutor) => Promise<Result>) => Promise<Result>;
}

/** Serializes all access, since expo-sqlite lets other queries enter an open transaction. */
function createSerializedDatabase(connection: SqliteConnection): DeviceDatabase {
  const runExclusively = pLimit(1);
  const executor: SqlExecutor = {
    queryRows: (sql, parameters = []) => connection.getAllAsync(sql, parameters),
    runStatement: (sql, parameters = []) => connection.runAsync(sql, parameters),
  };

  return {
    queryRows: (sql, parameters) => runExclusively(() => executor.queryRows(sql, parameters)),
    runStatement: (sql, parameters) => runExclusively(() => executor.runStatement(sql, parameters)),
    runTransaction: (work) =>
      runExclusively(async () => {
        await connection.execAsync('begin');
        try {
          const result = await work(executor);
          await connection.execAsync('commit');
          return result;
        } catch (error) {
          // After SQLITE_FULL the transaction is already rolled back, and `rollback` fails.
          await connection.execAsync('rollback').catch(() => undefined);
          throw error;
        }
      }),
  };
}

/** @param migrations Append-only SQL scripts. `user_version` counts those already applied. */
export async function openDeviceDatabase(
  connection: SqliteConnection,
  migrations: readonly string[],
): Promise<DeviceDatabase> {
  const database = createSerializedDatabase(connection);
  const [row] = await database.queryRows<{ user_version: number }>('pragma user_version');
  const version = row?.user_version ?? 0;
  if (version > migrations.length) {
    throw new Error(
      `database user_version ${version} is newer than this app's ${migrations.length}`,
    );
  }
  if (version < migrations.length) {
    await database.runTransaction(async () => {
      for (const script of migrations.slice(version)) await connection.execAsync(script);
      await connection.execAsync(`pragma user_version = ${migrations.length}`);
    });
  }
  return database;
}
