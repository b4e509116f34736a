import { describeFile, type Media, type MediaVariant } from '@laneworth/core/q-list';
import type { ListContext } from '../list-context';

/** iOS's player chooses its decoder by the extension. */
const FILE_EXTENSIONS: Record<Media['contentType'], string> = {
  'image/jpeg': 'jpg',
  'video/mp4': 'mp4',
  'video/webm': 'webm',
};

export function getUserDirectory(userId: string): string {
  return `media/${userId}`;
}

function getMediaDirectory(userId: string, mediaId: string): string {
  return `${getUserDirectory(userId)}/${mediaId}`;
}

export function getMediaPath(userId: string, media: Media, variant: MediaVariant): string {
  const extension = FILE_EXTENSIONS[describeFile(media, variant).contentType];
  return `${getMediaDirectory(userId, media.id)}/${variant}.${extension}`;
}

/** Call it before deleting the rows: that leaves no orphan, and frees space for the commit. */
export async function deleteMediaFiles(
  { files, userId }: ListContext,
  mediaIds: readonly string[],
): Promise<void> {
  for (const id of mediaIds) await files.deleteDirectory(getMediaDirectory(userId, id));
}
