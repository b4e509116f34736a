import { ApiError } from '@laneworth/core/errors';
import {
  computeSyncDelta,
  type Manifest,
  sha256Schema,
  type SyncDelta,
} from '@laneworth/core/sync';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../db/connection';
import { findGzipContent } from './part-store';
import { findManifest, getCurrentManifest, getCurrentVersion } from './versions';

const MAX_CACHED_MANIFESTS = 64;
const MAX_CACHED_PART_BYTES = 64 * 1024 * 1024;

interface SyncService {
  getDelta: (since: string | undefined) => Promise<SyncDelta>;
  getGzipContent: (hash: string) => Promise<Buffer>;
}

/** The caches are keyed by content hash, so a publication by another process invalidates nothing. */
export function createSyncService(db: Database): SyncService {
  // Without `ignoreFetchAbort`, evicting an entry that is still loading rejects its requests.
  const manifests = new LRUCache<string, Manifest>({
    max: MAX_CACHED_MANIFESTS,
    ignoreFetchAbort: true,
    fetchMethod: (dataVersion) => findManifest(db, dataVersion),
  });
  const gzipContents = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHED_PART_BYTES,
    sizeCalculation: (content) => content.length,
    ignoreFetchAbort: true,
    fetchMethod: (hash) => findGzipContent(db, hash),
  });
  const deltas = new LRUCache<string, SyncDelta>({ max: MAX_CACHED_MANIFESTS });

  function getCachedDelta(base: Manifest | null, target: Manifest): SyncDelta {
    const key = `${base?.dataVersion}..${target.dataVersion}`;
    const delta = deltas.get(key) ?? computeSyncDelta(base, target);
    deltas.set(key, delta);
    return delta;
  }

  return {
    async getDelta(since) {
      const { data: baseVersion } = sha256Schema.safeParse(since);
      const base = baseVersion === undefined ? undefined : await manifests.fetch(baseVersion);
      const target = await manifests.fetch(await getCurrentVersion(db));
      return getCachedDelta(base ?? null, target ?? (await getCurrentManifest(db)));
    },

    async getGzipContent(hash) {
      const content = await gzipContents.fetch(hash);
      if (!content) throw new ApiError('not_found', 'This data has been replaced. Sync again.');
      return content;
    },
  };
}
