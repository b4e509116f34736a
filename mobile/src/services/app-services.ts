import type { QueryClient } from '@tanstack/react-query';
import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../ports/adapters';
import type { AccountState } from '../stores/account';
import { type DeviceServices, openDeviceServices } from './device-services';
import { deleteUserData, openUserServices, type UserServices } from './user-services';

interface ActiveUser {
  /** Null unless an approved user is signed in. */
  services: UserServices | null;
  /** A failure to open the services. */
  error: unknown;
}

export interface AppServices extends DeviceServices {
  activeUser: StoreApi<ActiveUser>;
  deleteAccount: () => Promise<void>;
}

function getApprovedUserId({ account }: AccountState): string | null {
  return account?.profile?.status === 'approved' ? account.user.id : null;
}

export async function openAppServices(
  adapters: Adapters,
  queryClient: QueryClient,
): Promise<AppServices> {
  const device = await openDeviceServices(adapters);
  const { session, guide, reportError } = device;
  const activeUser = createStore<ActiveUser>(() => ({ services: null, error: null }));
  const runInOrder = pLimit(1);

  /** Cached values stay on the device only while an approved user is signed in. */
  async function switchUser(userId: string | null): Promise<void> {
    const previous = activeUser.getState().services;
    activeUser.setState({ services: null, error: null });
    await previous?.close();
    queryClient.removeQueries();
    if (userId)
      activeUser.setState({ services: await openUserServices(device, queryClient, userId) });
    else await guide.clear().catch(reportError);
  }

  await switchUser(getApprovedUserId(session.store.getState()));
  session.store.subscribe((state, previousState) => {
    const userId = getApprovedUserId(state);
    if (userId === getApprovedUserId(previousState)) return;
    runInOrder(switchUser, userId).catch((error: unknown) => activeUser.setState({ error }));
  });

  return {
    ...device,
    activeUser,
    async deleteAccount() {
      const { account } = session.store.getState();
      await session.deleteAccount();
      if (account) await runInOrder(deleteUserData, device, account.user.id);
    },
  };
}
