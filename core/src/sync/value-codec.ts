import { type Block, STYLES_PER_BLOCK } from './block-part';
import { applyChangeRecord, writeChangeRecord } from './change-record';
import { countMatrixRows, FIGURE_COUNT, type ValueMatrix } from './value-matrix';

// For each changed style, a block holds one byte that counts the unchanged styles skipped before
// it, one byte with the length of its change record, and that record.
const ENTRY_HEADER_BYTES = 2;

function subtractRow(from: ValueMatrix, to: ValueMatrix, rowIndex: number): number[] | null {
  const start = rowIndex * FIGURE_COUNT;
  const end = start + FIGURE_COUNT;
  let index = start;
  while (index < end && from[index] === to[index]) index++;
  if (index === end) return null;

  const changes: number[] = [];
  for (index = start; index < end; index++) changes.push((to[index] ?? 0) - (from[index] ?? 0));
  return changes;
}

function encodeBlock(from: ValueMatrix, to: ValueMatrix, blockIndex: number): Block {
  const output: number[] = [];
  const endRow = Math.min((blockIndex + 1) * STYLES_PER_BLOCK, countMatrixRows(to));
  let skippedCount = 0;
  for (let rowIndex = blockIndex * STYLES_PER_BLOCK; rowIndex < endRow; rowIndex++) {
    const changes = subtractRow(from, to, rowIndex);
    if (changes) {
      const recordOffset = output.push(skippedCount, 0);
      writeChangeRecord(output, changes);
      output[recordOffset - 1] = output.length - recordOffset;
    }
    skippedCount = changes ? 0 : skippedCount + 1;
  }
  return { index: blockIndex, bytes: new Uint8Array(output) };
}

/** Encodes `to` minus `from`, which have the same size. Blocks without a change are omitted. */
export function encodeChanges(from: ValueMatrix, to: ValueMatrix): Block[] {
  const blockCount = Math.ceil(countMatrixRows(to) / STYLES_PER_BLOCK);
  const blocks = Array.from({ length: blockCount }, (_, index) => encodeBlock(from, to, index));
  return blocks.filter((block) => block.bytes.length > 0);
}

/** Adds (`sign` 1) or subtracts (`sign` -1) encoded changes in place. Their order is irrelevant. */
export function applyChanges(matrix: ValueMatrix, blocks: readonly Block[], sign: 1 | -1): void {
  for (const { index, bytes } of blocks) {
    let rowIndex = index * STYLES_PER_BLOCK;
    for (let offset = 0; offset < bytes.length; rowIndex++) {
      rowIndex += bytes[offset] ?? 0;
      applyChangeRecord(bytes, offset + ENTRY_HEADER_BYTES, matrix, rowIndex, sign);
      offset += ENTRY_HEADER_BYTES + (bytes[offset + 1] ?? 0);
    }
  }
}

/**
 * Subtracts one style's change from `row`, a matrix of one row.
 * @param bytes The block that covers `styleNumber`.
 * @returns Whether the block holds a change for that style.
 */
export function subtractStyleChange(
  row: ValueMatrix,
  bytes: Uint8Array,
  styleNumber: number,
): boolean {
  let remainingCount = styleNumber % STYLES_PER_BLOCK;
  for (let offset = 0; offset < bytes.length && remainingCount >= 0; remainingCount--) {
    remainingCount -= bytes[offset] ?? 0;
    if (remainingCount === 0) {
      applyChangeRecord(bytes, offset + ENTRY_HEADER_BYTES, row, 0, -1);
      return true;
    }
    offset += ENTRY_HEADER_BYTES + (bytes[offset + 1] ?? 0);
  }
  return false;
}
