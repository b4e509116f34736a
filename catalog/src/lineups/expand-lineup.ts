import { formatVehicleName, type VehicleStyle } from '@laneworth/core/vehicles';
import { expandGeneration } from './expand-generation';
import type { DataFileIssue } from './data-file-error';
import type { Lineup, LineupModel } from './lineup-schema';
import { createStyleId } from './style-id';

/** Raise this once EPA's and NHTSA's records cover the model year and the line-ups match them. */
export const FIRST_PROVISIONAL_YEAR = 2027;

export interface Expansion {
  styles: VehicleStyle[];
  issues: DataFileIssue[];
}

/** Returns a function that numbers each year's series in order of first appearance. */
function createSeriesRanker(): (year: number, series: string) => number {
  const seriesByYear = new Map<number, string[]>();
  return (year, series) => {
    const names = seriesByYear.get(year) ?? [];
    seriesByYear.set(year, names);
    if (!names.includes(series)) names.push(series);
    return names.indexOf(series);
  };
}

function expandModel(
  make: string,
  model: LineupModel,
  modelIndex: number,
  usedIds: Set<string>,
): Expansion {
  const styles: VehicleStyle[] = [];
  const issues: DataFileIssue[] = [];
  const getSeriesRank = createSeriesRanker();

  model.generations.forEach((generation, generationIndex) => {
    const path = ['models', modelIndex, 'generations', generationIndex];
    const expansion = expandGeneration(generation);
    issues.push(...expansion.issues.map((issue) => ({ ...issue, path: [...path, ...issue.path] })));

    for (const { rowIndex, year, series, bodyStyle, drive, engine } of expansion.variants) {
      const name = { year, make, model: model.model, series, bodyStyle, drive, engine };
      const id = createStyleId(name);
      if (usedIds.has(id)) {
        const message = `"${formatVehicleName(name)}" duplicates an earlier style`;
        issues.push({ path: [...path, 'series', rowIndex], message });
      }
      usedIds.add(id);
      styles.push({
        id,
        year,
        make,
        model: model.model,
        series,
        bodyStyle,
        drive,
        engine,
        class: generation.class ?? model.class,
        seriesRank: getSeriesRank(year, series),
        msrp: null,
        baseMileage: null,
        isProvisional: year >= FIRST_PROVISIONAL_YEAR,
      });
    }
  });
  return { styles, issues };
}

/** Adds each new id to `usedIds`, which detects duplicates across files. */
export function expandLineup(lineup: Lineup, usedIds: Set<string>): Expansion {
  const expansions = lineup.models.map((model, index) =>
    expandModel(lineup.make, model, index, usedIds),
  );
  return {
    styles: expansions.flatMap(({ styles }) => styles),
    issues: expansions.flatMap(({ issues }) => issues),
  };
}
