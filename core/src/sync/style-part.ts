import type { GuideEntry, OptionAdjustment } from '../valuation';
import type { VehicleClass } from '../vehicles';
import { createInterner, type JsonPart } from './json-part';

/** What the guide holds about a style, apart from values and state adjustments. */
type CatalogEntry = Pick<GuideEntry, 'style' | 'isRetired' | 'mileageRule' | 'options'>;

export interface NumberedCatalogEntry extends Omit<CatalogEntry, 'options'> {
  styleNumber: number;
  optionRows: OptionRow[];
}

type Flag = 0 | 1;

/** The fields of a style that no query filters on. */
type StyleDetails = [
  vehicleClass: VehicleClass,
  bodyStyle: string,
  series: string,
  drive: string,
  engine: string,
  seriesRank: number,
  msrp: number | null,
  baseMileage: number | null,
  isProvisional: Flag,
  mileageRule: [centsBelow: number, centsAbove: number, capPercent: number] | null,
  optionIndexes: number[],
];

export type StyleRow = [
  styleNumber: number,
  id: string,
  year: number,
  make: string,
  model: string,
  isRetired: Flag,
  details: StyleDetails,
];

export type OptionRow = [code: string, label: string, amount: number, includedStandard: boolean];

interface StylePart extends JsonPart<StyleRow> {
  /** The distinct options of the part's styles, which `optionIndexes` refer to. */
  options: OptionRow[];
}

function toFlag(value: boolean): Flag {
  return value ? 1 : 0;
}

function encodeStyleRow(entry: NumberedCatalogEntry, optionIndexes: number[]): StyleRow {
  const { style, styleNumber, isRetired, mileageRule: rule } = entry;
  const details: StyleDetails = [
    style.class,
    style.bodyStyle,
    style.series,
    style.drive,
    style.engine,
    style.seriesRank,
    style.msrp,
    style.baseMileage,
    toFlag(style.isProvisional),
    rule && [rule.centsPerMileBelow, rule.centsPerMileAbove, rule.capPercent],
    optionIndexes,
  ];
  return [styleNumber, style.id, style.year, style.make, style.model, toFlag(isRetired), details];
}

export function encodeStylePart(entries: readonly NumberedCatalogEntry[]): StylePart {
  const options = createInterner<OptionRow>();
  const rows = entries.map((entry) =>
    encodeStyleRow(entry, entry.optionRows.map(options.getIndex)),
  );
  return { kind: 'styles', rows, options: options.items };
}

// The decoders index their tuples: destructuring runs the iterator protocol, which is slow on Hermes.

export function decodeOptionRow(row: OptionRow): OptionAdjustment {
  return { code: row[0], label: row[1], amount: row[2], includedStandard: row[3] };
}

function getOption(partOptions: readonly OptionAdjustment[], index: number): OptionAdjustment {
  const option = partOptions[index];
  if (!option) throw new RangeError(`option index ${index} is not in the style's part`);
  return option;
}

export function decodeStyleRow(
  row: StyleRow,
  partOptions: readonly OptionAdjustment[],
): CatalogEntry {
  const details = row[6];
  const rule = details[9];
  return {
    style: {
      id: row[1],
      year: row[2],
      make: row[3],
      model: row[4],
      class: details[0],
      bodyStyle: details[1],
      series: details[2],
      drive: details[3],
      engine: details[4],
      seriesRank: details[5],
      msrp: details[6],
      baseMileage: details[7],
      isProvisional: details[8] === 1,
    },
    isRetired: row[5] === 1,
    mileageRule: rule && {
      centsPerMileBelow: rule[0],
      centsPerMileAbove: rule[1],
      capPercent: rule[2],
    },
    options: details[10].map((index) => getOption(partOptions, index)),
  };
}
