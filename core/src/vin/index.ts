export { getManufacturerCode, VIN_ALPHABET, VIN_LENGTH } from './alphabet';
export { computeCheckDigit, hasValidCheckDigit } from './check-digit';
export { matchVinPatterns, matchVinStyleIds } from './match-patterns';
export { getYearCode, listModelYears } from './model-year';
export {
  formatPatternPositions,
  getPatternIndexKeys,
  getVinIndexKey,
  normalizePatternKey,
  parsePatternPositions,
  type VinPattern,
} from './pattern-key';
export { decodedVinSchema, vinSchema, type DecodedVin } from './schemas';
export { normalizeVin, parseTypedVin, type TypedVin } from './typed-vin';
