import type { TemporaryFile } from '@laneworth/mobile/src/ports/media';

/** In the browser, a temporary file is an object URL. */
export function createTemporaryFile(blob: Blob): TemporaryFile {
  return { uri: URL.createObjectURL(blob), byteCount: blob.size };
}

export async function readBlob(objectUrl: string): Promise<Blob> {
  return (await fetch(objectUrl)).blob();
}
