import { PROFILE_STATUSES } from '@laneworth/core/accounts';
import { createHttpAccountsApi } from '@laneworth/mobile/src/services/api/accounts-api';
import { createHttpClient } from '@laneworth/mobile/src/services/api/http-client';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import {
  createMemoryAccountsApi,
  MEMORY_CODE,
  MEMORY_USER,
} from '../stand-ins/memory-accounts-api';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser, REGISTRATION } from '../support/test-users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function connectToServer(status, getToken) {
  const { email } = await createTestUser(server.context, status);
  const api = createHttpAccountsApi(createHttpClient({ baseUrl: server.url, getToken }));
  return { api, email, getCode: () => server.mailbox.findLatestCode(email) };
}

async function connectToStandIn(status) {
  return {
    api: createMemoryAccountsApi(status),
    email: MEMORY_USER.email,
    getCode: () => MEMORY_CODE,
  };
}

describe.each([
  ['the server', connectToServer],
  ['the in-memory stand-in', connectToStandIn],
])('%s', (_, connect) => {
  async function signIn(status) {
    let session = null;
    const { api, email, getCode } = await connect(status, () => session?.token ?? null);
    await api.requestCode(email);
    const credentials = { email, code: getCode() };
    session = await api.createSession(credentials);
    return { api, session, credentials };
  }

  it.each(PROFILE_STATUSES)('returns a %s profile', async (status) => {
    const { api } = await signIn(status);
    expect(await api.getProfile()).toMatchObject({ ...REGISTRATION, status });
  });

  it('returns the profile with the session', async () => {
    const { api, session } = await signIn('approved');
    expect(session.profile).toEqual(await api.getProfile());
  });

  it('returns no profile before registration', async () => {
    const { api } = await signIn(null);
    expect(await api.getProfile()).toBeNull();
  });

  it('refuses a code that was already used', async () => {
    const { api, credentials } = await signIn(null);
    await expect(api.createSession(credentials)).rejects.toMatchObject({ code: 'invalid_code' });
  });

  it.each([null, 'rejected'])('makes a registration pending from status %s', async (status) => {
    const { api } = await signIn(status);
    const registration = { ...REGISTRATION, dealershipName: `O'Neil <b>& Sons</b>` };
    expect(await api.submitRegistration(registration)).toMatchObject({
      ...registration,
      status: 'pending',
    });
  });

  it('ignores a status in the registration', async () => {
    const { api } = await signIn(null);
    expect((await api.submitRegistration({ ...REGISTRATION, status: 'approved' })).status).toBe(
      'pending',
    );
  });

  it.each(['approved', 'suspended'])(
    'refuses a new registration from a %s user',
    async (status) => {
      const { api } = await signIn(status);
      await expect(api.submitRegistration(REGISTRATION)).rejects.toMatchObject({
        code: 'conflict',
      });
    },
  );

  it.each(['deleteSession', 'deleteAccount'])('refuses the token after %s', async (method) => {
    const { api } = await signIn('approved');
    await api[method]();
    await expect(api.getProfile()).rejects.toMatchObject({ code: 'unauthenticated' });
  });
});
