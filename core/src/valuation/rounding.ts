export const BASIS_POINTS_PER_UNIT = 10_000;

/** Divides integers, rounding halves away from zero. Never returns -0. */
export function divideAndRound(dividend: number, divisor: number): number {
  const magnitude = Math.floor((2 * Math.abs(dividend) + divisor) / (2 * divisor));
  return dividend < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Integer arithmetic avoids floating-point error: 9,500 x 4.1% must be 389.5, not 389.4999. */
export function toBasisPoints(percent: number): number {
  return Math.round(percent * 100);
}
