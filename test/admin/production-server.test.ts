import { randomBytes } from 'node:crypto';
import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { text as readText } from 'node:stream/consumers';
import { parse as parseEnvFile } from 'dotenv';
import { execa } from 'execa';
import getPort from 'get-port';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createTestDatabase } from '../support/test-database';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');
const SERVER_PATH = path.join(ROOT_DIRECTORY, 'server/dist/main.js');
const ADMIN_EMAIL = 'pat@operator.test';
const DEV_ONLY_TEXT = /test login|laneworth\.test|\/dev\/mailbox/i;
const WAIT_OPTIONS = { timeout: 60_000, interval: 100 };

const receivedEmails: string[] = [];
const smtpServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  async onData(stream, _session, callback) {
    receivedEmails.push(await readText(stream));
    callback();
  },
});

let database;
let workingDirectory: string;
let settings: Record<string, string>;
let serverProcess;

/** The working directory has no .env, so the server gets `env` alone. */
function startBuiltServer(env) {
  const options = { cwd: workingDirectory, env, extendEnv: false, reject: false };
  return execa(process.execPath, [SERVER_PATH], options);
}

function runAdminCommand(...commandArguments: string[]) {
  const options = { cwd: ROOT_DIRECTORY, env: { DATABASE_URL: database.url }, reject: false };
  return execa('npm', ['run', '-s', 'admin', '--', ...commandArguments], options);
}

const fetchPath = (url, options?) => fetch(new URL(url, settings.PUBLIC_URL), options);

function postJson(url, body) {
  const headers = { 'content-type': 'application/json' };
  return fetchPath(url, { method: 'POST', headers, body: JSON.stringify(body) });
}

async function fetchBackOfficeScript() {
  const html = await (await fetchPath('/admin')).text();
  return fetchPath(/<script[^>]* src="([^"]+)"/.exec(html)[1]);
}

beforeAll(async () => {
  await execa('npm', ['run', 'build'], { cwd: ROOT_DIRECTORY, env: { NODE_ENV: 'production' } });
  await new Promise((resolve) => smtpServer.listen(0, '127.0.0.1', resolve));
  database = await createTestDatabase();
  workingDirectory = await mkdtemp(path.join(tmpdir(), 'laneworth-production-'));
  const port = await getPort({ host: '127.0.0.1' });
  settings = {
    DATABASE_URL: database.url,
    AUTH_SECRET: randomBytes(32).toString('base64'),
    PUBLIC_URL: `http://127.0.0.1:${port}`,
    PORT: String(port),
    MEDIA_DIRECTORY: workingDirectory,
    SMTP_URL: `smtp://127.0.0.1:${smtpServer.server.address().port}`,
    MAIL_FROM: 'Laneworth <guide@operator.test>',
  };
  serverProcess = startBuiltServer(settings);
  await vi.waitFor(() => fetchPath('/health/ready'), WAIT_OPTIONS);
});

afterAll(async () => {
  serverProcess.kill();
  await serverProcess;
  await new Promise((resolve) => smtpServer.close(resolve));
  await Promise.all([database.drop(), rm(workingDirectory, { recursive: true })]);
});

describe('start-up', () => {
  it('refuses an unedited .env.example, and names each missing setting', async () => {
    const example = parseEnvFile(await readFile(path.join(ROOT_DIRECTORY, '.env.example')));
    const { exitCode, stderr } = await startBuiltServer(example);
    expect(exitCode).toBe(1);
    expect(stderr.match(/[A-Z_]+(?=:)/g)).toEqual([
      'DATABASE_URL',
      'AUTH_SECRET',
      'PUBLIC_URL',
      'MEDIA_DIRECTORY',
      'SMTP_URL',
      'MAIL_FROM',
    ]);
  });

  it('refuses a weak AUTH_SECRET', async () => {
    expect(await startBuiltServer({ ...settings, AUTH_SECRET: 'secret'.repeat(8) })).toMatchObject({
      exitCode: 1,
      stderr: expect.stringContaining('AUTH_SECRET: must be at least 32 random characters'),
    });
  });
});

describe('the back office', () => {
  it.each(['/', '/admin', '/admin/', '/admin/imports/styles'])('is served at %s', async (url) => {
    expect(await (await fetchPath(url)).text()).toContain('<title>Laneworth back office</title>');
  });

  it('is not served for an unknown API route', async () => {
    expect((await fetchPath('/admin/api/unknown')).status).toBe(404);
  });

  it('lets a browser cache its script but not its page', async () => {
    expect((await fetchBackOfficeScript()).headers.get('cache-control')).toContain('immutable');
    expect((await fetchPath('/admin')).headers.get('cache-control')).toContain('no-store');
  });

  it('does not upgrade requests to https when PUBLIC_URL is http', async () => {
    const policy = (await fetchPath('/admin')).headers.get('content-security-policy');
    expect(policy).toContain("script-src 'self'");
    expect(policy).not.toContain('upgrade-insecure-requests');
  });
});

it('the build holds no test login', async () => {
  const scripts = [
    await (await fetchBackOfficeScript()).text(),
    await readFile(SERVER_PATH, 'utf8'),
  ];
  expect(scripts.map((script) => DEV_ONLY_TEXT.exec(script)?.[0])).toEqual([undefined, undefined]);
});

it('an administrator signs in by a code sent over SMTP, from add-admin to remove-admin', async () => {
  await runAdminCommand('add-admin', ADMIN_EMAIL.toUpperCase());
  await postJson('/admin/api/auth/code', { email: ADMIN_EMAIL });
  const email = await vi.waitUntil(() => receivedEmails[0], WAIT_OPTIONS);
  const [, code] = /^Subject: (\d+)/m.exec(email);
  const signIn = await postJson('/admin/api/auth/session', { email: ADMIN_EMAIL, code });
  const headers = { cookie: signIn.headers.get('set-cookie').split(';')[0] };
  expect((await fetchPath('/admin/api/overview', { headers })).status).toBe(200);

  await runAdminCommand('remove-admin', ADMIN_EMAIL);
  expect((await fetchPath('/admin/api/overview', { headers })).status).toBe(401);
});
