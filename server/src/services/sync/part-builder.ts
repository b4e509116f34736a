import { createHash } from 'node:crypto';
import { promisify } from 'node:util';
import { gzip } from 'node:zlib';
import type { CalendarDate } from '@laneworth/core/calendar';
import {
  type Block,
  type BlockPartKind,
  encodeBlockPart,
  getEncodedBlockSize,
  type JsonPart,
  MAX_PART_BYTES,
  type Part,
  type PartKind,
} from '@laneworth/core/sync';

/** Leaves room for gzip's overhead on incompressible content. */
const MAX_BLOCK_BYTES_PER_PART = MAX_PART_BYTES - 1024;

const compress = promisify(gzip);

export interface BuiltPart extends Part {
  gzipContent: Buffer;
}

export function computeSha256(content: string | NodeJS.ArrayBufferView): string {
  return createHash('sha256').update(content).digest('hex');
}

async function buildPart(
  kind: PartKind,
  date: CalendarDate | null,
  content: string | Uint8Array,
): Promise<BuiltPart> {
  const gzipContent = await compress(content);
  return { hash: computeSha256(content), kind, date, byteCount: gzipContent.length, gzipContent };
}

/** Builds at least one part, so that a day without changes is still in the manifest. */
export function buildBlockParts(
  kind: BlockPartKind,
  date: CalendarDate | null,
  blocks: readonly Block[],
): Promise<BuiltPart[]> {
  let group: Block[] = [];
  let groupSize = 0;
  const groups = [group];
  for (const block of blocks) {
    if (groupSize + getEncodedBlockSize(block) > MAX_BLOCK_BYTES_PER_PART) {
      group = [];
      groupSize = 0;
      groups.push(group);
    }
    group.push(block);
    groupSize += getEncodedBlockSize(block);
  }
  return Promise.all(
    groups.map((partBlocks) => buildPart(kind, date, encodeBlockPart(kind, date, partBlocks))),
  );
}

/** Halves `items` until each part is within `MAX_PART_BYTES`. */
export async function buildJsonParts<Item>(
  items: readonly Item[],
  encodePart: (items: readonly Item[]) => JsonPart<unknown>,
): Promise<BuiltPart[]> {
  if (items.length === 0) return [];
  const content = encodePart(items);
  const part = await buildPart(content.kind, null, JSON.stringify(content));
  if (part.byteCount <= MAX_PART_BYTES || items.length === 1) return [part];
  const middle = Math.ceil(items.length / 2);
  return [
    ...(await buildJsonParts(items.slice(0, middle), encodePart)),
    ...(await buildJsonParts(items.slice(middle), encodePart)),
  ];
}
