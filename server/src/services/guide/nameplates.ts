import { compareNames, groupBy, listDistinct, rankByFrequency } from '@laneworth/core/collections';
import type { Nameplate, NameWithYears, VehicleStyle } from '@laneworth/core/vehicles';

/** `styles` must be in ascending order of year. */
function listNamesWithYears(
  styles: readonly VehicleStyle[],
  listNames: (style: VehicleStyle) => string[],
): NameWithYears[] {
  const yearsByName = new Map<string, Set<number>>();
  for (const style of styles) {
    for (const name of listNames(style)) {
      yearsByName.set(name, (yearsByName.get(name) ?? new Set<number>()).add(style.year));
    }
  }
  return [...yearsByName].map(([name, years]) => [name, [...years]]);
}

function buildNameplate(styles: readonly [VehicleStyle, ...VehicleStyle[]]): Nameplate {
  const [firstStyle] = styles;
  const years = listDistinct(styles.map((style) => style.year));
  const newestStyles = styles.filter((style) => style.year === years.at(-1));
  const [vehicleClass = firstStyle.class] = rankByFrequency(newestStyles, (style) => style.class);
  const [bodyStyle = firstStyle.bodyStyle] = rankByFrequency(
    newestStyles,
    (style) => style.bodyStyle,
  );
  return {
    make: firstStyle.make,
    model: firstStyle.model,
    class: vehicleClass,
    bodyStyle,
    years,
    styleCount: styles.length,
    series: listNamesWithYears(styles, (style) => [style.series]),
    configurations: listNamesWithYears(styles, (style) => [
      style.bodyStyle,
      style.drive,
      style.engine,
    ]),
  };
}

/** In order of make, then model. `styles` must hold no retired style. */
export function buildNameplates(styles: readonly VehicleStyle[]): Nameplate[] {
  const sortedStyles = styles.toSorted(
    (left, right) => left.year - right.year || left.seriesRank - right.seriesRank,
  );
  const groups = groupBy(sortedStyles, (style) => `${style.make}\n${style.model}`);
  return [...groups.values()]
    .map(buildNameplate)
    .sort(
      (left, right) => compareNames(left.make, right.make) || compareNames(left.model, right.model),
    );
}
