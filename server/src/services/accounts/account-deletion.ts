import type { ServerContext } from '../../context';

/** Every table of user data cascades from `auth_user`. */
export async function deleteAccount(
  { db, mediaStore }: ServerContext,
  userId: string,
): Promise<void> {
  await db.transaction().execute(async (transaction) => {
    await transaction.deleteFrom('authUser').where('id', '=', userId).execute();
    // Before the commit, so that a storage failure leaves an account that can repeat the request.
    await mediaStore.deleteFiles([userId]);
  });
}
