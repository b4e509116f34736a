import { openSession } from '@laneworth/mobile/src/services/session';
import { expect, it } from 'vitest';
import {
  createMemoryAccountsApi,
  MEMORY_CODE,
  MEMORY_USER,
} from '../stand-ins/memory-accounts-api';
import { createMemoryStorage } from '../stand-ins/memory-storage';

async function signIn(status) {
  const dependencies = {
    api: createMemoryAccountsApi(status),
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
  };
  const session = await openSession(dependencies);
  await session.requestCode(MEMORY_USER.email);
  await session.signIn({ email: MEMORY_USER.email, code: MEMORY_CODE });
  return { session, ...dependencies };
}

it('keeps the token in the secret store alone', async () => {
  const { storage, secrets } = await signIn('approved');
  expect([...secrets.items.values()]).toEqual(['memory-token']);
  expect([...storage.items.values()].join()).not.toContain('memory-token');
});

it('discards a token that the keychain kept from an earlier install', async () => {
  const { api, secrets } = await signIn('approved');
  await openSession({ api, secrets, storage: createMemoryStorage() });
  expect(secrets.items.size).toBe(0);
});

it('discards a stored account that has no token', async () => {
  const { api, storage } = await signIn('approved');
  const session = await openSession({ api, storage, secrets: createMemoryStorage() });
  expect(session.store.getState().account).toBeNull();
});

it('signs a suspended user out at sign-in', async () => {
  const { session } = await signIn('suspended');
  expect(session.store.getState()).toEqual({ account: null, signOutReason: 'suspended' });
});

it('ignores a profile that arrives after sign-out', async () => {
  const { session } = await signIn('approved');
  await Promise.all([session.refreshProfile(), session.signOut()]);
  expect(session.store.getState().account).toBeNull();
});

it('keeps the token when stored state cannot be read', async () => {
  const { api, secrets, storage } = await signIn('approved');
  const failingStorage = { ...storage, getItem: () => Promise.reject(new Error('I/O error')) };
  await expect(openSession({ api, secrets, storage: failingStorage })).rejects.toThrow('I/O error');
  expect(secrets.items.size).toBe(1);
});
