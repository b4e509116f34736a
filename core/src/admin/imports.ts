import { z } from 'zod';
import { errorBodySchema } from '../errors';
import {
  importKindSchema,
  importProblemSchema,
  MAX_IMPORT_BYTES,
  publicationSchema,
} from '../imports';

const MAX_FILE_NAME_LENGTH = 255;

export const UPLOAD_CONTENT_TYPE = 'text/csv';
export const UPLOAD_TOO_LARGE_MESSAGE = `The file is larger than ${MAX_IMPORT_BYTES / 1024 ** 3} GB.`;

const idSchema = z.coerce.number().pipe(z.int32().min(1));

export const idParamsSchema = z.object({ id: idSchema });
export const kindParamsSchema = z.object({ kind: importKindSchema });

export const uploadQuerySchema = kindParamsSchema.extend({
  fileName: z.string().min(1).max(MAX_FILE_NAME_LENGTH),
});

export const fileRefusalSchema = errorBodySchema.extend({ problems: z.array(importProblemSchema) });
export const fileFormatSchema = z.object({ columnNames: z.array(z.string()) });

export const publishRequestSchema = z.object({ isConfirmed: z.boolean() });

/** `publication` is null if the file changed nothing. */
export const publishResultSchema = z.object({ publication: publicationSchema.nullable() });

export const publicationQuerySchema = kindParamsSchema.extend({ beforeId: idSchema.optional() });

export const publicationPageSchema = z.object({
  publications: z.array(publicationSchema),
  /** The `beforeId` of the next page. Null on the last page. */
  nextBeforeId: z.int().nullable(),
});

export type PublicationQuery = z.infer<typeof publicationQuerySchema>;
export type PublicationPage = z.infer<typeof publicationPageSchema>;
