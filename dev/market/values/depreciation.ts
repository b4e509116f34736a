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
  'very-high': createCurve({ [-1]: 1.02, 0: 0.99, 1: 0.95, 3: 0.88, 5: 0.81, 7: 0.74, 10: 0.62, 15: 0.41, 20: 0.25,  25: 0.16,  35: 0.11 }),
  high:        createCurve({ [-1]: 1.01, 0: 0.97, 1: 0.9,  3: 0.79, 5: 0.7,  7: 0.6,  10: 0.46, 15: 0.25, 20: 0.125, 25: 0.07,  35: 0.04 }),
  average:     createCurve({ [-1]: 0.99, 0: 0.94, 1: 0.83, 3: 0.68, 5: 0.57, 7: 0.46, 10: 0.31, 15: 0.15, 20: 0.06,  25: 0.03,  35: 0.02 }),
  low:         createCurve({ [-1]: 0.97, 0: 0.91, 1: 0.76, 3: 0.58, 5: 0.46, 7: 0.36, 10: 0.23, 15: 0.1,  20: 0.035, 25: 0.015, 35: 0.01 }),
  'very-low':  createCurve({ [-1]: 0.94, 0: 0.85, 1: 0.66, 3: 0.46, 5: 0.35, 7: 0.26, 10: 0.16, 15: 0.06, 20: 0.02,  25: 0.008, 35: 0.005 }),
};

const SEGMENT_PARAMETERS: Record<Segment, { baseFloor: number; exponent: number }> = {
  economy: { baseFloor: 1600, exponent: 0.92 },
  mainstream: { baseFloor: 1800, exponent: 1 },
  luxury: { baseFloor: 2000, exponent: 1.06 },
  sports: { baseFloor: 2800, exponent: 0.75 },
  exotic: { baseFloor: 9000, exponent: 0.58 },
  suv: { baseFloor: 1800, exponent: 1.05 },
  'luxury-suv': { baseFloor: 1900, exponent: 1.12 },
  'off-road': { baseFloor: 3400, exponent: 0.95 },
  pickup: { baseFloor: 2800, exponent: 0.98 },
  'heavy-pickup': { baseFloor: 3300, exponent: 0.88 },
  minivan: { baseFloor: 1500, exponent: 1.05 },
  van: { baseFloor: 2400, exponent: 0.9 },
};

const FLOOR_SHARE_OF_NEW_PRICE = 0.03;
const HEAVY_DIESEL_EXPONENT = 0.72;
const ELECTRIC_EXPONENT = 1.35;
const FUEL_CELL_EXPONENT = 1.8;

function getEngineExponent({ style, entry }: PricedStyle): number {
  if (style.engine === 'Electric Fuel Cell') return FUEL_CELL_EXPONENT;
  // The two low retentions already account for an electric drivetrain.
  if (style.engine === 'Electric' && !entry.retention.endsWith('low')) return ELECTRIC_EXPONENT;
  const isHeavyDiesel = entry.segment === 'heavy-pickup' && style.engine.includes('Turbo Diesel');
  return isHeavyDiesel ? HEAVY_DIESEL_EXPONENT : 1;
}

export function createDepreciation(pricedStyle: PricedStyle): Depreciation {
  const { entry, newPrice } = pricedStyle;
  const { baseFloor, exponent } = SEGMENT_PARAMETERS[entry.segment];
  return {
    newPrice,
    floor: Math.min(newPrice, baseFloor + newPrice * FLOOR_SHARE_OF_NEW_PRICE),
    retentionCurve: RETENTION_CURVES[entry.retention],
    exponent: exponent * getEngineExponent(pricedStyle),
  };
}

/** Retail Average at `age` years, before collectible rules, seasons and noise. */
export function calculateDepreciatedValue(depreciation: Depreciation, age: number): number {
  const { newPrice, floor, retentionCurve, exponent } = depreciation;
  return floor + (newPrice - floor) * interpolate(retentionCurve, age) ** exponent;
}
