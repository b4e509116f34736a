import type { CalendarDate } from '../calendar';
import { toDayNumber } from './day-number';
import { BLOCK_PART_KINDS, type BlockPartKind } from './manifest';

// A block part starts with its kind and day number, so that no two parts share a hash. Each block
// follows as its index, its length and its bytes. All four numbers are little-endian uint16.
const PART_HEADER_BYTES = 4;
const BLOCK_HEADER_BYTES = 4;

export const STYLES_PER_BLOCK = 256;

/** Data of the styles numbered from `index * STYLES_PER_BLOCK`. */
export interface Block {
  index: number;
  bytes: Uint8Array;
}

export function getEncodedBlockSize(block: Block): number {
  return BLOCK_HEADER_BYTES + block.bytes.length;
}

export function encodeBlockPart(
  kind: BlockPartKind,
  date: CalendarDate | null,
  blocks: readonly Block[],
): Uint8Array<ArrayBuffer> {
  const size = blocks.reduce((sum, block) => sum + getEncodedBlockSize(block), PART_HEADER_BYTES);
  const content = new Uint8Array(size);
  const view = new DataView(content.buffer);
  view.setUint16(0, BLOCK_PART_KINDS.indexOf(kind), true);
  view.setUint16(2, date === null ? 0 : toDayNumber(date), true);
  let offset = PART_HEADER_BYTES;
  for (const block of blocks) {
    view.setUint16(offset, block.index, true);
    view.setUint16(offset + 2, block.bytes.length, true);
    content.set(block.bytes, offset + BLOCK_HEADER_BYTES);
    offset += getEncodedBlockSize(block);
  }
  return content;
}

/** The blocks' bytes are views of `content`. */
export function decodeBlockPart(content: Uint8Array): Block[] {
  const view = new DataView(content.buffer, content.byteOffset, content.byteLength);
  const blocks: Block[] = [];
  for (let offset = PART_HEADER_BYTES; offset < content.length;) {
    const start = offset + BLOCK_HEADER_BYTES;
    const end = start + view.getUint16(offset + 2, true);
    blocks.push({ index: view.getUint16(offset, true), bytes: content.subarray(start, end) });
    offset = end;
  }
  return blocks;
}
