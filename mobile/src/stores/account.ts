import { profileSchema, userSchema } from '@laneworth/core/accounts';
import { z } from 'zod';
import type { StoredFormat } from './persistent-store';

const accountSchema = z.object({ user: userSchema, profile: profileSchema.nullable() });

const schema = z.object({
  account: accountSchema.nullable().catch(null),
  /** Why the server ended the last session. */
  signOutReason: z.enum(['suspended', 'refused']).nullable().catch(null),
});

export type Account = z.infer<typeof accountSchema>;
export type AccountState = z.infer<typeof schema>;

export const ACCOUNT_FORMAT: StoredFormat<AccountState> = { name: 'account', version: 1, schema };
