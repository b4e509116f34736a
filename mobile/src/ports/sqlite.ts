export type SqlValue = string | number | null | Uint8Array;

/** The subset of expo-sqlite's `SQLiteDatabase` that the app uses. */
export interface SqliteConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<unknown>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
  closeAsync: () => Promise<void>;
}

export type OpenSqlite = (fileName: string) => Promise<SqliteConnection>;
