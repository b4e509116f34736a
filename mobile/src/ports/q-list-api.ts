import type {
  Media,
  PullQuery,
  PullResponse,
  PushRequest,
  SignedUrls,
  WriteResult,
} from '@laneworth/core/q-list';

/**
 * Each method rejects with an `ApiError` for the API's own refusal, else a `ConnectionError`.
 * The URLs that it resolves to are absolute.
 */
export interface QListApi {
  pullChanges: (query: PullQuery, signal: AbortSignal) => Promise<PullResponse>;
  pushChanges: (request: Partial<PushRequest>, signal: AbortSignal) => Promise<WriteResult[]>;
  /** Resolves to null when nothing is left to upload. */
  requestUploadUrls: (media: Media, signal: AbortSignal) => Promise<SignedUrls | null>;
  requestDownloadUrls: (mediaId: string, signal: AbortSignal) => Promise<SignedUrls>;
}
