import { compareNames, listDistinct } from '@laneworth/core/collections';
import type { Nameplate } from '@laneworth/core/vehicles';

/** The picks made so far. A search result may set the make and model before the year. */
export interface LookupPath {
  year?: number;
  make?: string;
  model?: string;
}

export const PATH_FIELDS = ['year', 'make', 'model'] as const;
export type PathField = (typeof PATH_FIELDS)[number];

export const LOOKUP_STEPS = [...PATH_FIELDS, 'style'] as const;
export type LookupStep = (typeof LOOKUP_STEPS)[number];

export function getLookupStep(path: LookupPath): LookupStep {
  return PATH_FIELDS.find((field) => path[field] === undefined) ?? 'style';
}

export function filterNameplates(
  nameplates: readonly Nameplate[],
  { year, make, model }: LookupPath,
): Nameplate[] {
  return nameplates.filter(
    (nameplate) =>
      (make === undefined || nameplate.make === make) &&
      (model === undefined || nameplate.model === model) &&
      (year === undefined || nameplate.years.includes(year)),
  );
}

/** Newest first. */
export function listYears(nameplates: readonly Pick<Nameplate, 'years'>[]): number[] {
  const years = new Set<number>();
  for (const nameplate of nameplates) {
    for (const year of nameplate.years) years.add(year);
  }
  return [...years].sort((first, second) => second - first);
}

export function listNames(nameplates: readonly Nameplate[], field: 'make' | 'model'): string[] {
  return listDistinct(nameplates.map((nameplate) => nameplate[field])).sort(compareNames);
}

function toComparable(name: string): string {
  return name.toLowerCase().replace(/[\s-]/g, '');
}

/** Finds the catalog's spelling of a name that a link wrote in another case or without hyphens. */
function findName(
  nameplates: readonly Nameplate[],
  field: 'make' | 'model',
  name: string | undefined,
): string | undefined {
  if (name === undefined || nameplates.some((nameplate) => nameplate[field] === name)) return name;
  return nameplates.find((nameplate) => toComparable(nameplate[field]) === toComparable(name))?.[
    field
  ];
}

/** Drops each pick that does not exist under the earlier ones, so that no step is ever empty. */
export function resolveLookupPath(nameplates: readonly Nameplate[], path: LookupPath): LookupPath {
  const year = filterNameplates(nameplates, { year: path.year }).length > 0 ? path.year : undefined;
  const make = findName(filterNameplates(nameplates, { year }), 'make', path.make);
  const model =
    make === undefined
      ? undefined
      : findName(filterNameplates(nameplates, { year, make }), 'model', path.model);
  return { year, make, model };
}

/** The values that the breadcrumb offers for `field`, given the picks before it. */
export function listFieldValues(
  nameplates: readonly Nameplate[],
  { year, make }: LookupPath,
  field: PathField,
): (string | number)[] {
  if (field === 'year') return listYears(nameplates);
  return listNames(
    filterNameplates(nameplates, field === 'make' ? { year } : { year, make }),
    field,
  );
}
