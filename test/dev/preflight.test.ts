import { once } from 'node:events';
import { createServer } from 'node:net';
import { prepareDatabase, requireFreePort } from '@laneworth/dev/launcher/preflight';
import getPort from 'get-port';
import { expect, it, onTestFinished } from 'vitest';
import { createTestDatabase } from '../support/test-database';

it('names a port that is in use', async () => {
  const listener = createServer().listen(0, '127.0.0.1');
  onTestFinished(() => void listener.close());
  await once(listener, 'listening');
  const { port } = listener.address();
  await expect(requireFreePort(port)).rejects.toThrow(`Port ${port} is in use.`);
});

it('says that PostgreSQL is not running', async () => {
  const host = `127.0.0.1:${await getPort()}`;
  await expect(prepareDatabase(`postgres://postgres@${host}/laneworth`)).rejects.toThrow(
    `PostgreSQL does not answer at ${host}.`,
  );
});

it('says that the login was refused', async () => {
  const database = await createTestDatabase();
  onTestFinished(database.drop);
  const url = Object.assign(new URL(database.url), { username: 'laneworth_unknown_role' });
  await expect(prepareDatabase(url.href)).rejects.toThrow(
    'refused the login of user "laneworth_unknown_role"',
  );
});

it('says how to write DATABASE_URL', async () => {
  await expect(prepareDatabase('localhost')).rejects.toThrow('DATABASE_URL is not valid.');
});
