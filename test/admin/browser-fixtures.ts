import { findChromium } from '@laneworth/dev/chromium';
import { chromium, expect, type Page } from '@playwright/test';
import { getButton, getHeading } from '../e2e/support/actions';
import { collectConsoleErrors } from '../e2e/support/console-errors';
import { test as base } from '../e2e/support/fixtures';
import type { TestServer } from '../support/test-server';
import { addTestAdmin } from './test-admin';

export const ADMIN_EMAIL = 'pat@operator.test';

const DESK_VIEWPORT = { width: 1366, height: 900 };

export async function signInAsAdmin(page: Page, { mailbox }: TestServer) {
  await page.getByLabel('Work email').fill(ADMIN_EMAIL);
  await getButton(page, 'Email me a code').click();
  await page.getByLabel('6-digit code').waitFor();
  await page.getByLabel('6-digit code').fill(mailbox.findLatestCode(ADMIN_EMAIL));
  await getButton(page, 'Sign in').click();
  await getButton(page, 'Sign out').waitFor();
}

export async function openSection(page: Page, name: string) {
  await page.getByRole('navigation', { name: 'Sections' }).getByRole('link', { name }).click();
  await getHeading(page, name).waitFor();
}

export function uploadCsv(page: Page, name: string, csv: string | Buffer) {
  const file = { name, mimeType: 'text/csv', buffer: Buffer.from(csv) };
  return page.getByLabel('Choose a file').setInputFiles(file);
}

/** `backOffice` is a desk browser in which an administrator is signed in. */
export const test = base.extend<{ backOffice: Page }>({
  backOffice: async ({ server }, use) => {
    const browser = await chromium.launch({ executablePath: findChromium() });
    const context = await browser.newContext({ baseURL: server.url, viewport: DESK_VIEWPORT });
    const consoleErrors: string[] = [];
    collectConsoleErrors(context, consoleErrors);

    await addTestAdmin(server, ADMIN_EMAIL);
    const page = await context.newPage();
    await page.goto('/admin');
    await signInAsAdmin(page, server);
    await use(page);

    await browser.close();
    expect(consoleErrors).toEqual([]);
  },
});
