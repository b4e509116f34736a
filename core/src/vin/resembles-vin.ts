import { replaceForbiddenLetters, VIN_LENGTH, VIN_REGEX } from './alphabet';
import { hasKnownManufacturer } from './manufacturers';
import { normalizeVin, VIN_LABEL } from './typed-vin';

const LEADING_MODEL_YEAR = /^(19[6-9]|20[0-4])\d/;

/** At least 11 characters, as VINs before 1981 had, that end in a serial number. */
const SERIAL_ENDING = /^.{6,}\d{5}$/;

/** "FORD" or "CAMRY". Only the first group of a spaced VIN is likely to look like this. */
const NAME_WORD = /^[A-Z]{4,}$/;

/** I, O or Q in a run of letters, as in a name. A mistyped VIN has them beside digits. */
const NAME_SYLLABLE = /[A-Z][IOQ][A-Z]|[A-Z]{2}[IOQ]/;

const MIN_VIN_DIGIT_COUNT = 5;

/**
 * Whether `text` has the shape of a VIN or of the start of one. Some vehicle names do too, so a field
 * that takes both must try the text as a name first.
 */
export function resemblesVin(text: string): boolean {
  const vin = normalizeVin(text);
  const digitCount = vin.replace(/\D/g, '').length;
  if (LEADING_MODEL_YEAR.test(vin)) return false;
  if (SERIAL_ENDING.test(vin)) return true;

  const [firstWord = '', ...otherWords] = text
    .trim()
    .toUpperCase()
    .split(/[\s-]+/);
  const isOneLongWord = otherWords.length === 0 && vin.length >= VIN_LENGTH;
  const hasVinStart =
    VIN_LABEL.test(text) || hasKnownManufacturer(replaceForbiddenLetters(normalizeVin(firstWord)));
  const hasName =
    otherWords.some((word) => NAME_WORD.test(word)) ||
    (NAME_SYLLABLE.test(vin) && digitCount < MIN_VIN_DIGIT_COUNT);
  return (isOneLongWord || hasVinStart) && !hasName;
}

/** Whether `text` is a whole VIN of a known manufacturer, which no vehicle name is. */
export function isUnambiguousVin(text: string): boolean {
  const vin = normalizeVin(text);
  return resemblesVin(text) && VIN_REGEX.test(vin) && hasKnownManufacturer(vin);
}
