import { VIN_ALPHABET } from '@laneworth/core/vin';
import { FIRST_PROVISIONAL_YEAR } from '../lineups/expand-lineup';
import { listSchemas, type SchemaAssignment } from '../vpic/manufacturers';
import { FIRST_DESCRIPTOR_POSITION, type Positions } from '../vpic/positions';

/** Year codes repeat every 30 years. Position 7 is a digit until 2009, and mostly a letter after. */
export const CYCLE_POSITION = 7;

const CYCLE_YEAR_COUNT = 30;
const DIGITS = VIN_ALPHABET.replace(/\D/g, '');
const LETTERS = VIN_ALPHABET.replace(/\d/g, '');

/** Returns the characters of position 7 that point to `year` and not to another 30-year cycle. */
export function getCycleCharacters(assignments: readonly SchemaAssignment[], year: number): string {
  if (year + CYCLE_YEAR_COUNT <= FIRST_PROVISIONAL_YEAR + 1) return DIGITS;
  return listSchemas(assignments, year - CYCLE_YEAR_COUNT).length > 0 ? LETTERS : VIN_ALPHABET;
}

/** A key that names only other characters is an exception that the manufacturer filed, and is kept. */
export function restrictToCycle(positions: Positions, cycleCharacters: string): Positions {
  return positions.map((characters, index) => {
    if (index !== CYCLE_POSITION - FIRST_DESCRIPTOR_POSITION || characters.length === 1)
      return characters;
    if (characters === VIN_ALPHABET) return cycleCharacters;
    return (
      [...characters].filter((value) => cycleCharacters.includes(value)).join('') || characters
    );
  });
}
