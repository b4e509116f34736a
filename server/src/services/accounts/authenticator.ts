import { createHmac } from 'node:crypto';
import {
  type Credentials,
  type Session,
  SIGN_IN_CODE_LENGTH,
  SIGN_IN_CODE_LIFETIME_MINUTES,
  type User,
} from '@laneworth/core/accounts';
import { ApiError } from '@laneworth/core/errors';
import { betterAuth } from 'better-auth';
import { isAPIError } from 'better-auth/api';
import { bearer } from 'better-auth/plugins/bearer';
import { emailOTP } from 'better-auth/plugins/email-otp';
import type { Database } from '../../db/connection';
import type { Settings } from '../../settings';

const MAX_ATTEMPTS_PER_CODE = 5;
const SESSION_REFRESH_INTERVAL_SECONDS = 24 * 60 * 60;

/** A population of sessions. Each has its own tables and key, so a token works in one realm only. */
export interface AuthRealm {
  sessionTable: string;
  verificationTable: string;
  sessionLifetimeSeconds: number;
  isExtendedByUse: boolean;
}

export interface Authenticator {
  /** Replaces any earlier code for `email`. */
  createCode: (email: string) => Promise<string>;
  createSession: (credentials: Credentials) => Promise<Session>;
  findUser: (token: string) => Promise<User | null>;
  deleteSession: (token: string) => Promise<void>;
}

function createBearerHeaders(token: string): Headers {
  return new Headers({ authorization: `Bearer ${token}` });
}

function rethrowCodeError(error: unknown): never {
  if (!isAPIError(error) || error.statusCode >= 500) throw error;
  throw new ApiError(
    'invalid_code',
    'That code is wrong or has expired. Check it, or send a new one.',
  );
}

export function createAuthenticator(
  db: Database,
  settings: Settings,
  realm: AuthRealm,
): Authenticator {
  const { api } = betterAuth({
    baseURL: settings.PUBLIC_URL,
    secret: createHmac('sha256', settings.AUTH_SECRET).update(realm.sessionTable).digest('base64'),
    database: { db, type: 'postgres' },
    telemetry: { enabled: false },
    logger: { disabled: true },
    user: { modelName: 'auth_user' },
    account: { modelName: 'auth_account' },
    verification: { modelName: realm.verificationTable },
    session: {
      modelName: realm.sessionTable,
      expiresIn: realm.sessionLifetimeSeconds,
      updateAge: SESSION_REFRESH_INTERVAL_SECONDS,
      disableSessionRefresh: !realm.isExtendedByUse,
    },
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
    createCode: (email) => api.createVerificationOTP({ body: { email, type: 'sign-in' } }),

    async createSession({ email, code }) {
      const { headers, response } = await api
        .signInEmailOTP({ body: { email, otp: code }, returnHeaders: true })
        .catch(rethrowCodeError);
      const token = headers.get('set-auth-token');
      if (!token) throw new Error('signInEmailOTP returned no set-auth-token header');
      return { token, user: { id: response.user.id, email: response.user.email } };
    },

    async findUser(token) {
      const session = await api.getSession({ headers: createBearerHeaders(token) });
      return session && { id: session.user.id, email: session.user.email };
    },

    async deleteSession(token) {
      await api.signOut({ headers: createBearerHeaders(token) });
    },
  };
}
