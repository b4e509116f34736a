import { ApiError } from '@laneworth/core/errors';
import { commonText } from '../i18n/common';

/** A request got no answer from the API: no network, a timeout, or another server's response. */
export class ConnectionError extends Error {
  override name = 'ConnectionError';
}

/** An expected failure whose `message` is written for the user. */
export class UserFacingError extends Error {
  override name = 'UserFacingError';
}

/** SQLite, Android, iOS and browsers each word this failure differently. */
const STORAGE_FULL_PATTERN =
  /disk is full|SQLITE_FULL|ENOSPC|out of space|enough space|QuotaExceeded/i;

export function getErrorMessage(error: unknown): string {
  if (error instanceof ApiError || error instanceof UserFacingError) return error.message;
  if (error instanceof ConnectionError) return commonText.connectionError;
  return STORAGE_FULL_PATTERN.test(String(error))
    ? commonText.storageFullError
    : commonText.unexpectedError;
}

/** False for a defect, which belongs in a crash report. */
export function isExpectedError(error: unknown): boolean {
  return getErrorMessage(error) !== commonText.unexpectedError;
}
