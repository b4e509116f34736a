import { formatMiles } from '@laneworth/core/format';

export const valuesText = {
  title: 'Vehicle Values',
  market: 'Market',
  condition: 'Condition',
  change: 'Change',
  changeStyle: 'Change style or year',
  otherYears: 'Year before and after',
  currentStyle: 'Current',
  formatDifferenceCaption: (figure: string): string => `${figure}, at your mileage and state`,
  provisional: 'Provisional line-up',
  formatMovement: (dayCount: number): string => `${dayCount} days`,
  checkMileage: 'Check the mileage',

  mileage: 'Mileage',
  mileagePlaceholder: 'Odometer',
  formatExpectedMileage: (miles: number): string => `Expected ${formatMiles(miles)}`,
  mileageAnomalies: {
    low: 'Very low miles for its age. Is a digit missing?',
    high: 'Very high miles for its age. One digit too many?',
  },
  state: 'State',

  options: 'Options',
  formatSelectedCount: (count: number, total: number): string => `${count} of ${total} selected`,
  included: 'Included',
  matrix: 'Matrix',
  total: 'Total',
  allValues: 'All 11 values',
  conditionGuide: 'Conditions',
  conditionGuideTitle: 'What each condition means',
  conditions: {
    xclean:
      'Front-line ready as it stands. Original paint with no flaws, a spotless interior, matching tires with deep tread, full service records and a clean title. Few vehicles qualify.',
    clean:
      'Needs only a detail. A few small chips or light scuffs, light interior wear, good tires, no warning lights and a clean title.',
    avg: 'Normal wear for its age. Dings, scratches or sound paint repair, worn seats or carpet, and perhaps tires or brakes due. It runs and drives well.',
    rough:
      'Needs real money before it can be sold. Body damage or rust, torn or stained trim, worn-out tires or mechanical faults. It still drives. A branded title is worth less than this.',
  },
  trend: 'Trend',

  unknownTitle: 'Vehicle not found',
  unknownMessage: 'This link names a vehicle that is not in the guide on this phone.',
  retiredMessage:
    'This style has been retired from the guide. These are its last published values.',
} as const;
