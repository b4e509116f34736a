import type { MediaEncoder, MediaFiles } from '../../ports/media';
import type { QListApi } from '../../ports/q-list-api';
import type { ListStorage } from './storage/list-storage';

/** The dependencies of the operations on one user's Q-List. */
export interface ListContext {
  userId: string;
  storage: ListStorage;
  api: QListApi;
  files: MediaFiles;
  encoder: MediaEncoder;
  createUuid: () => string;
  reportError: (error: unknown) => void;
}
