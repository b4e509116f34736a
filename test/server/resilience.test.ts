import { afterAll, beforeAll, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser, REGISTRATION } from '../support/test-users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function postProfile(body, contentType = 'application/json') {
  const { headers } = await createTestUser(server.context, null);
  return server.app.inject({
    method: 'POST',
    url: '/profile',
    headers: { ...headers, 'content-type': contentType },
    body,
  });
}

it.each([
  ['malformed JSON', '{"fullName":', 'invalid_request'],
  ['deeply nested JSON', '['.repeat(100_000) + ']'.repeat(100_000), 'invalid_request'],
  ['an oversized body', JSON.stringify({ fullName: 'x'.repeat(2_000_000) }), 'too_large'],
  [
    'a NUL character',
    JSON.stringify({ ...REGISTRATION, fullName: 'Dana\0Ortiz' }),
    'invalid_request',
  ],
])('refuses %s', async (_, body, expectedCode) => {
  expect((await postProfile(body)).json()).toMatchObject({
    service: 'laneworth',
    code: expectedCode,
  });
});

it.each([
  ['a malformed URL', '/sync/parts/%zz'],
  ['an overlong path parameter', `/sync/parts/${'a'.repeat(500)}`],
])("refuses %s with the API's error body", async (_, url) => {
  expect((await server.app.inject({ url })).json()).toMatchObject({
    service: 'laneworth',
    code: 'invalid_request',
  });
});

it('refuses an unknown content type', async () => {
  expect((await postProfile('<profile/>', 'application/xml')).json().code).toBe(
    'unsupported_media_type',
  );
});

it('refuses a large invalid body without listing its issues', async () => {
  const { headers } = await createTestUser(server.context);
  const body = { writes: Array(20_000).fill({}) };
  const response = await server.app.inject({ method: 'POST', url: '/qlist', headers, body });
  expect(response.json().message).toBe('The body does not match its schema in /openapi.json.');
});

it('names the invalid field', async () => {
  expect((await postProfile({ ...REGISTRATION, state: 'ZZ' })).json().message).toContain('state');
});

it('normalizes the spacing and case of a registration', async () => {
  const response = await postProfile({
    ...REGISTRATION,
    fullName: '  Dana \t Ortiz ',
    licenseNumber: ' p123456',
  });
  expect(response.json()).toMatchObject(REGISTRATION);
});

it("recovers after PostgreSQL drops the server's connections", async () => {
  const { headers } = await createTestUser(server.context);
  await expect(
    server.context.pool.query(
      'select pg_terminate_backend(pid) from (select pid from pg_stat_activity where datname = current_database() order by pid = pg_backend_pid()) as backend',
    ),
  ).rejects.toThrow();
  await expect
    .poll(async () => (await server.app.inject({ url: '/profile', headers })).statusCode, {
      timeout: 10_000,
    })
    .toBe(200);
});

it.each(['/health/live', '/health/ready'])('answers %s without a token', async (url) => {
  expect((await server.app.inject({ url })).json()).toEqual({ status: 'ok' });
});
