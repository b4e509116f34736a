import fc from 'fast-check';
import { expect, it } from 'vitest';
import { decodeBlockPart, encodeBlockPart, STYLES_PER_BLOCK } from './block-part';
import { applyChanges, encodeChanges, subtractStyleChange } from './value-codec';
import { createZeroMatrix, FIGURE_COUNT, getMatrixRow, NO_VALUE } from './value-matrix';

const ROW_COUNT = 600;
const PARAMETERS = { seed: 11, numRuns: 100 };

const rowIndexArbitrary = fc.oneof(fc.constantFrom(0, 255, 256, 511, 599), fc.nat(ROW_COUNT - 1));
const amountsArbitrary = fc.oneof(
  ...[
    fc.integer({ min: NO_VALUE, max: 99_999_999 }),
    fc.constantFrom(NO_VALUE, 0, 99_999_999),
    fc.nat(4000).map((units) => units * 25),
  ].map((amount) => fc.array(amount, { minLength: FIGURE_COUNT, maxLength: FIGURE_COUNT })),
);
const matrixArbitrary = fc.array(fc.tuple(rowIndexArbitrary, amountsArbitrary)).map((rows) => {
  const matrix = createZeroMatrix(ROW_COUNT);
  for (const [rowIndex, amounts] of rows) matrix.set(amounts, rowIndex * FIGURE_COUNT);
  return matrix;
});

it('leads from one matrix to the other through a part', () => {
  const property = fc.property(matrixArbitrary, matrixArbitrary, (from, to) => {
    const matrix = from.slice();
    applyChanges(
      matrix,
      decodeBlockPart(encodeBlockPart('changes', '2027-01-05', encodeChanges(from, to))),
      1,
    );
    expect(matrix.join()).toBe(to.join());
  });
  fc.assert(property, PARAMETERS);
});

it("undoes one style's change", () => {
  const property = fc.property(
    matrixArbitrary,
    matrixArbitrary,
    rowIndexArbitrary,
    (from, to, styleNumber) => {
      const blockIndex = Math.floor(styleNumber / STYLES_PER_BLOCK);
      const block = encodeChanges(from, to).find(({ index }) => index === blockIndex);
      const row = getMatrixRow(to, styleNumber).slice();
      if (block) subtractStyleChange(row, block.bytes, styleNumber);
      expect(row).toEqual(getMatrixRow(from, styleNumber));
    },
  );
  fc.assert(property, PARAMETERS);
});

it('stores a move of about $100 in all 11 figures in 9 bytes', () => {
  const changes = new Int32Array([-125, -125, -100, -100, -100, -100, -75, -75, -100, -75, -50]);
  expect(encodeChanges(createZeroMatrix(1), changes)[0]?.bytes).toHaveLength(9);
});
