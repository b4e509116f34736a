import { JPEG_CONTENT_TYPE, MAX_IMAGE_EDGES, type MediaVariant } from '@laneworth/core/q-list';
import { Paths } from 'expo-file-system';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import { getThumbnailAsync } from 'expo-video-thumbnails';
import { getVideoMetaData, Video } from 'react-native-compressor';
import { commonText } from '../../i18n/common';
import { UserFacingError } from '../../lib/errors';
import { fitImageSize, JPEG_QUALITY } from '../../lib/q-list/images';
import type { MediaEncoder, TemporaryFile } from '../../ports/media';
import { describeTemporaryFile, documentFiles } from './files';

const MAX_VIDEO_EDGE = 1280;
const MIN_FREE_BYTES = 50_000_000;

/** The encoders report a full disk as a generic failure. */
function requireFreeSpace(): void {
  if (Paths.availableDiskSpace < MIN_FREE_BYTES)
    throw new UserFacingError(commonText.storageFullError);
}

/** On iOS `getVideoMetaData` never settles without a video track, which would block the import queue. */
async function requireVideoTrack(sourceUri: string): Promise<void> {
  const frame = await getThumbnailAsync(sourceUri);
  await documentFiles.deleteTemporaryFile(frame.uri);
}

/** Writes pixels only, upright. The compressor would copy the EXIF location, and enlarge a small photo. */
async function encodeJpeg(sourceUri: string, variant: MediaVariant): Promise<TemporaryFile> {
  const context = ImageManipulator.manipulate(sourceUri);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    const source = await context.renderAsync();
    nativeObjects.push(source);
    const resized = await context
      .resize(fitImageSize(source, MAX_IMAGE_EDGES[variant]))
      .renderAsync();
    nativeObjects.push(resized);
    const { uri } = await resized.saveAsync({ format: SaveFormat.JPEG, compress: JPEG_QUALITY });
    return describeTemporaryFile(uri);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

/** The new container gets none of the source's metadata. */
async function encodeMp4(sourceUri: string): Promise<TemporaryFile> {
  const uri = await Video.compress(sourceUri, {
    maxSize: MAX_VIDEO_EDGE,
    minimumFileSizeForCompress: 0,
  });
  // On iOS a failed export resolves to the source, which still holds its location.
  if (Paths.basename(uri) === Paths.basename(sourceUri))
    throw new Error('Video.compress returned its source file');
  return describeTemporaryFile(uri);
}

export const nativeEncoder: MediaEncoder = {
  async encodePhoto(sourceUri) {
    requireFreeSpace();
    const original = await encodeJpeg(sourceUri, 'original');
    const thumbnail = await encodeJpeg(original.uri, 'thumbnail');
    return { contentType: JPEG_CONTENT_TYPE, original, thumbnail };
  },
  async encodeVideo(sourceUri) {
    requireFreeSpace();
    const original = await encodeMp4(sourceUri);
    const frame = await getThumbnailAsync(original.uri);
    const thumbnail = await encodeJpeg(frame.uri, 'thumbnail');
    await documentFiles.deleteTemporaryFile(frame.uri);
    return { contentType: 'video/mp4', original, thumbnail };
  },
  async getVideoSeconds(sourceUri) {
    await requireVideoTrack(sourceUri);
    return (await getVideoMetaData(sourceUri)).duration;
  },
};
