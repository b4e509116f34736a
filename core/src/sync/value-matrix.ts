import { FIGURE_KEYS, type Figures } from '../valuation';

export const FIGURE_COUNT = FIGURE_KEYS.length;

/** The sentinel for an unpublished figure. Amounts are never negative. */
export const NO_VALUE = -1;

/** One day's figures: row `n` holds the `FIGURE_COUNT` amounts of the style numbered `n`. */
export type ValueMatrix = Int32Array<ArrayBuffer>;

export function countMatrixRows(matrix: ValueMatrix): number {
  return matrix.length / FIGURE_COUNT;
}

/** The matrix to which a snapshot's blocks are added. */
export function createZeroMatrix(rowCount: number): ValueMatrix {
  return new Int32Array(rowCount * FIGURE_COUNT);
}

/** Returns a copy. Added rows hold `NO_VALUE`. */
export function resizeMatrix(matrix: ValueMatrix, rowCount: number): ValueMatrix {
  const resized = createZeroMatrix(rowCount);
  resized.set(matrix.subarray(0, resized.length));
  return resized.fill(NO_VALUE, matrix.length);
}

/** Returns a view, not a copy. */
export function getMatrixRow(matrix: ValueMatrix, rowIndex: number): ValueMatrix {
  return matrix.subarray(rowIndex * FIGURE_COUNT, (rowIndex + 1) * FIGURE_COUNT);
}

/** A row past the end of `matrix` has no figures. */
export function readFigures(matrix: ValueMatrix, rowIndex: number): Figures {
  const figures: (number | null)[] = [];
  const end = (rowIndex + 1) * FIGURE_COUNT;
  for (let index = rowIndex * FIGURE_COUNT; index < end; index++) {
    const amount = matrix[index] ?? NO_VALUE;
    figures.push(amount === NO_VALUE ? null : amount);
  }
  return figures;
}
