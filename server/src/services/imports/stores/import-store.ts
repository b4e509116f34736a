import type { ImportPreview } from '@laneworth/core/imports';
import type { Database, DatabaseConnection } from '../../../db/connection';
import type { CellValue, Column, ImportRow } from '../formats/format';

export type Comparison = Omit<ImportPreview, 'id' | 'kind' | 'fileName' | 'ignoredColumns'>;

export interface ComparisonOptions {
  absentColumns: readonly Column[];
  /** The rows are the whole built-in catalog, so built-in rows that they omit are removed. */
  isBuiltIn: boolean;
}

/** How one kind of data is staged, published and read back. */
export interface ImportStore {
  /** Creates and fills `stagingTable`. */
  stageRows: (
    connection: DatabaseConnection,
    stagingTable: string,
    batches: AsyncIterable<ImportRow[]>,
  ) => Promise<void>;
  compareRows: (
    transaction: Database,
    stagingTable: string,
    options: ComparisonOptions,
  ) => Promise<Comparison>;
  /** This and `revertPublication` also save the resulting guide version. */
  publishRows: (
    transaction: Database,
    stagingTable: string,
    publicationId: number,
  ) => Promise<void>;
  revertPublication: (transaction: Database, publicationId: number) => Promise<void>;
  /** Yields batches of rows, with cells in the order of the format's columns. */
  exportRows: (transaction: Database) => AsyncIterable<CellValue[][]>;
}
