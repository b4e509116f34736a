import { open } from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { IMPORT_KINDS } from '@laneworth/core/imports';
import { Argument } from 'commander';

export function createKindArgument(syntax: '<kind>' | '[kind]' = '<kind>'): Argument {
  return new Argument(syntax, 'the kind of data').choices(IMPORT_KINDS);
}

export async function runWithInputFile(
  filePath: string,
  work: (source: AsyncIterable<Uint8Array>) => Promise<void>,
): Promise<void> {
  // npm runs scripts in the project's root, and sets INIT_CWD to the user's directory.
  const file = await open(path.resolve(process.env.INIT_CWD ?? '', filePath));
  const source = file.createReadStream();
  try {
    await work(source);
  } finally {
    source.destroy();
  }
}

/** A reader that stops early, such as `head`, is no failure. */
export async function printStream(source: AsyncIterable<string | Uint8Array>): Promise<void> {
  let isOutputClosed = false;
  process.stdout.once('error', (error: NodeJS.ErrnoException) => {
    isOutputClosed = error.code === 'EPIPE';
  });
  try {
    await pipeline(source, process.stdout, { end: false });
  } catch (error) {
    if (!isOutputClosed) throw error;
  }
}
