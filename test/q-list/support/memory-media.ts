import { randomUUID } from 'node:crypto';
import type { MediaEncoder, MediaFiles } from '@laneworth/mobile/src/ports/media';
import { createJpegBytes } from './items';

/** Files in a map, with real HTTP transfers. The encoder copies its source. */
export function createMemoryMedia() {
  const contents = new Map<string, Buffer>();

  function createTemporaryFile(content: Buffer) {
    const uri = `cache/${randomUUID()}`;
    contents.set(uri, content);
    return { uri, byteCount: content.length };
  }

  function copySource(uri: string) {
    return {
      original: createTemporaryFile(contents.get(uri)),
      thumbnail: createTemporaryFile(createJpegBytes()),
    };
  }

  const files: MediaFiles = {
    async moveFile(uri, path) {
      contents.set(path, contents.get(uri));
      contents.delete(uri);
    },
    findUri: async (path) => (contents.has(path) ? path : null),
    async deleteDirectory(directory) {
      for (const path of contents.keys())
        if (path.startsWith(`${directory}/`)) contents.delete(path);
    },
    deleteTemporaryFile: async (uri) => void contents.delete(uri),
    async uploadFile(path, contentType, { url, signal }) {
      const headers = { 'content-type': contentType };
      const response = await fetch(url, {
        method: 'PUT',
        headers,
        body: contents.get(path),
        signal,
      });
      return { status: response.status, body: await response.text() };
    },
    async downloadFile({ url, signal }) {
      const response = await fetch(url, { signal });
      return createTemporaryFile(Buffer.from(await response.arrayBuffer()));
    },
  };

  const encoder: MediaEncoder = {
    encodePhoto: async (uri) => ({ contentType: 'image/jpeg', ...copySource(uri) }),
    encodeVideo: async (uri) => ({ contentType: 'video/mp4', ...copySource(uri) }),
    getVideoSeconds: async () => 10,
  };

  return { contents, createTemporaryFile, files, encoder };
}
