import { parseArgs } from 'node:util';
import { ApiError } from '@laneworth/core/errors';
import { config as loadEnvFile } from 'dotenv';
import { API_PORT, APP_PORT } from '../ports';
import { buildDevServer } from '../server/dev-server';
import { DEFAULT_DATABASE_URL } from '../server/postgres';
import { ADMIN_TEST_LOGIN, TEST_LOGINS } from '../test-logins';
import { LaunchError, prepareDatabase, requireFreePort } from './preflight';
import {
  APP_URL,
  startBackOfficeBundler,
  startBrowserBundler,
  startMarketLoader,
  startPhoneBundler,
} from './subprocesses';

function printSummary(isPhone: boolean): void {
  const apiUrl = `http://localhost:${API_PORT}`;
  console.log(`
Laneworth is running with sample values. Ctrl-C stops it.

  App          ${isPhone ? 'open the development build on a phone on this network' : APP_URL}
  Back office  ${apiUrl}/admin
  API          ${apiUrl} (reference at /openapi.json)

Test logins are buttons on the sign-in screens. Mailed codes are printed here.
${[...TEST_LOGINS, ADMIN_TEST_LOGIN].map(({ label, email }) => `  ${label.padEnd(15)}${email}`).join('\n')}
`);
}

async function launchApplication(): Promise<void> {
  const { phone: isPhone } = parseArgs({
    options: { phone: { type: 'boolean', default: false } },
  }).values;
  loadEnvFile({ quiet: true });
  const databaseUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

  await requireFreePort(API_PORT);
  await requireFreePort(APP_PORT);
  await prepareDatabase(databaseUrl);

  const appBundle = isPhone ? undefined : startBrowserBundler();
  const backOfficeBundle = startBackOfficeBundler();
  const server = await buildDevServer(databaseUrl);
  await startMarketLoader(databaseUrl);
  await server.listen({ host: isPhone ? '0.0.0.0' : '127.0.0.1', port: API_PORT });
  await Promise.all([appBundle, backOfficeBundle]);
  printSummary(isPhone);
  if (isPhone) startPhoneBundler();
}

for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => process.exit());

try {
  await launchApplication();
} catch (error) {
  const isExpected = error instanceof LaunchError || error instanceof ApiError;
  console.error(isExpected ? error.message : error);
  process.exit(1);
}
