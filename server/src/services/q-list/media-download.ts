import type { Readable } from 'node:stream';
import { describeFile, type FileDescription, type SignedUrls } from '@laneworth/core/q-list';
import type { ServerContext } from '../../context';
import type { QListMediaTable } from '../../db/tables/q-list';
import type { ByteRange } from '../../storage/media-store';
import { findMedia, getFileKey, MediaNotFoundError } from './media-records';
import { createSignedUrls, type SignedQuery, verifySignedQuery } from './signed-urls';

interface StoredFile extends FileDescription {
  readContent: (range?: ByteRange) => Promise<Readable>;
}

async function requireUploadedMedia(
  { db }: ServerContext,
  userId: string,
  mediaId: string,
): Promise<QListMediaTable> {
  const media = await findMedia(db, userId, mediaId);
  if (media?.state !== 'uploaded') throw new MediaNotFoundError();
  return media;
}

export async function createDownloadUrls(
  context: ServerContext,
  userId: string,
  mediaId: string,
): Promise<SignedUrls> {
  await requireUploadedMedia(context, userId, mediaId);
  return createSignedUrls(context.settings.AUTH_SECRET, 'GET', userId, mediaId);
}

export async function getStoredFile(
  context: ServerContext,
  query: SignedQuery,
): Promise<StoredFile> {
  verifySignedQuery(context.settings.AUTH_SECRET, 'GET', query);
  const media = await requireUploadedMedia(context, query.userId, query.mediaId);
  const key = getFileKey(media, query.variant);
  if (!(await context.mediaStore.hasFile(key))) throw new MediaNotFoundError();
  return {
    ...describeFile(media.details, query.variant),
    readContent: (range) => context.mediaStore.readFile(key, range),
  };
}
