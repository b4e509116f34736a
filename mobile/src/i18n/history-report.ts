export const historyReportText = {
  title: 'History Report',
  vinTitle: 'Enter the VIN',
  vinMessage: 'A history report is for one vehicle, and this lookup has no VIN.',
  submitVin: 'Continue',
  submitVinAnyway: 'Continue anyway',
  changeVin: 'Change VIN',
  formatOtherVehicle: (name: string): string => `This VIN belongs to another vehicle: ${name}.`,
  chooseProvider: 'Choose a provider',
  providers: { carfax: 'CARFAX', autocheck: 'AutoCheck' },
  descriptions: {
    carfax: 'Accidents, titles, owners and service records',
    autocheck: 'Score, titles and auction announcements',
  },
  hint: 'The provider’s own page opens with this VIN. It may ask you to sign in or to pay for the report.',
  offlineMessage:
    'History reports open on the provider’s site. Connect to the internet to get one.',
  browserError: 'The report could not be opened. Check that this phone has a web browser.',
} as const;
