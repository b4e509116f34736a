import type { MediaFiles } from '@laneworth/mobile/src/ports/media';
import axios from 'axios';
import { createStore, get, promisifyRequest, set } from 'idb-keyval';
import { createTemporaryFile, readBlob } from './blobs';

const blobStore = createStore('laneworth-media', 'files');
const objectUrlsByPath = new Map<string, string>();

/** Files as blobs in IndexedDB, keyed by path. */
export const browserFiles: MediaFiles = {
  moveFile: async (temporaryUri, path) => set(path, await readBlob(temporaryUri), blobStore),
  async findUri(path) {
    const blob = await get<Blob>(path, blobStore);
    if (!blob) return null;
    const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(blob);
    objectUrlsByPath.set(path, objectUrl);
    return objectUrl;
  },
  deleteDirectory: (path) =>
    blobStore('readwrite', (store) => {
      store.delete(IDBKeyRange.bound(`${path}/`, `${path}/\uFFFF`));
      return promisifyRequest(store.transaction);
    }),
  deleteTemporaryFile: async (uri) => URL.revokeObjectURL(uri),
  async uploadFile(path, contentType, { url, signal, onProgress }) {
    const { status, data } = await axios.put<string>(url, await get<Blob>(path, blobStore), {
      headers: { 'Content-Type': contentType },
      responseType: 'text',
      validateStatus: null,
      signal,
      onUploadProgress: onProgress,
    });
    return { status, body: data };
  },
  async downloadFile({ url, signal, onProgress }) {
    const { data } = await axios.get<Blob>(url, {
      responseType: 'blob',
      signal,
      onDownloadProgress: onProgress,
    });
    return createTemporaryFile(data);
  },
};
