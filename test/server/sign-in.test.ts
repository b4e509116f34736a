import { afterAll, afterEach, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { createEmail, createTestUser } from '../support/test-users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => vi.restoreAllMocks());

function postCodeRequest(email, { app } = server, remoteAddress = '127.0.0.1') {
  return app.inject({ method: 'POST', url: '/auth/code', body: { email }, remoteAddress });
}

async function requestCode() {
  const email = createEmail();
  await postCodeRequest(email);
  return { email, code: server.mailbox.findLatestCode(email) };
}

const postSession = (body) => server.app.inject({ method: 'POST', url: '/auth/session', body });
const getProfile = (token) =>
  server.app.inject({ url: '/profile', headers: { authorization: `Bearer ${token}` } });
const runQuery = async (text, ...values) => (await server.context.pool.query(text, values)).rows;

describe('a code', () => {
  it('is accepted with another letter case and spacing', async () => {
    const { email, code } = await requestCode();
    const response = await postSession({
      email: ` ${email.toUpperCase()} `,
      code: `${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(response.json().user.email).toBe(email);
  });

  it('works once under concurrent requests', async () => {
    const credentials = await requestCode();
    const responses = await Promise.all([1, 2, 3].map(() => postSession(credentials)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 400, 400]);
  });

  it('expires', async () => {
    const credentials = await requestCode();
    await runQuery("update auth_verification set expires_at = expires_at - interval '10 minutes'");
    expect((await postSession(credentials)).json().code).toBe('invalid_code');
  });

  it('is invalidated by five wrong attempts', async () => {
    const { email, code } = await requestCode();
    const wrongCode = code === '000000' ? '000001' : '000000';
    for (let attempt = 0; attempt < 5; attempt++) await postSession({ email, code: wrongCode });
    expect((await postSession({ email, code })).json().code).toBe('invalid_code');
  });

  it('is reported as unsent when SMTP fails', async () => {
    vi.spyOn(server.mailbox, 'sendMail').mockRejectedValue(new Error('ECONNREFUSED'));
    expect((await postCodeRequest(createEmail())).statusCode).toBe(503);
  });
});

describe('rate limits', () => {
  async function startSecondServer(environment = {}) {
    const second = await startTestServer({
      DATABASE_URL: server.context.settings.DATABASE_URL,
      ...environment,
    });
    onTestFinished(() => second.stop());
    return second;
  }

  it('count an address across servers', async () => {
    const second = await startSecondServer();
    const email = createEmail();
    for (const target of [server, second, server, second, server])
      await postCodeRequest(email, target);
    expect((await postCodeRequest(email, second)).json()).toMatchObject({
      code: 'rate_limited',
      message: 'Too many tries. Try again in 15 minutes.',
    });
  });

  it('count a client across addresses', async () => {
    const second = await startSecondServer({ SIGN_IN_LIMIT_PER_CLIENT: '2' });
    const statusCodes = [];
    for (let count = 0; count < 3; count++) {
      statusCodes.push((await postCodeRequest(createEmail(), second, '127.0.0.2')).statusCode);
    }
    expect(statusCodes).toEqual([204, 204, 429]);
  });

  it('count an IPv6 /64 subnet as one client', async () => {
    const second = await startSecondServer({ SIGN_IN_LIMIT_PER_CLIENT: '1' });
    const statusCodes = [];
    for (const clientIp of ['2001:db8:0:1::1', '2001:db8:0:1::2', '2001:db8:0:2::1']) {
      statusCodes.push((await postCodeRequest(createEmail(), second, clientIp)).statusCode);
    }
    expect(statusCodes).toEqual([204, 429, 204]);
  });
});

describe('a session token', () => {
  it('cannot be taken from the sessions table', async () => {
    const user = await createTestUser(server.context);
    const [{ token }] = await runQuery(
      'select token from auth_session where user_id = $1',
      user.id,
    );
    expect((await getProfile(token)).statusCode).toBe(401);
  });

  it("is refused with another token's signature", async () => {
    const [token] = (await createTestUser(server.context)).token.split('.');
    const [, signature] = (await createTestUser(server.context)).token.split('.');
    expect((await getProfile(`${token}.${signature}`)).statusCode).toBe(401);
  });

  it('lasts 90 days from its last use', async () => {
    const user = await createTestUser(server.context);
    await runQuery(
      "update auth_session set expires_at = now() + interval '1 day' where user_id = $1",
      user.id,
    );
    await getProfile(user.token);
    const [{ days }] = await runQuery(
      'select round(extract(epoch from expires_at - now()) / 86400)::int as days from auth_session where user_id = $1',
      user.id,
    );
    expect(days).toBe(90);
  });

  it('is refused after it expires', async () => {
    const user = await createTestUser(server.context);
    await runQuery(
      "update auth_session set expires_at = now() - interval '1 second' where user_id = $1",
      user.id,
    );
    expect((await getProfile(user.token)).statusCode).toBe(401);
  });
});
