import type { Page } from '@playwright/test';
import { ACCORD, ACCORD_VIN, F150_VIN } from '../support/test-guide';
import {
  expectAccessible,
  getButton,
  getHeading,
  getHeroFigure,
  getScreen,
} from './support/actions';
import { expect, signedInTest as test } from './support/fixtures';

/** A 2015 F-150 with an engine code that the test guide has no pattern for. */
const UNMATCHED_VIN = '1FTEW1EG3FFA00001';

function getSearchField(page: Page) {
  return page.getByLabel('Search by VIN or vehicle');
}

async function lookUpVin(page: Page, vin: string) {
  await getSearchField(page).fill(vin);
  await getSearchField(page).press('Enter');
}

test('Acceptance 3: a wrong check digit warns, and lookup remains possible', async ({ page }) => {
  await getSearchField(page).fill('1HGCV1F10JA000001');
  await expect(page.getByRole('alert')).toContainText('The check digit does not match');
  await expectAccessible(page);
  await getButton(page, 'Look up anyway').click();
  await expect(getHeroFigure(page)).toHaveText('$10,000');
});

test('corrects I and O in a pasted VIN with one tap', async ({ page }) => {
  await getSearchField(page).fill('VIN: ihg-cv1f19 ja OOOOO1');
  await expect(getScreen(page)).toContainText('17 of 17 characters');
  await getButton(page, 'Change I to 1, O and Q to 0').click();
  await expect(getSearchField(page)).toHaveValue(ACCORD_VIN);
});

test('searches for a vehicle name that ends like a VIN', async ({ page }) => {
  await getSearchField(page).fill('ford xlt f150 2015');
  await expect(page.getByTestId('search-result').first()).toContainText('2015 Ford F-150');
});

test('shows what differs between several styles, with their values', async ({ page }) => {
  await lookUpVin(page, F150_VIN);
  await expect(page.getByTestId('style-row')).toHaveText(['XL$15,000', 'XLT$18,000']);
  await expectAccessible(page);
  await getButton(page, 'XLT, $18,000').click();
  await expect(getScreen(page)).toContainText(`XLT SuperCrew 4WD 5.0L V8VIN ${F150_VIN}`);
});

test('pre-fills the drilldown from a decoded VIN, and Back returns Home', async ({ page }) => {
  await lookUpVin(page, UNMATCHED_VIN);
  await getButton(page, /^XLT SuperCrew/).click({ timeout: 30_000 });
  await expect(getHeroFigure(page)).toBeVisible();
  await expect(getScreen(page)).toContainText(`VIN ${UNMATCHED_VIN}`);
  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await expect(getButton(page, 'Look up VIN')).toBeVisible();
});

test('says "Not covered" for a heavy truck', async ({ page }) => {
  await lookUpVin(page, '1FUJGLDR29LAA0417');
  await expect(getHeading(page, 'Not covered')).toBeVisible({ timeout: 30_000 });
  await expectAccessible(page);
});

test('offers the drilldown for an unmatched VIN while offline', async ({ page }) => {
  await page.context().setOffline(true);
  await lookUpVin(page, UNMATCHED_VIN);
  await expect(getHeading(page, 'Needs connection')).toBeVisible();
  await getButton(page, 'Browse by Year/Make/Model').click();
  await expect(getHeading(page, 'Choose a year')).toBeVisible();
  await expect(getScreen(page)).toContainText(`VIN ${UNMATCHED_VIN}`);
});

test("History Report asks for a missing VIN, then opens the provider's address", async ({
  page,
}) => {
  const openedUrls: string[] = [];
  // Replaces window.open, so that the address is recorded and never loaded.
  await page.exposeFunction('open', (url: string) => openedUrls.push(url));
  await page.goto(`/values?style=${ACCORD.id}`);
  await getButton(page, 'History Report').click();
  await page.getByLabel('VIN', { exact: true }).fill(ACCORD_VIN);
  await getButton(page, 'Continue').click();
  await getButton(page, /^AutoCheck/).click();
  await expect
    .poll(() => openedUrls)
    .toEqual([`https://www.autocheck.com/vehiclehistory/?vin=${ACCORD_VIN}`]);
  await expectAccessible(page);
});

test("History Report warns of another vehicle's VIN", async ({ page }) => {
  await page.goto(`/history-report?style=${ACCORD.id}&vin=${F150_VIN}`);
  await expect(page.getByRole('alert')).toContainText('another vehicle: 2015 Ford F-150');
});

test('History Report shows "Needs connection" while offline', async ({ page }) => {
  await page.context().setOffline(true);
  await lookUpVin(page, ACCORD_VIN);
  await getButton(page, 'History Report').click();
  await expect(getHeading(page, 'Needs connection')).toBeVisible();
});
