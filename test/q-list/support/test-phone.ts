import { randomUUID } from 'node:crypto';
import type { Connectivity } from '@laneworth/mobile/src/ports/network';
import { createHttpClient } from '@laneworth/mobile/src/services/api/http-client';
import { createHttpQListApi } from '@laneworth/mobile/src/services/api/q-list-api';
import { openQList } from '@laneworth/mobile/src/services/q-list/open-q-list';
import { openUserDatabase } from '@laneworth/mobile/src/services/q-list/storage/user-database';
import { PREFERENCES_FORMAT } from '@laneworth/mobile/src/stores/preferences';
import { createStore } from 'zustand/vanilla';
import { openNodeSqlite } from '../../support/node-adapters';
import { createJpegBytes } from './items';
import { createMemoryMedia } from './memory-media';

/**
 * The device's Q-List against a real server. It is offline except during `synchronize`, so a test
 * controls the order of syncs. Passing another phone's `connection` and `media` restarts that phone.
 */
export async function openTestPhone(
  baseUrl: string,
  user: { id: string; token: string },
  { connection = openNodeSqlite(), media = createMemoryMedia() } = {},
) {
  const api = createHttpQListApi(
    createHttpClient({ baseUrl, getToken: () => user.token }),
    baseUrl,
  );
  const connectivity = createStore<Connectivity>(() => 'offline');
  const preferences = createStore(() => PREFERENCES_FORMAT.schema.parse({}));
  const qList = openQList({
    userId: user.id,
    database: await openUserDatabase(connection),
    api,
    files: media.files,
    encoder: media.encoder,
    createUuid: randomUUID,
    connectivity,
    preferences,
    reportError: () => undefined,
    onChange: () => undefined,
  });
  const getNote = async (itemId: string) => (await qList.findItem(itemId)).item.note;
  const listMedia = async (itemId: string) => (await qList.findItem(itemId)).mediaRecords;

  return {
    ...qList,
    api,
    connection,
    connectivity,
    media,
    preferences,
    getNote,
    listMedia,
    async synchronize(network: Connectivity = 'wifi') {
      connectivity.setState(network);
      await qList.sync.syncNow();
      connectivity.setState('offline');
    },
    editNote: async (itemId: string, note: string) =>
      qList.saveNote(itemId, await getNote(itemId), note),
    addPhoto: (itemId: string, content = createJpegBytes()) =>
      qList.importQueue.importMedia({
        itemId,
        kind: 'photo',
        uri: media.createTemporaryFile(content).uri,
      }),
    listUploadStates: async (itemId: string) =>
      (await listMedia(itemId)).map(({ uploadState }) => uploadState),
  };
}
