import { seedTestLogins } from '@laneworth/dev/server/seed-test-logins';
import { ADMIN_TEST_LOGIN } from '@laneworth/dev/test-logins';
import { listAdministrators } from '@laneworth/server/services/admin/administrators';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { publishTestGuide } from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { addTestAdmin } from './test-admin';

let server: TestServer;
beforeEach(async () => {
  server = await startTestServer();
});
afterEach(() => server.stop());

it('seeds the administrator on a first and a later start', async () => {
  await seedTestLogins(server.context);
  await seedTestLogins(server.context);
  expect(await listAdministrators(server.context.db)).toEqual([ADMIN_TEST_LOGIN.email]);
});

it.each([
  ['real values', () => publishTestGuide(server.context)],
  ['real administrators', () => addTestAdmin(server)],
])('refuses to seed a database with %s', async (cause, prepareDatabase) => {
  await prepareDatabase();
  await expect(seedTestLogins(server.context)).rejects.toThrow(cause);
  expect(await listAdministrators(server.context.db)).not.toContain(ADMIN_TEST_LOGIN.email);
});
