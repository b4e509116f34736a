import type { ServerContext } from '../../context';

/** Every table of user data cascades from `auth_user`. */
export async function deleteAccount({ db }: ServerContext, userId: string): Promise<void> {
  await db.deleteFrom('authUser').where('id', '=', userId).execute();
}
