import type { ListingDays, ValueMatrix } from '@laneworth/core/sync';
import type { SqlValue } from '../../../ports/sqlite';
import type { SqlExecutor } from '../../db/device-database';
import { decodeHex } from '../blobs';
import { PART_ID_SHIFT } from '../guide-schema';
import { FIGURES_AGGREGATE, JOIN_VALUE_PAGE, LISTING_DAYS_AGGREGATE } from '../value-pages';

export interface StyleFilter {
  /** An SQL condition on `style` that one of its indexes serves. */
  condition: string;
  parameters: SqlValue[];
}

/** Index `i` of each field describes the same style. */
export interface StyleSelection<Row> {
  rows: Row[];
  matrix: ValueMatrix;
  listingDays: ListingDays;
}

interface AggregateRow {
  rows: string | null;
  figures: string | null;
  listingDays: string | null;
}

/**
 * Reads the active styles that match, with their current values. SQLite aggregates them into one
 * result row, because the driver's cost is per row and column.
 * @param rowJson An SQL expression for the JSON text of one `Row`.
 */
export async function selectStyles<Row>(
  database: SqlExecutor,
  rowJson: string,
  { condition, parameters }: StyleFilter,
): Promise<StyleSelection<Row>> {
  const [result] = await database.queryRows<AggregateRow>(
    `select '[' || group_concat(${rowJson}) || ']' as "rows",
       ${FIGURES_AGGREGATE} as figures, ${LISTING_DAYS_AGGREGATE} as listingDays
     from style cross join part on part.id = style.key >> ${PART_ID_SHIFT} ${JOIN_VALUE_PAGE}
     where part.is_active and ${condition}`,
    parameters,
  );
  return {
    rows: JSON.parse(result?.rows ?? '[]') as Row[],
    matrix: new Int32Array(decodeHex(result?.figures ?? '').buffer),
    listingDays: new Uint16Array(decodeHex(result?.listingDays ?? '').buffer),
  };
}
