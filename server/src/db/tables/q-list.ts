import type { Media } from '@laneworth/core/q-list';
import type { ColumnType, GeneratedAlways } from 'kysely';

export interface QListTables {
  qListItem: {
    userId: string;
    id: string;
    /** pg reads a bigint as a string. */
    revision: ColumnType<string | number, number, number>;
    contentLength: GeneratedAlways<number>;
    content: string | null;
  };
  qListMedia: QListMediaTable;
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
