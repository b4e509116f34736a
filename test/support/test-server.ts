import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createMailbox } from '@laneworth/dev/server/mailbox';
import { createServerContext } from '@laneworth/server/context';
import { buildApp } from '@laneworth/server/http/app';
import { parseSettings } from '@laneworth/server/settings';
import getPort from 'get-port';
import { createTestDatabase } from './test-database';

const AUTH_SECRET = randomBytes(32).toString('base64');

/**
 * Starts the real server on a loopback port. It gets a database of its own, unless
 * `environment.DATABASE_URL` names one.
 */
export async function startTestServer(environment: Record<string, string> = {}) {
  const database = environment.DATABASE_URL ? null : await createTestDatabase();
  const mediaDirectory = await mkdtemp(path.join(tmpdir(), 'laneworth-media-'));
  const port = environment.PORT ?? String(await getPort({ host: '127.0.0.1' }));
  const url = `http://127.0.0.1:${port}`;
  const settings = parseSettings({
    DATABASE_URL: database?.url,
    AUTH_SECRET,
    PUBLIC_URL: url,
    PORT: port,
    MEDIA_DIRECTORY: mediaDirectory,
    LOG_LEVEL: 'silent',
    SIGN_IN_LIMIT_PER_CLIENT: '10000',
    ...environment,
  });
  const mailbox = createMailbox();
  const context = await createServerContext(settings, mailbox);
  const app = await buildApp(context);
  await app.listen({ host: settings.HOST, port: settings.PORT });

  async function stop() {
    await app.close();
    await context.pool.end();
    await database?.drop();
    await rm(mediaDirectory, { recursive: true });
  }

  return { url, app, context, mailbox, stop };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
