import { loadStyles } from '@laneworth/catalog';
import { addCalendarDays } from '@laneworth/core/calendar';
import { getElement, groupBy } from '@laneworth/core/collections';
import { STATE_CODES } from '@laneworth/core/regions';
import {
  calculateMileageAdjustment,
  type Condition,
  getExpectedMileage,
  getFigureIndex,
  listConditions,
  type Market,
  MARKETS,
} from '@laneworth/core/valuation';
import {
  formatConfiguration,
  formatModelName,
  formatVehicleName,
  VEHICLE_CLASSES,
  type VehicleStyle,
} from '@laneworth/core/vehicles';
import { describe, expect, it } from 'vitest';
import { createSampleMarket } from '.';
import { loadVolumes } from './auctions/sales-volume';
import { getMedian } from './lib/math';
import { loadPriceBook } from './pricing/price-book';

// Every test that needs the whole catalog is in this file, so that it loads once.
const styles = loadStyles();
const market = createSampleMarket(styles);
const priceBook = loadPriceBook();
const indexesByName = new Map(styles.map((style, index) => [formatVehicleName(style), index]));
const stylesById = new Map(styles.map((style) => [style.id, style]));

const DATE = '2027-01-08';
const CAMRY = '2022 Toyota Camry SE 4D Sedan FWD 2.5L I4';
const CHEVETTE = '1984 Chevrolet Chevette 2D Hatchback RWD 1.6L I4';
const F_150 = '2015 Ford F-150 XLT SuperCrew 4WD 5.0L V8';
const CLASSIC_911 = '1987 Porsche 911 Carrera 2D Coupe RWD 3.2L H6';

function getStyleIndex(name: string) {
  const index = indexesByName.get(name);
  if (index === undefined) throw new Error(`The catalog has no style named "${name}"`);
  return index;
}

function getAmount(index: number, marketName: Market, condition: Condition, date = DATE) {
  return market.getFigures(index, date)[getFigureIndex({ market: marketName, condition })] ?? NaN;
}

function getRetail(name: string, date = DATE) {
  return getAmount(getStyleIndex(name), 'retail', 'avg', date);
}

function listDates(firstDate: string, dayCount: number) {
  return Array.from({ length: dayCount }, (_, offset) => addCalendarDays(firstDate, offset));
}

function isStrictlyDescending(amounts: number[]) {
  return amounts.every((amount, index) => index === 0 || amount < getElement(amounts, index - 1));
}

function expectEveryStyle(isValid: (index: number, style: VehicleStyle) => boolean) {
  const invalidStyles = styles.filter((style, index) => !isValid(index, style));
  expect(invalidStyles.slice(0, 10).map(formatVehicleName)).toEqual([]);
}

function expectDescendingFigures(figureIndexGroups: number[][], date: string) {
  expectEveryStyle((index) => {
    const figures = market.getFigures(index, date);
    return figureIndexGroups.every((group) =>
      isStrictlyDescending(group.map((figureIndex) => figures[figureIndex] ?? NaN)),
    );
  });
}

function hasCollectibleRule({ make, model, year }: VehicleStyle) {
  const rules = priceBook.get(make)?.[model]?.collectible ?? [];
  return rules.some(({ years }) => year >= years.first && year <= years.last);
}

describe.each(['2026-03-20', DATE, '2041-07-04'])('figures on %s', (date) => {
  it('are 11 positive multiples of $25', () => {
    expectEveryStyle((index) => {
      const figures = market.getFigures(index, date);
      return (
        figures.length === 11 &&
        figures.every((amount) => amount !== null && amount > 0 && amount % 25 === 0)
      );
    });
  });

  it('fall with each worse condition', () => {
    const indexesByMarket = MARKETS.map((name) =>
      listConditions(name).map((condition) => getFigureIndex({ market: name, condition })),
    );
    expectDescendingFigures(indexesByMarket, date);
  });

  it('fall from retail to wholesale to trade-in', () => {
    const indexesByCondition = listConditions('retail').map((condition) =>
      MARKETS.map((name) => getFigureIndex({ market: name, condition })).filter(
        (index) => index >= 0,
      ),
    );
    expectDescendingFigures(indexesByCondition, date);
  });

  it('never rank a model year above the next one, unless it is collectible', () => {
    expectEveryStyle((index, style) => {
      const nextIndex = indexesByName.get(formatVehicleName({ ...style, year: style.year + 1 }));
      if (nextIndex === undefined || hasCollectibleRule(style)) return true;
      // Equal names can split differently into model and series, as "Tiguan Limited" does.
      if (getElement(styles, nextIndex).model !== style.model) return true;
      return (
        getAmount(index, 'wholesale', 'avg', date) <= getAmount(nextIndex, 'wholesale', 'avg', date)
      );
    });
  });
});

describe('known vehicles in January 2027', () => {
  it.each([
    ['2024 Toyota Corolla LE 4D Sedan FWD 2.0L I4', 17_000, 21_500],
    ['2015 Toyota Corolla LE 4D Sedan FWD 1.8L I4', 8500, 12_500],
    ['2005 Toyota Corolla LE 4D Sedan FWD 1.8L I4', 3500, 6000],
    [CAMRY, 19_000, 25_000],
    ['2018 Honda Accord EX-L 4D Sedan FWD 1.5L I4 Turbo', 16_000, 21_500],
    ['2023 Honda Civic Type R 4D Hatchback FWD 2.0L I4 Turbo', 35_000, 44_000],
    ['2019 Nissan Altima 2.5 S 4D Sedan FWD 2.5L I4', 10_500, 15_000],
    ['2014 Ford Focus SE 4D Sedan FWD 2.0L I4', 4500, 7500],
    ['1998 Ford Taurus LX 4D Sedan FWD 3.0L V6', 1500, 3500],
    [CHEVETTE, 1500, 4000],
    ['2021 Toyota RAV4 XLE 4D SUV AWD 2.5L I4', 20_000, 27_000],
    ['2018 Chevrolet Equinox LT 4D SUV FWD 1.5L I4 Turbo', 10_000, 14_500],
    ['2021 Chevrolet Tahoe LT 4D SUV 4WD 5.3L V8', 37_000, 48_000],
    ['2018 Toyota 4Runner SR5 4D SUV 4WD 4.0L V6', 24_000, 32_000],
    ['2020 Jeep Wrangler Unlimited Sahara 4D SUV 4WD 3.6L V6', 24_000, 33_000],
    ['2019 Honda Odyssey EX-L Minivan FWD 3.5L V6', 19_000, 26_000],
    ['2020 Ford Transit 250 Cargo Van Low Roof RWD 3.5L V6', 18_000, 27_000],
    [F_150, 16_000, 23_000],
    ['2020 Chevrolet Silverado 1500 LT Crew Cab 4WD 5.3L V8', 26_000, 35_000],
    ['2020 Toyota Tacoma TRD Off-Road Double Cab 4WD 3.5L V6', 28_000, 36_000],
    ['2008 Toyota Tacoma Double Cab 4WD 4.0L V6', 11_000, 17_000],
    ['2020 Ram 2500 Laramie Crew Cab 4WD 6.7L I6 Turbo Diesel', 42_000, 54_000],
    ['2021 BMW 3 Series 330i 4D Sedan RWD 2.0L I4 Turbo', 20_000, 27_000],
    ['2008 Mercedes-Benz S-Class S550 4D Sedan RWD 5.5L V8', 7000, 12_000],
    ['2020 Lexus RX RX 350 4D SUV FWD 3.5L V6', 27_000, 36_000],
    ['2022 Cadillac Escalade Premium Luxury 4D SUV 2WD 6.2L V8', 55_000, 72_000],
    ['2021 Tesla Model 3 Long Range 4D Sedan AWD Electric', 17_000, 26_000],
    ['2015 Nissan Leaf S 4D Hatchback FWD Electric', 3500, 6500],
    ['2022 Chevrolet Corvette Stingray 1LT 2D Coupe RWD 6.2L V8', 52_000, 64_000],
    ['2020 Porsche 911 Carrera S 2D Coupe RWD 3.0L H6 Turbo', 85_000, 125_000],
    [CLASSIC_911, 50_000, 80_000],
    ['1987 Buick Regal Grand National 2D Coupe RWD 3.8L V6 Turbo', 35_000, 60_000],
    ['2018 Lamborghini Huracan LP580-2 2D Coupe RWD 5.2L V10', 150_000, 220_000],
  ])('prices a %s from $%i to $%i', (name, minimum, maximum) => {
    expect(getRetail(name)).toBeGreaterThanOrEqual(minimum);
    expect(getRetail(name)).toBeLessThanOrEqual(maximum);
  });

  it('values an old diesel heavy-duty pickup far above the gasoline one', () => {
    const pickup = '2006 Dodge Ram 2500 SLT Quad Cab 4WD';
    expect(getRetail(`${pickup} 5.9L I6 Turbo Diesel`)).toBeGreaterThan(
      getRetail(`${pickup} 5.7L V8`) * 1.5,
    );
  });

  it('never values an ordinary series below a lower one of the same configuration', () => {
    const ordinaryStyles = styles.filter(
      (style) =>
        !hasCollectibleRule(style) &&
        !priceBook.get(style.make)?.[style.model]?.premium[style.series],
    );
    const groups = groupBy(
      ordinaryStyles,
      (style) => `${formatModelName(style)} ${formatConfiguration(style)}`,
    );
    const misorderedGroups = [...groups].filter(([, group]) => {
      const amounts = group
        .sort((left, right) => left.seriesRank - right.seriesRank)
        .map((style) => getRetail(formatVehicleName(style)));
      return amounts.some((amount, index) => amount < (amounts[index - 1] ?? 0));
    });
    expect(misorderedGroups.map(([name]) => name)).toEqual([]);
  });
});

describe('seasons', () => {
  it.each([
    ['2005 Honda S2000 2D Convertible RWD 2.2L I4', '2027-05-30', '2026-11-30'],
    ['2000 Jeep Wrangler SE 2D SUV 4WD 2.5L I4', '2026-11-15', '2026-05-15'],
    ['2003 Buick LeSabre Custom 4D Sedan FWD 3.8L V6', '2027-04-05', '2027-01-05'],
  ])('value a %s higher on %s than on %s', (name, peakDate, earlierDate) => {
    expect(getRetail(name, peakDate)).toBeGreaterThan(getRetail(name, earlierDate));
  });
});

describe('repricing', () => {
  it.each([
    [CAMRY, 8],
    [CHEVETTE, 2],
  ])('lists a %s %i times in eight weeks', (name, expectedCount) => {
    const repricingDates = listDates(DATE, 56).filter((date) =>
      market.listRepricedStyleIndexes(date).includes(getStyleIndex(name)),
    );
    expect(repricingDates).toHaveLength(expectedCount);
  });

  it.each(['2027-01-01', DATE])('holds the figures of styles that are not listed on %s', (date) => {
    const repricedIndexes = new Set(market.listRepricedStyleIndexes(date));
    const previousDate = addCalendarDays(date, -1);
    expectEveryStyle(
      (index) =>
        repricedIndexes.has(index) ||
        market.getFigures(index, date).join() === market.getFigures(index, previousDate).join(),
    );
  });

  it('moves no figure by more than 10%, even as the tax-refund season starts', () => {
    let maxChange = 0;
    for (const date of listDates('2026-02-15', 28)) {
      const previousDate = addCalendarDays(date, -1);
      for (const index of market.listRepricedStyleIndexes(date)) {
        const previousFigures = market.getFigures(index, previousDate);
        market.getFigures(index, date).forEach((amount, figureIndex) => {
          maxChange = Math.max(
            maxChange,
            Math.abs(Number(amount) / Number(previousFigures[figureIndex]) - 1),
          );
        });
      }
    }
    expect(maxChange).toBeLessThanOrEqual(0.1);
  });

  it('gives the same figures without the other nameplates', () => {
    const camryStyles = styles.filter(({ model }) => model === 'Camry');
    const camryIndex = camryStyles.findIndex((style) => formatVehicleName(style) === CAMRY);
    expect(createSampleMarket(camryStyles).getFigures(camryIndex, DATE)).toEqual(
      market.getFigures(getStyleIndex(CAMRY), DATE),
    );
  });
});

describe('mileage rules', () => {
  it('have positive whole cents', () => {
    expectEveryStyle((index) => {
      const { centsPerMileBelow, centsPerMileAbove } = market.getMileageRule(index);
      return [centsPerMileBelow, centsPerMileAbove].every(
        (cents) => Number.isInteger(cents) && cents > 0,
      );
    });
  });

  it('add at most a fifth to a low-mileage collectible', () => {
    const rule = market.getMileageRule(getStyleIndex(CLASSIC_911));
    const retail = getRetail(CLASSIC_911);
    expect(calculateMileageAdjustment(retail, -165_000, rule).amount).toBeLessThanOrEqual(
      retail / 5,
    );
  });
});

describe('options', () => {
  const optionLists = styles.map((_, index) => market.listOptions(index));

  function findOption(index: number, code: string) {
    return getElement(optionLists, index).find((option) => option.code === code);
  }

  it('number from 3 to 9', () => {
    expectEveryStyle((index) => {
      const { length } = getElement(optionLists, index);
      return length >= 3 && length <= 9;
    });
  });

  it('include no navigation before 2000', () => {
    expectEveryStyle((index, { year }) => year >= 2000 || !findOption(index, 'NAV'));
  });

  it('include a tow package on every truck', () => {
    expectEveryStyle(
      (index, style) => style.class !== 'truck' || findOption(index, 'TOW') !== undefined,
    );
  });

  it('mark leather as standard on an upper series', () => {
    const index = getStyleIndex(F_150.replace('XLT', 'Platinum'));
    expect(findOption(index, 'LEATHER')?.includedStandard).toBe(true);
  });

  it('mark power windows as standard on an expensive sports car', () => {
    expect(findOption(getStyleIndex(CLASSIC_911), 'POWER')?.includedStandard).toBe(true);
  });

  it('deduct for an economy car without an automatic transmission', () => {
    expect(findOption(getStyleIndex(CHEVETTE), 'NOAT')?.amount).toBeLessThan(0);
  });

  it('form few distinct lists', () => {
    expect(new Set(optionLists.map((options) => JSON.stringify(options))).size).toBeLessThan(2000);
  });
});

describe('region adjustments', () => {
  it('cover each state and class once', () => {
    const keys = market.regionAdjustments.map(
      (adjustment) => `${adjustment.state} ${adjustment.class}`,
    );
    const expectedKeys = STATE_CODES.flatMap((state) =>
      VEHICLE_CLASSES.map((vehicleClass) => `${state} ${vehicleClass}`),
    );
    expect(keys.sort()).toEqual(expectedKeys.sort());
  });

  it('range from -4% to +3%', () => {
    expect(market.regionAdjustments.filter(({ percent }) => percent < -4 || percent > 3)).toEqual(
      [],
    );
  });
});

describe('auction sales', () => {
  const sales = listDates(DATE, 7).flatMap((date) => market.listAuctionSales(date, 3000));
  const soldStyles = sales.flatMap(({ styleId }) => stylesById.get(styleId) ?? []);

  function getShare(isMatch: (style: VehicleStyle) => boolean) {
    return soldStyles.filter(isMatch).length / sales.length;
  }

  function listDeviationsFromGuide() {
    return sales.map(({ price, mileage, saleDate }, saleIndex) => {
      const style = getElement(soldStyles, saleIndex);
      const index = getStyleIndex(formatVehicleName(style));
      const base = getAmount(index, 'wholesale', 'avg', saleDate);
      const excessMiles = mileage - getExpectedMileage(style, saleDate);
      const { amount } = calculateMileageAdjustment(
        base,
        excessMiles,
        market.getMileageRule(index),
      );
      return price / (base + amount) - 1;
    });
  }

  it('are the same on every call', () => {
    expect(market.listAuctionSales(DATE, 3000)).toEqual(sales.slice(0, 3000));
  });

  it('have unique ids', () => {
    expect(new Set(sales.map(({ id }) => id)).size).toBe(21_000);
  });

  it('come from more than 160 auctions', () => {
    expect(new Set(sales.map(({ auctionId }) => auctionId)).size).toBeGreaterThan(160);
  });

  it('name every auction as a sample', () => {
    expect(sales.filter(({ auctionName }) => !auctionName.endsWith(' Sample Auction'))).toEqual([]);
  });

  it('take place on one weekday at each auction', () => {
    const salesByAuction = [...groupBy(sales, ({ auctionId }) => auctionId).values()];
    const dateCounts = salesByAuction.map(
      (group) => new Set(group.map(({ saleDate }) => saleDate)).size,
    );
    expect(Math.max(...dateCounts)).toBe(1);
  });

  it.each([
    ['conditionGrade', 1, 5],
    ['mileage', 1, 999_999],
    ['price', 100, 20_000_000],
  ] as const)('keep %s from %i to %i', (field, minimum, maximum) => {
    expect(sales.filter((sale) => !(sale[field] >= minimum && sale[field] <= maximum))).toEqual([]);
  });

  it('are mostly 2 to 10 years old', () => {
    expect(getShare(({ year }) => year >= 2017 && year <= 2025)).toBeGreaterThan(0.65);
  });

  it('follow popularity, not the number of styles', () => {
    expect(getShare(({ model }) => model === 'Camry')).toBeGreaterThan(
      3 * getShare(({ model }) => model === 'F-350 Super Duty'),
    );
  });

  it('rarely include an exotic', () => {
    expect(getShare(({ make }) => make === 'Ferrari')).toBeLessThan(0.001);
  });

  it('center on the mileage-adjusted guide value', () => {
    expect(Math.abs(getMedian(listDeviationsFromGuide()))).toBeLessThan(0.015);
  });

  it('have a median absolute deviation of 6.4% from the guide value', () => {
    expect(getMedian(listDeviationsFromGuide().map(Math.abs))).toBeCloseTo(0.064, 2);
  });
});

describe('data files', () => {
  const catalogModels = new Set(styles.map(({ make, model }) => `${make} ${model}`));

  it('price only models of the catalog', () => {
    const names = [...priceBook].flatMap(([make, models]) =>
      Object.keys(models).map((model) => `${make} ${model}`),
    );
    expect(names.filter((name) => !catalogModels.has(name))).toEqual([]);
  });

  it('price only series of the catalog', () => {
    const catalogSeries = new Set(
      styles.map(({ make, model, series }) => `${make} ${model} ${series}`),
    );
    const names = [...priceBook].flatMap(([make, models]) =>
      Object.entries(models).flatMap(([model, { premium, collectible }]) =>
        [...Object.keys(premium), ...collectible.flatMap(({ series }) => series ?? [])].map(
          (series) => `${make} ${model} ${series}`,
        ),
      ),
    );
    expect(names.filter((name) => !catalogSeries.has(name))).toEqual([]);
  });

  it('give volumes only to models of the catalog', () => {
    const names = Object.entries(loadVolumes()).flatMap(([make, { models }]) =>
      Object.keys(models).map((model) => `${make} ${model}`),
    );
    expect(names.filter((name) => !catalogModels.has(name))).toEqual([]);
  });
});
