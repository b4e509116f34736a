import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { findChromium } from '../chromium';
import { APP_URL } from '../launcher/subprocesses';

// Remakes the README's pictures from a running `npm run dev` whose sample market is complete.

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../../docs/screenshots');
const FIRST_SYNC_TIMEOUT_MS = 180_000;
const RENDER_DELAY_MS = 1500;

async function pressButton(page: Page, name: string | RegExp): Promise<void> {
  await page.getByRole('button', { name, exact: true }).first().click();
}

async function saveScreenshot(page: Page, name: string): Promise<void> {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, `${name}.png`) });
}

async function enterMileage(page: Page, mileage: string): Promise<void> {
  const field = page.getByRole('textbox', { name: 'Mileage' });
  await field.fill(mileage);
  await field.blur();
}

async function addRecentLookup(page: Page, query: string, mileage: string): Promise<void> {
  await page.getByLabel('Search by VIN or vehicle').fill(query);
  await page.getByTestId('style-row').first().click();
  await enterMileage(page, mileage);
  await pressButton(page, 'Back');
  await pressButton(page, 'Clear text');
}

async function captureScreens(page: Page): Promise<void> {
  await page.goto(APP_URL);
  await pressButton(page, 'Approved');
  await page.getByText(/^Synced /).waitFor({ timeout: FIRST_SYNC_TIMEOUT_MS });
  await addRecentLookup(page, '1994 miata', '88000');
  await addRecentLookup(page, '21 rav4 xle awd', '54200');
  await addRecentLookup(page, '18 accord exl', '91500');
  await saveScreenshot(page, 'home');

  for (const name of ['Browse by Year/Make/Model', '2015', 'Ford']) await pressButton(page, name);
  await saveScreenshot(page, 'models');
  await pressButton(page, /^F-150,/);
  await pressButton(page, /^XLT SuperCrew, 4WD 5.0L/);
  await enterMileage(page, '98000');
  await saveScreenshot(page, 'values');

  await page.emulateMedia({ colorScheme: 'dark' });
  await pressButton(page, 'Trend');
  await saveScreenshot(page, 'trend');
  await pressButton(page, 'Back');
  await pressButton(page, 'Auction sales');
  await saveScreenshot(page, 'auction-sales');
}

const profileDirectory = await mkdtemp(path.join(tmpdir(), 'laneworth-screenshots-'));
const browser = await chromium.launchPersistentContext(profileDirectory, {
  executablePath: findChromium(),
  viewport: { width: 390, height: 844 },
});
try {
  await captureScreens(await browser.newPage());
} finally {
  await browser.close();
  await rm(profileDirectory, { recursive: true, force: true });
}
