import type { StyleProfile } from '../values/style-profile';
import {
  canHaveSunroof,
  hasRemovableTop,
  isBasicVehicle,
  isCargoVan,
  isExotic,
  isPassengerMinivan,
  isPickup,
  isPlugIn,
  isSuv,
} from './vehicle-traits';

export type EquipmentTier = 'base' | 'middle' | 'upper' | 'luxury';

/** The first model year for each tier. An omitted tier never qualifies. */
export type FirstYears = Partial<Record<EquipmentTier, number>>;

export interface OptionDefinition {
  code: string;
  label: string;
  /** Dollars on a vehicle whose value band has a scale of 1. */
  amount: number;
  /** Defaults to every vehicle. */
  fitsVehicle?: (profile: StyleProfile) => boolean;
  /** Defaults to every tier and year. */
  offeredFrom?: FirstYears;
  standardFrom?: FirstYears;
  lastYear?: number;
}

function createFirstYears(year: number): FirstYears {
  return { base: year, middle: year, upper: year, luxury: year };
}

const DEDUCTIONS: readonly OptionDefinition[] = [
  {
    code: 'NOAT',
    label: 'w/o Automatic Transmission',
    amount: -1100,
    fitsVehicle: isBasicVehicle,
    offeredFrom: { base: 1981, middle: 1981 },
    lastYear: 2018,
  },
  {
    code: 'NOAC',
    label: 'w/o Air Conditioning',
    amount: -900,
    fitsVehicle: isBasicVehicle,
    offeredFrom: { base: 1981 },
    lastYear: 2009,
  },
  { code: 'NOCORD', label: 'w/o Charging Cord', amount: -300, fitsVehicle: isPlugIn },
  { code: 'NOBOOKS', label: 'w/o Books and Tools', amount: -1000, fitsVehicle: isExotic },
];

const UTILITY_OPTIONS: readonly OptionDefinition[] = [
  {
    code: 'TOW',
    label: 'Tow Package',
    amount: 550,
    fitsVehicle: (profile) => profile.style.class === 'truck' || isSuv(profile),
  },
  {
    code: 'FIFTH',
    label: 'Fifth-Wheel Hitch',
    amount: 600,
    fitsVehicle: ({ segment }) => segment === 'heavy-pickup',
  },
  {
    code: 'PLOW',
    label: 'Snow Plow Package',
    amount: 400,
    fitsVehicle: ({ segment, style }) => segment === 'heavy-pickup' && style.drive === '4WD',
  },
  { code: 'LINER', label: 'Bed Liner', amount: 250, fitsVehicle: isPickup },
  {
    code: 'STEPS',
    label: 'Running Boards',
    amount: 300,
    fitsVehicle: (profile) => isPickup(profile) || profile.segment === 'off-road',
  },
  { code: 'HARDTOP', label: 'Hard Top', amount: 1300, fitsVehicle: hasRemovableTop },
  { code: 'SHELVES', label: 'Shelving and Partition', amount: 700, fitsVehicle: isCargoVan },
  { code: 'LADDER', label: 'Ladder Rack', amount: 300, fitsVehicle: isCargoVan },
  {
    code: 'REARAC',
    label: 'Rear Air Conditioning',
    amount: 500,
    fitsVehicle: ({ style }) => style.bodyStyle.includes('Passenger Van'),
    standardFrom: { upper: 1996 },
  },
  {
    code: 'SLIDERS',
    label: 'Power Sliding Doors',
    amount: 600,
    fitsVehicle: isPassengerMinivan,
    offeredFrom: createFirstYears(2000),
    standardFrom: { middle: 2011, upper: 2002 },
  },
];

const PERFORMANCE_OPTIONS: readonly OptionDefinition[] = [
  {
    code: 'PERF',
    label: 'Performance Package',
    amount: 1200,
    fitsVehicle: ({ segment, isPremiumSeries }) => segment === 'sports' && !isPremiumSeries,
  },
  {
    code: 'CARBON',
    label: 'Carbon Fiber Trim',
    amount: 2500,
    fitsVehicle: isExotic,
    offeredFrom: { luxury: 2004 },
  },
  { code: 'PAINT', label: 'Special-Order Paint', amount: 2000, fitsVehicle: isExotic },
];

const COMFORT_OPTIONS: readonly OptionDefinition[] = [
  {
    code: 'LEATHER',
    label: 'Leather Seats',
    amount: 850,
    fitsVehicle: (profile) =>
      profile.segment !== 'van' &&
      !isCargoVan(profile) &&
      !isBasicVehicle(profile) &&
      profile.style.engine !== 'Electric',
    offeredFrom: { middle: 1992, upper: 1985, luxury: 1981 },
    standardFrom: { upper: 2003, luxury: 1981 },
  },
  {
    code: 'ROOF',
    label: 'Sunroof',
    amount: 750,
    fitsVehicle: canHaveSunroof,
    offeredFrom: { middle: 1981, upper: 1981, luxury: 1981 },
    standardFrom: { upper: 2012 },
  },
  {
    code: 'NAV',
    label: 'Navigation System',
    amount: 500,
    offeredFrom: { middle: 2009, upper: 2005, luxury: 2000 },
    standardFrom: { upper: 2016, luxury: 2018 },
  },
  {
    code: 'ASSIST',
    label: 'Driver Assistance Package',
    amount: 700,
    offeredFrom: { base: 2018, middle: 2016, upper: 2014, luxury: 2011 },
    standardFrom: { upper: 2020 },
  },
  {
    code: 'AUDIO',
    label: 'Premium Audio',
    amount: 450,
    fitsVehicle: (profile) => !isCargoVan(profile),
    offeredFrom: { base: 2005, middle: 1994, upper: 1988, luxury: 1983 },
    standardFrom: { upper: 2012 },
  },
  {
    code: 'ALLOY',
    label: 'Alloy Wheels',
    amount: 400,
    offeredFrom: { base: 1981, middle: 1981, upper: 1981 },
    standardFrom: { middle: 2010, upper: 1995 },
  },
  { code: 'WHEELS', label: 'Premium Wheels', amount: 700, offeredFrom: { luxury: 1981 } },
  {
    code: 'REMOTE',
    label: 'Remote Start',
    amount: 200,
    fitsVehicle: (profile) => !isPlugIn(profile) && profile.segment !== 'sports',
    offeredFrom: { base: 2007, middle: 2007 },
  },
  {
    code: 'POWER',
    label: 'Power Windows and Locks',
    amount: 400,
    offeredFrom: { base: 1988, middle: 1988, upper: 1988, luxury: 1981 },
    standardFrom: { middle: 2000, upper: 1992, luxury: 1981 },
    lastYear: 2004,
  },
  {
    code: 'TILT',
    label: 'Tilt Steering Wheel',
    amount: 200,
    standardFrom: { luxury: 1981 },
    lastYear: 1987,
  },
  {
    code: 'CRUISE',
    label: 'Cruise Control',
    amount: 250,
    offeredFrom: { base: 1988, middle: 1988 },
    lastYear: 2006,
  },
  {
    code: 'CD',
    label: 'CD Player',
    amount: 200,
    offeredFrom: createFirstYears(1994),
    standardFrom: { upper: 2000, luxury: 1998 },
    lastYear: 2004,
  },
  {
    code: 'TAPE',
    label: 'Cassette Stereo',
    amount: 200,
    standardFrom: { luxury: 1985 },
    lastYear: 1993,
  },
];

/** In descending priority, since a style lists only the first few that fit it. */
export const OPTION_DEFINITIONS: readonly OptionDefinition[] = [
  ...DEDUCTIONS,
  ...UTILITY_OPTIONS,
  ...PERFORMANCE_OPTIONS,
  ...COMFORT_OPTIONS,
];
