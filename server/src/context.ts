import { ADMIN_SESSION_LIFETIME_SECONDS } from '@laneworth/core/admin';
import { connectDatabase, type DatabaseConnection } from './db/connection';
import { migrateDatabase } from './db/migrate';
import type { Mailer } from './mail/mailer';
import { type Authenticator, createAuthenticator } from './services/accounts/authenticator';
import type { AuthRealm } from './services/accounts/session-lookup';
import { createSignInLimiter, type SignInLimiter } from './services/accounts/sign-in-limiter';
import type { Settings } from './settings';
import { createFileMediaStore } from './storage/file-media-store';
import type { MediaStore } from './storage/media-store';

const DEALER_REALM: AuthRealm = {
  sessionTable: 'auth_session',
  verificationTable: 'auth_verification',
  sessionLifetimeSeconds: 90 * 24 * 60 * 60,
  isExtendedByUse: true,
};

const ADMIN_REALM: AuthRealm = {
  sessionTable: 'admin_session',
  verificationTable: 'admin_verification',
  sessionLifetimeSeconds: ADMIN_SESSION_LIFETIME_SECONDS,
  isExtendedByUse: false,
};

/** The dependencies of routers and services. */
export interface ServerContext extends DatabaseConnection {
  settings: Settings;
  mailer: Mailer;
  mediaStore: MediaStore;
  dealerAuthenticator: Authenticator;
  adminAuthenticator: Authenticator;
  signInLimiter: SignInLimiter;
}

/** Connects to the database and migrates it. The caller closes `pool`. */
export async function createServerContext(
  settings: Settings,
  mailer: Mailer,
): Promise<ServerContext> {
  const { db, pool } = connectDatabase(settings.DATABASE_URL);
  await migrateDatabase(db);
  return {
    db,
    pool,
    settings,
    mailer,
    mediaStore: createFileMediaStore(settings.MEDIA_DIRECTORY),
    dealerAuthenticator: createAuthenticator({ db, pool }, settings, DEALER_REALM),
    adminAuthenticator: createAuthenticator({ db, pool }, settings, ADMIN_REALM),
    signInLimiter: createSignInLimiter(pool, settings),
  };
}
