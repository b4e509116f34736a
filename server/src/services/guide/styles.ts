import type { NamedStyle } from '@laneworth/core/imports';
import { formatVehicleName } from '@laneworth/core/vehicles';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';

/** Retired styles are included: this is the size of an array indexed by style number. */
export async function countStyleNumbers(db: Database): Promise<number> {
  const { count } = await db
    .selectFrom('vehicleStyle')
    .select(sql<number>`coalesce(max(number) + 1, 0)`.as('count'))
    .executeTakeFirstOrThrow();
  return count;
}

/** Indexed by style number. */
export async function listStyleIds(db: Database): Promise<string[]> {
  const { ids } = await db
    .selectFrom('vehicleStyle')
    .select(sql<string[] | null>`json_agg(id order by number)`.as('ids'))
    .executeTakeFirstOrThrow();
  return ids ?? [];
}

/** In the order of `styleNumbers`. */
export async function listNamedStyles(
  db: Database,
  styleNumbers: readonly number[],
): Promise<NamedStyle[]> {
  const styles = await db
    .selectFrom('vehicleStyle')
    .selectAll()
    .where(sql<boolean>`number = any(${styleNumbers})`)
    .orderBy(sql`array_position(${styleNumbers}::integer[], number)`)
    .execute();
  return styles.map((style) => ({ styleId: style.id, name: formatVehicleName(style) }));
}

export async function listRetiredStyleNumbers(db: Database): Promise<number[]> {
  const styles = await db
    .selectFrom('vehicleStyle')
    .select('number')
    .where('isRetired', '=', true)
    .execute();
  return styles.map((style) => style.number);
}

export async function listStyleNumbersWithoutRule(db: Database): Promise<number[]> {
  const styles = await db
    .selectFrom('vehicleStyle')
    .leftJoin('mileageRule', 'styleNumber', 'number')
    .select('number')
    .where('styleNumber', 'is', null)
    .orderBy('number')
    .execute();
  return styles.map((style) => style.number);
}
