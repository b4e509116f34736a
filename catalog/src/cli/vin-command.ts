import { createInterface } from 'node:readline';
import { parseTypedVin, VIN_LENGTH, type TypedVin } from '@laneworth/core/vin';
import { createVinMatcher } from '../vin-matcher';

interface VinResult {
  vin: string;
  checkDigitOk: boolean;
  styleIds: string[];
  error?: string;
}

function describeError(typed: Exclude<TypedVin, { status: 'valid' }>): string {
  switch (typed.status) {
    case 'invalidCharacter':
      return `a VIN cannot contain "${typed.character}"`;
    case 'forbiddenLetters':
      return `a VIN has no I, O or Q; did you mean ${typed.suggestion}?`;
    case 'wrongLength':
      return `a VIN has ${VIN_LENGTH} characters, not ${typed.vin.length}`;
  }
}

export function resolveTypedVin(text: string, matchVin: (vin: string) => string[]): VinResult {
  const typed = parseTypedVin(text);
  return typed.status === 'valid'
    ? { vin: typed.vin, checkDigitOk: typed.isCheckDigitValid, styleIds: matchVin(typed.vin) }
    : { vin: typed.vin, checkDigitOk: false, styleIds: [], error: describeError(typed) };
}

export async function runVin(): Promise<void> {
  const matchVin = createVinMatcher();
  for await (const line of createInterface({ input: process.stdin, crlfDelay: Infinity })) {
    console.log(JSON.stringify(resolveTypedVin(line, matchVin)));
  }
}
