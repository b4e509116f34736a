import type { FastifyServerOptions } from 'fastify';
import type { Settings } from '../settings';

/** Logs omit headers, query strings and PostgreSQL's row details, which hold tokens and user data. */
export function createLoggerOptions(settings: Settings): FastifyServerOptions['logger'] {
  return {
    level: settings.LOG_LEVEL,
    redact: ['err.detail', 'err.where', 'err.rejected', 'err.rejectedErrors'],
    serializers: {
      req: (request) => ({
        method: request.method,
        url: request.url.split('?')[0],
        remoteAddress: request.ip,
      }),
    },
  };
}
