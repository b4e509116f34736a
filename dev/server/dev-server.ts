import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { createServerContext } from '@laneworth/server/context';
import { buildApp } from '@laneworth/server/http/app';
import { parseSettings } from '@laneworth/server/settings';
import type { FastifyInstance } from 'fastify';
import { API_PORT, APP_PORT } from '../ports';
import { BACK_OFFICE_DIRECTORY, DATA_DIRECTORY } from './directories';
import { createMailbox } from './mailbox';
import { mailboxRouter } from './mailbox-router';
import { seedTestLogins } from './seed-test-logins';

/** Generated once for each checkout, so that sessions survive a restart. */
function loadAuthSecret(): string {
  const secretPath = path.join(DATA_DIRECTORY, 'auth-secret');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(secretPath))
    writeFileSync(secretPath, randomBytes(32).toString('base64'), { mode: 0o600 });
  return readFileSync(secretPath, 'utf8');
}

/** The real server, with the mailbox stand-in and the test logins. */
export async function buildDevServer(databaseUrl: string): Promise<FastifyInstance> {
  const settings = parseSettings({
    DATABASE_URL: databaseUrl,
    AUTH_SECRET: loadAuthSecret(),
    PUBLIC_URL: `http://localhost:${API_PORT}`,
    MEDIA_DIRECTORY: path.join(DATA_DIRECTORY, 'media'),
    CORS_ORIGINS: `http://localhost:${APP_PORT},http://127.0.0.1:${APP_PORT}`,
    SIGN_IN_LIMIT_PER_ADDRESS: '20',
    LOG_LEVEL: 'warn',
  });
  const mailbox = createMailbox(({ to, subject }) => console.log(`Mail to ${to}: ${subject}`));
  const context = await createServerContext(settings, mailbox);
  await seedTestLogins(context);

  const app = await buildApp(context, BACK_OFFICE_DIRECTORY);
  await app.register(mailboxRouter, { mailbox });
  return app;
}
