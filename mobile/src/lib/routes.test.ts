import { expect, it } from 'vitest';
import { createValuesHref, parseLookupParams, parseValuesParams } from './routes';

it.each([null, 0, 70_000])('carries a mileage of %j through a link', (mileage) => {
  const target = {
    styleId: 'accord',
    vin: '1HGCV1F19JA000001',
    inputs: { mileage, state: 'OH', optionCodes: ['a,b', 'w/o auto'] },
  };
  expect(parseValuesParams(createValuesHref(target).params)).toEqual(target);
});

it('reads invalid mileage in a link as not set', () => {
  expect(
    parseValuesParams({ style: 'accord', region: 'OH', mileage: '-5' }).inputs.mileage,
  ).toBeNull();
});

it('drops text that is not a VIN', () => {
  expect(parseLookupParams({ vin: '<script>' }).vin).toBeNull();
});

it('takes the first of repeated parameters', () => {
  expect(parseLookupParams({ year: ['2015', '2016'] }).year).toBe(2015);
});
