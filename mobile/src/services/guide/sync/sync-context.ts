import type { CryptoProvider } from '../../../ports/crypto';
import type { GuideApi } from '../../../ports/guide-api';
import type { GuideStore } from '../guide-store';
import type { GuideSyncOptions } from '../guide-types';

export interface SyncContext extends GuideSyncOptions {
  store: GuideStore;
  api: GuideApi;
  crypto: CryptoProvider;
}

/** SHA-256 in hexadecimal. */
export async function computeHash(
  { crypto }: SyncContext,
  bytes: Uint8Array<ArrayBuffer>,
): Promise<string> {
  const digest = new Uint8Array(await crypto.computeSha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
