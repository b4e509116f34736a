import { removeAdministrator } from '@laneworth/server/services/admin/administrators';
import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { createEmail, createTestUser } from '../support/test-users';
import {
  addTestAdmin,
  createTestAdmin,
  postAdminCodeRequest,
  postAdminSession,
} from './test-admin';

const HOUR_MS = 60 * 60 * 1000;

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => {
  vi.restoreAllMocks();
  vi.useRealTimers();
});

async function getSessionStatus(headers, { app } = server) {
  return (await app.inject({ url: '/admin/api/auth/session', headers })).statusCode;
}

async function startSecondServer(environment = {}) {
  const { DATABASE_URL } = server.context.settings;
  const secondServer = await startTestServer({ DATABASE_URL, ...environment });
  onTestFinished(() => secondServer.stop());
  return secondServer;
}

describe('a code request', () => {
  it('succeeds for an unknown address, but mails nothing', async () => {
    const email = createEmail();
    expect((await postAdminCodeRequest(server, email)).statusCode).toBe(204);
    expect(server.mailbox.findLatestCode(email)).toBeNull();
  });

  it('does not reveal an administrator by a mail failure', async () => {
    vi.spyOn(server.mailbox, 'sendMail').mockRejectedValue(new Error('SMTP is down'));
    expect((await postAdminCodeRequest(server, await addTestAdmin(server))).statusCode).toBe(204);
  });

  it('does not reveal an administrator by waiting for the delivery', async () => {
    vi.spyOn(server.mailbox, 'sendMail').mockReturnValue(new Promise(() => undefined));
    expect((await postAdminCodeRequest(server, await addTestAdmin(server))).statusCode).toBe(204);
  });

  it.each([
    ['an administrator', () => addTestAdmin(server)],
    ['an unknown address', createEmail],
  ])('is rate-limited for %s', async (_name, getEmail) => {
    const email = await getEmail();
    for (let count = 0; count < 5; count++) await postAdminCodeRequest(server, email);
    expect((await postAdminCodeRequest(server, email)).statusCode).toBe(429);
  });
});

describe('a code', () => {
  it('is refused if it was issued for the app', async () => {
    const email = await addTestAdmin(server);
    await server.app.inject({ method: 'POST', url: '/auth/code', body: { email } });
    expect((await postAdminSession(server, email)).json().code).toBe('invalid_code');
  });

  it('is refused if the role was removed after it was mailed', async () => {
    const email = await addTestAdmin(server);
    await postAdminCodeRequest(server, email);
    await removeAdministrator(server.context.db, email, 'test');
    expect(await postAdminSession(server, email)).toMatchObject({ statusCode: 403, cookies: [] });
  });

  it('has a limited number of attempts', async () => {
    const { email } = await createTestAdmin(server);
    for (let count = 1; count < 10; count++) await postAdminSession(server, email);
    expect((await postAdminSession(server, email)).statusCode).toBe(429);
  });
});

describe('the cookie', () => {
  it('is httpOnly, SameSite=Strict and limited to the admin API', async () => {
    const { name, value, ...attributes } = (await createTestAdmin(server)).cookie;
    expect(attributes).toEqual({
      httpOnly: true,
      sameSite: 'Strict',
      path: '/admin/api',
      maxAge: 8 * 60 * 60,
    });
  });

  it('is Secure when PUBLIC_URL is https', async () => {
    const httpsServer = await startSecondServer({ PUBLIC_URL: 'https://laneworth.test' });
    expect((await createTestAdmin(httpsServer)).cookie.secure).toBe(true);
  });

  it('is refused if it is corrupt', async () => {
    expect(await getSessionStatus({ cookie: 'laneworth_admin=a%0Ab%E2%82%AC' })).toBe(401);
  });

  it('is refused from a page on a sibling subdomain', async () => {
    const { headers } = await createTestAdmin(server);
    expect(await getSessionStatus({ ...headers, 'sec-fetch-site': 'same-site' })).toBe(403);
  });
});

describe('a session', () => {
  it('ends after 8 hours despite use', async () => {
    const { headers } = await createTestAdmin(server);
    const signInTime = Date.now();
    vi.setSystemTime(signInTime + 7.9 * HOUR_MS);
    expect(await getSessionStatus(headers)).toBe(200);
    vi.setSystemTime(signInTime + 8.1 * HOUR_MS);
    expect(await getSessionStatus(headers)).toBe(401);
  });

  it('ends at sign-out', async () => {
    const admin = await createTestAdmin(server);
    await admin.sendRequest('DELETE', '/auth/session');
    expect(await getSessionStatus(admin.headers)).toBe(401);
  });

  it('needs the role on each request', async () => {
    const { email, headers } = await createTestAdmin(server);
    await server.context.db.deleteFrom('administrator').where('email', '=', email).execute();
    expect(await getSessionStatus(headers)).toBe(401);
  });

  it('is not revived by adding a removed administrator again', async () => {
    const { email, headers } = await createTestAdmin(server);
    await removeAdministrator(server.context.db, email, 'test');
    await addTestAdmin(server, email);
    expect(await getSessionStatus(headers)).toBe(401);
  });

  it('works on a second server with the same database', async () => {
    const { headers } = await createTestAdmin(server);
    expect(await getSessionStatus(headers, await startSecondServer())).toBe(200);
  });
});

describe('for a person who is both dealer and administrator', () => {
  it("the phone's token does not open the back office", async () => {
    const dealer = await createTestUser(server.context);
    await addTestAdmin(server, dealer.email);
    const cookie = `laneworth_admin=${encodeURIComponent(dealer.token)}`;
    expect(await getSessionStatus({ ...dealer.headers, cookie })).toBe(401);
  });

  it("the back office's token does not open dealer routes", async () => {
    const dealer = await createTestUser(server.context);
    const admin = await createTestAdmin(server, dealer.email);
    const headers = { ...admin.headers, authorization: `Bearer ${admin.cookie.value}` };
    expect((await server.app.inject({ url: '/sync', headers })).statusCode).toBe(401);
  });
});
