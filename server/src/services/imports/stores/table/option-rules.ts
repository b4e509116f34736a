import { formatInteger } from '@laneworth/core/format';
import { MAX_REPORTED_PROBLEMS } from '@laneworth/core/imports';
import { MAX_OPTIONS_PER_STYLE } from '@laneworth/core/valuation';
import { sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import { InvalidFileError } from '../../reading/errors';

/** Counts the options that each staged style would have, with the published ones that stay. */
export async function refuseExcessOptions(
  transaction: Database,
  stagingTable: string,
): Promise<void> {
  const { rows } = await sql<{ styleId: string; lastLine: number; optionCount: number }>`
    select id as style_id, last_line, option_count from (
      select style_number, max(line) as last_line,
        count(*) filter (where is_deleted is not true)::integer as option_count
      from ${sql.id(stagingTable)} full join option_adjustment using (style_number, code)
      group by style_number
    ) counts join vehicle_style on number = style_number
    where last_line is not null and option_count > ${MAX_OPTIONS_PER_STYLE}
    order by last_line limit ${MAX_REPORTED_PROBLEMS}
  `.execute(transaction);
  if (rows.length === 0) return;
  throw new InvalidFileError(
    rows.map(({ styleId, lastLine, optionCount }) => ({
      line: lastLine,
      column: 'style_id',
      cause: `"${styleId}" would have ${formatInteger(optionCount)} options, and the limit is ${MAX_OPTIONS_PER_STYLE}.`,
    })),
  );
}
