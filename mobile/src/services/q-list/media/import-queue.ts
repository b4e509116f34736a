import pLimit from 'p-limit';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { mediaText } from '../../../i18n/q-list';
import { getErrorMessage, isExpectedError } from '../../../lib/errors';
import type { ListContext } from '../list-context';
import { addMedia, InvalidMediaError, type MediaSource } from './add-media';

export interface MediaImport extends MediaSource {
  /** Null while the import is waiting or running. */
  failure: { message: string; canRetry: boolean } | null;
}

/** Outlives the screens, so that leaving one neither cancels an import nor hides its failure. */
export interface ImportQueue {
  store: StoreApi<{ imports: readonly MediaImport[] }>;
  /** Never rejects. A failed import keeps its source until it is repeated or discarded. */
  importMedia: (source: MediaSource) => Promise<void>;
  discardImport: (source: MediaSource) => Promise<void>;
}

/** @param onImport Called after each import that succeeds. */
export function createImportQueue(context: ListContext, onImport: () => void): ImportQueue {
  const store = createStore<{ imports: readonly MediaImport[] }>(() => ({ imports: [] }));
  // Decoding several full-size photos at once could exhaust the memory.
  const runSerially = pLimit(1);

  function listOtherImports({ uri }: MediaSource): MediaImport[] {
    return store.getState().imports.filter((other) => other.uri !== uri);
  }

  function putImport(source: MediaSource, failure: MediaImport['failure']): void {
    store.setState({ imports: [...listOtherImports(source), { ...source, failure }] });
  }

  async function discardImport(source: MediaSource): Promise<void> {
    store.setState({ imports: listOtherImports(source) });
    await context.files.deleteTemporaryFile(source.uri).catch(context.reportError);
  }

  async function importMedia(source: MediaSource): Promise<void> {
    putImport(source, null);
    try {
      await runSerially(addMedia, context, source);
      onImport();
      await discardImport(source);
    } catch (error) {
      context.reportError(error);
      const message = isExpectedError(error) ? getErrorMessage(error) : mediaText.unreadable;
      putImport(source, { message, canRetry: !(error instanceof InvalidMediaError) });
    }
  }

  return { store, importMedia, discardImport };
}
