import { valuationInputsSchema } from '@laneworth/core/valuation';
import { z } from 'zod';

export const HISTORY_LIMIT = 25;

export const lookupSchema = valuationInputsSchema.extend({
  id: z.string(),
  styleId: z.string(),
  vin: z.string().nullable(),
  createdAt: z.iso.datetime(),
});

export type Lookup = z.infer<typeof lookupSchema>;

function isDuplicate(first: Lookup, second: Lookup): boolean {
  if (first.id === second.id) return true;
  if (first.vin !== null || second.vin !== null) return first.vin === second.vin;
  return (
    first.styleId === second.styleId &&
    first.mileage === second.mileage &&
    first.state === second.state &&
    first.optionCodes.length === second.optionCodes.length &&
    first.optionCodes.every((code) => second.optionCodes.includes(code))
  );
}

/** Puts `lookup` first, removing its duplicates and anything past the limit. */
export function addLookup(lookups: readonly Lookup[], lookup: Lookup): Lookup[] {
  return [lookup, ...lookups.filter((other) => !isDuplicate(other, lookup))].slice(
    0,
    HISTORY_LIMIT,
  );
}

/** Merges nothing, since half-typed mileage may briefly equal another lookup's. */
export function updateLookup(
  lookups: readonly Lookup[],
  id: string,
  changes: Partial<Lookup>,
): Lookup[] {
  return lookups.map((lookup) => (lookup.id === id ? { ...lookup, ...changes } : lookup));
}

export function removeDuplicateLookups(lookups: readonly Lookup[]): Lookup[] {
  return lookups.filter(
    (lookup, index) => lookups.findIndex((other) => isDuplicate(other, lookup)) === index,
  );
}
