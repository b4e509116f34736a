import { z } from 'zod';

export const BACK_OFFICE_PATH = '/admin';
export const ADMIN_API_PATH = `${BACK_OFFICE_PATH}/api`;

/** Use does not extend it. */
export const ADMIN_SESSION_LIFETIME_SECONDS = 8 * 60 * 60;

export const adminSessionSchema = z.object({
  email: z.string(),
  /** The database holds sample values. */
  isSample: z.boolean(),
});

export type AdminSession = z.infer<typeof adminSessionSchema>;
