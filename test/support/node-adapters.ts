import { randomUUID, subtle } from 'node:crypto';
import type { CryptoProvider } from '@laneworth/mobile/src/ports/crypto';
import type { SqliteConnection } from '@laneworth/mobile/src/ports/sqlite';
import sqlite from 'node-sqlite3-wasm';

/** Real SQLite behind the interface that expo-sqlite has on a phone. */
export function openNodeSqlite(filePath = ':memory:'): SqliteConnection & { close: () => void } {
  const database = new sqlite.Database(filePath);
  return {
    execAsync: async (sql) => database.exec(sql),
    runAsync: async (sql, parameters) => database.run(sql, parameters),
    getAllAsync: async (sql, parameters) => database.all(sql, parameters) as never,
    closeAsync: async () => database.close(),
    close: () => database.close(),
  };
}

export const nodeCrypto: CryptoProvider = {
  createUuid: () => randomUUID(),
  computeSha256: (bytes) => subtle.digest('SHA-256', bytes),
};
