import { getOrCreate } from '@laneworth/core/collections';
import { hasOverlap } from '../vpic/positions';
import type { ModelLink } from './model-links';
import type { StyleFamily, StyleMask } from './style-family';

/** By make and model: the series of one year that have a code of their own in vPIC. */
export type CodedSeries = Map<string, Set<string>>;

function listModelKeys(family: StyleFamily): string[] {
  return family.listValues('model').map((model) => `${family.styles[0]?.make}/${model}`);
}

function listCodedSeries(
  { family, matcher }: ModelLink,
  { coding, effects }: ModelLink['codings'][number],
): string[] {
  const naming = effects.filter(({ effect }) => effect.series);
  const names = naming.flatMap(({ effect }) => effect.series ?? []);
  // vPIC marks a base series by giving its key no trim.
  const hasUnnamedKey = coding.keys.some(
    (key) => !naming.some(({ positions }) => hasOverlap(positions, key.positions)),
  );
  return hasUnnamedKey
    ? [...names, ...family.listValues('series').filter(matcher.isBaseSeries)]
    : names;
}

export function collectCodedSeries(links: readonly ModelLink[]): CodedSeries {
  const filedSeries: CodedSeries = new Map();
  const carriedOverSeries: CodedSeries = new Map();
  for (const link of links) {
    for (const entry of link.codings) {
      const target = entry.coding.isCarriedOver ? carriedOverSeries : filedSeries;
      const names = listCodedSeries(link, entry);
      for (const modelKey of listModelKeys(link.family)) {
        const modelSeries = getOrCreate(target, modelKey, () => new Set<string>());
        for (const name of names) modelSeries.add(name);
      }
    }
  }
  // Another year's codes count only for a model that has none in this year.
  return new Map([...carriedOverSeries, ...filedSeries]);
}

/** A series without a code of its own shares another's. */
export interface UncodedSeries {
  /** Selects those whose name extends one of `namedSeries`. */
  selectVariants: (namedSeries: readonly string[]) => StyleMask;
  /** Those whose name extends no coded series, so that they can have any code. */
  unrelatedMask: StyleMask;
}

export function findUncodedSeries(
  codedSeries: CodedSeries,
  { family, matcher }: ModelLink,
): UncodedSeries {
  const codedNames = listModelKeys(family).flatMap((key) => [...(codedSeries.get(key) ?? [])]);
  const parentsBySeries = new Map(
    family
      .listValues('series')
      .filter((name) => !codedNames.includes(name))
      .map((name) => [name, codedNames.filter((parent) => matcher.isVariantOf(name, parent))]),
  );
  return {
    selectVariants: (namedSeries) =>
      family.selectMask('series', (name) =>
        namedSeries.some((parent) => parentsBySeries.get(name)?.includes(parent)),
      ),
    unrelatedMask: family.selectMask('series', (name) => parentsBySeries.get(name)?.length === 0),
  };
}
