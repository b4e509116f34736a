import { describeFile, type Media, type MediaVariant } from '@laneworth/core/q-list';
import { ConnectionError } from '../../../lib/errors';
import type { ListContext } from '../list-context';
import { getMediaPath } from './media-paths';
import { runTransfer } from './transfer';

/**
 * Resolves to a URI for a file that another device uploaded. An image is downloaded and kept, and a
 * video is streamed. Null if the media was deleted meanwhile.
 */
export async function fetchMediaUri(
  { api, files, storage, userId }: ListContext,
  media: Media,
  variant: MediaVariant,
  signal: AbortSignal,
): Promise<string | null> {
  const urls = await api.requestDownloadUrls(media.id, signal);
  if (media.kind === 'video' && variant === 'original') return urls.original;

  const path = getMediaPath(userId, media, variant);
  const expectedBytes = describeFile(media, variant).byteCount;
  const { uri, byteCount } = await runTransfer(urls[variant], signal, files.downloadFile);
  try {
    // A captive portal answers 200 with a page.
    if (byteCount !== expectedBytes)
      throw new ConnectionError(`download has ${byteCount} bytes, expected ${expectedBytes}`);
    await storage.runTransaction(async (transaction) => {
      const records = await transaction.media.listByItems([media.itemId]);
      if (records.some((record) => record.media.id === media.id)) await files.moveFile(uri, path);
    });
  } finally {
    await files.deleteTemporaryFile(uri);
  }
  return files.findUri(path);
}
