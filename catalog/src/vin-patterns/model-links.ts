import { groupBy, listDistinct } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import type { RuleFile } from '../vin-rules/rule-schema';
import type { AttributeRule, Manufacturer, VinSchema } from '../vpic/manufacturers';
import { hasOverlap, mergePositions, parsePositions, type Positions } from '../vpic/positions';
import { listModelCodings, type ModelCoding } from './model-codings';
import { createModelResolver } from './model-resolver';
import { createPrefixSchemas } from './prefix-schemas';
import { StyleFamily } from './style-family';
import { createTrimMatcher, type TrimMatcher } from './trim-matcher';
import { createEffectReader, type Effect, type EffectReader } from './vpic-effects';

export interface VinSources {
  manufacturers: readonly Manufacturer[];
  ruleFiles: readonly RuleFile[];
}

export interface KeyedEffect {
  positions: Positions;
  effect: Effect;
  /** Null for an effect that applies whichever schema names the model. */
  schema: VinSchema | null;
}

/** One vPIC model of one year, with the styles that it can mean and what vPIC says about them. */
export interface ModelLink {
  family: StyleFamily;
  matcher: TrimMatcher;
  codings: { coding: ModelCoding; effects: KeyedEffect[] }[];
}

function listEffects(
  coding: ModelCoding,
  reader: EffectReader,
  ignoredAttribute: AttributeRule['attribute'] | null,
): KeyedEffect[] {
  const bounds = mergePositions(coding.keys.map(({ positions }) => positions));
  const ownSchemas = listDistinct(coding.keys.map(({ schema }) => schema));
  const effects = reader
    .readModelName(coding.model)
    .map((effect): KeyedEffect => ({ positions: parsePositions(''), effect, schema: null }));

  for (const schema of [...ownSchemas, ...coding.sharedSchemas]) {
    const isShared = !ownSchemas.includes(schema);
    const keys = coding.keys.filter((key) => isShared || key.schema === schema);
    for (const rule of schema.attributes) {
      const { positions, attribute } = rule;
      if (attribute === ignoredAttribute || !hasOverlap(positions, bounds)) continue;
      if (!keys.some((key) => hasOverlap(positions, key.positions))) continue;
      for (const effect of reader.readRule(rule))
        effects.push({ positions, effect, schema: isShared ? null : schema });
    }
  }
  return effects;
}

export function listModelLinks(
  year: number,
  styles: readonly VehicleStyle[],
  { manufacturers, ruleFiles }: VinSources,
): ModelLink[] {
  const stylesByMake = groupBy(styles, ({ make }) => make);
  const codings = listModelCodings(
    year,
    manufacturers,
    createPrefixSchemas(year, stylesByMake, ruleFiles),
  );
  const vpicModels = Array.from(
    groupBy(codings, ({ make, model }) => `${make}/${model}`).values(),
    (group) => ({
      make: group[0].make,
      model: group[0].model,
      isCarriedOver: group.every(({ isCarriedOver }) => isCarriedOver),
      codings: group,
    }),
  );
  const resolveModel = createModelResolver(year, stylesByMake, ruleFiles, vpicModels);

  return vpicModels.flatMap((vpicModel) => {
    const resolved = resolveModel(vpicModel);
    if (resolved.styles.length === 0) return [];
    const family = new StyleFamily(resolved.styles, resolved.ruleGroups);
    const matcher = createTrimMatcher(family);
    const reader = createEffectReader(family, matcher);
    const ignoredAttribute = family.ruleGroups.some((group) => group.ignoresVpicTrims)
      ? 'trim'
      : null;
    return {
      family,
      matcher,
      codings: vpicModel.codings.map((coding) => ({
        coding,
        effects: listEffects(coding, reader, ignoredAttribute),
      })),
    };
  });
}
