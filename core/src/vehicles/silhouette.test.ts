import { expect, it } from 'vitest';
import { getSilhouette } from '.';

it.each([
  ['4D Sedan', 'car', 'sedan'],
  ['2D Coupe', 'car', 'coupe'],
  ['2D Hatchback', 'car', 'hatchback'],
  ['2D Convertible SUV', 'suv', 'twoDoorSuv'],
  ['4D SUV Coupe', 'suv', 'suv'],
  ['Cargo Minivan', 'suv', 'minivan'],
  ['Crew Van High Roof', 'truck', 'van'],
  ['SuperCab', 'truck', 'extendedCab'],
  ['SuperCrew', 'truck', 'crewCab'],
  ['Regular Cab Dually', 'truck', 'regularCab'],
  ['Utility', 'suv', 'suv'],
])('draws a %s (%s) as %s', (bodyStyle, vehicleClass, expected) => {
  expect(getSilhouette({ bodyStyle, class: vehicleClass })).toBe(expected);
});
