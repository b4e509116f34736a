import { ApiError } from '@laneworth/core/errors';
import type { FastifyInstance, FastifyRequest } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import { z } from 'zod';

/** Listing every issue of a 1 MB body can take seconds, and gigabytes of memory. */
const MAX_DIAGNOSED_BODY_BYTES = 10_000;

/** `z.validate` stops at the first issue. A body of unknown length counts as large. */
async function refuseLargeInvalidBody(request: FastifyRequest): Promise<void> {
  const byteCount = Number(request.headers['content-length'] ?? Infinity);
  if (request.body === undefined || byteCount <= MAX_DIAGNOSED_BODY_BYTES) return;
  const schema = request.routeOptions.schema?.body;
  if (schema instanceof z.ZodType && !z.validate(schema, request.body)) {
    throw new ApiError('invalid_request', 'The body does not match its schema in /openapi.json.');
  }
}

export function registerValidation(app: FastifyInstance): void {
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.addHook('preValidation', refuseLargeInvalidBody);
}
