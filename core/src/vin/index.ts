export { listManufacturerCodes, VIN_ALPHABET, VIN_LENGTH } from './alphabet';
export { computeCheckDigit, hasValidCheckDigit } from './check-digit';
export { matchVinPatterns, matchVinStyleIds } from './match-patterns';
export { getYearCode, listModelYears, YEAR_CODE_INDEX } from './model-year';
export {
  formatPatternPositions,
  getPatternIndexKeys,
  getVinIndexKey,
  isFallbackKey,
  normalizePatternKey,
  parsePatternPositions,
  type VinPattern,
} from './pattern-key';
export { findVinCandidates, type VinCandidates } from './scan-candidates';
export { isUnambiguousVin, resemblesVin } from './resembles-vin';
export {
  decodedVinSchema,
  MAX_TYPED_VIN_LENGTH,
  vinQuerySchema,
  vinSchema,
  type DecodedVin,
} from './schemas';
export { normalizeVin, parseTypedVin, type TypedVin } from './typed-vin';
