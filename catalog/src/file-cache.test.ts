import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe, expect, it } from 'vitest';
import { writeDataFile } from '../test/data-files';
import { createFileCache } from './file-cache';

function createFilledCache() {
  const inputPath = writeDataFile('input.yaml', 'original');
  const directory = path.dirname(inputPath);
  createFileCache(directory, [inputPath])('entry', () => 'cached');
  const readEntry = () => createFileCache(directory, [inputPath])('entry', () => 'recomputed');
  return { inputPath, directory, readEntry };
}

describe('createFileCache', () => {
  it('returns the stored value while the inputs are unchanged', () => {
    expect(createFilledCache().readEntry()).toBe('cached');
  });

  it('recomputes after an input changes', () => {
    const { inputPath, readEntry } = createFilledCache();
    writeFileSync(inputPath, 'edited');
    expect(readEntry()).toBe('recomputed');
  });

  it('recomputes a damaged entry', () => {
    const { directory, readEntry } = createFilledCache();
    writeFileSync(path.join(directory, 'entry.json'), '{"inputHash":');
    expect(readEntry()).toBe('recomputed');
  });
});
