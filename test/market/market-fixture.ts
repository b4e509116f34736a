import type { AuctionSale } from '@laneworth/core/auctions';
import type { GuideEntry } from '@laneworth/core/valuation';
import {
  ACCORD,
  createFigures,
  F150_XL,
  F150_XLT,
  getPastDate,
  TEST_GUIDE,
} from '../support/test-guide';

export const DALLAS = { auctionId: 'dallas', auctionName: 'Dallas Test Auction' };
export const OMAHA = { auctionId: 'omaha', auctionName: 'Omaha Test Auction' };

export function createSale(
  id: string,
  daysAgo: number,
  fields: Partial<AuctionSale> = {},
): AuctionSale {
  return {
    id,
    ...DALLAS,
    saleDate: getPastDate(daysAgo),
    styleId: ACCORD.id,
    vin: null,
    mileage: 60_000,
    conditionGrade: 3.5,
    price: 10_000,
    ...fields,
  };
}

/** Newest first. */
export const TEST_SALES = [
  createSale('accord-3', 1, { mileage: 70_000, price: 9400 }),
  createSale('accord-2', 1, { ...OMAHA, mileage: 50_000, price: 10_500 }),
  createSale('xlt-1', 3, { ...OMAHA, styleId: F150_XLT.id, mileage: 135_000, price: 18_500 }),
  createSale('accord-1', 20, { price: 11_000, conditionGrade: 4 }),
  createSale('xl-1', 40, { styleId: F150_XL.id, mileage: 135_000, price: 15_100 }),
  createSale('accord-0', 200, { price: 12_000 }),
];

export const TEST_MARKET = { ...TEST_GUIDE, auctionSales: TEST_SALES };

/** $10,000 at 60,000 miles, less 10 cents for each mile above and plus 8 cents for each below. */
export function createEntry(fields: Partial<GuideEntry> = {}): GuideEntry {
  return {
    style: ACCORD,
    isRetired: false,
    valueDate: getPastDate(1),
    figures: createFigures(10_000),
    mileageRule: { centsPerMileBelow: 8, centsPerMileAbove: 10, capPercent: 25 },
    options: [],
    regionPercents: {},
    ...fields,
  };
}
