import { groupBy, listDistinct } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import {
  hasValidCheckDigit,
  listManufacturerCodes,
  listModelYears,
  type DecodedVin,
} from '@laneworth/core/vin';
import { FIRST_PROVISIONAL_YEAR } from './lineups/expand-lineup';
import { createCatalogReader } from './load-catalog';
import { createVinMatcher } from './vin-matcher';
import { getNameKey } from './vin-patterns/name-tokens';
import { CYCLE_POSITION, getCycleCharacters } from './vin-patterns/year-cycle';
import {
  listSchemas,
  loadManufacturers,
  type Manufacturer,
  type ModelRule,
} from './vpic/manufacturers';
import { matchesVin } from './vpic/positions';

export type VinDecoder = (vin: string) => DecodedVin;

const UNKNOWN_VEHICLE: DecodedVin = { year: null, make: null, model: null, isCovered: true };
const EUROPEAN_REGION = /^[S-Z]/;
const LIGHT_BODY_CLASS =
  /^(Convertible|Coupe|Crossover|Hatchback|Minivan|Pickup|Roadster|Sedan|Sport|Wagon|(Cargo )?Van)/;

function getOnlyValue<Value>(values: readonly Value[]): Value | null {
  const [first = null, ...others] = listDistinct(values);
  return others.length === 0 ? first : null;
}

function describeStyles(styles: readonly VehicleStyle[]): DecodedVin {
  return {
    year: getOnlyValue(styles.map(({ year }) => year)),
    make: getOnlyValue(styles.map(({ make }) => make)),
    model: getOnlyValue(styles.map(({ model }) => model)),
    isCovered: true,
  };
}

function buildsLightVehicles({ assignments }: Manufacturer): boolean {
  return assignments.some(({ schema }) =>
    schema.attributes.some(
      ({ attribute, value }) => attribute === 'body' && LIGHT_BODY_CLASS.test(value),
    ),
  );
}

function findModelRule(
  vin: string,
  { assignments }: Manufacturer,
  year: number,
): ModelRule | undefined {
  return listSchemas(assignments, year)
    .flatMap(({ models }) => models)
    .find(({ positions }) => matchesVin(positions, vin));
}

/** Returns names in vPIC's spelling. */
function decodeByExtract(vin: string, manufacturer: Manufacturer): DecodedVin {
  const years = listModelYears(vin, FIRST_PROVISIONAL_YEAR + 1).filter((year) =>
    getCycleCharacters(manufacturer.assignments, year).includes(vin.charAt(CYCLE_POSITION - 1)),
  );
  for (const year of years) {
    const rule = findModelRule(vin, manufacturer, year);
    // vPIC knows the model and no pattern has it, so it is outside the catalog.
    if (rule) return { year, make: rule.make, model: rule.model, isCovered: false };
  }
  const isCovered = buildsLightVehicles(manufacturer);
  // Positions 7 and 10 give the year only for a light vehicle built for North America.
  const hasYearCode = isCovered && hasValidCheckDigit(vin) && !EUROPEAN_REGION.test(vin);
  const yearsInUse = years.filter((year) =>
    manufacturer.assignments.some(({ firstYear }) => firstYear <= year),
  );
  return {
    year: hasYearCode ? getOnlyValue(yearsInUse) : null,
    make: getOnlyValue(manufacturer.makes),
    model: null,
    isCovered,
  };
}

function applyCatalogNames(
  decoded: DecodedVin,
  makeStyles: readonly VehicleStyle[],
  isLowVolume: boolean,
): DecodedVin {
  const modelKey = getNameKey(decoded.model ?? '');
  const modelStyles = makeStyles.filter(({ model }) => getNameKey(model) === modelKey);
  // Most low-volume codes have no patterns, because positions 12-14 are outside a pattern's key.
  const isCovered =
    decoded.isCovered || (isLowVolume && modelStyles.some(({ year }) => year === decoded.year));
  return {
    year: decoded.year,
    make: makeStyles[0]?.make ?? decoded.make,
    model: modelStyles[0]?.model ?? decoded.model,
    isCovered,
  };
}

/** Decodes by the catalog's patterns, and by the vPIC extract where none matches. */
export function createVinDecoder(): VinDecoder {
  const reader = createCatalogReader();
  const matchVin = createVinMatcher(reader);
  const styles = reader.readStyles();
  const stylesById = new Map(styles.map((style) => [style.id, style]));
  const stylesByMakeKey = groupBy(styles, ({ make }) => getNameKey(make));
  const catalogYears = new Set(styles.map(({ year }) => year));
  const manufacturers = new Map(loadManufacturers().map((entry) => [entry.code, entry]));

  function decodeVin(vin: string): DecodedVin {
    const matches = matchVin(vin).flatMap((styleId) => stylesById.get(styleId) ?? []);
    if (matches.length > 0) return describeStyles(matches);
    const [manufacturer] = listManufacturerCodes(vin).flatMap(
      (code) => manufacturers.get(code) ?? [],
    );
    if (!manufacturer) return UNKNOWN_VEHICLE;
    const decoded = decodeByExtract(vin, manufacturer);
    const makeStyles = stylesByMakeKey.get(getNameKey(decoded.make ?? '')) ?? [];
    return applyCatalogNames(decoded, makeStyles, manufacturer.code.length > 3);
  }

  return (vin) => {
    const decoded = decodeVin(vin);
    if (EUROPEAN_REGION.test(vin) && !hasValidCheckDigit(vin)) return { ...decoded, year: null };
    const isYearCovered = decoded.year === null || catalogYears.has(decoded.year);
    return { ...decoded, isCovered: decoded.isCovered && isYearCovered };
  };
}
