import { randomUUID } from 'node:crypto';
import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import Fastify, { type FastifyInstance } from 'fastify';
import { serializerCompiler, validatorCompiler } from 'fastify-type-provider-zod';
import type { ServerContext } from '../context';
import { ROUTERS } from '../routers';
import { registerAccessControl } from './access';
import { registerErrorHandlers } from './error-handler';
import { createLoggerOptions } from './logging';
import { registerOpenApi } from './openapi';

const MAX_JSON_BODY_BYTES = 1024 * 1024;
const PREFLIGHT_CACHE_SECONDS = 7200;

/** Builds the HTTP application without listening. */
export async function buildApp(context: ServerContext): Promise<FastifyInstance> {
  const { settings } = context;
  const app = Fastify({
    logger: createLoggerOptions(settings),
    genReqId: () => randomUUID(),
    trustProxy: settings.TRUSTED_PROXIES ?? false,
    bodyLimit: MAX_JSON_BODY_BYTES,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);

  await app.register(helmet);
  await app.register(cors, {
    origin: settings.CORS_ORIGINS,
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    maxAge: PREFLIGHT_CACHE_SECONDS,
  });
  registerErrorHandlers(app);
  registerAccessControl(app, context);
  await registerOpenApi(app);
  for (const router of ROUTERS) await app.register(router, { context });
  return app;
}
