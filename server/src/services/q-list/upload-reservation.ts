import { ApiError } from '@laneworth/core/errors';
import {
  LIMIT_MESSAGES,
  MAX_MEDIA_BYTES_PER_USER,
  MAX_MEDIA_PER_ITEM,
  type Media,
  type SignedUrls,
} from '@laneworth/core/q-list';
import { subDays } from 'date-fns/subDays';
import type { ServerContext } from '../../context';
import { type ListTransaction, runListTransaction } from './list-transaction';
import { findMedia, getMediaPrefix } from './media-records';
import { createSignedUrls } from './signed-urls';

const RESERVATION_LIFETIME_DAYS = 7;

async function requireItem({ db, userId }: ListTransaction, id: string): Promise<void> {
  await db
    .selectFrom('qListItem')
    .select('id')
    .where((filter) => filter.and({ userId, id }))
    .where('content', 'is not', null)
    .executeTakeFirstOrThrow(
      () => new ApiError('not_found', 'This vehicle is not in your Q-List.'),
    );
}

/** Frees the quota of uploads that a device began and never finished. */
async function deleteExpiredReservations({
  db,
  mediaStore,
  userId,
}: ListTransaction): Promise<void> {
  const expiredRows = await db
    .deleteFrom('qListMedia')
    .where((filter) => filter.and({ userId, state: 'reserved' }))
    .where('reservedAt', '<', subDays(new Date(), RESERVATION_LIFETIME_DAYS))
    .returning(['userId', 'itemId', 'id'])
    .execute();
  for (const row of expiredRows) await mediaStore.deleteFiles(getMediaPrefix(row));
}

async function enforceQuota(
  { db, userId }: ListTransaction,
  itemId: string,
  addedBytes: number,
): Promise<void> {
  const usage = await db
    .selectFrom('qListMedia')
    .select(({ fn }) => [
      fn.countAll().filterWhere('itemId', '=', itemId).as('itemMediaCount'),
      fn.sum('totalBytes').as('userBytes'),
    ])
    .where('userId', '=', userId)
    .where('state', '!=', 'deleted')
    .executeTakeFirstOrThrow();
  if (Number(usage.itemMediaCount) >= MAX_MEDIA_PER_ITEM)
    throw new ApiError('too_large', LIMIT_MESSAGES.mediaCount);
  if (Number(usage.userBytes) + addedBytes > MAX_MEDIA_BYTES_PER_USER)
    throw new ApiError('too_large', LIMIT_MESSAGES.mediaSize);
}

async function createReservation(transaction: ListTransaction, media: Media): Promise<void> {
  const { db, userId } = transaction;
  const { id, itemId } = media;
  const totalBytes = media.byteCount + media.thumbnailByteCount;
  await requireItem(transaction, itemId);
  await deleteExpiredReservations(transaction);
  await enforceQuota(transaction, itemId, totalBytes);
  await db
    .insertInto('qListMedia')
    .values({
      userId,
      id,
      itemId,
      state: 'reserved',
      totalBytes,
      reservedAt: new Date(),
      details: media,
    })
    .execute();
}

async function renewReservation({ db, userId }: ListTransaction, id: string): Promise<void> {
  await db
    .updateTable('qListMedia')
    .set({ reservedAt: new Date() })
    .where((filter) => filter.and({ userId, id }))
    .execute();
}

/** Resolves to null if `media` was uploaded or deleted before. */
export function reserveUpload(
  context: ServerContext,
  userId: string,
  media: Media,
): Promise<SignedUrls | null> {
  return runListTransaction(context, userId, async (transaction) => {
    const stored = await findMedia(transaction.db, userId, media.id);
    if (stored && stored.state !== 'reserved') return null;
    if (stored) await renewReservation(transaction, media.id);
    else await createReservation(transaction, media);
    return createSignedUrls(context.settings.AUTH_SECRET, 'PUT', userId, media.id);
  });
}
