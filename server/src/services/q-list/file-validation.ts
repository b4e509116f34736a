import { ApiError } from '@laneworth/core/errors';
import type { FileDescription } from '@laneworth/core/q-list';

const HEADER_LENGTH = 8;

const MAGIC_NUMBERS: Record<FileDescription['contentType'], { offset: number; bytes: Buffer }> = {
  'image/jpeg': { offset: 0, bytes: Buffer.from('ffd8ff', 'hex') },
  'video/mp4': { offset: 4, bytes: Buffer.from('ftyp') },
  'video/webm': { offset: 0, bytes: Buffer.from('1a45dfa3', 'hex') },
};

export interface IncomingFile {
  contentType: string | undefined;
  /** Undefined for a chunked request. */
  contentLength: string | undefined;
  content: AsyncIterable<Uint8Array>;
}

function enforceMaxLength(length: number, { byteCount }: FileDescription): void {
  if (length > byteCount)
    throw new ApiError('too_large', `The file is larger than its declared ${byteCount} bytes.`);
}

export function validateHeaders(file: IncomingFile, expected: FileDescription): void {
  if (file.contentType !== expected.contentType)
    throw new ApiError('unsupported_media_type', `Content-Type must be ${expected.contentType}.`);
  enforceMaxLength(Number(file.contentLength ?? 0), expected);
}

/** Yields `content`, and throws unless it has the size and the magic number of `expected`. */
export async function* validateContent(
  content: AsyncIterable<Uint8Array>,
  expected: FileDescription,
): AsyncGenerator<Uint8Array> {
  const header = Buffer.alloc(HEADER_LENGTH);
  let length = 0;
  for await (const chunk of content) {
    if (length < HEADER_LENGTH) header.set(chunk.subarray(0, HEADER_LENGTH - length), length);
    length += chunk.length;
    enforceMaxLength(length, expected);
    yield chunk;
  }
  if (length < expected.byteCount)
    throw new ApiError('invalid_request', `Only ${length} of ${expected.byteCount} bytes arrived.`);
  const { offset, bytes } = MAGIC_NUMBERS[expected.contentType];
  if (!header.subarray(offset, offset + bytes.length).equals(bytes))
    throw new ApiError(
      'invalid_file',
      'This file is not a photo or video that Laneworth can keep.',
    );
}
