import { z } from 'zod';

export const ERROR_STATUS_CODES = {
  invalid_request: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  suspended: 403,
  not_found: 404,
  conflict: 409,
  too_large: 413,
  unsupported_media_type: 415,
  invalid_file: 422,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS_CODES;

/** `service` distinguishes this API's refusals from those of a proxy or a captive portal. */
export const errorBodySchema = z.object({
  service: z.literal('laneworth'),
  code: z.enum(Object.keys(ERROR_STATUS_CODES) as ErrorCode[]),
  message: z.string(),
  requestId: z.string(),
});

export type ErrorBody = z.infer<typeof errorBodySchema>;

/** A refusal by the API. The server throws it, and clients rebuild it from the error body. */
export class ApiError extends Error {
  /** @param message Text that may be shown to the user. */
  constructor(
    readonly code: ErrorCode,
    message: string,
    options?: ErrorOptions,
  ) {
    super(message, options);
    this.name = 'ApiError';
  }

  get statusCode(): number {
    return ERROR_STATUS_CODES[this.code];
  }
}

/** Whether the API itself answered 401 or 403, which signs the user out. */
export function isAccessRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && (error.statusCode === 401 || error.statusCode === 403);
}
