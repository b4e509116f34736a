import { Readable } from 'node:stream';
import type { AuctionSale } from '@laneworth/core/auctions';
import { addCalendarDays, type CalendarDate, toCalendarDate } from '@laneworth/core/calendar';
import type { ImportKind } from '@laneworth/core/imports';
import type {
  Figures,
  MileageRule,
  OptionAdjustment,
  RegionAdjustment,
} from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { VinPattern } from '@laneworth/core/vin';
import type { DatabaseConnection } from '@laneworth/server/db/connection';
import { listDataColumnNames, runImport } from '@laneworth/server/services/imports/index';
import { stringify } from 'csv-stringify/sync';

export const TEST_ACTOR = 'admin@laneworth.test';

export interface ValueRow {
  styleId: string;
  date: CalendarDate;
  figures: Figures;
}

export interface TestGuideData {
  styles?: readonly VehicleStyle[];
  vinPatterns?: readonly VinPattern[];
  mileageRules?: readonly (MileageRule & { styleId: string })[];
  options?: readonly (OptionAdjustment & { styleId: string })[];
  stateAdjustments?: readonly RegionAdjustment[];
  values?: readonly ValueRow[];
  auctionSales?: readonly AuctionSale[];
}

const TODAY = toCalendarDate(new Date());

export function getPastDate(daysAgo: number) {
  return addCalendarDays(TODAY, -daysAgo);
}

export function createStyle(fields: Partial<VehicleStyle> & { id: string }): VehicleStyle {
  return {
    year: 2018,
    make: 'Honda',
    model: 'Accord',
    series: 'LX',
    bodyStyle: '4D Sedan',
    drive: 'FWD',
    engine: '1.5L I4 Turbo',
    class: 'car',
    seriesRank: 0,
    msrp: null,
    baseMileage: null,
    isProvisional: false,
    ...fields,
  };
}

const FIGURE_OFFSETS = [4000, 3000, 2000, 1000, 2000, 1000, 0, -1000, 900, -100, -1000];

/** Eleven figures in valid order. `wholesaleAverage` must be at least 1,000. */
export function createFigures(wholesaleAverage: number): Figures {
  return FIGURE_OFFSETS.map((offset) => wholesaleAverage + offset);
}

export function createValueRow(
  styleId: string,
  daysAgo: number,
  wholesaleAverage: number,
): ValueRow {
  return { styleId, date: getPastDate(daysAgo), figures: createFigures(wholesaleAverage) };
}

export const ACCORD = createStyle({ id: 'accord-lx', baseMileage: 60_000 });

export const F150_XL = createStyle({
  id: 'f-150-xl',
  year: 2015,
  make: 'Ford',
  model: 'F-150',
  series: 'XL',
  bodyStyle: 'SuperCrew',
  drive: '4WD',
  engine: '5.0L V8',
  class: 'truck',
});

export const F150_XLT = { ...F150_XL, id: 'f-150-xlt', series: 'XLT', seriesRank: 1 };

/** Matches `ACCORD` alone. */
export const ACCORD_VIN = '1HGCV1F19JA000001';
/** Matches both F-150 styles. */
export const F150_VIN = '1FTEW1EF4FFA00001';

/** Three styles with a rule each, and no values. */
export const TEST_CATALOG = {
  styles: [ACCORD, F150_XL, F150_XLT],
  vinPatterns: [
    { key: '1HGCV1F1JA', styleIds: [ACCORD.id] },
    { key: '1FT[EF]W1EFF*', styleIds: [F150_XL.id, F150_XLT.id] },
  ],
  mileageRules: [ACCORD, F150_XL, F150_XLT].map(({ id }) => ({
    styleId: id,
    centsPerMileBelow: 8,
    centsPerMileAbove: 10,
    capPercent: 25,
  })),
  options: [
    { styleId: ACCORD.id, code: 'SUNROOF', label: 'Sunroof', amount: 400, includedStandard: false },
    {
      styleId: ACCORD.id,
      code: 'ALLOY',
      label: 'Alloy wheels',
      amount: 150,
      includedStandard: true,
    },
  ],
  stateAdjustments: [
    { state: 'CA', class: 'car', percent: 2 },
    { state: 'TX', class: 'truck', percent: -1.5 },
  ],
} satisfies TestGuideData;

/** `TEST_CATALOG` with values for yesterday, so that a test can publish today's. */
export const TEST_GUIDE = {
  ...TEST_CATALOG,
  values: [
    createValueRow(ACCORD.id, 1, 10_000),
    createValueRow(F150_XL.id, 1, 15_000),
    createValueRow(F150_XLT.id, 1, 18_000),
  ],
} satisfies TestGuideData;

export function formatValueCsv(rows: readonly ValueRow[]) {
  const records = rows.map(({ styleId, date, figures }) => [styleId, date, ...figures]);
  return stringify([listDataColumnNames('values'), ...records]);
}

export function createByteSource(content: string | Buffer) {
  return Readable.from([Buffer.from(content)]);
}

/** Confirms whatever needs it. Resolves to null if the file changes nothing. */
export function publishCsv(connection: DatabaseConnection, kind: ImportKind, csv: string) {
  return runImport(connection, {
    kind,
    fileName: `${kind}.csv`,
    source: createByteSource(csv),
    actor: TEST_ACTOR,
    isConfirmed: true,
  });
}

export function publishValues(connection: DatabaseConnection, rows: readonly ValueRow[]) {
  return publishCsv(connection, 'values', formatValueCsv(rows));
}

/** Publishes each kind that `data` has, as a CSV file, through the real import services. */
export async function publishTestGuide(
  connection: DatabaseConnection,
  data: TestGuideData = TEST_GUIDE,
) {
  const tables: [ImportKind, readonly object[] | undefined][] = [
    [
      'styles',
      data.styles?.map(({ isProvisional, ...style }) => ({ ...style, provisional: isProvisional })),
    ],
    [
      'vin-patterns',
      data.vinPatterns?.map(({ key, styleIds }) => ({
        vinPattern: key,
        styleIds: styleIds.join(' '),
      })),
    ],
    ['mileage-rules', data.mileageRules],
    ['options', data.options],
    ['state-adjustments', data.stateAdjustments],
    ['auction-sales', data.auctionSales],
  ];
  for (const [kind, rows] of tables) {
    if (rows?.length) await publishCsv(connection, kind, stringify([...rows], { header: true }));
  }
  if (data.values?.length) await publishValues(connection, data.values);
}
