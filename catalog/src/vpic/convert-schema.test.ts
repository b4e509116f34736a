import { describe, expect, it } from 'vitest';
import { convertSchema } from './convert-schema';

function convertAttributes(...rows: [keys: string, element: string, value: string][]) {
  return convertSchema(rows.map(([keys, element, value]) => ({ keys, element, value, make: null })))
    .attributes;
}

describe('convertSchema', () => {
  it('keeps positions 4-8 and the plant of a key', () => {
    expect(convertAttributes(['E[A-C]*4*|*B1', 'Doors', '2'])).toEqual([
      ['E[ABC]*4*B', 'doors', '2'],
    ]);
  });

  it('drops a row with a malformed key', () => {
    expect(convertAttributes(['E[A', 'Doors', '2'])).toEqual([]);
  });

  it('merges rows that differ in one position', () => {
    const rows = convertAttributes(
      ['A1', 'Displacement (CC)', '2354'],
      ['A2', 'Displacement (L)', '2.4'],
    );
    expect(rows).toEqual([['A[12]****', 'displacement', '2.4']]);
  });

  it('reads an engine with the fuel Electric as a hybrid', () => {
    const rows = convertAttributes(
      ['A', 'Displacement (L)', '2.5'],
      ['A', 'Fuel Type - Secondary', 'Electric'],
    );
    expect(rows).toContainEqual(['A*****', 'hybrid', 'Yes']);
  });

  it('infers that an unmarked engine is no turbo when another of its size is one', () => {
    const rows = convertAttributes(
      ['A', 'Displacement (L)', '2'],
      ['B', 'Displacement (L)', '2'],
      ['B', 'Turbo', 'Yes'],
    );
    expect(rows).toContainEqual(['A*****', 'turbo', 'No']);
  });
});
