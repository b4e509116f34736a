import type { Credentials, Session } from '@laneworth/core/accounts';
import type { AdminSession } from '@laneworth/core/admin';
import { ApiError } from '@laneworth/core/errors';
import type { ServerContext } from '../../context';
import type { Database } from '../../db/connection';
import type { Mailer } from '../../mail/mailer';
import { sendSignInCode } from '../accounts/sign-in-code';
import { getCurrentManifest } from '../sync/versions';
import { isAdministrator } from './administrators';

/**
 * Creates a code for any `email`, but mails it only to an administrator and does not await the
 * delivery. Neither the result nor the duration therefore reveals who is an administrator.
 */
export async function sendAdminCode(
  { db, adminAuthenticator, mailer }: ServerContext,
  email: string,
  onMailError: (error: unknown) => void,
): Promise<void> {
  const shouldDeliver = await isAdministrator(db, email);
  const backgroundMailer: Mailer = {
    async sendMail(message) {
      if (shouldDeliver) mailer.sendMail(message).catch(onMailError);
    },
  };
  await sendSignInCode(adminAuthenticator, backgroundMailer, email);
}

export async function createAdminSession(
  { db, adminAuthenticator }: ServerContext,
  credentials: Credentials,
): Promise<Session> {
  const session = await adminAuthenticator.createSession(credentials);
  if (await isAdministrator(db, session.user.email)) return session;
  await adminAuthenticator.deleteSession(session.token);
  throw new ApiError('forbidden', 'This address is not an administrator’s.');
}

export async function describeAdminSession(db: Database, email: string): Promise<AdminSession> {
  const { isSample } = await getCurrentManifest(db);
  return { email, isSample };
}
