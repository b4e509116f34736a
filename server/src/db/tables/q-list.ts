import type { Media } from '@laneworth/core/q-list';
import type { ColumnType, GeneratedAlways } from 'kysely';

/** pg reads a bigint as a string. */
type RevisionColumn = ColumnType<string | number, number, number>;

export interface QListTables {
  qListItem: {
    userId: string;
    id: string;
    revision: RevisionColumn;
    contentLength: GeneratedAlways<number>;
    content: string | null;
  };
  qListMedia: QListMediaTable;
  qListRevision: { userId: string; revision: RevisionColumn };
}

export interface QListMediaTable {
  userId: string;
  id: string;
  itemId: string;
  state: 'reserved' | 'uploaded' | 'deleted';
  /** The original and its thumbnail. */
  totalBytes: number;
  reservedAt: Date;
  details: Media;
}
