import { formatCount } from '@laneworth/core/format';

export const lookupText = {
  title: 'Browse',
  titles: {
    year: 'Choose a year',
    make: 'Choose a make',
    model: 'Choose a model',
    style: 'Choose a style',
  },
  filterLabels: {
    year: 'Type a year',
    make: 'Type a make',
    model: 'Type a model',
    style: 'Type a series, body or engine',
  },
  breadcrumb: 'Your picks',
  formatChangePick: (field: string, value: string): string => `Change ${field}, ${value}`,
  formatStep: (step: number, stepCount: number): string => `Step ${step} of ${stepCount}`,
  formatDecade: (decade: number): string => `${decade}s`,
  formatProvisionalYears: (years: readonly number[]): string =>
    `${years.join(' and ')} line-ups are provisional`,
  recentMakes: 'Recent',
  allMakes: 'A to Z',
  classes: { all: 'All', car: 'Cars', truck: 'Trucks', suv: 'SUVs' },
  classFilter: 'Vehicle type',
  bodyFilter: 'Cab or body',
  powertrainFilter: 'Drive and engine',
  formatStyleCount: (count: number): string => formatCount(count, 'style'),
} as const;
