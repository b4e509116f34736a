import { FIRST_MODEL_YEAR } from '@laneworth/core/vehicles';
import { VIN_LENGTH } from '@laneworth/core/vin';

function joinAlternatives(names: readonly string[]): string {
  return [names.slice(0, -1).join(', '), names.at(-1)].filter(Boolean).join(' or ');
}

export const vinText = {
  label: 'VIN',
  placeholder: `${VIN_LENGTH} letters and digits`,
  lookUp: 'Look up VIN',
  lookUpAnyway: 'Look up anyway',
  formatCharacterCount: (count: number): string => `${count} of ${VIN_LENGTH} characters`,
  tooShort: `Not covered: the shorter VINs of vehicles before ${FIRST_MODEL_YEAR}.`,
  tooLong: `Too long. A VIN has exactly ${VIN_LENGTH} characters.`,
  formatInvalidCharacter: (character: string): string =>
    `A VIN has only letters and digits. Remove “${character}”.`,
  forbiddenLetters: 'A VIN never has the letters I, O or Q.',
  replaceLetters: 'Change I to 1, O and Q to 0',
  checkDigitTitle: 'The check digit does not match',
  checkDigitMessage:
    'A character may be mistyped. Vehicles built for other markets may have no check digit.',
  checkDigitValid: 'Valid VIN',
  formatModelNames: joinAlternatives,

  title: 'VIN lookup',
  matchesTitle: 'Choose a style',
  fields: {
    year: 'year',
    make: 'make',
    model: 'model',
    series: 'series',
    bodyStyle: 'body',
    drive: 'drive',
    engine: 'engine',
  },
  formatMatchCount: (count: number): string => `${count} styles match this VIN`,
  formatDifferences: (fields: readonly string[]): string =>
    `It does not settle the ${joinAlternatives(fields)}. Check the vehicle and pick one.`,
  previousPick: 'Your last pick for this VIN',

  notCoveredTitle: 'Not covered',
  notCoveredMessage: `The guide covers cars, light trucks and SUVs sold in the US from ${FIRST_MODEL_YEAR} on.`,
  formatDecodedName: (name: string): string => `This VIN reads as: ${name}.`,
  unknownTitle: 'VIN not recognized',
  unknownMessage: 'Check each character, or find the vehicle by year, make and model.',
  offlineMessage:
    'This VIN is not in the guide on this phone. Connect to decode it, or find the vehicle by year, make and model.',
  partialMatch: 'No exact match for this VIN. Pick the rest.',
} as const;
