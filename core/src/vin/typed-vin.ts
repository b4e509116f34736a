import { replaceForbiddenLetters, VIN_LENGTH } from './alphabet';
import { hasValidCheckDigit } from './check-digit';

/** `vin` is always the normalized input. A wrong check digit is a warning, not a refusal. */
export type TypedVin =
  | { status: 'valid'; vin: string; isCheckDigitValid: boolean }
  | { status: 'invalidCharacter'; vin: string; character: string }
  | { status: 'forbiddenLetters'; vin: string; suggestion: string }
  | { status: 'wrongLength'; vin: string };

/** Whitespace, hyphens and dashes, and the invisible marks that pasted text can carry. */
const SEPARATORS = /[\s\u00ad\u200b-\u2015\u202a-\u202e\u2060\u2212-]/g;

/** "VIN:", "V.I.N." or "VIN #". No VIN starts this way, since none has an I. */
export const VIN_LABEL = /^\W*V\.?I\.?N\.?(\s*(NUMBER|NO\b\.?))?[\s:#=]*/i;

/** The quotes, brackets and sentence punctuation that get copied along with a VIN. */
const ENCLOSING_PUNCTUATION = /^["'“‘(*]+|["'”’)*.,;]+$/g;

export function normalizeVin(text: string): string {
  return text
    .replace(VIN_LABEL, '')
    .replace(SEPARATORS, '')
    .replace(ENCLOSING_PUNCTUATION, '')
    .toUpperCase();
}

export function parseTypedVin(text: string): TypedVin {
  const vin = normalizeVin(text);
  const character = [...vin].find((candidate) => !/[A-Z0-9]/.test(candidate));
  if (character !== undefined) return { status: 'invalidCharacter', vin, character };
  const suggestion = replaceForbiddenLetters(vin);
  if (suggestion !== vin) return { status: 'forbiddenLetters', vin, suggestion };
  if (vin.length !== VIN_LENGTH) return { status: 'wrongLength', vin };
  return { status: 'valid', vin, isCheckDigitValid: hasValidCheckDigit(vin) };
}
