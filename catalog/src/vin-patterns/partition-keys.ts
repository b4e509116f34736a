import { memoize } from '@laneworth/core/collections';
import { VIN_ALPHABET } from '@laneworth/core/vin';
import {
  hasOverlap,
  mergeCharacters,
  mergePositions,
  POSITION_COUNT,
  type Positions,
} from '../vpic/positions';
import { applyConstraints, type Constraint } from './constraints';
import type { ModelKey } from './model-codings';
import type { StyleMask } from './style-family';

/** The rules that accept the characters chosen so far. */
interface MatchingRules {
  keys: readonly ModelKey[];
  constraints: readonly Constraint[];
}

/** The positions from some index on, and the styles that they select. */
export interface KeySuffix {
  positions: Positions;
  mask: StyleMask;
}

function listCharacterSets(rules: readonly { positions: Positions }[], index: number): string[] {
  const characterSets: string[] = [];
  for (const { positions } of rules) {
    const characters = positions[index] ?? VIN_ALPHABET;
    if (!characterSets.includes(characters)) characterSets.push(characters);
  }
  return characterSets;
}

function splitClass(characters: string, characterSet: string): string[] {
  if (characters.length === 1 || characters === characterSet) return [characters];
  let inside = '';
  let outside = '';
  for (const character of characters) {
    if (characterSet.includes(character)) inside += character;
    else outside += character;
  }
  return inside && outside ? [inside, outside] : [characters];
}

const getSplitter = memoize((characterSet: string) =>
  memoize((characters: string) => splitClass(characters, characterSet)),
);

/** Splits the keys' characters at `index` into classes that every rule treats alike. */
function listCharacterClasses({ keys, constraints }: MatchingRules, index: number): string[] {
  const keySets = listCharacterSets(keys, index);
  const keyCharacters = mergeCharacters(keySets);
  let classes = [keyCharacters];
  if (keyCharacters.length === 1) return classes;
  for (const characterSet of keySets.concat(listCharacterSets(constraints, index))) {
    if (characterSet === VIN_ALPHABET || characterSet === keyCharacters) continue;
    const split = getSplitter(characterSet);
    const splitClasses: string[] = [];
    for (const characters of classes) splitClasses.push(...split(characters));
    classes = splitClasses;
  }
  return classes;
}

function filterRules<Rule extends { positions: Positions }>(
  rules: readonly Rule[],
  index: number,
  character: string,
): Rule[] {
  return rules.filter(({ positions }) => {
    const characters = positions[index] ?? VIN_ALPHABET;
    return characters === VIN_ALPHABET || characters.includes(character);
  });
}

function isSameSuffix(left: KeySuffix, right: KeySuffix): boolean {
  return (
    left.mask === right.mask &&
    left.positions.every((characters, index) => characters === right.positions[index])
  );
}

/** Branches on each character class at `index`, and merges the branches that continue alike. */
function listSuffixes(rules: MatchingRules, fullMask: StyleMask, index: number): KeySuffix[] {
  if (index === POSITION_COUNT) {
    return [{ positions: [], mask: applyConstraints(fullMask, rules.constraints, rules.keys) }];
  }
  const branches: { classes: string[]; suffix: KeySuffix }[] = [];
  for (const characters of listCharacterClasses(rules, index)) {
    const classRules = {
      keys: filterRules(rules.keys, index, characters.charAt(0)),
      constraints: filterRules(rules.constraints, index, characters.charAt(0)),
    };
    for (const suffix of listSuffixes(classRules, fullMask, index + 1)) {
      const branch = branches.find((candidate) => isSameSuffix(candidate.suffix, suffix));
      if (branch) branch.classes.push(characters);
      else branches.push({ classes: [characters], suffix });
    }
  }
  return branches.map((branch) => ({
    positions: [mergeCharacters(branch.classes), ...branch.suffix.positions],
    mask: branch.suffix.mask,
  }));
}

/** Splits the VINs that match `keys` into disjoint keys, each of which selects one set of styles. */
export function partitionKeys(
  keys: readonly ModelKey[],
  constraints: readonly Constraint[],
  fullMask: StyleMask,
): KeySuffix[] {
  const bounds = mergePositions(keys.map(({ positions }) => positions));
  const reachable = constraints.filter(({ positions }) => hasOverlap(positions, bounds));
  const narrowingStages = new Set(
    reachable.filter(({ mask }) => mask !== 0n && mask !== fullMask).map(({ stage }) => stage),
  );
  const narrowing = reachable
    .filter(({ stage }) => narrowingStages.has(stage))
    .sort((left, right) => left.stage - right.stage);
  return listSuffixes({ keys, constraints: narrowing }, fullMask, 0);
}
