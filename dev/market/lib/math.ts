import { getElement } from '@laneworth/core/collections';

/** The points of a piecewise linear function, in ascending order of x. */
export type Curve = readonly { x: number; y: number }[];

/** @param points Maps x to y. */
export function createCurve(points: Record<number, number>): Curve {
  return Object.entries(points)
    .map(([x, y]) => ({ x: Number(x), y }))
    .sort((left, right) => left.x - right.x);
}

/** The function is constant before its first point and after its last. */
export function interpolate(curve: Curve, x: number): number {
  let start = curve[0];
  if (!start) throw new RangeError('curve has no points');
  if (x <= start.x) return start.y;
  for (const end of curve) {
    if (x <= end.x) return start.y + ((end.y - start.y) * (x - start.x)) / (end.x - start.x);
    start = end;
  }
  return start.y;
}

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

export function roundToStep(value: number, step: number): number {
  return Math.round(value / step) * step;
}

/** Returns the upper median where the count is even. */
export function getMedian(values: readonly number[]): number {
  return getElement(
    values.toSorted((left, right) => left - right),
    Math.floor(values.length / 2),
  );
}
