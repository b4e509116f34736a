import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';
import fastifyStatic from '@fastify/static';
import { ADMIN_API_PATH, BACK_OFFICE_PATH } from '@laneworth/core/admin';
import { ApiError } from '@laneworth/core/errors';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { z } from 'zod';

const INDEX_FILE = 'index.html';

/** Vite puts a content hash in each asset's name. */
const ASSET_CACHING = { immutable: true, maxAge: '1y' };

/** The output directory of `npm run build`, whether this module runs bundled or from source. */
export function findBackOfficeBuild(): string {
  const manifestPath = createRequire(import.meta.url).resolve('@laneworth/backoffice/package.json');
  return path.join(path.dirname(manifestPath), 'dist');
}

/** The pages hold no data, so they are public. Routing within them happens in the browser. */
export const backOfficePages: FastifyPluginAsyncZod<{ directory: string }> = async (
  app,
  { directory },
) => {
  await app.register(fastifyStatic, { serve: false });

  app.get(
    `${BACK_OFFICE_PATH}/assets/:fileName`,
    {
      config: { access: 'public' },
      schema: {
        summary: 'A script or style sheet of the back office',
        params: z.object({ fileName: z.string().regex(/^\w[\w.-]*$/) }),
      },
    },
    ({ params }, reply) =>
      reply.sendFile(params.fileName, path.join(directory, 'assets'), ASSET_CACHING),
  );

  app.get(
    '/',
    { config: { access: 'public' }, schema: { summary: 'Redirects to the back office' } },
    (_request, reply) => reply.redirect(BACK_OFFICE_PATH),
  );

  for (const url of [BACK_OFFICE_PATH, `${BACK_OFFICE_PATH}/*`]) {
    app.get(
      url,
      { config: { access: 'public' }, schema: { summary: 'The back office, as HTML' } },
      (request, reply) => {
        if (request.url.startsWith(ADMIN_API_PATH)) return reply.callNotFound();
        if (!existsSync(path.join(directory, INDEX_FILE))) {
          throw new ApiError('not_found', 'The back office is not built. Run "npm run build".');
        }
        return reply.sendFile(INDEX_FILE, directory, { cacheControl: false });
      },
    );
  }
};
