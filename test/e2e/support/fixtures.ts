import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';
import { publishTestGuide, TEST_GUIDE, type TestGuideData } from '../../support/test-guide';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createTestUser } from '../../support/test-users';
import { launchPhoneBrowser, serveWebApp } from '../../support/web-app';
import { signIn, waitForFirstSync } from './actions';
import { collectConsoleErrors } from './console-errors';

interface Fixtures {
  /** Published before the test starts. */
  guideData: TestGuideData;
  /** The real server, on a database of this test's own. */
  server: TestServer;
  /** Opens the app in a browser. The same `name` reopens that phone's storage. */
  openPhone: (name: string, options?: Parameters<typeof launchPhoneBrowser>[1]) => Promise<Page>;
  /** An approved user who is signed in on `page`, after a complete first sync. */
  dealer: Awaited<ReturnType<typeof createTestUser>>;
}

export const test = base.extend<Fixtures>({
  guideData: [TEST_GUIDE, { option: true }],

  server: async ({ guideData }, use) => {
    const server = await startTestServer();
    await publishTestGuide(server.context, guideData);
    await use(server);
    await server.stop();
  },

  openPhone: async ({ server }, use) => {
    const webApp = await serveWebApp(server.url);
    const profilesDirectory = await mkdtemp(path.join(tmpdir(), 'laneworth-phones-'));
    const contexts: BrowserContext[] = [];
    const consoleErrors: string[] = [];

    await use(async (name, options) => {
      const context = await launchPhoneBrowser(path.join(profilesDirectory, name), {
        baseURL: webApp.url,
        ...options,
      });
      contexts.push(context);
      collectConsoleErrors(context, consoleErrors);
      const [page] = context.pages();
      await page.goto('/');
      return page;
    });

    await Promise.all(contexts.map((context) => context.close()));
    await webApp.stop();
    await rm(profilesDirectory, { recursive: true, force: true, maxRetries: 3 });
    expect(consoleErrors, 'console errors').toEqual([]);
  },

  page: async ({ openPhone }, use) => {
    await use(await openPhone('first'));
  },

  dealer: async ({ page, server }, use) => {
    const dealer = await createTestUser(server.context);
    await signIn(page, server, dealer.email);
    await waitForFirstSync(page);
    await use(dealer);
  },
});

/** Starts every test on Home, signed in as `dealer`. */
export const signedInTest = test.extend<{ signedInDealer: Fixtures['dealer'] }>({
  signedInDealer: [({ dealer }, use) => use(dealer), { auto: true }],
});

export { expect };
