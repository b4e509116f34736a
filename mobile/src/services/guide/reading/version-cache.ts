import {
  decodeOptionRow,
  decodeVinRule,
  type JsonPartKind,
  type NumberedPattern,
  type OptionRow,
  type VinRule,
} from '@laneworth/core/sync';
import type { GuideEntry, OptionAdjustment, RegionAdjustment } from '@laneworth/core/valuation';
import type { Nameplate, VehicleClass } from '@laneworth/core/vehicles';
import type { SqlExecutor } from '../../db/device-database';
import { PART_ID_SHIFT } from '../guide-schema';

const MAX_CACHED_VIN_GROUPS = 500;

type RegionPercents = Record<VehicleClass, GuideEntry['regionPercents']>;

/** Data of one version that is loaded on first use. A switch of versions needs a new cache. */
export interface VersionCache {
  listNameplates: () => Promise<Nameplate[]>;
  getRegionPercents: () => Promise<RegionPercents>;
  /** The result holds at least the options of `partIds`. */
  getPartOptions: (partIds: readonly number[]) => Promise<Map<number, OptionAdjustment[]>>;
  listVinCandidates: (indexKey: string) => Promise<NumberedPattern[]>;
}

async function readDocumentRows<Row>(database: SqlExecutor, kind: JsonPartKind): Promise<Row[]> {
  const documents = await database.queryRows<{ content: string }>(
    `select content from part cross join document on key = part.id << ${PART_ID_SHIFT}
     where kind = ? and is_active`,
    [kind],
  );
  return documents.flatMap(({ content }) => JSON.parse(content) as Row[]);
}

async function readRegionPercents(database: SqlExecutor): Promise<RegionPercents> {
  const percents: RegionPercents = { car: {}, truck: {}, suv: {} };
  for (const adjustment of await readDocumentRows<RegionAdjustment>(database, 'regions')) {
    percents[adjustment.class][adjustment.state] = adjustment.percent;
  }
  return percents;
}

async function readPartOptions(
  database: SqlExecutor,
  partIds: readonly number[],
): Promise<[partId: number, options: OptionAdjustment[]][]> {
  if (partIds.length === 0) return [];
  const documents = await database.queryRows<{ partId: number; content: string }>(
    `select value as partId, content
     from json_each(?) cross join document on document.key = value << ${PART_ID_SHIFT}`,
    [JSON.stringify([...new Set(partIds)])],
  );
  return documents.map(({ partId, content }) => [
    partId,
    (JSON.parse(content) as OptionRow[]).map(decodeOptionRow),
  ]);
}

async function readVinCandidates(
  database: SqlExecutor,
  indexKey: string,
): Promise<NumberedPattern[]> {
  const [group] = await database.queryRows<{ rules: string | null }>(
    `select '[' || group_concat(content) || ']' as rules
     from vin_group cross join part on part.id = vin_group.key >> ${PART_ID_SHIFT}
       cross join json_each(rule_indexes)
       cross join document on document.key = (part.id << ${PART_ID_SHIFT}) + value
     where index_key = ? and is_active`,
    [indexKey],
  );
  return (JSON.parse(group?.rules ?? '[]') as VinRule[]).flatMap(decodeVinRule);
}

export function createVersionCache(database: SqlExecutor): VersionCache {
  let nameplates: Nameplate[] | undefined;
  let regionPercents: RegionPercents | undefined;
  const partOptions = new Map<number, OptionAdjustment[]>();
  const vinGroups = new Map<string, NumberedPattern[]>();

  return {
    listNameplates: async () => (nameplates ??= await readDocumentRows(database, 'nameplates')),
    getRegionPercents: async () => (regionPercents ??= await readRegionPercents(database)),

    async getPartOptions(partIds) {
      const missingIds = partIds.filter((partId) => !partOptions.has(partId));
      for (const [partId, options] of await readPartOptions(database, missingIds)) {
        partOptions.set(partId, options);
      }
      return partOptions;
    },

    async listVinCandidates(indexKey) {
      const candidates = vinGroups.get(indexKey) ?? (await readVinCandidates(database, indexKey));
      if (vinGroups.size > MAX_CACHED_VIN_GROUPS) vinGroups.clear();
      vinGroups.set(indexKey, candidates);
      return candidates;
    },
  };
}
