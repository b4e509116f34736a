import { getOrCreate, memoize } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { Attribute } from '../vpic/extract-format';
import type { AttributeRule } from '../vpic/manufacturers';
import { ATTRIBUTE_SELECTORS, selectDrive, selectWeightClass } from './attribute-masks';
import type { Reliability } from './constraints';
import type { StyleFamily, StyleMask } from './style-family';
import type { TrimMatcher } from './trim-matcher';

/** The stages of vPIC's constraints, in the order in which they apply. */
const STAGE_RELIABILITIES = {
  weightClass: 'high',
  seriesInModelName: 'high',
  displacement: 'medium',
  cylinders: 'low',
  fuel: 'low',
  model: 'low',
  doors: 'low',
  body: 'low',
  series: 'medium',
  hybrid: 'low',
  turbo: 'low',
  drive: 'low',
} satisfies Record<string, Reliability>;

const STAGE_NAMES = Object.keys(STAGE_RELIABILITIES);

type StageName = keyof typeof STAGE_RELIABILITIES;

/** vPIC often files several of these under one value, such as a hatchback as a sedan. */
const IMPRECISE_STAGES = new Set<StageName>(['hybrid', 'doors', 'body']);

/** What one vPIC value says about a family's styles. */
export interface Effect {
  stageName: StageName;
  stage: number;
  reliability: Reliability;
  mask: StyleMask;
  /** The series that the value names, in a series stage. */
  series?: string[];
}

export interface EffectReader {
  readRule: (rule: AttributeRule) => Effect[];
  readModelName: (vpicModel: string) => Effect[];
}

/** By stage: the styles of one year that some vPIC value describes. */
export type DescribedStyles = Map<StageName, Set<VehicleStyle>>;

function createEffects(stageName: StageName, mask: StyleMask, series?: string[]): Effect[] {
  if (mask === 0n) return [];
  const reliability = STAGE_RELIABILITIES[stageName];
  return [{ stageName, stage: STAGE_NAMES.indexOf(stageName), reliability, mask, series }];
}

function createSeriesEffects(
  stageName: StageName,
  series: string[],
  family: StyleFamily,
): Effect[] {
  return createEffects(
    stageName,
    family.selectMask('series', (name) => series.includes(name)),
    series,
  );
}

/** A model name such as "430i" includes the variants of that series, which its trims tell apart. */
function readModelName(vpicModel: string, family: StyleFamily, matcher: TrimMatcher): Effect[] {
  const series = matcher.findSeries(vpicModel);
  const variants = family
    .listValues('series')
    .filter((name) => series.some((parent) => matcher.isVariantOf(name, parent)));
  return [
    ...createSeriesEffects('seriesInModelName', [...series, ...variants], family),
    ...createEffects('drive', selectDrive(family, vpicModel)),
  ];
}

function readTrim(text: string, family: StyleFamily, matcher: TrimMatcher): Effect[] {
  const models = matcher.findModels(text);
  return [
    ...createEffects('weightClass', selectWeightClass(family, text)),
    ...createEffects(
      'model',
      family.selectMask('model', (name) => models.includes(name)),
    ),
    ...createSeriesEffects('series', matcher.findSeries(text), family),
    ...createEffects('drive', selectDrive(family, text)),
  ];
}

export function createEffectReader(family: StyleFamily, matcher: TrimMatcher): EffectReader {
  const getValueReader = memoize((attribute: Attribute) =>
    memoize((value: string) =>
      attribute === 'trim'
        ? readTrim(value, family, matcher)
        : createEffects(attribute, ATTRIBUTE_SELECTORS[attribute](family, value)),
    ),
  );
  return {
    readRule: ({ attribute, value }) => getValueReader(attribute)(value),
    readModelName: memoize((vpicModel: string) => readModelName(vpicModel, family, matcher)),
  };
}

export function addDescribedStyles(
  described: DescribedStyles,
  family: StyleFamily,
  { stageName, mask }: Effect,
): void {
  if (!IMPRECISE_STAGES.has(stageName)) return;
  const styles = getOrCreate(described, stageName, () => new Set<VehicleStyle>());
  for (const style of family.listStyles(mask)) styles.add(style);
}

/** A style that no value of an imprecise stage describes must be filed under another's value. */
export function selectUndescribedStyles(
  described: DescribedStyles,
  family: StyleFamily,
  { stageName, mask }: Effect,
): StyleMask {
  const styles = described.get(stageName);
  return styles && mask !== family.fullMask
    ? family.selectStyles((style) => !styles.has(style))
    : 0n;
}
