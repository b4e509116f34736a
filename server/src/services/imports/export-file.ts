import type { ImportKind } from '@laneworth/core/imports';
import type { Database } from '../../db/connection';
import { listStyleIds } from '../guide/styles';
import { formatCsvHeader, formatCsvRows } from './csv-writer';
import { FILE_FORMATS } from './formats';
import { IMPORT_STORES } from './stores';

/** Yields one consistent state of `kind` as CSV text. Importing that text changes nothing. */
export async function* exportFile(db: Database, kind: ImportKind): AsyncGenerator<string> {
  const format = FILE_FORMATS[kind];
  const transaction = await db.startTransaction().setIsolationLevel('repeatable read').execute();
  try {
    const styleIds = await listStyleIds(transaction);
    yield formatCsvHeader(format);
    for await (const rows of IMPORT_STORES[kind].exportRows(transaction)) {
      yield formatCsvRows(format, rows, styleIds);
    }
  } finally {
    await transaction.rollback().execute();
  }
}
