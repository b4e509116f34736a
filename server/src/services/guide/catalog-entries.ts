import type { NumberedCatalogEntry, OptionRow } from '@laneworth/core/sync';
import type { MileageRule } from '@laneworth/core/valuation';
import type { VehicleStyle } from '@laneworth/core/vehicles';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';

// PostgreSQL builds these objects, because the driver's cost for each column dominates a rebuild.
const STYLE_JSON = sql<VehicleStyle>`json_build_object(
  'id', id, 'year', year, 'make', make, 'model', model, 'series', series, 'bodyStyle', body_style,
  'drive', drive, 'engine', engine, 'class', class, 'seriesRank', series_rank, 'msrp', msrp,
  'baseMileage', base_mileage, 'isProvisional', is_provisional
)`;

const MILEAGE_RULE_JSON = sql<MileageRule | null>`(
  select json_build_object(
    'centsPerMileBelow', cents_per_mile_below, 'centsPerMileAbove', cents_per_mile_above,
    'capPercent', cap_percent
  ) from mileage_rule where style_number = number
)`;

const OPTION_ROWS_JSON = sql<OptionRow[]>`(
  select coalesce(
    json_agg(json_build_array(code, label, amount, included_standard) order by amount desc, code),
    '[]'
  ) from option_adjustment where style_number = number
)`;

/** Omits retired styles. */
export async function listCurrentStyles(db: Database): Promise<VehicleStyle[]> {
  const rows = await db
    .selectFrom('vehicleStyle')
    .select(STYLE_JSON.as('style'))
    .where('isRetired', '=', false)
    .orderBy('number')
    .execute();
  return rows.map((row) => row.style);
}

/** The styles numbered from `firstNumber` to `endNumber - 1`, with their rules and options. */
export function listCatalogEntries(
  db: Database,
  firstNumber: number,
  endNumber: number,
): Promise<NumberedCatalogEntry[]> {
  return db
    .selectFrom('vehicleStyle')
    .select([
      'number as styleNumber',
      'isRetired',
      STYLE_JSON.as('style'),
      MILEAGE_RULE_JSON.as('mileageRule'),
      OPTION_ROWS_JSON.as('optionRows'),
    ])
    .where('number', '>=', firstNumber)
    .where('number', '<', endNumber)
    .orderBy('number')
    .execute();
}
