import { createHash, randomUUID } from 'node:crypto';
import { mkdirSync, readFileSync, renameSync, writeFileSync } from 'node:fs';
import path from 'node:path';

interface CacheEntry<Value> {
  inputHash: string;
  value: Value;
}

function hashFiles(filePaths: readonly string[]): string {
  const hash = createHash('sha256');
  for (const filePath of filePaths)
    hash.update(path.basename(filePath)).update(readFileSync(filePath));
  return hash.digest('hex');
}

/** A missing or damaged file is a cache miss. */
function readEntry<Value>(cachePath: string): CacheEntry<Value> | null {
  try {
    return JSON.parse(readFileSync(cachePath, 'utf8'));
  } catch {
    return null;
  }
}

/** Renames a complete file into place, so that a concurrent reader never sees part of one. */
function writeEntry<Value>(cachePath: string, entry: CacheEntry<Value>): void {
  const temporaryPath = `${cachePath}.${randomUUID()}.tmp`;
  try {
    mkdirSync(path.dirname(cachePath), { recursive: true });
    writeFileSync(temporaryPath, JSON.stringify(entry));
    renameSync(temporaryPath, cachePath);
  } catch (error) {
    // A server on a read-only file system must still start.
    process.emitWarning(`cannot write the cache file ${cachePath}: ${String(error)}`);
  }
}

/** Returns the cached JSON value of `name`, or computes and stores it. */
export type FileCache = <Value>(name: string, compute: () => Value) => Value;

/** Entries stay valid until the content of `inputPaths` changes. */
export function createFileCache(directory: string, inputPaths: readonly string[]): FileCache {
  const inputHash = hashFiles(inputPaths);
  return <Value>(name: string, compute: () => Value): Value => {
    const cachePath = path.join(directory, `${name}.json`);
    const entry = readEntry<Value>(cachePath);
    if (entry?.inputHash === inputHash) return entry.value;
    const value = compute();
    writeEntry(cachePath, { inputHash, value });
    return value;
  };
}
