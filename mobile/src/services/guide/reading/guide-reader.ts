import { type GuideState, type GuideStore, toGuideStatus } from '../guide-store';
import type { GuideReader } from '../guide-types';
import { type ActiveVersion, findEntriesByVin, getEntries, listEntries } from './entries';
import { listModels } from './models';
import { getValueHistory } from './value-history';
import { createVersionCache, type VersionCache } from './version-cache';

export function createGuideReader({ database, readVersion }: GuideStore): GuideReader {
  const caches = new WeakMap<GuideState, VersionCache>();

  function readList<Item>(read: (version: ActiveVersion) => Promise<Item[]>): Promise<Item[]> {
    return readVersion([], (state) => {
      const cache = caches.get(state) ?? createVersionCache(database);
      caches.set(state, cache);
      return read({ database, state, cache });
    });
  }

  return {
    getStatus: () => readVersion(null, async (state) => toGuideStatus(state)),
    listNameplates: () => readList(({ cache }) => cache.listNameplates()),
    listModels: (year, make) => readList((version) => listModels(version, year, make)),
    listEntries: (year, make, model) =>
      readList((version) => listEntries(version, year, make, model)),
    getEntries: (styleIds) => readList((version) => getEntries(version, styleIds)),
    getValueHistory: (styleId) => readList((version) => getValueHistory(version, styleId)),
    findEntriesByVin: (vin) => readList((version) => findEntriesByVin(version, vin)),
  };
}
