import { UserFacingError } from '@laneworth/mobile/src/lib/errors';
import type { OpenSqlite } from '@laneworth/mobile/src/ports/sqlite';
import { openDatabaseAsync } from 'expo-sqlite';

/** Long enough for a reloading tab to release the lock. */
const LOCK_TIMEOUT_MS = 3000;

let hasLock = false;

/** Holds the lock until the tab closes. */
function acquireTabLock(): Promise<void> {
  return new Promise((resolve, reject) => {
    navigator.locks
      .request('laneworth-sqlite', { signal: AbortSignal.timeout(LOCK_TIMEOUT_MS) }, () => {
        hasLock = true;
        resolve();
        return new Promise(() => undefined);
      })
      .catch(() =>
        reject(
          new UserFacingError('Laneworth is open in another tab. Close that tab and try again.'),
        ),
      );
  });
}

/** Only one tab can open expo-sqlite's files. */
export const openBrowserSqlite: OpenSqlite = async (fileName) => {
  if (!hasLock) await acquireTabLock();
  return openDatabaseAsync(fileName);
};
