import { createHmac } from 'node:crypto';
import {
  type Credentials,
  type Session,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
} from '@laneworth/core/accounts';
import { ApiError } from '@laneworth/core/errors';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import { sql } from 'kysely';
import type { Database, DatabaseConnection } from '../../db/connection';
import type { Settings } from '../../settings';
import { type AuthRealm, createSessionLookup, type FindSessionUser } from './session-lookup';

const MAX_ATTEMPTS_PER_CODE = 5;

export interface Authenticator {
  /** Replaces any earlier code for `email`, and deletes the realm's expired codes and sessions. */
  createCode: (email: string) => Promise<string>;
  createSession: (credentials: Credentials) => Promise<Session>;
  findUser: FindSessionUser;
  deleteSession: (token: string) => Promise<void>;
}

function rethrowCodeError(error: unknown): never {
  if (!isAPIError(error) || error.statusCode >= 500) throw error;
  throw new ApiError(
    'invalid_code',
    'That code is wrong or has expired. Check it, or send a new one.',
  );
}

async function deleteExpiredRows(db: Database, realm: AuthRealm): Promise<void> {
  for (const table of [realm.sessionTable, realm.verificationTable])
    await sql`delete from ${sql.id(table)} where expires_at < ${new Date()}`.execute(db);
}

export function createAuthenticator(
  { db, pool }: DatabaseConnection,
  settings: Settings,
  realm: AuthRealm,
): Authenticator {
  const secret = createHmac('sha256', settings.AUTH_SECRET)
    .update(realm.sessionTable)
    .digest('base64');
  const { api } = betterAuth({
    baseURL: settings.PUBLIC_URL,
    secret,
    database: { db, type: 'postgres' },
    telemetry: { enabled: false },
    logger: { disabled: true },
    user: { modelName: 'auth_user' },
    account: { modelName: 'auth_account' },
    verification: { modelName: realm.verificationTable },
    session: { modelName: realm.sessionTable, expiresIn: realm.sessionLifetimeSeconds },
    plugins: [
      // The table holds unsigned tokens, so a copy of it is not enough to sign in.
      bearer({ requireSignature: true }),
      emailOTP({
        otpLength: SIGN_IN_CODE_LENGTH,
        expiresIn: SIGN_IN_CODE_LIFETIME_MINUTES * 60,
        allowedAttempts: MAX_ATTEMPTS_PER_CODE,
        storeOTP: 'encrypted',
        // Unused: `sendSignInCode` mails the code, so that a mail failure reaches the user.
        sendVerificationOTP: async () => undefined,
      }),
    ],
  });

  return {
    async createCode(email) {
      await deleteExpiredRows(db, realm);
      return api.createVerificationOTP({ body: { email, type: 'sign-in' } });
    },

    async createSession({ email, code }) {
      const { headers, response } = await api
        .signInEmailOTP({ body: { email, otp: code }, returnHeaders: true })
        .catch(rethrowCodeError);
      const token = headers.get('set-auth-token');
      if (!token) throw new Error('signInEmailOTP returned no set-auth-token header');
      return { token, user: { id: response.user.id, email: response.user.email } };
    },

    findUser: createSessionLookup(pool, realm, secret),

    async deleteSession(token) {
      await api.signOut({ headers: new Headers({ authorization: `Bearer ${token}` }) });
    },
  };
}
