import pLimit from 'p-limit';
import type { CryptoProvider } from '../../ports/crypto';
import type { GuideApi } from '../../ports/guide-api';
import type { SqliteConnection } from '../../ports/sqlite';
import { openGuideStore } from './guide-store';
import type { Guide } from './guide-types';
import { createGuideReader } from './reading/guide-reader';
import { synchronizeGuide } from './sync/synchronize';

export interface GuideDependencies {
  /** A database that holds nothing else. */
  connection: SqliteConnection;
  api: GuideApi;
  crypto: CryptoProvider;
}

export async function openGuide({ connection, api, crypto }: GuideDependencies): Promise<Guide> {
  const store = await openGuideStore(connection);
  const runSerially = pLimit(1);
  const syncControllers = new Set<AbortController>();

  return {
    ...createGuideReader(store),

    async synchronize(options) {
      const controller = new AbortController();
      const { signal } = controller;
      const abortSync = (): void => controller.abort();
      if (options.signal.aborted) abortSync();
      options.signal.addEventListener('abort', abortSync);
      syncControllers.add(controller);
      try {
        await runSerially(() => synchronizeGuide({ ...options, signal, store, api, crypto }));
      } finally {
        // After a failure, this cancels the batch that was being fetched ahead.
        abortSync();
        syncControllers.delete(controller);
        options.signal.removeEventListener('abort', abortSync);
      }
    },

    clear() {
      // A sync that kept running would write values back after a sign-out.
      for (const controller of syncControllers) controller.abort();
      return store.clear();
    },
  };
}
