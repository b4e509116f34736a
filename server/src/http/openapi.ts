import swagger from '@fastify/swagger';
import { errorBodySchema } from '@laneworth/core/errors';
import type { FastifyInstance } from 'fastify';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import packageJson from '../../package.json' with { type: 'json' };
import { type Access, DEFAULT_ACCESS } from './access';
import { ADMIN_COOKIE_NAME } from './admin-cookie';

const SECURITY_REQUIREMENTS: Record<Access, Record<string, string[]>[]> = {
  public: [],
  signedIn: [{ sessionToken: [] }],
  approved: [{ sessionToken: [] }],
  admin: [{ adminCookie: [] }],
};

/** Serves GET /openapi.json. Each operation states its access rule in `x-access`. */
export async function registerOpenApi(app: FastifyInstance): Promise<void> {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Laneworth API', version: packageJson.version },
      components: {
        securitySchemes: {
          sessionToken: { type: 'http', scheme: 'bearer' },
          adminCookie: { type: 'apiKey', in: 'cookie', name: ADMIN_COOKIE_NAME },
        },
      },
    },
    transform(input) {
      const access = input.route.config?.access ?? DEFAULT_ACCESS;
      const schema = {
        ...input.schema,
        'x-access': access,
        security: SECURITY_REQUIREMENTS[access],
        response: { ...(input.schema?.response as object | undefined), default: errorBodySchema },
      };
      return jsonSchemaTransform({ ...input, schema });
    },
  });

  app.get(
    '/openapi.json',
    { config: { access: 'public' }, schema: { summary: 'This reference' } },
    () => app.swagger(),
  );
}
