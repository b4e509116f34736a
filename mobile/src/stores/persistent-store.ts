import type { z } from 'zod';
import { createJSONStorage, persist } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { KeyValueStorage } from '../ports/storage';

export interface StoredFormat<State> {
  name: string;
  version: number;
  /** Each field has a `.catch()` default, so that one invalid field resets no other. */
  schema: z.ZodType<State>;
}

/** @param ownerId A user's id, or `device` for state that precedes sign-in. */
export function getStorageKey(format: StoredFormat<unknown>, ownerId: string): string {
  return `laneworth.${ownerId}.${format.name}`;
}

/** Opens a store that is validated on read and written on every change. */
export async function openPersistentStore<State>(
  storage: KeyValueStorage,
  format: StoredFormat<State>,
  ownerId: string,
): Promise<StoreApi<State>> {
  const name = getStorageKey(format, ownerId);
  // Read here, because zustand ignores a failed read and would later overwrite the stored state.
  const storedJson = await storage.getItem(name);
  return createStore<State>()(
    persist(() => format.schema.parse({}), {
      name,
      version: format.version,
      storage: createJSONStorage(() => ({ ...storage, getItem: () => storedJson })),
      merge: (stored, defaults) => format.schema.safeParse(stored).data ?? defaults,
    }),
  );
}
