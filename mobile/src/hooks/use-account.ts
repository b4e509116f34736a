import type { Profile, User } from '@laneworth/core/accounts';
import { createContext, use, useEffect } from 'react';
import { useStore } from 'zustand';
import type { AccessLevel } from '../lib/routes';
import type { AccountState } from '../stores/account';
import { useIsForeground } from './use-foreground';
import { useAppServices } from './use-services';

export interface RegisteredAccount {
  user: User;
  profile: Profile;
}

export const ApprovedAccountContext = createContext<RegisteredAccount | null>(null);

export function useAccountState(): AccountState {
  return useStore(useAppServices().session.store);
}

export function useAccessLevel(): AccessLevel {
  return useStore(useAppServices().session.store, ({ account, signOutReason }) => {
    if (account) return account.profile?.status ?? 'unregistered';
    return signOutReason === 'suspended' ? 'suspended' : 'signedOut';
  });
}

function isRegistered(account: AccountState['account']): account is RegisteredAccount {
  return Boolean(account?.profile);
}

export function useRegisteredAccount(): RegisteredAccount | null {
  const { account } = useAccountState();
  return isRegistered(account) ? account : null;
}

/** For screens behind the access gate. */
export function useApprovedAccount(): RegisteredAccount {
  const account = use(ApprovedAccountContext);
  if (!account) throw new Error('useApprovedAccount was called outside ApprovedAccountContext');
  return account;
}

/** Checks an unapproved user's status on opening and on each return to the foreground. */
export function useStatusCheck(): void {
  const { session, reportError } = useAppServices();
  const isForeground = useIsForeground();
  useEffect(() => {
    if (isForeground) session.refreshProfile().catch(reportError);
  }, [session, reportError, isForeground]);
}
