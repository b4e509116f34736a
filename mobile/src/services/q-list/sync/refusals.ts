import { ApiError, type ErrorCode } from '@laneworth/core/errors';

const CONTENT_REFUSAL_CODES: readonly ErrorCode[] = [
  'invalid_request',
  'invalid_file',
  'too_large',
  'unsupported_media_type',
];

/** Whether the API refused what was sent, so that sending the same again would not help. */
export function isContentRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && CONTENT_REFUSAL_CODES.includes(error.code);
}
