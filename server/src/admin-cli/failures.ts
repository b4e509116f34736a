import { inspect } from 'node:util';
import { ApiError } from '@laneworth/core/errors';
import { MAX_REPORTED_PROBLEMS } from '@laneworth/core/imports';
import pg from 'pg';
import { InvalidFileError } from '../services/imports';
import { SettingsError } from '../settings';

function isSystemError(error: unknown): error is NodeJS.ErrnoException {
  return error instanceof Error && 'syscall' in error;
}

/** Expected failures get their message alone, and anything else its stack too. */
export function describeFailure(error: unknown): string {
  if (error instanceof InvalidFileError && error.problems.length >= MAX_REPORTED_PROBLEMS) {
    return `${error.message}\nThese are the first ${MAX_REPORTED_PROBLEMS} problems.`;
  }
  if (error instanceof ApiError || error instanceof SettingsError) return error.message;
  if (error instanceof pg.DatabaseError) return `PostgreSQL: ${error.message}`;
  if (error instanceof AggregateError) return describeFailure(error.errors[0]);
  if (!isSystemError(error)) return inspect(error);
  const isConnectionFailure = error.syscall === 'connect' || error.syscall === 'getaddrinfo';
  return isConnectionFailure ? `Cannot reach DATABASE_URL: ${error.message}` : error.message;
}
