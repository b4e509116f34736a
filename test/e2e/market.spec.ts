import { formatCalendarDate } from '@laneworth/core/calendar';
import type { Page } from '@playwright/test';
import { createSale, TEST_MARKET, TEST_SALES } from '../market/market-fixture';
import { ACCORD, ACCORD_VIN, F150_XL, getPastDate, publishTestGuide } from '../support/test-guide';
import {
  blockApi,
  expectAccessible,
  getButton,
  getHeading,
  getHeroFigure,
  getScreen,
  pickChoice,
  selectTab,
} from './support/actions';
import { expect, signedInTest as test } from './support/fixtures';

test.use({ guideData: TEST_MARKET });

function getSaleRows(page: Page) {
  return getScreen(page).getByTestId('sale-row');
}

async function openAccordValues(page: Page) {
  await page.getByLabel('Search by VIN or vehicle').fill(ACCORD_VIN);
  await getButton(page, 'Look up VIN').click();
}

async function scrollUntilVisible(page: Page, text: string) {
  await expect(async () => {
    await page.getByTestId('sale-list').hover();
    await page.mouse.wheel(0, 5000);
    await expect(getScreen(page).getByText(text)).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

test('Acceptance 8: offline, a VIN shows values and Market Report needs a connection', async ({
  page,
}) => {
  await page.context().setOffline(true);
  await openAccordValues(page);
  await expect(getHeroFigure(page)).toHaveText('$10,000');
  await getButton(page, 'Auction sales').click();
  await expect(getHeading(page, 'Needs connection')).toBeVisible();

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await selectTab(page, 'Market');
  await expect(getHeading(page, 'Needs connection')).toBeVisible();
  await page.context().setOffline(false);
  await expect(getSaleRows(page)).toHaveCount(TEST_SALES.length);
});

test('shows "Needs connection" with a retry when the API is unreachable', async ({ page }) => {
  await blockApi(page);
  await selectTab(page, 'Market');
  await expect(getHeading(page, 'Needs connection')).toBeVisible();
  await page.unrouteAll();
  await getButton(page, 'Try again').click();
  await expect(getSaleRows(page)).toHaveCount(TEST_SALES.length);
});

test('filters by make and auction, and shows every column', async ({ page }) => {
  await selectTab(page, 'Market');
  await pickChoice(page, 'Make', 'Honda');
  await pickChoice(page, 'Auction', 'Omaha Test Auction');
  await expect(getSaleRows(page)).toHaveText(
    [
      `2018 Honda Accord $10,500 LX 4D Sedan FWD 1.5L I4 Turbo 50,000 mi · Grade 3.5 ${formatCalendarDate(getPastDate(1))} · Omaha Test Auction`,
    ],
    { useInnerText: true },
  );
  await expectAccessible(page);
});

test('filters by a date from the calendar', async ({ page, server }) => {
  await publishTestGuide(server.context, {
    auctionSales: [createSale('today', 0, { price: 7777 })],
  });
  const today = formatCalendarDate(getPastDate(0));
  await selectTab(page, 'Market');
  await getButton(page, 'Dates, All dates').click();
  await page.getByRole('checkbox', { name: today }).click();
  await expectAccessible(page);
  await getButton(page, `Show ${today}`).click();
  await expect(getSaleRows(page)).toHaveText([/\$7,777/]);
});

test("opens a sale's vehicle at its mileage", async ({ page }) => {
  await selectTab(page, 'Market');
  await getSaleRows(page).filter({ hasText: '70,000 mi' }).click();
  await expect(getHeroFigure(page)).toHaveText('$9,000');
});

test("summarizes a vehicle's sales at its mileage, against the guide", async ({ page }) => {
  await openAccordValues(page);
  await page.getByLabel('Mileage', { exact: true }).fill('70000');
  await getButton(page, 'Auction sales').click();
  const summary = page.getByTestId('sale-summary');
  await expect(summary).toContainText(
    '$9,400 Adjusted to 70,000 mi 3 Sales $8,700 Low $10,000 High',
    { useInnerText: true },
  );
  await expect(summary).toContainText('+$400 (+4.4%)');
  await expect(
    page.getByRole('img', { name: 'Plot of price against mileage for 3 sales' }),
  ).toBeVisible();
  await expectAccessible(page);
});

test("warns of few sales and widens to the model's other styles", async ({ page }) => {
  await page.goto(`/auction-sales?style=${F150_XL.id}&mileage=135000`);
  await expect(page.getByRole('alert')).toContainText('Only 1 sale');
  await getButton(page, 'Include the model’s other styles').click();
  // The XLT sold for $18,500 and is worth $3,000 more than the XL, which sold for $15,100.
  await expect(page.getByTestId('median-price')).toHaveText('$15,300');
});

test.describe('with more than one page of sales', () => {
  const auctionSales = Array.from({ length: 70 }, (_, index) =>
    createSale(`sale-${index}`, index, { price: 9000 + index }),
  );
  test.use({ guideData: { ...TEST_MARKET, auctionSales } });

  test('summarizes the sales that are not loaded yet', async ({ page }) => {
    await page.goto(`/auction-sales?style=${ACCORD.id}`);
    await expect(page.getByTestId('sale-summary')).toContainText(
      '70 Sales $9,000 Low $9,069 High',
      { useInnerText: true },
    );
  });

  test('keeps the list when a page fails, and continues on retry', async ({ page }) => {
    await page.route(/cursor=/, (route) => route.abort());
    await selectTab(page, 'Market');
    await scrollUntilVisible(page, 'Laneworth could not be reached');
    await expect(getScreen(page)).toContainText('$9,049');
    await page.unrouteAll();
    await getButton(page, 'Try again').click();
    await scrollUntilVisible(page, '$9,069');
  });
});
