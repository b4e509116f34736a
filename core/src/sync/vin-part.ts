import { getOrCreate, groupBy } from '../collections';
import { getPatternIndexKeys } from '../vin';
import { createInterner, type JsonPart } from './json-part';

/** Positions 1-3 of a pattern key. */
const MANUFACTURER_POSITIONS = /^(\[[^\]]*\]|.){3}/;

export interface NumberedPattern {
  key: string;
  styleNumbers: number[];
}

/**
 * Patterns with the same styles. Their keys accept any manufacturer, since the index key settles
 * that, so a maker's many manufacturer codes share one rule. This stores a quarter of the bytes.
 */
export type VinRule = [keys: string[], styleNumbers: number[]];

type VinGroup = [indexKey: string, patterns: NumberedPattern[]];

interface VinPart extends JsonPart<[indexKey: string, ruleIndexes: number[]]> {
  rules: VinRule[];
}

/** In order of index key. */
export function groupPatternsByIndexKey(patterns: readonly NumberedPattern[]): VinGroup[] {
  const groups = new Map<string, NumberedPattern[]>();
  for (const pattern of patterns) {
    for (const indexKey of getPatternIndexKeys(pattern.key)) {
      getOrCreate(groups, indexKey, () => []).push(pattern);
    }
  }
  return [...groups].sort(([left], [right]) => (left < right ? -1 : 1));
}

function listRules(patterns: readonly NumberedPattern[]): VinRule[] {
  const groups = groupBy(patterns, (pattern) => JSON.stringify(pattern.styleNumbers));
  return Array.from(groups.values(), (group) => [
    group.map(({ key }) => key.replace(MANUFACTURER_POSITIONS, '***')),
    group[0].styleNumbers,
  ]);
}

export function encodeVinPart(groups: readonly VinGroup[]): VinPart {
  const rules = createInterner<VinRule>();
  return {
    kind: 'vin-patterns',
    rows: groups.map(([indexKey, patterns]) => [indexKey, listRules(patterns).map(rules.getIndex)]),
    rules: rules.items,
  };
}

export function decodeVinRule(rule: VinRule): NumberedPattern[] {
  return rule[0].map((key) => ({ key, styleNumbers: rule[1] }));
}
