import fc from 'fast-check';
import { expect, it } from 'vitest';
import { matchesVin, parsePositions } from '../vpic/positions';
import { applyConstraints, type Constraint } from './constraints';
import { partitionKeys } from './partition-keys';

const FULL_MASK = 0b1111n;
const SCHEMA = { id: '1', models: [], attributes: [] };

function createDescriptorArbitrary(...tokens: string[]) {
  return fc
    .array(fc.constantFrom(...tokens), { minLength: 3, maxLength: 3 })
    .map((values) => values.join(''));
}

const positionsArbitrary = createDescriptorArbitrary('A', 'B', '[AB]', '[BC]', '*').map(
  parsePositions,
);
const keyArbitrary = positionsArbitrary.map((positions) => ({ positions, schema: SCHEMA }));
const vinArbitrary = createDescriptorArbitrary('A', 'B', 'C').map(
  (text) => `1FT${text}AA0RPA00001`,
);
const constraintArbitrary = fc
  .record({ positions: positionsArbitrary, stage: fc.nat(2), mask: fc.bigInt(1n, FULL_MASK) })
  .map((fields): Constraint => ({
    ...fields,
    reliability: 'low',
    retainedMask: 0n,
    isDefault: false,
    schema: null,
  }));

it('gives a VIN one key, with the styles that its own rules select', () => {
  fc.assert(
    fc.property(
      fc.array(keyArbitrary, { minLength: 1 }),
      fc.array(constraintArbitrary),
      vinArbitrary,
      (keys, constraints, vin) => {
        const matchingKeys = keys.filter(({ positions }) => matchesVin(positions, vin));
        const matchingConstraints = constraints
          .filter(({ positions }) => matchesVin(positions, vin))
          .sort((left, right) => left.stage - right.stage);
        const expected =
          matchingKeys.length > 0
            ? [applyConstraints(FULL_MASK, matchingConstraints, matchingKeys)]
            : [];

        const matches = partitionKeys(keys, constraints, FULL_MASK).filter(({ positions }) =>
          matchesVin(positions, vin),
        );

        expect(matches.map(({ mask }) => mask)).toEqual(expected);
      },
    ),
    { numRuns: 1000 },
  );
});
