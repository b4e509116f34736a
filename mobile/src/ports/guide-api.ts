import type { SyncDelta } from '@laneworth/core/sync';

/** Each method rejects with an `ApiError` for the API's own refusal, else a `ConnectionError`. */
export interface GuideApi {
  /** @param since The data version that the device holds, or null to list every part. */
  fetchDelta: (since: string | null, signal: AbortSignal) => Promise<SyncDelta>;
  /** Resolves to the uncompressed content. The caller verifies it against `hash`. */
  fetchPart: (hash: string, signal: AbortSignal) => Promise<Uint8Array<ArrayBuffer>>;
}
