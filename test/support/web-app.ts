import path from 'node:path';
import { findChromium } from '@laneworth/dev/chromium';
import { EXPO_ENVIRONMENT } from '@laneworth/dev/launcher/subprocesses';
import { chromium } from '@playwright/test';
import { execa } from 'execa';
import getPort from 'get-port';
import { preview } from 'vite';

const ROOT_DIRECTORY = path.join(import.meta.dirname, '../..');

/** Concurrent runs in one checkout each need an `APP_BUILD_NAME` of their own. */
const OUTPUT_DIRECTORY = path.join(
  ROOT_DIRECTORY,
  'dev/.cache',
  process.env.APP_BUILD_NAME ?? 'web-app',
);

export const PHONE_VIEWPORT = { width: 390, height: 844 };

/** Makes an optimized export of the browser entry. `APP_BUILD_SKIP=1` reuses the last one. */
export async function buildWebApp() {
  if (process.env.APP_BUILD_SKIP) return;
  await execa('expo', ['export', '--platform', 'web', '--output-dir', OUTPUT_DIRECTORY], {
    cwd: path.join(ROOT_DIRECTORY, 'dev'),
    preferLocal: true,
    env: EXPO_ENVIRONMENT,
  });
}

/** Serves the export on a loopback port, with the server at `apiUrl` under /api. */
export async function serveWebApp(apiUrl: string) {
  const port = await getPort({ host: '127.0.0.1' });
  const server = await preview({
    configFile: false,
    logLevel: 'silent',
    build: { outDir: OUTPUT_DIRECTORY },
    preview: {
      host: '127.0.0.1',
      port,
      strictPort: true,
      proxy: { '/api/': { target: apiUrl, rewrite: (url) => url.slice('/api'.length) } },
    },
  });
  return { url: `http://127.0.0.1:${port}`, stop: () => server.close() };
}

/** Opens a phone-sized browser whose storage stays in `profileDirectory`, as an installed app's does. */
export function launchPhoneBrowser(
  profileDirectory: string,
  options: Parameters<typeof chromium.launchPersistentContext>[1],
) {
  return chromium.launchPersistentContext(profileDirectory, {
    executablePath: findChromium(),
    viewport: PHONE_VIEWPORT,
    ...options,
    // Headless Chromium emulates a GPU on the CPU, which is slower than drawing without one.
    args: ['--disable-gpu', ...(options?.args ?? [])],
  });
}
