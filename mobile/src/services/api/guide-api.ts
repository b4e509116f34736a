import { syncDeltaSchema } from '@laneworth/core/sync';
import type { GuideApi } from '../../ports/guide-api';
import type { HttpClient } from './http-client';

export function createHttpGuideApi(http: HttpClient): GuideApi {
  return {
    fetchDelta: (since, signal) =>
      http.requestJson(syncDeltaSchema, { url: '/sync', params: { since }, signal }),
    fetchPart: (hash, signal) => http.requestBytes({ url: `/sync/parts/${hash}`, signal }),
  };
}
