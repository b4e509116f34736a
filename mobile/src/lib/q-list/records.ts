import type { ItemChange, Media, QListItem, WriteResult } from '@laneworth/core/q-list';
import { mergeItems } from './merge';

/** An item on the device, with its sync state. */
export interface ItemRecord {
  item: QListItem;
  /** An edit returns a `sending` record to `pending`, so that the response does not hide the edit. */
  syncState: 'pending' | 'sending' | 'synced';
  /** The server revision that `item` builds on. 0 until the server has the item. */
  revision: number;
  /** The note at `revision`. */
  baseNote: string;
  /** The note of a write whose response has not arrived. */
  sentNote: string | null;
  /** Why the server refused the item. */
  rejection: string | null;
}

export type UploadState = 'local' | 'uploading' | 'uploaded' | 'failed';

/** A photo or video on the device. The records that are not `uploaded` are the upload queue. */
export interface MediaRecord {
  media: Media;
  uploadState: UploadState;
  /** Why repeating the upload would not help. */
  rejection: string | null;
}

export function createPendingRecord(item: QListItem): ItemRecord {
  return { item, syncState: 'pending', revision: 0, baseNote: '', sentNote: null, rejection: null };
}

export function markPending(record: ItemRecord): ItemRecord {
  return { ...record, syncState: 'pending', rejection: null };
}

export function markSending(record: ItemRecord): ItemRecord {
  return { ...record, syncState: 'sending', sentNote: record.item.note };
}

/**
 * For a record whose revision the server lost. The note at `restoredRevision` is unknown, and an
 * empty `baseNote` makes a merge keep every line of both sides.
 */
export function rebaseRecord({ item }: ItemRecord, restoredRevision: number): ItemRecord {
  return { ...createPendingRecord(item), revision: restoredRevision };
}

export function applyWriteResult(record: ItemRecord, result: WriteResult): ItemRecord {
  const isEdited = record.syncState === 'pending';
  switch (result.status) {
    case 'accepted':
      return {
        ...record,
        syncState: isEdited ? 'pending' : 'synced',
        revision: result.revision,
        baseNote: record.sentNote ?? record.baseNote,
        sentNote: null,
      };
    case 'rejected':
      return { ...markPending(record), sentNote: null, rejection: isEdited ? null : result.reason };
    case 'outdated':
      return { ...markPending(record), sentNote: null };
  }
}

/**
 * The record after a change from the server, or null if the item is deleted. A deletion spares an
 * item with unsent work, which the next push then restores on the server.
 */
export function applyItemChange(
  record: ItemRecord | undefined,
  { item, revision }: ItemChange,
  hasUnsentMedia: boolean,
): ItemRecord | null {
  const hasUnsentEdit = record !== undefined && record.syncState !== 'synced';
  if (!item)
    return record && (hasUnsentEdit || hasUnsentMedia)
      ? { ...markPending(record), revision }
      : null;

  const base = { revision, baseNote: item.note, sentNote: null, rejection: null };
  if (!hasUnsentEdit) return { ...base, item, syncState: 'synced' };

  // If the server holds `sentNote`, the write arrived and only its response was lost.
  const commonNote = item.note === record.sentNote ? item.note : record.baseNote;
  return { ...base, item: mergeItems(commonNote, record.item, item), syncState: 'pending' };
}
