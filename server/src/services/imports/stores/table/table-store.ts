import { sql } from 'kysely';
import type { Database } from '../../../../db/connection';
import type { CellValue } from '../../formats/format';
import type { ImportStore } from '../import-store';
import { compareTableRows } from './compare-rows';
import { publishTableRows, revertTablePublication } from './publish-rows';
import { stageTableRows } from './stage-rows';
import {
  joinFields,
  listFileFields,
  listKeyFields,
  type TableDefinition,
} from './table-definition';

const ROWS_PER_FETCH = 5000;

async function* exportTableRows(
  definition: TableDefinition,
  transaction: Database,
): AsyncGenerator<CellValue[][]> {
  await sql`
    declare exported_rows no scroll cursor for
    select json_build_array(${joinFields(listFileFields(definition))}) as cells
    from ${sql.id(definition.table)} order by ${joinFields(listKeyFields(definition))}
  `.execute(transaction);
  const fetchRows = sql<{ cells: CellValue[] }>`fetch ${sql.lit(ROWS_PER_FETCH)} exported_rows`;
  for (;;) {
    const { rows } = await fetchRows.execute(transaction);
    if (rows.length === 0) return;
    yield rows.map((row) => row.cells);
  }
}

export function createTableStore(definition: TableDefinition): ImportStore {
  return {
    stageRows: (...parameters) => stageTableRows(definition, ...parameters),
    compareRows: (...parameters) => compareTableRows(definition, ...parameters),
    publishRows: (...parameters) => publishTableRows(definition, ...parameters),
    revertPublication: (...parameters) => revertTablePublication(definition, ...parameters),
    exportRows: (transaction) => exportTableRows(definition, transaction),
  };
}
