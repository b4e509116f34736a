import {
  LIMIT_MESSAGES,
  MAX_FILE_BYTES,
  MAX_MEDIA_PER_ITEM,
  MAX_VIDEO_SECONDS,
  type Media,
  MEDIA_VARIANTS,
  type MediaKind,
} from '@laneworth/core/q-list';
import { mediaText, savedText } from '../../../i18n/q-list';
import { UserFacingError } from '../../../lib/errors';
import type { EncodedMedia } from '../../../ports/media';
import type { ListContext } from '../list-context';
import { deleteMediaFiles, getMediaPath } from './media-paths';

export interface MediaSource {
  itemId: string;
  kind: MediaKind;
  /** A temporary file from the camera or the gallery. */
  uri: string;
}

/** The source itself is unacceptable, so a retry cannot succeed. */
export class InvalidMediaError extends UserFacingError {}

async function readDurationSec({ encoder }: ListContext, videoUri: string): Promise<number> {
  const durationSec = Math.round(await encoder.getVideoSeconds(videoUri));
  if (durationSec > MAX_VIDEO_SECONDS)
    throw new InvalidMediaError(mediaText.formatTooLong(durationSec));
  return durationSec;
}

function insertRecord({ storage }: ListContext, media: Media): Promise<void> {
  return storage.runTransaction(async (transaction) => {
    const [record] = await transaction.items.getRecords([media.itemId]);
    if (!record) throw new InvalidMediaError(savedText.missingMessage);
    const itemMedia = await transaction.media.listByItems([media.itemId]);
    if (itemMedia.length >= MAX_MEDIA_PER_ITEM)
      throw new UserFacingError(LIMIT_MESSAGES.mediaCount);
    await transaction.media.putMedia([media], 'local');
    transaction.markChanged([media.itemId]);
  });
}

/** The record is written last, so that it never names a file that is still in the cache. */
async function storeMedia(
  context: ListContext,
  media: Media,
  encoded: EncodedMedia,
): Promise<void> {
  const { files, userId } = context;
  try {
    if (media.byteCount > MAX_FILE_BYTES[media.kind])
      throw new InvalidMediaError(LIMIT_MESSAGES.fileSize);
    for (const variant of MEDIA_VARIANTS)
      await files.moveFile(encoded[variant].uri, getMediaPath(userId, media, variant));
    await insertRecord(context, media);
  } catch (error) {
    await deleteMediaFiles(context, [media.id]);
    for (const variant of MEDIA_VARIANTS) await files.deleteTemporaryFile(encoded[variant].uri);
    throw error;
  }
}

/** Encodes `source`, stores it permanently and queues its upload. `source` is left as it is. */
export async function addMedia(
  context: ListContext,
  { itemId, kind, uri }: MediaSource,
): Promise<void> {
  const { encoder, createUuid } = context;
  const durationSec = kind === 'video' ? await readDurationSec(context, uri) : null;
  const encoded = await (kind === 'video' ? encoder.encodeVideo(uri) : encoder.encodePhoto(uri));
  const media: Media = {
    id: createUuid(),
    itemId,
    kind,
    contentType: encoded.contentType,
    byteCount: encoded.original.byteCount,
    thumbnailByteCount: encoded.thumbnail.byteCount,
    durationSec,
    createdAt: new Date().toISOString(),
  };
  await storeMedia(context, media, encoded);
}
