import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { MAX_CHANGES_PER_PUSH, type QListItem } from '@laneworth/core/q-list';
import { pullChanges } from '@laneworth/server/services/q-list/pull-changes';
import { pushChanges } from '@laneworth/server/services/q-list/push-changes';
import type { TestServer } from '../../support/test-server';

export async function seedServerItems({ context }: TestServer, userId: string, items: QListItem[]) {
  for (let start = 0; start < items.length; start += MAX_CHANGES_PER_PUSH) {
    const batch = items.slice(start, start + MAX_CHANGES_PER_PUSH);
    const writes = batch.map((item) => ({ item, baseRevision: 0 }));
    await pushChanges(context, userId, { writes, deletedItemIds: [], deletedMediaIds: [] });
  }
}

/** The first page of the user's items, each with its uploaded media. */
export async function listServerItems({ context }: TestServer, userId: string) {
  const { changes } = await pullChanges(context.db, userId, 0);
  return changes.flatMap(({ item, media }) => (item ? [{ ...item, media }] : []));
}

export function listServerFiles({ context }: TestServer, userId: string) {
  const directory = path.join(context.settings.MEDIA_DIRECTORY, userId);
  if (!existsSync(directory)) return [];
  return readdirSync(directory, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name));
}
