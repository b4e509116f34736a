import { replaceForbiddenLetters, VIN_LENGTH } from './alphabet';
import { hasValidCheckDigit } from './check-digit';
import { hasKnownManufacturer } from './manufacturers';
import { listScanReadings, type ScanReading } from './scan-readings';

export interface VinCandidates {
  /** Safe to open or list, in reading order. */
  vins: string[];
  /** Only when `vins` is empty: the best guess, to pre-fill typed entry. It can have any length. */
  nearMiss: string | null;
}

/** A check digit, a year code, and a serial number that ends in four digits (49 CFR 565.15). */
const VIN_STRUCTURE = /^.{8}[\dX][^UZ0].{3}\d{4}$/;

/** Characters that text recognition confuses with each other. */
const CONFUSABLE_GROUPS = ['8B', '5S', '2Z', '6G', '0D', '1L', '1T', '4A', '7T', 'UV'];

/** Fewer digits suggest words, not a misread VIN. */
const MIN_NEAR_MISS_DIGIT_COUNT = 5;

function isPlausibleVin(vin: string): boolean {
  // A barcode of 17 digits is a part or shipping number.
  return (
    /[A-Z]/.test(vin) &&
    VIN_STRUCTURE.test(vin) &&
    hasKnownManufacturer(vin) &&
    hasValidCheckDigit(vin)
  );
}

function listSingleRepairs(vin: string): string[] {
  return [...vin].flatMap((character, index) =>
    CONFUSABLE_GROUPS.filter((group) => group.includes(character)).map(
      (group) => vin.slice(0, index) + group.replace(character, '') + vin.slice(index + 1),
    ),
  );
}

/** Equal characters do not count, since real VINs often repeat one. */
function areConfusable(first: string, second = first): boolean {
  if (first === second) return false;
  return (
    replaceForbiddenLetters(first) === replaceForbiddenLetters(second) ||
    CONFUSABLE_GROUPS.some((group) => group.includes(first) && group.includes(second))
  );
}

/** Drops stray characters from either end, or one reading of a character that was read twice. */
function listShortenings(text: string): string[] {
  const withoutDuplicate = [...text].flatMap((character, index) =>
    areConfusable(character, text[index - 1]) || areConfusable(character, text[index + 1])
      ? text.slice(0, index) + text.slice(index + 1)
      : [],
  );
  const shortenings = [text.slice(0, VIN_LENGTH), text.slice(-VIN_LENGTH), ...withoutDuplicate];
  return [...new Set(shortenings.map(replaceForbiddenLetters))];
}

function suggestNearMiss({ text, isJoined }: ScanReading): string | null {
  const vin = replaceForbiddenLetters(text);
  if (text.replace(/\D/g, '').length < MIN_NEAR_MISS_DIGIT_COUNT || !/[A-Z]/.test(vin)) return null;
  if (isJoined && !VIN_STRUCTURE.test(vin)) return null;
  const repairs = vin.length > VIN_LENGTH ? listShortenings(text) : listSingleRepairs(vin);
  const [repair, ...otherRepairs] = repairs.filter(isPlausibleVin);
  if (repair !== undefined && otherRepairs.length === 0) return repair;
  return repair !== undefined || hasKnownManufacturer(vin) ? vin : null;
}

/** Finds the VINs in recognised text or in a barcode's content. */
export function findVinCandidates(text: string): VinCandidates {
  const readings = listScanReadings(text);
  const vins = readings
    .map((reading) => replaceForbiddenLetters(reading.text))
    .filter(isPlausibleVin);
  if (vins.length > 0) return { vins: [...new Set(vins)], nearMiss: null };

  const nearMisses = readings.flatMap((reading) => suggestNearMiss(reading) ?? []);
  const nearMiss =
    nearMisses.find(isPlausibleVin) ??
    nearMisses.find(({ length }) => length === VIN_LENGTH) ??
    nearMisses[0];
  return { vins: [], nearMiss: nearMiss ?? null };
}
