import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function listIds(table: string) {
  return (await server.context.pool.query(`select id from ${table}`)).rows.map(({ id }) => id);
}

describe.each([
  ['dealerAuthenticator', ['auth_session', 'auth_verification']],
  ['adminAuthenticator', ['admin_session', 'admin_verification']],
] as const)('a new code from %s', (name, tables) => {
  const createCode = (email = `${randomUUID()}@dealer.test`) =>
    server.context[name].createCode(email);
  beforeEach(async () => {
    const email = 'signed-in@dealer.test';
    await server.context[name].createSession({ email, code: await createCode(email) });
    await createCode();
  });

  it.each(tables)('deletes an expired row of %s', async (table) => {
    const [id] = await listIds(table);
    await server.context.pool.query(
      `update ${table} set expires_at = now() - interval '1 minute' where id = $1`,
      [id],
    );
    await createCode();
    expect(await listIds(table)).not.toContain(id);
  });

  it.each(tables)('keeps the unexpired rows of %s', async (table) => {
    const ids = await listIds(table);
    await createCode();
    expect(await listIds(table)).toEqual(expect.arrayContaining(ids));
  });
});
