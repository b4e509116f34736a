import { existsSync, rmSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { execa, execaNode } from 'execa';
import { APP_PORT } from '../ports';
import { BACK_OFFICE_DIRECTORY } from '../server/directories';

const DEV_DIRECTORY = path.join(import.meta.dirname, '..');
const POLL_INTERVAL_MS = 250;

export const APP_URL = `http://localhost:${APP_PORT}`;

/** Keeps the Expo CLI from contacting Expo's servers or editing the project. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
};

/** execa ends the other subprocesses when this process exits. */
function exitOnFailure(name: string, subprocess: Promise<unknown>): void {
  subprocess.catch(() => {
    console.error(`${name} stopped unexpectedly.`);
    process.exit(1);
  });
}

/** Resolves once the catalog and today's values are published. History loads afterwards. */
export async function startMarketLoader(databaseUrl: string): Promise<void> {
  const subprocess = execaNode(path.join(import.meta.dirname, 'market-process.ts'), {
    env: { DATABASE_URL: databaseUrl },
    stdio: ['ignore', 'inherit', 'inherit'],
  });
  exitOnFailure('The sample market loader', subprocess);
  await new Promise((resolve) => subprocess.once('message', resolve));
}

async function waitForPage(): Promise<string> {
  for (;;) {
    const response = await fetch(APP_URL).catch(() => null);
    if (response?.ok) return response.text();
    await delay(POLL_INTERVAL_MS);
  }
}

/** Resolves once the bundle is built, so that the first page load is quick. */
export async function startBrowserBundler(): Promise<void> {
  const subprocess = execa('expo', ['start', '--localhost', '--port', String(APP_PORT)], {
    cwd: DEV_DIRECTORY,
    preferLocal: true,
    env: { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_HEADLESS: '1' },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  exitOnFailure('Metro', subprocess);
  console.log('App: Bundling');
  const bundlePath = /<script src="([^"]+)"/.exec(await waitForPage())?.[1] ?? '/';
  await (await fetch(new URL(bundlePath, APP_URL))).arrayBuffer();
}

/**
 * Resolves after the first build, and rebuilds after each edit. The real server serves the output,
 * so development has production's origin, cookie and Content Security Policy.
 */
export async function startBackOfficeBundler(): Promise<void> {
  rmSync(BACK_OFFICE_DIRECTORY, { recursive: true, force: true });
  const inputArguments = ['backoffice', '--config', '../backoffice/vite.config.ts'];
  const outputArguments = ['--outDir', BACK_OFFICE_DIRECTORY, '--sourcemap', '--logLevel', 'error'];
  const subprocess = execa('vite', ['build', ...inputArguments, ...outputArguments, '--watch'], {
    cwd: DEV_DIRECTORY,
    preferLocal: true,
    stdio: ['ignore', 'ignore', 'inherit'],
  });
  exitOnFailure('Vite', subprocess);
  const indexPath = path.join(BACK_OFFICE_DIRECTORY, 'index.html');
  while (!existsSync(indexPath)) await delay(POLL_INTERVAL_MS);
}

export function startPhoneBundler(): void {
  const subprocess = execa('expo', ['start', '--dev-client', '--port', String(APP_PORT)], {
    cwd: path.join(DEV_DIRECTORY, 'phone'),
    preferLocal: true,
    env: EXPO_ENVIRONMENT,
    stdio: 'inherit',
  });
  // The Expo CLI reads Ctrl-C from the terminal itself, and exits with 0.
  exitOnFailure(
    'Metro',
    subprocess.then(() => process.exit()),
  );
}
