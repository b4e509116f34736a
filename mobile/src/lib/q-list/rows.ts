import type { CalendarDate } from '@laneworth/core/calendar';
import { compareNames } from '@laneworth/core/collections';
import { getSavedTotal, type Media, type QListItem, type Snapshot } from '@laneworth/core/q-list';
import { formatVehicleName } from '@laneworth/core/vehicles';
import { TOKEN_ALIASES } from '../search/aliases';
import { listOptionLabels } from './snapshots';

/** What the list needs of an item. It omits the matrices and earlier snapshots. */
export interface ItemSummary
  extends
    Omit<QListItem, 'snapshots'>,
    Pick<Snapshot, 'savedAt' | 'styleId' | 'vehicle' | 'inputs' | 'figureKey' | 'isSample'> {
  total: number | null;
  valueDate: CalendarDate | null;
  isMileageIgnored: boolean;
  optionLabels: string[];
  searchText: string;
}

/** Covers an item and its media. */
export type BackupState = 'complete' | 'waiting' | 'rejected';

export interface QListRow extends ItemSummary {
  /** The oldest photo or video. */
  cover: Media | null;
  mediaCount: number;
  backupState: BackupState;
}

export const SORT_ORDERS = [
  'newest',
  'oldest',
  'highestValue',
  'lowestValue',
  'lowestMileage',
  'name',
] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const ACCENTS_AND_PUNCTUATION = /[\u0300-\u036f.,'’-]/g;

/** "F-150" becomes "f150". Unlike the catalog's tokenizer, it keeps the letters of any script. */
function normalizeText(text: string): string {
  return text.normalize('NFD').toLowerCase().replace(ACCENTS_AND_PUNCTUATION, '');
}

export function summarizeItem({ id, vin, note, snapshots: [snapshot] }: QListItem): ItemSummary {
  const { savedAt, styleId, vehicle, inputs, figureKey, isSample, valuation } = snapshot;
  return {
    id,
    vin,
    note,
    savedAt,
    styleId,
    vehicle,
    inputs,
    figureKey,
    isSample,
    total: getSavedTotal(snapshot),
    valueDate: valuation.valueDate,
    isMileageIgnored: valuation.isMileageIgnored,
    optionLabels: listOptionLabels(snapshot),
    searchText: normalizeText(`${formatVehicleName(vehicle)} ${vin ?? ''} ${note}`),
  };
}

/** Keeps the rows whose name, VIN or note holds every word of `query`. */
export function searchRows<Row extends ItemSummary>(rows: readonly Row[], query: string): Row[] {
  const spellingsByWord = normalizeText(query)
    .split(/\s+/)
    .map((word) => [word, TOKEN_ALIASES.get(word) ?? word]);
  return rows.filter(({ searchText }) =>
    spellingsByWord.every((spellings) =>
      spellings.some((spelling) => searchText.includes(spelling)),
    ),
  );
}

type Comparator = (first: ItemSummary, second: ItemSummary) => number;

/** Null sorts last in both directions. */
function createComparator(
  getKey: (row: ItemSummary) => string | number | null,
  direction: 1 | -1,
): Comparator {
  return (first, second) => {
    const firstKey = getKey(first);
    const secondKey = getKey(second);
    if (firstKey === secondKey) return 0;
    if (firstKey === null) return 1;
    if (secondKey === null) return -1;
    return firstKey > secondKey ? direction : -direction;
  };
}

const COMPARATORS: Record<SortOrder, Comparator> = {
  newest: createComparator((row) => row.savedAt, -1),
  oldest: createComparator((row) => row.savedAt, 1),
  highestValue: createComparator((row) => row.total, -1),
  lowestValue: createComparator((row) => row.total, 1),
  lowestMileage: createComparator((row) => row.inputs.mileage, 1),
  name: ({ vehicle: first }, { vehicle: second }) =>
    compareNames(first.make, second.make) ||
    compareNames(first.model, second.model) ||
    second.year - first.year,
};

export function sortRows<Row extends ItemSummary>(rows: readonly Row[], order: SortOrder): Row[] {
  return [...rows].sort(COMPARATORS[order]);
}

/** Null if no row has a value. */
export function sumTotals(rows: readonly ItemSummary[]): number | null {
  if (rows.every(({ total }) => total === null)) return null;
  return rows.reduce((sum, { total }) => sum + (total ?? 0), 0);
}
