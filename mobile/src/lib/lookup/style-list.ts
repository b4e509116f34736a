import { compareNames, listDistinct } from '@laneworth/core/collections';
import { type GuideEntry, WHOLESALE_AVERAGE_INDEX } from '@laneworth/core/valuation';
import { getSilhouette, type Silhouette, type VehicleStyle } from '@laneworth/core/vehicles';
import { filterByText } from '../search/text-filter';

export const FACETS = ['bodyStyle', 'drive', 'engine'] as const;
export type Facet = (typeof FACETS)[number];
export type FacetSelection = Partial<Record<Facet, string>>;

/** A series heading, or a style. */
export type StyleListItem = string | GuideEntry;

const CAB_ORDER: readonly Silhouette[] = ['regularCab', 'extendedCab', 'crewCab'];
const DRIVE_ORDER = ['FWD', 'RWD', '2WD', 'AWD', '4WD'];

/** Smaller cabs and two-wheel drive come first; other values sort by name. */
const FACET_RANKS: Record<Facet, (value: string) => number> = {
  bodyStyle: (bodyStyle) => CAB_ORDER.indexOf(getSilhouette({ bodyStyle, class: 'car' })),
  drive: (drive) => DRIVE_ORDER.indexOf(drive),
  engine: () => 0,
};

export function getWholesaleAverage({ figures }: Pick<GuideEntry, 'figures'>): number | null {
  return figures[WHOLESALE_AVERAGE_INDEX] ?? null;
}

export function listFacetValues(entries: readonly GuideEntry[], facet: Facet): string[] {
  const getRank = FACET_RANKS[facet];
  return listDistinct(entries.map(({ style }) => style[facet])).sort(
    (first, second) => getRank(first) - getRank(second) || compareNames(first, second),
  );
}

/** By series from cheapest to dearest, then by body, drive and engine. */
export function sortEntries(entries: readonly GuideEntry[]): GuideEntry[] {
  const seriesOrder = listDistinct(
    [...entries]
      .sort((first, second) => first.style.seriesRank - second.style.seriesRank)
      .map(({ style }) => style.series),
  );
  const orders = [
    { field: 'series' as const, values: seriesOrder },
    ...FACETS.map((field) => ({ field, values: listFacetValues(entries, field) })),
  ];
  function compareStyles(first: VehicleStyle, second: VehicleStyle): number {
    const order = orders.find(({ field }) => first[field] !== second[field]);
    return order
      ? order.values.indexOf(first[order.field]) - order.values.indexOf(second[order.field])
      : 0;
  }
  return [...entries].sort((first, second) => compareStyles(first.style, second.style));
}

export function filterEntriesByText(
  entries: readonly GuideEntry[],
  query: string,
): readonly GuideEntry[] {
  return filterByText(entries, query, ({ style }) => [
    style.series,
    style.bodyStyle,
    style.drive,
    style.engine,
  ]);
}

export function filterEntriesByFacets(
  entries: readonly GuideEntry[],
  selection: FacetSelection,
): GuideEntry[] {
  return entries.filter(({ style }) =>
    FACETS.every((facet) => [undefined, style[facet]].includes(selection[facet])),
  );
}

/** The chips of `facet`: its selected value, and the values that exist under the other selections. */
export function listFacetChoices(
  entries: readonly GuideEntry[],
  selection: FacetSelection,
  facet: Facet,
): string[] {
  const values = listFacetValues(
    filterEntriesByFacets(entries, { ...selection, [facet]: undefined }),
    facet,
  );
  const selectedValue = selection[facet];
  if (selectedValue !== undefined) return listDistinct([...values, selectedValue]);
  return values.length > 1 ? values : [];
}

/** Inserts a heading before each series of `sortedEntries`. */
export function groupBySeries(sortedEntries: readonly GuideEntry[]): StyleListItem[] {
  return sortedEntries.flatMap((entry, index) =>
    sortedEntries[index - 1]?.style.series === entry.style.series
      ? [entry]
      : [entry.style.series, entry],
  );
}

export function getStyleListKey(item: StyleListItem): string {
  return typeof item === 'string' ? `series:${item}` : item.style.id;
}
