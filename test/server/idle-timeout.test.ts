import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { listDataColumnNames } from '@laneworth/server/services/imports/index';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, it, onTestFinished } from 'vitest';
import { createTestAdmin, type TestAdmin } from '../admin/test-admin';
import { startTestServer, type TestServer } from '../support/test-server';

const POLL_OPTIONS = { timeout: 20_000 };

let server: TestServer;
let admin: TestAdmin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await createTestAdmin(server);
});
afterAll(() => server.stop());

/** Tests emit `timeout` on `serverSocket` instead of waiting for it. */
async function openRequest(method, path) {
  const headers = { ...admin.headers, 'content-type': 'text/csv' };
  const request = createHttpRequest(`${server.url}/admin/api${path}`, {
    method,
    headers,
    agent: false,
  });
  request.on('error', () => undefined).flushHeaders();
  onTestFinished(() => void request.destroy());
  const [{ socket: serverSocket }] = await once(server.app.server, 'request');
  return { request, serverSocket };
}

async function countActiveQueries(pattern: string) {
  const { rowCount } = await server.context.pool.query(
    "select from pg_stat_activity where datname = current_database() and state = 'active' and query like $1",
    [pattern],
  );
  return rowCount;
}

it('a connection times out after 2 idle minutes', async () => {
  const { request, serverSocket } = await openRequest('GET', '/auth/session');
  expect(serverSocket.timeout).toBe(120_000);
  await once(request.end(), 'response');
});

it('a stalled upload releases its database connection at the timeout', async () => {
  const { request, serverSocket } = await openRequest(
    'POST',
    '/imports?kind=styles&fileName=a.csv',
  );
  request.write(`${listDataColumnNames('styles')}\n${`${' '.repeat(999)}\n`.repeat(300)}`);
  await expect.poll(() => countActiveQueries('copy %'), POLL_OPTIONS).toBe(1);
  serverSocket.emit('timeout');
  await expect.poll(() => countActiveQueries('copy %'), POLL_OPTIONS).toBe(0);
});

it("an administrator's request outlasts the timeout while its handler runs", async () => {
  const { responseEvent } = await server.context.db.transaction().execute(async (transaction) => {
    await sql`lock table audit_event`.execute(transaction);
    const connection = await openRequest('GET', '/audit-events');
    await expect.poll(() => countActiveQueries('%"audit_event"%'), POLL_OPTIONS).toBe(1);
    connection.serverSocket.emit('timeout');
    return { responseEvent: once(connection.request.end(), 'response') };
  });
  const [response] = await responseEvent;
  expect(response.statusCode).toBe(200);
});
