import type { Connectivity } from '@laneworth/mobile/src/ports/network';
import { openAppServices } from '@laneworth/mobile/src/services/app-services';
import { createQueryClient } from '@laneworth/mobile/src/services/query-client';
import { onTestFinished, vi } from 'vitest';
import { createMemoryMedia } from '../q-list/support/memory-media';
import { createMemoryStorage } from '../stand-ins/memory-storage';
import { nodeCrypto, openNodeSqlite } from '../support/node-adapters';
import type { TestServer } from '../support/test-server';

/** A phone in Node. Each `launchApp` opens the app's services on the same storage. */
export function createTestPhone(server: TestServer) {
  const databases = new Map();
  const listeners = [];
  let connectivity: Connectivity = 'wifi';
  const adapters = {
    storage: createMemoryStorage(),
    secrets: createMemoryStorage(),
    crypto: nodeCrypto,
    media: createMemoryMedia(),
    crashReporter: { recordError: vi.fn() },
    network: {
      getConnectivity: async () => connectivity,
      addListener: (listener) => listeners.push(listener),
    },
    deleteSqlite: async (fileName: string) => void databases.delete(fileName),
    async openSqlite(fileName: string) {
      if (!databases.has(fileName)) databases.set(fileName, openNodeSqlite());
      return databases.get(fileName);
    },
  };

  function setConnectivity(value: Connectivity) {
    connectivity = value;
    for (const listener of listeners) listener(value);
  }

  async function launchApp(apiUrl = server.url) {
    const app = await openAppServices(
      { ...adapters, apiUrl },
      createQueryClient(adapters.crashReporter.recordError),
    );
    onTestFinished(() => app.activeUser.getState().services?.close());

    async function signIn(email: string) {
      await app.session.requestCode(email);
      await app.session.signIn({ email, code: server.mailbox.findLatestCode(email) });
      return vi.waitUntil(() => app.activeUser.getState().services, { timeout: 10_000 });
    }
    return { ...app, signIn };
  }

  return { ...adapters, setConnectivity, launchApp };
}
