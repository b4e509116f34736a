export const homeText = {
  formatGreeting: (fullName: string): string => `Hello, ${fullName.split(' ')[0]}`,
  searchLabel: 'Search by VIN or vehicle',
  searchPlaceholder: 'VIN, or “19 f150 xlt”',
  recentLookups: 'Recent lookups',
  noLookupsMessage: 'The vehicles you value will appear here.',
  noResultsTitle: 'No vehicles found',
  noResultsMessage: 'Try a year, make and model, like “2018 Honda Accord”.',
  allMakes: 'All makes',
  allModels: 'All models',
  allStyles: 'All styles',
  formatNotSoldIn: (year: number): string => `Not sold in ${year}`,
} as const;
