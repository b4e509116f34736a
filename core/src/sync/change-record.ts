import { FIGURE_COUNT, type ValueMatrix } from './value-matrix';

// A change record is a string of 4-bit nibbles, low nibble first. The first is an index into UNITS.
// Then each figure has one zigzag varint: its change in units, minus that of the figure before it.
// A style's figures move together, so most varints are one nibble and most records are 6 bytes.

const UNITS = [100, 50, 25, 10, 5, 1];
const NIBBLE_BITS = 4;
const PAYLOAD_BITS = 3;
const PAYLOAD_MASK = 0b0111;
const CONTINUATION_FLAG = 0b1000;

/** Appends to `output` the record of `changes`, the change of each figure in dollars. */
export function writeChangeRecord(output: number[], changes: readonly number[]): void {
  const unitIndex = UNITS.findIndex((unit) => changes.every((change) => change % unit === 0));
  const unit = UNITS[unitIndex] ?? 1;
  const nibbles = [unitIndex];
  let previousChange = 0;
  for (const change of changes) {
    const difference = (change - previousChange) / unit;
    let zigzag = (difference << 1) ^ (difference >> 31);
    for (; zigzag > PAYLOAD_MASK; zigzag >>= PAYLOAD_BITS) {
      nibbles.push((zigzag & PAYLOAD_MASK) | CONTINUATION_FLAG);
    }
    nibbles.push(zigzag);
    previousChange = change;
  }
  for (let index = 0; index < nibbles.length; index += 2) {
    output.push((nibbles[index] ?? 0) | ((nibbles[index + 1] ?? 0) << NIBBLE_BITS));
  }
}

/** Adds the record at `byteOffset`, multiplied by `sign`, to one row of `matrix`. */
export function applyChangeRecord(
  bytes: Uint8Array,
  byteOffset: number,
  matrix: ValueMatrix,
  rowIndex: number,
  sign: 1 | -1,
): void {
  // A daily sync runs this loop 100,000 times without a JIT compiler, so it calls no function.
  const unit = sign * (UNITS[(bytes[byteOffset] ?? 0) & PAYLOAD_MASK] ?? 1);
  const end = (rowIndex + 1) * FIGURE_COUNT;
  let nibbleIndex = byteOffset * 2 + 1;
  let change = 0;
  for (let index = rowIndex * FIGURE_COUNT; index < end; index++) {
    let zigzag = 0;
    let nibble = CONTINUATION_FLAG;
    for (let shift = 0; nibble & CONTINUATION_FLAG; shift += PAYLOAD_BITS) {
      nibble = (bytes[nibbleIndex >> 1] ?? 0) >> ((nibbleIndex & 1) * NIBBLE_BITS);
      zigzag |= (nibble & PAYLOAD_MASK) << shift;
      nibbleIndex++;
    }
    change += zigzag & 1 ? ~(zigzag >> 1) : zigzag >> 1;
    matrix[index] = (matrix[index] ?? 0) + change * unit;
  }
}
