import { randomUUID } from 'node:crypto';
import type { Profile, ProfileStatus } from '@laneworth/core/accounts';
import { ApiError } from '@laneworth/core/errors';
import type { AccountsApi } from '@laneworth/mobile/src/ports/accounts-api';
import { REGISTRATION } from '../support/test-users';

export const MEMORY_CODE = '246810';
export const MEMORY_USER = { id: 'memory-user', email: 'dana@dealer.test' };

function createProfile(status: ProfileStatus, registration = REGISTRATION): Profile {
  return {
    ...registration,
    id: randomUUID(),
    authUserId: MEMORY_USER.id,
    status,
    rejectReason: null,
    createdAt: '2027-01-04T15:00:00.000Z',
  };
}

/** One user with a fixed profile in `status`, or with none. */
export function createMemoryAccountsApi(status: ProfileStatus | null): AccountsApi {
  let profile = status && createProfile(status);
  let isCodeValid = false;
  let isSignedIn = false;

  function requireSession() {
    if (!isSignedIn) throw new ApiError('unauthenticated', 'Sign in to continue.');
  }

  return {
    async requestCode() {
      isCodeValid = true;
    },
    async createSession({ code }) {
      if (!isCodeValid || code !== MEMORY_CODE)
        throw new ApiError('invalid_code', 'That code is wrong.');
      isCodeValid = false;
      isSignedIn = true;
      return { token: 'memory-token', user: MEMORY_USER, profile };
    },
    async deleteSession() {
      requireSession();
      isSignedIn = false;
    },
    async getProfile() {
      requireSession();
      return profile;
    },
    async submitRegistration(registration) {
      requireSession();
      if (profile?.status === 'approved' || profile?.status === 'suspended') {
        throw new ApiError('conflict', 'This registration has already been reviewed.');
      }
      profile = createProfile('pending', registration);
      return profile;
    },
    async deleteAccount() {
      requireSession();
      profile = null;
      isSignedIn = false;
    },
  };
}
