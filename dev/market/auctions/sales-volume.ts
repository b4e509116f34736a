import { fileURLToPath } from 'node:url';
import { readYamlFile } from '@laneworth/catalog';
import { getElement, groupBy, memoize } from '@laneworth/core/collections';
import { formatModelName } from '@laneworth/core/vehicles';
import { z } from 'zod';
import { type EpochDay, getAge } from '../lib/epoch-day';
import { createCurve, interpolate } from '../lib/math';
import { createWeightedSampler, type WeightedSampler } from '../lib/random';
import { type FactorTable, multiplyFactors } from '../pricing/configuration';
import { positiveNumberSchema } from '../pricing/price-schema';
import type { StyleProfile } from '../values/style-profile';

export interface YearVolume {
  year: number;
  styles: WeightedSampler<StyleProfile>;
}

const volumeFileSchema = z.record(
  z.string(),
  z.strictObject({
    default: positiveNumberSchema,
    models: z.record(z.string(), positiveNumberSchema).default({}),
  }),
);

type Volumes = z.output<typeof volumeFileSchema>;

const VOLUME_FILE_PATH = fileURLToPath(new URL('volumes.yaml', import.meta.url));

/** Thousands of vehicles a year, for exotics and for makes that the volume file omits. */
const RARE_VOLUME = 0.4;
/** The share of a make's default volume that a sports car or an electric model takes. */
const NICHE_SHARE = 0.3;

/** The relative rate at which vehicles reach an auction, by age. Leases end at three years. */
const AGE_WEIGHTS = createCurve({
  [-0.25]: 0,
  1: 0.4,
  2: 0.8,
  3: 1.2,
  5: 0.9,
  10: 0.65,
  15: 0.25,
  20: 0.07,
  25: 0.015,
  35: 0.002,
});

const SERIES_WEIGHTS = createCurve({ 0: 0.8, 0.25: 1, 1: 0.35 });
const PREMIUM_SERIES_WEIGHT = 0.12;
const FOUR_WHEEL_DRIVE_WEIGHT = 2;

const BODY_WEIGHTS: FactorTable = [
  [/Crew Cab|SuperCrew|CrewMax/, 5],
  [/4D (Sedan|SUV|Convertible SUV)$/, 3],
  [/Regular Cab|Convertible$/, 0.6],
  [/Dually|Cargo Minivan/, 0.3],
];
const ENGINE_WEIGHTS: FactorTable = [
  [/Hybrid|Electric/, 0.3],
  [/CNG|Fuel Cell/, 0.03],
];

const getBodyWeight = memoize((bodyStyle: string) => multiplyFactors(BODY_WEIGHTS, bodyStyle));
const getEngineWeight = memoize((engine: string) => multiplyFactors(ENGINE_WEIGHTS, engine));

export function loadVolumes(): Volumes {
  return readYamlFile(VOLUME_FILE_PATH, volumeFileSchema).data;
}

/** The style's relative share of its model-year. */
function getStyleWeight({ style, isPremiumSeries, seriesPosition }: StyleProfile): number {
  const seriesWeight = isPremiumSeries
    ? PREMIUM_SERIES_WEIGHT
    : interpolate(SERIES_WEIGHTS, seriesPosition);
  const driveWeight = style.drive === '4WD' ? FOUR_WHEEL_DRIVE_WEIGHT : 1;
  return (
    seriesWeight * driveWeight * getBodyWeight(style.bodyStyle) * getEngineWeight(style.engine)
  );
}

function getNameplateVolume(volumes: Volumes, { style, segment }: StyleProfile): number {
  const makeVolumes = volumes[style.make];
  if (!makeVolumes || segment === 'exotic') return RARE_VOLUME;
  const isNiche = segment === 'sports' || style.engine.startsWith('Electric');
  return makeVolumes.models[style.model] ?? makeVolumes.default * (isNiche ? NICHE_SHARE : 1);
}

/** Divides the nameplate's volume among the styles of one model-year. */
function listStyleVolumes(volumes: Volumes, modelYear: readonly StyleProfile[]): number[] {
  const nameplateVolume = getNameplateVolume(volumes, getElement(modelYear, 0));
  const weights = modelYear.map(getStyleWeight);
  const totalWeight = weights.reduce((sum, weight) => sum + weight, 0);
  return weights.map((weight) => (nameplateVolume * weight) / totalWeight);
}

export function listYearVolumes(profiles: readonly StyleProfile[]): YearVolume[] {
  const volumes = loadVolumes();
  return [...groupBy(profiles, ({ style }) => style.year)].map(([year, yearProfiles]) => {
    const modelYears = [...groupBy(yearProfiles, ({ style }) => formatModelName(style)).values()];
    const styleVolumes = modelYears.flatMap((modelYear) => listStyleVolumes(volumes, modelYear));
    return { year, styles: createWeightedSampler(modelYears.flat(), styleVolumes) };
  });
}

export function createYearSampler(
  yearVolumes: readonly YearVolume[],
  day: EpochDay,
): WeightedSampler<YearVolume> {
  return createWeightedSampler(
    yearVolumes,
    yearVolumes.map(
      ({ year, styles }) => styles.totalWeight * interpolate(AGE_WEIGHTS, getAge(year, day)),
    ),
  );
}
