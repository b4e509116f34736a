import { type ListTransaction, reviseItem } from './list-transaction';

/** Does nothing for an id that is not one of the user's. */
export async function deleteItem(transaction: ListTransaction, itemId: string): Promise<void> {
  const { db, mediaStore, userId } = transaction;
  await reviseItem(transaction, itemId, { content: null });
  // A reservation is not marked as deleted, since the only copy of its file is on a device.
  await db
    .deleteFrom('qListMedia')
    .where((filter) => filter.and({ userId, itemId, state: 'reserved' }))
    .execute();
  await db
    .updateTable('qListMedia')
    .set({ state: 'deleted' })
    .where((filter) => filter.and({ userId, itemId }))
    .execute();
  await mediaStore.deleteFiles([userId, itemId]);
}

/** Does nothing for an id that is not one of the user's. */
export async function deleteMedia(transaction: ListTransaction, mediaId: string): Promise<void> {
  const { db, mediaStore, userId } = transaction;
  const media = await db
    .updateTable('qListMedia')
    .set({ state: 'deleted' })
    .where((filter) => filter.and({ userId, id: mediaId }))
    .returning('itemId')
    .executeTakeFirst();
  if (!media) return;
  await reviseItem(transaction, media.itemId);
  await mediaStore.deleteFiles([userId, media.itemId, mediaId]);
}
