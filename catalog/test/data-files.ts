import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';

/** Writes a file into a new temporary directory, which is removed after the current test. */
export function writeDataFile(fileName: string, content: string): string {
  const directory = mkdtempSync(path.join(tmpdir(), 'laneworth-catalog-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const filePath = path.join(directory, fileName);
  writeFileSync(filePath, content);
  return filePath;
}
