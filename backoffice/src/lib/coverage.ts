import type { GuideSummary } from '@laneworth/core/imports';
import { VEHICLE_CLASSES, type VehicleClass } from '@laneworth/core/vehicles';

type CoverageSeries = VehicleClass | 'unvalued';

export const COVERAGE_SERIES: readonly CoverageSeries[] = [...VEHICLE_CLASSES, 'unvalued'];

export const SERIES_LABELS: Record<CoverageSeries, string> = {
  car: 'Valued cars',
  truck: 'Valued trucks',
  suv: 'Valued SUVs',
  unvalued: 'No value',
};

const MAX_AXIS_INTERVALS = 5;

interface CoverageTotals {
  styleCount: number;
  /** The valued styles of each class, and the unvalued styles of all classes. */
  counts: Record<CoverageSeries, number>;
}

export interface YearCoverage extends CoverageTotals {
  year: number;
}

export function sumCoverage(groups: GuideSummary['coverage']): CoverageTotals {
  const totals = { styleCount: 0, counts: { car: 0, truck: 0, suv: 0, unvalued: 0 } };
  for (const group of groups) {
    totals.styleCount += group.styleCount;
    totals.counts[group.class] += group.valuedStyleCount;
    totals.counts.unvalued += group.styleCount - group.valuedStyleCount;
  }
  return totals;
}

/** Ascending. A year with no styles is included, so that a gap in the catalog is visible. */
export function listYearCoverage(groups: GuideSummary['coverage']): YearCoverage[] {
  const years = groups.map((group) => group.year);
  const entries: YearCoverage[] = [];
  for (let year = Math.min(...years); year <= Math.max(...years); year++) {
    entries.push({ year, ...sumCoverage(groups.filter((group) => group.year === year)) });
  }
  return entries;
}

/** Round integers from 0 to at least `maxValue`, which must be positive. */
export function listAxisTicks(maxValue: number): number[] {
  const minStep = Math.max(1, maxValue / MAX_AXIS_INTERVALS);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  const step = magnitude * ([1, 2, 5].find((factor) => factor * magnitude >= minStep) ?? 10);
  return Array.from({ length: Math.ceil(maxValue / step) + 1 }, (_, index) => index * step);
}
