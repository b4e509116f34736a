import type { GuideSummary } from '@laneworth/core/imports';
import { readFigures } from '@laneworth/core/sync';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { getCurrentManifest } from '../sync/versions';
import { loadCurrentMatrix } from './value-days';

async function listCoverage(transaction: Database): Promise<GuideSummary['coverage']> {
  const matrix = await loadCurrentMatrix(transaction);
  const groups = await transaction
    .selectFrom('vehicleStyle')
    .select(['year', 'class', sql<number[]>`json_agg(number)`.as('styleNumbers')])
    .where('isRetired', '=', false)
    .groupBy(['year', 'class'])
    .orderBy('year')
    .orderBy('class')
    .execute();
  return groups.map(({ styleNumbers, ...group }) => ({
    ...group,
    styleCount: styleNumbers.length,
    valuedStyleCount: styleNumbers.filter((styleNumber) =>
      readFigures(matrix, styleNumber).some((figure) => figure !== null),
    ).length,
  }));
}

export function getGuideSummary(db: Database): Promise<GuideSummary> {
  return db
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute(async (transaction) => {
      const { dataVersion, values, isSample, styleCount } = await getCurrentManifest(transaction);
      const coverage = await listCoverage(transaction);
      const valuedStyleCount = coverage.reduce((sum, group) => sum + group.valuedStyleCount, 0);
      const valueDate = values?.valueDate ?? null;
      return { dataVersion, valueDate, isSample, styleCount, valuedStyleCount, coverage };
    });
}
