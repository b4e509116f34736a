import { Directory, File, Paths } from 'expo-file-system';
import { randomUUID } from 'expo-crypto';
import type { MediaFiles, TemporaryFile } from '../../ports/media';

export function describeTemporaryFile(uri: string): TemporaryFile {
  return { uri, byteCount: new File(uri).size };
}

export const documentFiles: MediaFiles = {
  async moveFile(temporaryUri, path) {
    const destination = new File(Paths.document, path);
    destination.parentDirectory.create({ intermediates: true, idempotent: true });
    await new File(temporaryUri).move(destination, { overwrite: true });
  },
  async findUri(path) {
    const file = new File(Paths.document, path);
    return file.exists ? file.uri : null;
  },
  async deleteDirectory(path) {
    const directory = new Directory(Paths.document, path);
    if (directory.exists) directory.delete();
  },
  async deleteTemporaryFile(uri) {
    // For a file of unknown type, Android's picker returns the user's own content: URI, not a copy.
    if (!uri.startsWith('file:')) return;
    const file = new File(uri);
    if (file.exists) file.delete();
  },
  uploadFile: (path, contentType, { url, signal, onProgress }) =>
    new File(Paths.document, path).upload(url, {
      httpMethod: 'PUT',
      headers: { 'Content-Type': contentType },
      signal,
      onProgress,
    }),
  async downloadFile({ url, signal, onProgress }) {
    const destination = new File(Paths.cache, randomUUID());
    await File.downloadFileAsync(url, destination, { signal, onProgress });
    return describeTemporaryFile(destination.uri);
  },
};
