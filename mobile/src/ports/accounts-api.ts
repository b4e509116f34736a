import type { Credentials, DealerSession, Profile, Registration } from '@laneworth/core/accounts';

export interface AccountsApi {
  requestCode: (email: string) => Promise<void>;
  createSession: (credentials: Credentials) => Promise<DealerSession>;
  deleteSession: () => Promise<void>;
  /** Null until the user has registered. */
  getProfile: () => Promise<Profile | null>;
  submitRegistration: (registration: Registration) => Promise<Profile>;
  deleteAccount: () => Promise<void>;
}
