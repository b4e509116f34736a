import { VIN_ALPHABET, VIN_REGEX } from './alphabet';

// The values and weights of 49 CFR 565.15. CHARACTER_VALUES is parallel to VIN_ALPHABET.
const CHARACTER_VALUES = '012345678912345678123457923456789';
const POSITION_WEIGHTS = [8, 7, 6, 5, 4, 3, 2, 10, 0, 9, 8, 7, 6, 5, 4, 3, 2];
const CHECK_DIGITS = '0123456789X';
const CHECK_DIGIT_INDEX = 8;

/** Computes position 9 from the other 16 characters of `vin`. */
export function computeCheckDigit(vin: string): string {
  const weightedSum = POSITION_WEIGHTS.reduce(
    (sum, weight, index) =>
      sum + weight * Number(CHARACTER_VALUES.charAt(VIN_ALPHABET.indexOf(vin.charAt(index)))),
    0,
  );
  return CHECK_DIGITS.charAt(weightedSum % CHECK_DIGITS.length);
}

export function hasValidCheckDigit(vin: string): boolean {
  return VIN_REGEX.test(vin) && vin.charAt(CHECK_DIGIT_INDEX) === computeCheckDigit(vin);
}
