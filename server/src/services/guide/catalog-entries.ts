import { groupItems, type NumberedCatalogEntry } from '@laneworth/core/sync';
import type { Database } from '../../db/connection';

/** The styles numbered from `firstNumber` to `endNumber - 1`, with their rules and options. */
export async function listCatalogEntries(
  db: Database,
  firstNumber: number,
  endNumber: number,
): Promise<NumberedCatalogEntry[]> {
  const styles = await db
    .selectFrom('vehicleStyle')
    .selectAll()
    .where((where) => where.between('number', firstNumber, endNumber - 1))
    .orderBy('number')
    .execute();
  const rules = await db
    .selectFrom('mileageRule')
    .select(['styleNumber', 'centsPerMileBelow', 'centsPerMileAbove', 'capPercent'])
    .where((where) => where.between('styleNumber', firstNumber, endNumber - 1))
    .execute();
  const options = await db
    .selectFrom('optionAdjustment')
    .select(['styleNumber', 'code', 'label', 'amount', 'includedStandard'])
    .where((where) => where.between('styleNumber', firstNumber, endNumber - 1))
    .orderBy('styleNumber')
    .orderBy('amount', 'desc')
    .orderBy('code')
    .execute();

  const rulesByStyle = new Map(rules.map((rule) => [rule.styleNumber, rule]));
  const optionsByStyle = groupItems(options, (option) => option.styleNumber);
  return styles.map((style) => ({
    styleNumber: style.number,
    style,
    isRetired: style.isRetired,
    mileageRule: rulesByStyle.get(style.number) ?? null,
    options: optionsByStyle.get(style.number) ?? [],
  }));
}
