import helmet from '@fastify/helmet';
import type { FastifyInstance } from 'fastify';
import type { Settings } from '../settings';

export function usesHttps(settings: Settings): boolean {
  return new URL(settings.PUBLIC_URL).protocol === 'https:';
}

export async function registerSecurityHeaders(
  app: FastifyInstance,
  settings: Settings,
): Promise<void> {
  // Over plain HTTP, this directive would send the back office's scripts to a port with no TLS.
  const upgradeInsecureRequests = usesHttps(settings) ? [] : null;
  await app.register(helmet, {
    contentSecurityPolicy: { directives: { upgradeInsecureRequests } },
  });
}
