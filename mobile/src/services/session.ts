import type { Credentials, Profile, Registration } from '@laneworth/core/accounts';
import type { StoreApi } from 'zustand/vanilla';
import type { AccountsApi } from '../ports/accounts-api';
import type { KeyValueStorage } from '../ports/storage';
import { type Account, ACCOUNT_FORMAT, type AccountState } from '../stores/account';
import { openPersistentStore } from '../stores/persistent-store';

const TOKEN_KEY = 'laneworth.session-token';

export interface SessionService {
  store: StoreApi<AccountState>;
  getToken: () => string | null;
  requestCode: (email: string) => Promise<void>;
  signIn: (credentials: Credentials) => Promise<void>;
  submitRegistration: (registration: Registration) => Promise<void>;
  /** The status check. */
  refreshProfile: () => Promise<void>;
  signOut: (reason?: AccountState['signOutReason']) => Promise<void>;
  deleteAccount: () => Promise<void>;
}

interface SessionDependencies {
  api: AccountsApi;
  storage: KeyValueStorage;
  secrets: KeyValueStorage;
}

/** Restores the session from the device alone, so that starting offline signs nobody out. */
export async function openSession({
  api,
  storage,
  secrets,
}: SessionDependencies): Promise<SessionService> {
  const store = await openPersistentStore(storage, ACCOUNT_FORMAT, 'device');
  let token = await secrets.getItem(TOKEN_KEY);

  async function clearSession(signOutReason: AccountState['signOutReason']): Promise<void> {
    token = null;
    store.setState({ account: null, signOutReason });
    await secrets.removeItem(TOKEN_KEY);
  }

  async function signOut(reason: AccountState['signOutReason'] = null): Promise<void> {
    // Signing out must work offline. A token that was not revoked expires by itself.
    if (token) api.deleteSession().catch(() => undefined);
    await clearSession(reason);
  }

  async function applyAccount(account: Account): Promise<void> {
    if (account.profile?.status === 'suspended') await signOut('suspended');
    else store.setState({ account, signOutReason: null });
  }

  async function updateProfile(requestProfile: () => Promise<Profile | null>): Promise<void> {
    const requestToken = token;
    const profile = await requestProfile();
    const { account } = store.getState();
    if (account && token === requestToken) await applyAccount({ ...account, profile });
  }

  // The iOS keychain outlives an uninstall, and a restored backup has the account but no token.
  if (!token || !store.getState().account) await clearSession(store.getState().signOutReason);

  return {
    store,
    getToken: () => token,
    requestCode: api.requestCode,
    async signIn(credentials) {
      const session = await api.createSession(credentials);
      await secrets.setItem(TOKEN_KEY, session.token);
      token = session.token;
      await applyAccount({ user: session.user, profile: session.profile });
    },
    submitRegistration: (registration) => updateProfile(() => api.submitRegistration(registration)),
    refreshProfile: () => updateProfile(api.getProfile),
    signOut,
    async deleteAccount() {
      await api.deleteAccount();
      await clearSession(null);
    },
  };
}
