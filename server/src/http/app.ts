import { randomUUID } from 'node:crypto';
import cookie from '@fastify/cookie';
import cors from '@fastify/cors';
import Fastify, { type FastifyInstance } from 'fastify';
import type { ServerContext } from '../context';
import { ROUTERS } from '../routers';
import { registerAccessControl } from './access';
import { backOfficePages, findBackOfficeBuild } from './back-office-pages';
import { registerErrorHandlers, sendError } from './error-handler';
import { IDLE_TIMEOUT_MS } from './idle-timeout';
import { createLoggerOptions } from './logging';
import { registerOpenApi } from './openapi';
import { registerSecurityHeaders } from './security-headers';
import { registerValidation } from './validation';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;

/** Builds the HTTP application without listening. */
export async function buildApp(
  context: ServerContext,
  backOfficeDirectory = findBackOfficeBuild(),
): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    logger: createLoggerOptions(settings),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
    connectionTimeout: IDLE_TIMEOUT_MS,
    frameworkErrors: sendError,
  });

  registerValidation(app);
  await registerSecurityHeaders(app, settings);
  await app.register(cookie);
  await app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  registerErrorHandlers(app);
  registerAccessControl(app, context);
  await registerOpenApi(app);
  for (const router of ROUTERS) await app.register(router, { context });
  await app.register(backOfficePages, { directory: backOfficeDirectory });
  return app;
}
