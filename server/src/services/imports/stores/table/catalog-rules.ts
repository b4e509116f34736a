import { MAX_REPORTED_PROBLEMS } from '@laneworth/core/imports';
import { formatVehicleName, type StyleName } from '@laneworth/core/vehicles';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import { STYLES_FORMAT } from '../../formats/catalog';
import { getField } from '../../formats/format';
import { InvalidFileError } from '../../reading/errors';
import { joinFields } from './table-definition';

const NAME_FIELDS = ['year', 'make', 'model', 'series', 'body_style', 'drive', 'engine'];

/** The styles of a model year get adjacent numbers, which keeps them in one part and one block. */
export const STYLE_NUMBER_EXPRESSION = sql`
  (select coalesce(max(number), -1) from vehicle_style)
  + row_number() over (order by year, make collate "C", model collate "C", line)
`;

/** Ignores letter case, spacing and punctuation, which an import may correct. */
function buildComparableName(alias: string): RawBuilder<string> {
  const name = sql`lower(concat(${joinFields(NAME_FIELDS, alias)}))`;
  return sql`regexp_replace(normalize(${name}, nfd), '[^a-z0-9+!]', '', 'g')`;
}

async function refuseReusedIds(transaction: Database, stagingTable: string): Promise<void> {
  const { rows } = await sql<StyleName & { line: number }>`
    select staged.line, ${joinFields(NAME_FIELDS, 'published')}
    from ${sql.id(stagingTable)} staged join vehicle_style published using (id)
    where (${joinFields(NAME_FIELDS, 'staged')}) <> (${joinFields(NAME_FIELDS, 'published')})
      and ${buildComparableName('staged')} <> ${buildComparableName('published')}
    order by staged.line limit ${MAX_REPORTED_PROBLEMS}
  `.execute(transaction);
  if (rows.length === 0) return;
  throw new InvalidFileError(
    rows.map((style) => ({
      line: style.line,
      column: 'style_id',
      cause: `This id belongs to the ${formatVehicleName(style)}. Give another vehicle a new id.`,
    })),
  );
}

/** Retires the styles that left the catalog and restores those that came back to it. */
async function prepareBuiltInStyles(transaction: Database, stagingTable: string): Promise<void> {
  const fields = joinFields(STYLES_FORMAT.columns.map(getField));
  await sql`
    insert into ${sql.id(stagingTable)} (${fields})
    select ${fields} from vehicle_style published where is_built_in
      and not exists (select from ${sql.id(stagingTable)} staged where staged.id = published.id)
  `.execute(transaction);
  // A style that the operator retired while it was in the catalog stays retired.
  await sql`
    update ${sql.id(stagingTable)} staged set
      is_built_in = line is not null,
      is_retired = line is null
        or (is_retired and (select is_built_in from vehicle_style where id = staged.id))
  `.execute(transaction);
}

export async function prepareStagedStyles(
  transaction: Database,
  stagingTable: string,
  isBuiltIn: boolean,
): Promise<void> {
  await refuseReusedIds(transaction, stagingTable);
  if (isBuiltIn) return prepareBuiltInStyles(transaction, stagingTable);
  await sql`
    update ${sql.id(stagingTable)} staged
    set is_built_in = exists (select from vehicle_style where id = staged.id and is_built_in)
  `.execute(transaction);
}

/** Saved vehicles and other imports may already name these styles, so they are not deleted. */
export async function retireAddedStyles(
  transaction: Database,
  publicationId: number,
): Promise<void> {
  await transaction
    .updateTable('vehicleStyle')
    .set({ isRetired: true, isBuiltIn: false })
    .where('publicationId', '=', publicationId)
    .execute();
}

/** The built-in catalog deletes its own obsolete patterns, and overwrites none of the operator's. */
export async function prepareStagedPatterns(
  transaction: Database,
  stagingTable: string,
  isBuiltIn: boolean,
): Promise<void> {
  if (!isBuiltIn) return;
  const builtInPublications = sql`(select id from publication where is_built_in)`;
  await sql`
    insert into ${sql.id(stagingTable)} (key, is_deleted)
    select key, true from vin_pattern published where publication_id in ${builtInPublications}
      and not exists (select from ${sql.id(stagingTable)} staged where staged.key = published.key)
  `.execute(transaction);
  await sql`
    update ${sql.id(stagingTable)} staged set style_numbers = published.style_numbers
    from vin_pattern published
    where staged.key = published.key and publication_id not in ${builtInPublications}
  `.execute(transaction);
}
