import { ApiError } from '@laneworth/core/errors';
import type { MediaVariant } from '@laneworth/core/q-list';
import type { Database } from '../../db/connection';
import type { QListMediaTable } from '../../db/tables/q-list';
import type { StorageKey } from '../../storage/media-store';

type MediaIdentity = Pick<QListMediaTable, 'userId' | 'itemId' | 'id'>;

export class MediaNotFoundError extends ApiError {
  constructor() {
    super('not_found', 'This photo or video is no longer available.');
  }
}

export function findMedia(
  db: Database,
  userId: string,
  id: string,
): Promise<QListMediaTable | undefined> {
  return db
    .selectFrom('qListMedia')
    .selectAll()
    .where((filter) => filter.and({ userId, id }))
    .executeTakeFirst();
}

export function getMediaPrefix({ userId, itemId, id }: MediaIdentity): StorageKey {
  return [userId, itemId, id];
}

export function getFileKey(media: MediaIdentity, variant: MediaVariant): StorageKey {
  return [...getMediaPrefix(media), variant];
}
