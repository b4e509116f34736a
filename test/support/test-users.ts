import { randomUUID } from 'node:crypto';
import type { ProfileStatus, Registration } from '@laneworth/core/accounts';
import type { ServerContext } from '@laneworth/server/context';
import { submitRegistration } from '@laneworth/server/services/accounts/profiles';

export const REGISTRATION: Registration = {
  fullName: 'Dana Ortiz',
  dealershipName: 'Prairie Motors',
  licenseNumber: 'P123456',
  state: 'TX',
  role: 'buyer',
};

export function createEmail() {
  return `${randomUUID().slice(0, 13)}@dealer.test`;
}

export async function setProfileStatus(
  { db }: Pick<ServerContext, 'db'>,
  userId: string,
  status: ProfileStatus,
  rejectReason: string | null = null,
) {
  await db
    .updateTable('profile')
    .set({ status, rejectReason })
    .where('authUserId', '=', userId)
    .execute();
}

/** Signs a new user in. A null `status` leaves the user without a profile. */
export async function createTestUser(
  context: ServerContext,
  status: ProfileStatus | null = 'approved',
) {
  const email = createEmail();
  const code = await context.dealerAuthenticator.createCode(email);
  const { token, user } = await context.dealerAuthenticator.createSession({ email, code });
  if (status) {
    await submitRegistration(context.db, user.id, REGISTRATION);
    await setProfileStatus(context, user.id, status);
  }
  return { ...user, token, headers: { authorization: `Bearer ${token}` } };
}
