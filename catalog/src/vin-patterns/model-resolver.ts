import { groupBy, listDistinct, memoize } from '@laneworth/core/collections';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { listRuleGroups } from '../vin-rules/load-rules';
import type { RuleFile, RuleGroup } from '../vin-rules/rule-schema';
import { findContainedNames, getNameKey, splitNameList, tokenizeName } from './name-tokens';

interface VpicName {
  make: string;
  model: string;
  isCarriedOver: boolean;
}

interface CatalogModel {
  make: string;
  name: string;
  styles: VehicleStyle[];
  ruleGroups: RuleGroup[];
}

/** The styles that one vPIC model name can mean, and the rules that apply to any of them. */
export interface ResolvedModel {
  styles: VehicleStyle[];
  ruleGroups: RuleGroup[];
}

/** A shorter name, such as "GT" or "B", is a series of too many unrelated models. */
const MIN_SERIES_KEY_LENGTH = 3;

const formatPhrase = memoize((name: string) => ` ${tokenizeName(name).join(' ')} `);

/** "Scion xD" also as "xD", and "Golf/GTI" also as each of the two. */
function listSpellings(vpicModel: string, candidates: readonly CatalogModel[]): string[] {
  const name = vpicModel.replace(/\(.*\)/, '');
  const make = candidates.find((candidate) => name.startsWith(`${candidate.make} `))?.make ?? '';
  return listDistinct([name, name.slice(make.length), ...splitNameList(name)]).filter(getNameKey);
}

function findNamedModels(vpicModel: string, candidates: readonly CatalogModel[]): CatalogModel[] {
  const keys = listSpellings(vpicModel, candidates).map(getNameKey);
  return candidates.filter(
    ({ name, ruleGroups }) =>
      keys.includes(getNameKey(name)) ||
      ruleGroups.some(({ vpicModels }) => vpicModels?.accepts(vpicModel)),
  );
}

/** A number must come first, since Chevrolet's "3500" is not the Silverado 3500. */
function containsName(longerName: string, name: string): boolean {
  const index = formatPhrase(longerName).indexOf(formatPhrase(name));
  return /^\d/.test(name) ? index === 0 : index >= 0;
}

function hasSeriesNamed({ styles }: CatalogModel, name: string): boolean {
  if (getNameKey(name).length < MIN_SERIES_KEY_LENGTH) return false;
  return styles.some(({ series }) => formatPhrase(series).startsWith(formatPhrase(name)));
}

function findModels(
  vpicModel: string,
  candidates: readonly CatalogModel[],
  namedModels: ReadonlySet<CatalogModel>,
): CatalogModel[] {
  const spellings = listSpellings(vpicModel, candidates);
  const longerModels = candidates.filter(({ name }) =>
    spellings.some((spelling) => containsName(name, spelling)),
  );
  // "Expedition" includes the Expedition EL, unless vPIC has a name of its own for that.
  const variants = longerModels.filter((model) => !namedModels.has(model));
  const matches = listDistinct([...findNamedModels(vpicModel, candidates), ...variants]);
  if (matches.length > 0) return matches;

  const names = candidates.map(({ name }) => name);
  const shorterNames = spellings.flatMap((spelling) =>
    findContainedNames(tokenizeName(spelling), names, tokenizeName),
  );
  if (shorterNames.length > 0) return candidates.filter(({ name }) => shorterNames.includes(name));
  if (longerModels.length > 0) return longerModels;
  return candidates.filter((model) =>
    spellings.some((spelling) => hasSeriesNamed(model, spelling)),
  );
}

function listCatalogModels(
  year: number,
  stylesByMake: ReadonlyMap<string, VehicleStyle[]>,
  ruleFiles: readonly RuleFile[],
): CatalogModel[] {
  return [...stylesByMake].flatMap(([make, makeStyles]) => {
    const makeGroups = listRuleGroups(ruleFiles, make, year);
    return Array.from(
      groupBy(makeStyles, ({ model }) => model),
      ([name, styles]) => ({
        make,
        name,
        styles,
        ruleGroups: makeGroups.filter(({ models }) => models.accepts(name)),
      }),
    );
  });
}

/** Maps vPIC's names to one year's styles. `vpicNames` holds every name that vPIC uses in that year. */
export function createModelResolver(
  year: number,
  stylesByMake: ReadonlyMap<string, VehicleStyle[]>,
  ruleFiles: readonly RuleFile[],
  vpicNames: readonly VpicName[],
): (name: VpicName) => ResolvedModel {
  const models = listCatalogModels(year, stylesByMake, ruleFiles);
  const listCandidates = memoize((vpicMake: string) =>
    models.filter(
      ({ make, ruleGroups }) =>
        getNameKey(make) === getNameKey(vpicMake) ||
        ruleGroups.some((group) => group.vpicMake === vpicMake),
    ),
  );

  const filedModels = new Set<CatalogModel>();
  const namedModels = new Set<CatalogModel>();
  for (const { make, model, isCarriedOver } of vpicNames) {
    for (const namedModel of findNamedModels(model, listCandidates(make))) {
      namedModels.add(namedModel);
      if (!isCarriedOver) filedModels.add(namedModel);
    }
  }

  return ({ make, model, isCarriedOver }) => {
    const matches = findModels(
      model,
      listCandidates(make),
      isCarriedOver ? namedModels : filedModels,
    );
    return {
      styles: matches.flatMap(({ styles }) => styles),
      ruleGroups: listDistinct(matches.flatMap(({ ruleGroups }) => ruleGroups)),
    };
  };
}
