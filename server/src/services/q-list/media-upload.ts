import { isDeepStrictEqual } from 'node:util';
import { ApiError } from '@laneworth/core/errors';
import { describeFile } from '@laneworth/core/q-list';
import type { ServerContext } from '../../context';
import type { QListMediaTable } from '../../db/tables/q-list';
import { type IncomingFile, validateContent, validateHeaders } from './file-validation';
import { type ListTransaction, reviseItem, runListTransaction } from './list-transaction';
import { findMedia, getFileKey, getMediaPrefix, MediaNotFoundError } from './media-records';
import { type SignedQuery, verifySignedQuery } from './signed-urls';

/** The media, its item or the account may be deleted while a file arrives. */
async function discardIfDeleted(
  { db, mediaStore, userId }: ListTransaction,
  media: QListMediaTable,
): Promise<void> {
  const current = await findMedia(db, userId, media.id);
  if (current?.state !== 'deleted' && isDeepStrictEqual(current?.details, media.details)) return;
  await mediaStore.deleteFiles(getMediaPrefix(media));
  throw new MediaNotFoundError();
}

async function completeUpload(transaction: ListTransaction, media: QListMediaTable): Promise<void> {
  const { db, mediaStore, userId } = transaction;
  if (!(await mediaStore.hasFile(getFileKey(media, 'thumbnail'))))
    throw new ApiError('conflict', 'The thumbnail must be uploaded before the original.');
  await db
    .updateTable('qListMedia')
    .set({ state: 'uploaded' })
    .where((filter) => filter.and({ userId, id: media.id }))
    .execute();
  await reviseItem(transaction, media.itemId);
}

/** Stores one file of a reservation. A complete upload is never overwritten. */
export async function receiveFile(
  context: ServerContext,
  query: SignedQuery,
  file: IncomingFile,
): Promise<void> {
  verifySignedQuery(context.settings.AUTH_SECRET, 'PUT', query);
  const { userId, mediaId, variant } = query;
  const media = await findMedia(context.db, userId, mediaId);
  if (!media || media.state === 'deleted') throw new MediaNotFoundError();
  if (media.state === 'uploaded') return;

  const expected = describeFile(media.details, variant);
  validateHeaders(file, expected);
  try {
    await context.mediaStore.writeFile(
      getFileKey(media, variant),
      validateContent(file.content, expected),
    );
  } catch (error) {
    await runListTransaction(context, userId, (transaction) =>
      discardIfDeleted(transaction, media),
    );
    throw error;
  }
  await runListTransaction(context, userId, async (transaction) => {
    await discardIfDeleted(transaction, media);
    if (variant === 'original') await completeUpload(transaction, media);
  });
}
