import { createCurve, type Curve, interpolate } from '../lib/math';
import type { Retention, Segment } from '../pricing/price-schema';
import type { PricedStyle } from '../pricing/priced-style';

export interface Depreciation {
  newPrice: number;
  /** The Retail Average that the style approaches with age. */
  floor: number;
  retentionCurve: Curve;
  /** Applied to the retained share; above 1 depreciates faster. */
  exponent: number;
}

/** The retained share of the new price above the floor, by age in years. */
// prettier-ignore
const RETENTION_CURVES: Record<Retention, Curve> = {
  'very-high': createCurve({ [-1]: 0.98, 0: 0.96, 1: 0.93, 3: 0.88, 5: 0.81, 7: 0.74, 10: 0.62, 15: 0.41, 20: 0.25,  25: 0.16,  35: 0.11 }),
  high:        createCurve({ [-1]: 0.96, 0: 0.93, 1: 0.88, 3: 0.79, 5: 0.7,  7: 0.6,  10: 0.46, 15: 0.25, 20: 0.125, 25: 0.07,  35: 0.04 }),
  average:     createCurve({ [-1]: 0.94, 0: 0.89, 1: 0.81, 3: 0.68, 5: 0.57, 7: 0.46, 10: 0.31, 15: 0.15, 20: 0.06,  25: 0.03,  35: 0.02 }),
  low:         createCurve({ [-1]: 0.92, 0: 0.86, 1: 0.74, 3: 0.58, 5: 0.46, 7: 0.36, 10: 0.23, 15: 0.1,  20: 0.035, 25: 0.015, 35: 0.01 }),
  'very-low':  createCurve({ [-1]: 0.89, 0: 0.81, 1: 0.65, 3: 0.46, 5: 0.35, 7: 0.26, 10: 0.16, 15: 0.06, 20: 0.02,  25: 0.008, 35: 0.005 }),
};

const SEGMENT_PARAMETERS: Record<Segment, { baseFloor: number; exponent: number }> = {
  economy: { baseFloor: 1600, exponent: 0.69 },
  mainstream: { baseFloor: 1800, exponent: 0.78 },
  luxury: { baseFloor: 2000, exponent: 1.04 },
  sports: { baseFloor: 2800, exponent: 0.72 },
  exotic: { baseFloor: 9000, exponent: 0.58 },
  suv: { baseFloor: 1800, exponent: 0.96 },
  'luxury-suv': { baseFloor: 1900, exponent: 1.12 },
  'off-road': { baseFloor: 3400, exponent: 1 },
  pickup: { baseFloor: 2800, exponent: 0.96 },
  'heavy-pickup': { baseFloor: 3300, exponent: 0.92 },
  minivan: { baseFloor: 1500, exponent: 1.05 },
  van: { baseFloor: 2400, exponent: 0.9 },
};

/** The price files leave out the destination charge and the options that most buyers take. */
const DELIVERED_PRICE_FACTOR = 1.04;
const FLOOR_SHARE_OF_NEW_PRICE = 0.03;
const HEAVY_DIESEL_EXPONENT = 0.64;
const PERFORMANCE_SERIES_EXPONENT = 0.7;
const ELECTRIC_EXPONENT = 1.3;
const FUEL_CELL_EXPONENT = 1.8;

function getExponent({ style, entry, isPremiumSeries }: PricedStyle): number {
  if (style.engine === 'Electric Fuel Cell') return FUEL_CELL_EXPONENT;
  // The two low retentions already account for an electric drivetrain.
  if (style.engine === 'Electric') return entry.retention.endsWith('low') ? 1 : ELECTRIC_EXPONENT;

  const { exponent } = SEGMENT_PARAMETERS[entry.segment];
  if (entry.segment === 'heavy-pickup' && style.engine.includes('Turbo Diesel')) {
    return exponent * HEAVY_DIESEL_EXPONENT;
  }
  const isPerformanceSeries = isPremiumSeries && entry.retention.endsWith('high');
  return isPerformanceSeries ? exponent * PERFORMANCE_SERIES_EXPONENT : exponent;
}

export function createDepreciation(pricedStyle: PricedStyle): Depreciation {
  const { entry } = pricedStyle;
  const newPrice = pricedStyle.newPrice * DELIVERED_PRICE_FACTOR;
  const { baseFloor } = SEGMENT_PARAMETERS[entry.segment];
  return {
    newPrice,
    floor: Math.min(newPrice, baseFloor + newPrice * FLOOR_SHARE_OF_NEW_PRICE),
    retentionCurve: RETENTION_CURVES[entry.retention],
    exponent: getExponent(pricedStyle),
  };
}

/** Retail Average at `age` years, before collectible rules, seasons and noise. */
export function calculateDepreciatedValue(depreciation: Depreciation, age: number): number {
  const { newPrice, floor, retentionCurve, exponent } = depreciation;
  return floor + (newPrice - floor) * interpolate(retentionCurve, age) ** exponent;
}
