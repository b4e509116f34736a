import { promisify } from 'node:util';
import { gunzip } from 'node:zlib';
import { type Block, decodeBlockPart, type Part } from '@laneworth/core/sync';
import type { Database } from '../../db/connection';
import type { BuiltPart } from './part-builder';

export const decompress = promisify(gunzip);

/** Returns the parts as a manifest lists them. */
export async function saveParts(db: Database, parts: readonly BuiltPart[]): Promise<Part[]> {
  if (parts.length === 0) return [];
  await db
    .insertInto('syncPart')
    .values(parts.map(({ hash, gzipContent }) => ({ hash, gzipContent })))
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  return parts.map(({ gzipContent, ...part }) => part);
}

export async function findGzipContent(db: Database, hash: string): Promise<Buffer | undefined> {
  const row = await db
    .selectFrom('syncPart')
    .select('gzipContent')
    .where('hash', '=', hash)
    .executeTakeFirst();
  return row?.gzipContent;
}

export async function loadBlocks(db: Database, parts: readonly Part[]): Promise<Block[]> {
  const blocks: Block[] = [];
  for (const { hash } of parts) {
    const gzipContent = await findGzipContent(db, hash);
    if (!gzipContent) throw new Error(`sync_part has no row with hash ${hash}`);
    blocks.push(...decodeBlockPart(await decompress(gzipContent)));
  }
  return blocks;
}
