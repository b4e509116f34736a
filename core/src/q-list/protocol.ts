import { z } from 'zod';
import { qListItemSchema, recordIdSchema } from './item';
import { MEDIA_VARIANTS, mediaSchema } from './media';

export const MAX_CHANGES_PER_PUSH = 100;

/** Rises with every change to one user's list. 0 precedes all changes. */
const revisionSchema = z.int().min(0);

const itemWriteSchema = z.object({
  item: qListItemSchema,
  /** The newest revision of this item that the device has merged. */
  baseRevision: revisionSchema,
});

export const pushRequestSchema = z.object({
  writes: z
    .array(itemWriteSchema)
    .max(MAX_CHANGES_PER_PUSH)
    .refine(
      (writes) => new Set(writes.map(({ item }) => item.id)).size === writes.length,
      'item ids must be distinct',
    )
    .default([]),
  deletedItemIds: z.array(recordIdSchema).max(MAX_CHANGES_PER_PUSH).default([]),
  deletedMediaIds: z.array(recordIdSchema).max(MAX_CHANGES_PER_PUSH).default([]),
});

const writeResultSchema = z.discriminatedUnion('status', [
  z.object({ id: recordIdSchema, status: z.literal('accepted'), revision: revisionSchema }),
  z.object({ id: recordIdSchema, status: z.literal('outdated') }),
  z.object({ id: recordIdSchema, status: z.literal('rejected'), reason: z.string() }),
]);

export const pushResponseSchema = z.object({ results: z.array(writeResultSchema) });

const revisionParameterSchema = z.coerce.number().int().min(0).default(0);

export const pullQuerySchema = z.object({
  since: revisionParameterSchema,
  /** The newest revision that the device holds. A push leaves it above `since`. */
  newest: revisionParameterSchema,
});

const itemChangeSchema = z.object({
  id: recordIdSchema,
  revision: revisionSchema,
  /** Null for a deleted item. */
  item: qListItemSchema.nullable(),
  /** Complete uploads only. */
  media: z.array(mediaSchema),
  deletedMediaIds: z.array(recordIdSchema),
});

export const pullResponseSchema = z.object({
  /** In order of revision. */
  changes: z.array(itemChangeSchema),
  hasMore: z.boolean(),
  /**
   * Present, with no changes, if a restore from a backup lost a revision of the query.
   * It is the last revision before the lost ones.
   */
  restoredRevision: revisionSchema.optional(),
});

/** Paths relative to the API's address. */
const signedUrlsSchema = z.record(z.enum(MEDIA_VARIANTS), z.string().startsWith('/'));

/** `urls` is null when nothing is left to upload. */
export const uploadUrlResponseSchema = z.object({ urls: signedUrlsSchema.nullable() });
export const downloadUrlQuerySchema = z.object({ id: recordIdSchema });
export const downloadUrlResponseSchema = z.object({ urls: signedUrlsSchema });

export type ItemWrite = z.infer<typeof itemWriteSchema>;
export type PushRequest = z.infer<typeof pushRequestSchema>;
export type WriteResult = z.infer<typeof writeResultSchema>;
export type ItemChange = z.infer<typeof itemChangeSchema>;
export type PullQuery = z.infer<typeof pullQuerySchema>;
export type PullResponse = z.infer<typeof pullResponseSchema>;
export type SignedUrls = z.infer<typeof signedUrlsSchema>;
