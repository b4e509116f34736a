import {
  findItemLimitViolation,
  LIMIT_MESSAGES,
  MAX_ITEMS_PER_USER,
  type Media,
  type QListItem,
  type Snapshot,
} from '@laneworth/core/q-list';
import { savedText } from '../../i18n/q-list';
import { UserFacingError } from '../../lib/errors';
import { mergeNotes } from '../../lib/q-list/merge';
import { createPendingRecord, type ItemRecord, markPending } from '../../lib/q-list/records';
import { prependSnapshot, type SnapshotDraft } from '../../lib/q-list/snapshots';
import type { ListContext } from './list-context';
import { deleteMediaFiles } from './media/media-paths';
import type { ListTransaction } from './storage/list-storage';

/** Each method resolves once the change is committed on the device. */
export interface ListEditor {
  /** Resolves to the new item's id. */
  addItem: (vin: string | null, draft: SnapshotDraft) => Promise<string>;
  addSnapshot: (itemId: string, draft: SnapshotDraft) => Promise<void>;
  /**
   * Applies the edit from `baseNote` to `note`, and resolves to the stored note. That differs from
   * `note` if a sync changed it after `baseNote` was read.
   */
  saveNote: (itemId: string, baseNote: string, note: string) => Promise<string>;
  deleteItems: (itemIds: readonly string[]) => Promise<void>;
  deleteMedia: (media: Media) => Promise<void>;
}

async function requireRecord({ items }: ListTransaction, itemId: string): Promise<ItemRecord> {
  const [record] = await items.getRecords([itemId]);
  if (!record) throw new UserFacingError(savedText.missingMessage);
  return record;
}

/** @param onEdit Called for each change that the server must learn of. */
export function createListEditor(context: ListContext, onEdit: () => void): ListEditor {
  const { storage, createUuid } = context;

  function createSnapshot(draft: SnapshotDraft): Snapshot {
    return { ...draft, id: createUuid(), savedAt: new Date().toISOString() };
  }

  function markEdited(transaction: ListTransaction, itemIds: readonly string[]): void {
    transaction.markChanged(itemIds);
    onEdit();
  }

  async function putEditedRecord(transaction: ListTransaction, record: ItemRecord): Promise<void> {
    await transaction.items.putRecords([markPending(record)]);
    markEdited(transaction, [record.item.id]);
  }

  return {
    addItem: (vin, draft) =>
      storage.runTransaction(async (transaction) => {
        if ((await transaction.items.countItems()) >= MAX_ITEMS_PER_USER)
          throw new UserFacingError(LIMIT_MESSAGES.itemCount);
        const item: QListItem = {
          id: createUuid(),
          vin,
          note: '',
          snapshots: [createSnapshot(draft)],
        };
        await putEditedRecord(transaction, createPendingRecord(item));
        return item.id;
      }),

    addSnapshot: (itemId, draft) =>
      storage.runTransaction(async (transaction) => {
        const record = await requireRecord(transaction, itemId);
        const item = prependSnapshot(record.item, createSnapshot(draft));
        const violation = findItemLimitViolation(item);
        if (violation) throw new UserFacingError(violation);
        await putEditedRecord(transaction, { ...record, item });
      }),

    saveNote: (itemId, baseNote, editedNote) =>
      storage.runTransaction(async (transaction) => {
        const record = await requireRecord(transaction, itemId);
        const note = mergeNotes(baseNote, editedNote, record.item.note);
        if (note !== record.item.note)
          await putEditedRecord(transaction, { ...record, item: { ...record.item, note } });
        return note;
      }),

    deleteItems: (itemIds) =>
      storage.runTransaction(async (transaction) => {
        const mediaIds = (await transaction.media.listByItems(itemIds)).map(
          ({ media }) => media.id,
        );
        await deleteMediaFiles(context, mediaIds);
        await transaction.media.deleteRecords(mediaIds);
        await transaction.items.deleteRecords(itemIds);
        await transaction.deletions.addDeletions('item', itemIds);
        markEdited(transaction, itemIds);
      }),

    deleteMedia: ({ id, itemId }) =>
      storage.runTransaction(async (transaction) => {
        await deleteMediaFiles(context, [id]);
        await transaction.media.deleteRecords([id]);
        await transaction.deletions.addDeletions('media', [id]);
        markEdited(transaction, [itemId]);
      }),
  };
}
