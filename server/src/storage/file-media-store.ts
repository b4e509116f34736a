import { randomUUID } from 'node:crypto';
import { createWriteStream, existsSync } from 'node:fs';
import { mkdir, open, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type { MediaStore, StorageKey } from './media-store';

const KEY_SEGMENT_PATTERN = /^[\w-]+$/;
const OWNER_ONLY_MODE = 0o700;

export function createFileMediaStore(rootDirectory: string): MediaStore {
  function resolvePath(key: StorageKey): string {
    if (!key.every((segment) => KEY_SEGMENT_PATTERN.test(segment)))
      throw new RangeError(`storage key ${JSON.stringify(key)} has an invalid segment`);
    return path.join(rootDirectory, ...key);
  }

  return {
    async writeFile(key, content) {
      const filePath = resolvePath(key);
      const temporaryPath = `${filePath}.${randomUUID()}.partial`;
      await mkdir(path.dirname(filePath), { recursive: true, mode: OWNER_ONLY_MODE });
      try {
        await pipeline(content, createWriteStream(temporaryPath, { flush: true }));
        await rename(temporaryPath, filePath);
      } finally {
        await rm(temporaryPath, { force: true });
      }
    },
    hasFile: async (key) => existsSync(resolvePath(key)),
    readFile: async (key, range) => (await open(resolvePath(key))).createReadStream(range),
    deleteFiles: async (prefix) =>
      rm(resolvePath(prefix), { recursive: true, force: true, maxRetries: 3 }),
  };
}
