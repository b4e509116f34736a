import { z } from 'zod';
import { getElement, groupBy, memoize } from '../lib/collections';
import { readDataFile } from '../lib/data-file';
import { type EpochDay, getAge } from '../lib/epoch-day';
import { createCurve, interpolate } from '../lib/math';
import { createWeightedSampler, type WeightedSampler } from '../lib/random';
import { type FactorTable, multiplyFactors } from '../pricing/configuration';
import { positiveNumberSchema } from '../pricing/price-schema';
import type { StyleProfile } from '../values/style-profile';

type StyleSampler = WeightedSampler<StyleProfile>;

/** The nameplates of one model year, each with the sampler of its styles. */
export interface YearVolume {
  year: number;
  nameplates: WeightedSampler<{ styles: StyleSampler }>;
}

const volumeFileSchema = z.record(
  z.string(),
  z.strictObject({
    default: positiveNumberSchema,
    models: z.record(z.string(), positiveNumberSchema).default({}),
  }),
);

type Volumes = z.output<typeof volumeFileSchema>;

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

const getBodyWeight = memoize((bodyStyle) => multiplyFactors(BODY_WEIGHTS, bodyStyle));
const getEngineWeight = memoize((engine) => multiplyFactors(ENGINE_WEIGHTS, engine));

export function loadVolumes(): Volumes {
  return readDataFile('auctions/volumes.yaml', volumeFileSchema);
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

export function listYearVolumes(profiles: readonly StyleProfile[]): YearVolume[] {
  const volumes = loadVolumes();
  return [...groupBy(profiles, ({ style }) => style.year)].map(([year, yearProfiles]) => {
    const groups = groupBy(yearProfiles, ({ style }) => `${style.make} ${style.model}`);
    const nameplates = [...groups.values()].map((group) => ({
      volume: getNameplateVolume(volumes, getElement(group, 0)),
      styles: createWeightedSampler(group, getStyleWeight),
    }));
    return { year, nameplates: createWeightedSampler(nameplates, ({ volume }) => volume) };
  });
}

export function createYearSampler(
  yearVolumes: readonly YearVolume[],
  day: EpochDay,
): WeightedSampler<YearVolume> {
  return createWeightedSampler(
    yearVolumes,
    ({ year, nameplates }) => nameplates.totalWeight * interpolate(AGE_WEIGHTS, getAge(year, day)),
  );
}
