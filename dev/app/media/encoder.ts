import { JPEG_CONTENT_TYPE, MAX_IMAGE_EDGES, type MediaVariant } from '@laneworth/core/q-list';
import { mediaText } from '@laneworth/mobile/src/i18n/q-list';
import { UserFacingError } from '@laneworth/mobile/src/lib/errors';
import { fitImageSize, JPEG_QUALITY } from '@laneworth/mobile/src/lib/q-list/images';
import type { MediaEncoder, TemporaryFile } from '@laneworth/mobile/src/ports/media';
import { createTemporaryFile, readBlob } from './blobs';
import { eraseMp4Metadata } from './mp4-metadata';

/** A canvas holds pixels only, so the result is upright and has no EXIF data. */
export async function encodeJpeg(
  source: ImageBitmapSource,
  variant: MediaVariant,
): Promise<TemporaryFile> {
  const bitmap = await createImageBitmap(source).catch((cause: unknown) => {
    throw new UserFacingError(mediaText.unreadable, { cause });
  });
  const { width, height } = fitImageSize(bitmap, MAX_IMAGE_EDGES[variant]);
  const resized = await createImageBitmap(bitmap, {
    resizeWidth: width,
    resizeHeight: height,
    resizeQuality: 'medium',
  });
  bitmap.close();
  const canvas = new OffscreenCanvas(width, height);
  canvas.getContext('2d')?.drawImage(resized, 0, 0);
  resized.close();
  return createTemporaryFile(
    await canvas.convertToBlob({ type: JPEG_CONTENT_TYPE, quality: JPEG_QUALITY }),
  );
}

function loadVideoFrame(uri: string, seconds: number): Promise<HTMLVideoElement> {
  return new Promise((resolve, reject) => {
    const video = document.createElement('video');
    video.preload = 'auto';
    video.onloadeddata = () => {
      video.currentTime = seconds;
    };
    video.onseeked = () => resolve(video);
    video.onerror = () => reject(new UserFacingError(mediaText.unreadable));
    video.src = uri;
  });
}

/** Videos keep their encoding, since a browser can re-encode only in real time. */
export const browserEncoder: MediaEncoder = {
  async encodePhoto(sourceUri) {
    const original = await encodeJpeg(await readBlob(sourceUri), 'original');
    const thumbnail = await encodeJpeg(await readBlob(original.uri), 'thumbnail');
    return { contentType: JPEG_CONTENT_TYPE, original, thumbnail };
  },
  async encodeVideo(sourceUri) {
    const thumbnail = await encodeJpeg(await loadVideoFrame(sourceUri, 0), 'thumbnail');
    const source = await readBlob(sourceUri);
    const contentType = source.type.startsWith('video/webm') ? 'video/webm' : 'video/mp4';
    const bytes = new Uint8Array(await source.arrayBuffer());
    if (contentType === 'video/mp4') eraseMp4Metadata(bytes);
    return {
      contentType,
      original: createTemporaryFile(new Blob([bytes], { type: contentType })),
      thumbnail,
    };
  },
  // A streamed WebM file states no duration until it has been read to its end.
  getVideoSeconds: async (sourceUri) =>
    (await loadVideoFrame(sourceUri, Number.MAX_SAFE_INTEGER)).duration,
};
