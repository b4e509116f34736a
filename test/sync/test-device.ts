import { createHttpGuideApi } from '@laneworth/mobile/src/services/api/guide-api';
import { createHttpClient } from '@laneworth/mobile/src/services/api/http-client';
import type { GuideApi } from '@laneworth/mobile/src/ports/guide-api';
import type { SqliteConnection } from '@laneworth/mobile/src/ports/sqlite';
import type { Guide, GuideSyncOptions } from '@laneworth/mobile/src/services/guide/guide-types';
import { openGuide } from '@laneworth/mobile/src/services/guide/open-guide';
import { nodeCrypto, openNodeSqlite } from '../support/node-adapters';

export function createApi(baseUrl: string, token: string, timeoutMs?: number) {
  return createHttpGuideApi(createHttpClient({ baseUrl, getToken: () => token, timeoutMs }));
}

export function openTestGuide(api: GuideApi, connection: SqliteConnection = openNodeSqlite()) {
  return openGuide({ connection, api, crypto: nodeCrypto });
}

export function syncGuide(guide: Guide, options: Partial<GuideSyncOptions> = {}) {
  return guide.synchronize({
    signal: new AbortController().signal,
    onProgress: () => undefined,
    onSwitch: () => undefined,
    ...options,
  });
}
