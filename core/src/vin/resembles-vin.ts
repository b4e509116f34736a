import { replaceForbiddenLetters, VIN_LENGTH, VIN_REGEX } from './alphabet';
import { hasKnownManufacturer } from './manufacturers';
import { normalizeVin, VIN_LABEL } from './typed-vin';

const LEADING_MODEL_YEAR = /^(19[6-9]|20[0-4])\d/;

/** At least 11 characters, as VINs before 1981 had, that end in a serial number. */
const SERIAL_ENDING = /^.{6,}\d{5}$/;

/** "FORD" or "CAMRY". Only the first group of a spaced VIN is likely to look like this. */
const NAME_WORD = /^[A-Z]{4,}$/;

/** Many letters alone, or I, O or Q among letters. A mistyped VIN has those beside digits. */
const NAME_SPELLING = /^[A-Z]{7,}$|[A-Z][IOQ][A-Z]|[A-Z]{2}[IOQ]/;

const MIN_VIN_DIGIT_COUNT = 5;

function countDigits(text: string): number {
  return text.replace(/\D/g, '').length;
}

/** The label must end in a separator, which rules out "VinFast". */
function hasVinLabel(text: string): boolean {
  return /\W$/.test(VIN_LABEL.exec(text)?.[0] ?? '');
}

/**
 * Whether `text` has the shape of a VIN or of the start of one. Some vehicle names do too, so a field
 * that takes both must try the text as a name first.
 */
export function resemblesVin(text: string): boolean {
  const vin = normalizeVin(text);
  if (hasVinLabel(text)) return true;
  if (LEADING_MODEL_YEAR.test(vin)) return false;
  if (NAME_SPELLING.test(vin) && countDigits(vin) < MIN_VIN_DIGIT_COUNT) return false;

  const [firstWord = '', ...otherWords] = text
    .trim()
    .toUpperCase()
    .split(/[\s-]+/);
  const hasVinStart = hasKnownManufacturer(replaceForbiddenLetters(normalizeVin(firstWord)));
  const hasVinEnd = SERIAL_ENDING.test(vin);
  if (otherWords.length === 0) return hasVinStart || hasVinEnd || vin.length >= VIN_LENGTH;
  if (hasVinEnd && vin.length === VIN_LENGTH) return true;
  return hasVinStart && !otherWords.some((word) => NAME_WORD.test(word));
}

/** Whether `text` is a whole VIN of a known manufacturer, which no vehicle name is. */
export function isUnambiguousVin(text: string): boolean {
  const vin = normalizeVin(text);
  return resemblesVin(text) && VIN_REGEX.test(vin) && hasKnownManufacturer(vin);
}
