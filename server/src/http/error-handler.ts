import { ApiError, type ErrorBody } from '@laneworth/core/errors';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

function toApiError(error: FastifyError | ApiError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  if (error === request.raw.errored)
    return new ApiError('invalid_request', 'The upload was interrupted.');
  if (error.statusCode === 413) return new ApiError('too_large', error.message);
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  if (error.statusCode && error.statusCode < 500)
    return new ApiError('invalid_request', error.message);
  return new ApiError('internal', 'Something went wrong on our side. Try again.');
}

export function createErrorBody({ code, message }: ApiError, requestId: string): ErrorBody {
  return { service: 'laneworth', code, message, requestId };
}

export function sendError(
  error: FastifyError | ApiError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply {
  const apiError = toApiError(error, request);
  if (apiError.statusCode >= 500) request.log.error({ err: error }, 'request failed');
  if ('retryAfterSeconds' in error) reply.header('retry-after', error.retryAfterSeconds);
  return reply.status(apiError.statusCode).send(createErrorBody(apiError, request.id));
}

export function registerErrorHandlers(app: FastifyInstance): void {
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(() => {
    throw new ApiError('not_found', 'No route matches this method and path.');
  });
}
