import { z } from 'zod';
import { recordIdSchema } from './item';
import { LIMIT_MESSAGES, MAX_FILE_BYTES, MAX_THUMBNAIL_BYTES, MAX_VIDEO_SECONDS } from './limits';

export const MEDIA_KINDS = ['photo', 'video'] as const;
export const JPEG_CONTENT_TYPE = 'image/jpeg';

/** The files of one photo or video, in upload order: the original completes the upload. */
export const MEDIA_VARIANTS = ['thumbnail', 'original'] as const;

/** The longest edge of a photo, and of any thumbnail, in pixels. */
export const MAX_IMAGE_EDGES = { original: 2048, thumbnail: 480 } as const;

export const mediaSchema = z
  .object({
    id: recordIdSchema,
    itemId: recordIdSchema,
    kind: z.enum(MEDIA_KINDS),
    contentType: z.enum([JPEG_CONTENT_TYPE, 'video/mp4', 'video/webm']),
    byteCount: z.int().min(1),
    thumbnailByteCount: z.int().min(1).max(MAX_THUMBNAIL_BYTES),
    durationSec: z.int().min(0).max(MAX_VIDEO_SECONDS).nullable(),
    createdAt: z.iso.datetime({ precision: 3 }),
  })
  .refine(
    ({ kind, contentType }) => (kind === 'photo') === (contentType === JPEG_CONTENT_TYPE),
    'contentType does not match kind',
  )
  .refine(({ kind, byteCount }) => byteCount <= MAX_FILE_BYTES[kind], LIMIT_MESSAGES.fileSize);

export type Media = z.infer<typeof mediaSchema>;
export type MediaKind = Media['kind'];
export type MediaVariant = (typeof MEDIA_VARIANTS)[number];
export type FileDescription = Pick<Media, 'contentType' | 'byteCount'>;

export function describeFile(media: Media, variant: MediaVariant): FileDescription {
  return variant === 'original'
    ? { contentType: media.contentType, byteCount: media.byteCount }
    : { contentType: JPEG_CONTENT_TYPE, byteCount: media.thumbnailByteCount };
}
