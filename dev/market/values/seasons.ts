import type { Silhouette } from '@laneworth/core/vehicles';
import { DAYS_PER_YEAR, type EpochDay } from '../lib/epoch-day';
import { createCurve, interpolate } from '../lib/math';

/** A yearly cosine wave. */
export interface Season {
  peakDayOfYear: number;
  amplitude: number;
}

const DEFAULT_SEASON: Season = { peakDayOfYear: 110, amplitude: 0.014 };
const CONVERTIBLE_SEASON: Season = { peakDayOfYear: 135, amplitude: 0.04 };
const FOUR_WHEEL_DRIVE_SEASON: Season = { peakDayOfYear: 305, amplitude: 0.018 };

/** The tax-refund premium by day of the year, and the share of it that applies by retail value. */
const TAX_REFUND_PREMIUM = createCurve({ 15: 0, 70: 0.035, 95: 0.035, 160: 0 });
const TAX_REFUND_SHARE = createCurve({ 8000: 1, 20_000: 0 });

export function getSeason(silhouette: Silhouette, drive: string): Season {
  if (silhouette === 'convertible') return CONVERTIBLE_SEASON;
  return drive === '4WD' ? FOUR_WHEEL_DRIVE_SEASON : DEFAULT_SEASON;
}

export function calculateSeasonFactor(season: Season, retail: number, day: EpochDay): number {
  const dayOfYear = day % DAYS_PER_YEAR;
  const angle = (2 * Math.PI * (dayOfYear - season.peakDayOfYear)) / DAYS_PER_YEAR;
  const taxRefundPremium =
    interpolate(TAX_REFUND_PREMIUM, dayOfYear) * interpolate(TAX_REFUND_SHARE, retail);
  return 1 + season.amplitude * Math.cos(angle) + taxRefundPremium;
}
