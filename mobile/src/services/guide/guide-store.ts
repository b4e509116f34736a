import type { Part, VersionHeader } from '@laneworth/core/sync';
import pLimit from 'p-limit';
import { ConnectionError } from '../../lib/errors';
import type { SqliteConnection } from '../../ports/sqlite';
import { openDeviceDatabase, type SqlExecutor } from '../db/device-database';
import { CONTENT_TABLES, GUIDE_MIGRATIONS } from './guide-schema';
import type { GuideStatus } from './guide-types';
import { activateParts, deleteParts } from './part-storage';
import { type CurrentValues, writeCurrentValues } from './value-pages';

/**
 * A sync writes in bulk: large pages need fewer I/O calls, and a write-ahead log copies no old
 * pages. The app has one connection, so it keeps the file lock instead of taking it for each query.
 */
const CONNECTION_PRAGMAS = `
  pragma page_size = 16384;
  pragma locking_mode = exclusive;
  pragma journal_mode = wal;
  pragma synchronous = normal;
  pragma wal_autocheckpoint = 512;
  pragma journal_size_limit = 8388608`;

export interface GuideState {
  header: VersionHeader;
  hasHistory: boolean;
}

export interface VersionSwitch {
  state: GuideState;
  addedParts: readonly Part[];
  removedParts: readonly Part[];
  /** Null keeps the stored values. */
  values: CurrentValues | null;
}

/** Owns the database and the active version. No write starts once its `signal` is aborted. */
export interface GuideStore {
  database: SqlExecutor;
  /** A new object after each switch, so that a cache can be tied to it. */
  getState: () => GuideState | null;
  /** No switch happens while `read` runs. Resolves to `fallback` if there is no version yet. */
  readVersion: <Result>(
    fallback: Result,
    read: (state: GuideState) => Promise<Result>,
  ) => Promise<Result>;
  runWrite: (
    signal: AbortSignal,
    write: (transaction: SqlExecutor) => Promise<void>,
  ) => Promise<void>;
  switchVersion: (signal: AbortSignal, change: VersionSwitch) => Promise<void>;
  clear: () => Promise<void>;
}

export function toGuideStatus({ header, hasHistory }: GuideState): GuideStatus {
  const { values, ...status } = header;
  return { ...status, valueDate: values?.valueDate ?? null, hasHistory };
}

export async function openGuideStore(connection: SqliteConnection): Promise<GuideStore> {
  await connection.execAsync(CONNECTION_PRAGMAS);
  const database = await openDeviceDatabase(connection, GUIDE_MIGRATIONS);
  const [row] = await database.queryRows<{ content: string }>('select content from guide_state');
  const runWithVersionLock = pLimit(1);
  let state = row ? (JSON.parse(row.content) as GuideState) : null;

  const runWrite: GuideStore['runWrite'] = (signal, write) =>
    database.runTransaction(async (transaction) => {
      if (signal.aborted) throw new ConnectionError('the sync was aborted');
      await write(transaction);
    });

  return {
    database,
    runWrite,
    getState: () => state,
    readVersion: (fallback, read) => runWithVersionLock(() => (state ? read(state) : fallback)),

    switchVersion: (signal, change) =>
      runWithVersionLock(async () => {
        await runWrite(signal, async (transaction) => {
          await activateParts(transaction, change.addedParts);
          await deleteParts(transaction, change.removedParts);
          if (change.values) await writeCurrentValues(transaction, change.values);
          await transaction.runStatement('insert or replace into guide_state values (1, ?)', [
            JSON.stringify(change.state),
          ]);
        });
        state = change.state;
      }),

    clear: () =>
      runWithVersionLock(async () => {
        await database.runTransaction(async (transaction) => {
          for (const table of [...CONTENT_TABLES, 'part', 'value_page', 'guide_state']) {
            await transaction.runStatement(`delete from ${table}`);
          }
        });
        state = null;
        // Deleted rows stay readable in the free pages and the log until both are rewritten.
        await database.runStatement('vacuum');
        await database.queryRows('pragma wal_checkpoint(truncate)');
      }),
  };
}
