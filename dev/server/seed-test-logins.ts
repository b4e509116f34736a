import type { ServerContext } from '@laneworth/server/context';
import { addAdministrator } from '@laneworth/server/services/admin/administrators';
import { ADMIN_TEST_LOGIN, TEST_LOGINS } from '../test-logins';
import { DEV_SERVER_ACTOR, requireSampleDatabase } from './sample-database';

export async function seedTestLogins({ db, dealerAuthenticator }: ServerContext): Promise<void> {
  await requireSampleDatabase(db);
  await addAdministrator(db, ADMIN_TEST_LOGIN.email, DEV_SERVER_ACTOR);
  for (const { email, profile } of TEST_LOGINS) {
    // A first sign-in creates the user.
    const code = await dealerAuthenticator.createCode(email);
    const { user, token } = await dealerAuthenticator.createSession({ email, code });
    await dealerAuthenticator.deleteSession(token);

    await db.deleteFrom('profile').where('authUserId', '=', user.id).execute();
    if (profile)
      await db
        .insertInto('profile')
        .values({ ...profile, authUserId: user.id })
        .execute();
  }
}
