import pLimit from 'p-limit';
import type { QListRow } from '../../../lib/q-list/rows';
import type { DeviceDatabase } from '../../db/device-database';
import { createUserTables, type UserTables } from './user-database';

export interface ListTransaction extends UserTables {
  /** Names the items whose row or detail view the transaction changes. */
  markChanged: (itemIds: readonly string[]) => void;
}

export interface ListStorage {
  /** For reading. Writes go through `runTransaction`. */
  tables: UserTables;
  runTransaction: <Result>(
    work: (transaction: ListTransaction) => Promise<Result>,
  ) => Promise<Result>;
  /** Reads every row on the first call, and only changed ones after it. Others keep their identity. */
  listRows: () => Promise<QListRow[]>;
}

/** @param onChange Called after each commit that marked an item as changed. */
export function createListStorage(
  database: DeviceDatabase,
  userId: string,
  onChange: () => void,
): ListStorage {
  const tables = createUserTables(database, userId);
  const runSerially = pLimit(1);
  const cachedRows = new Map<string, QListRow>();
  const staleIds = new Set<string>();
  let isCacheLoaded = false;

  async function refreshRows(): Promise<QListRow[]> {
    const rows = await tables.items.listRows(isCacheLoaded ? [...staleIds] : undefined);
    for (const id of staleIds) cachedRows.delete(id);
    for (const row of rows) cachedRows.set(row.id, row);
    staleIds.clear();
    isCacheLoaded = true;
    return [...cachedRows.values()];
  }

  async function commitChanges<Result>(
    work: (transaction: ListTransaction) => Promise<Result>,
  ): Promise<Result> {
    let hasChanges = false;
    function markChanged(itemIds: readonly string[]): void {
      for (const id of itemIds) staleIds.add(id);
      hasChanges ||= itemIds.length > 0;
    }
    const result = await database.runTransaction((executor) =>
      work({ ...createUserTables(executor, userId), markChanged }),
    );
    if (hasChanges) onChange();
    return result;
  }

  return {
    tables,
    runTransaction: (work) => runSerially(() => commitChanges(work)),
    listRows: () => runSerially(refreshRows),
  };
}
