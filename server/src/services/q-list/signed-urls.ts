import { createHmac, timingSafeEqual } from 'node:crypto';
import { ApiError } from '@laneworth/core/errors';
import {
  MEDIA_VARIANTS,
  type MediaVariant,
  recordIdSchema,
  type SignedUrls,
} from '@laneworth/core/q-list';
import { getUnixTime } from 'date-fns/getUnixTime';
import { z } from 'zod';

export const MEDIA_FILE_PATH = '/media/file';
export const SIGNED_URL_LIFETIME_SECONDS = 15 * 60;

/** In the query string, which the log omits. */
export const signedQuerySchema = z.object({
  userId: z.string(),
  mediaId: recordIdSchema,
  variant: z.enum(MEDIA_VARIANTS),
  expires: z.string().regex(/^\d+$/),
  signature: z.hash('sha256'),
});

export type SignedQuery = z.infer<typeof signedQuerySchema>;
type Method = 'GET' | 'PUT';

function computeSignature(
  secret: string,
  method: Method,
  { userId, mediaId, variant, expires }: Omit<SignedQuery, 'signature'>,
): Buffer {
  const message = JSON.stringify([method, MEDIA_FILE_PATH, userId, mediaId, variant, expires]);
  return createHmac('sha256', secret).update(message).digest();
}

export function createSignedUrls(
  secret: string,
  method: Method,
  userId: string,
  mediaId: string,
): SignedUrls {
  const expires = String(getUnixTime(Date.now()) + SIGNED_URL_LIFETIME_SECONDS);
  function createUrl(variant: MediaVariant): string {
    const query = { userId, mediaId, variant, expires };
    const signature = computeSignature(secret, method, query).toString('hex');
    return `${MEDIA_FILE_PATH}?${new URLSearchParams({ ...query, signature })}`;
  }
  return { thumbnail: createUrl('thumbnail'), original: createUrl('original') };
}

/** Refuses with 404, because the app signs out on a 401 or 403. */
export function verifySignedQuery(secret: string, method: Method, query: SignedQuery): void {
  const signature = Buffer.from(query.signature, 'hex');
  const isAuthentic = timingSafeEqual(signature, computeSignature(secret, method, query));
  if (!isAuthentic || Number(query.expires) < getUnixTime(Date.now()))
    throw new ApiError('not_found', 'This link is not valid, or has expired.');
}
