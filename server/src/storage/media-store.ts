import type { Readable } from 'node:stream';

/** Both offsets are inclusive. */
export interface ByteRange {
  start: number;
  end: number;
}

/** Path segments, from the most general to the most specific. */
export type StorageKey = readonly [string, ...string[]];

export interface MediaStore {
  /** The file appears whole, or not at all if `content` throws. */
  writeFile: (key: StorageKey, content: AsyncIterable<Uint8Array>) => Promise<void>;
  hasFile: (key: StorageKey) => Promise<boolean>;
  readFile: (key: StorageKey, range?: ByteRange) => Promise<Readable>;
  /** Deletes every file whose key starts with `prefix`. There may be none. */
  deleteFiles: (prefix: StorageKey) => Promise<void>;
}
