import { sha256Schema, syncDeltaSchema, syncQuerySchema } from '@laneworth/core/sync';
import { z } from 'zod';
import type { Router } from '../http/router';
import { decompress } from '../services/sync/part-store';
import { createSyncService } from '../services/sync/sync-service';

export const syncRouter: Router = async (app, { context }) => {
  const syncService = createSyncService(context.db);

  app.get(
    '/sync',
    {
      schema: {
        summary: 'The current data version, and the parts that lead to it from `since`',
        querystring: syncQuerySchema,
        response: { 200: syncDeltaSchema },
      },
    },
    (request) => syncService.getDelta(request.query.since),
  );

  app.get(
    '/sync/parts/:hash',
    {
      schema: {
        summary: 'The content of one part, as application/octet-stream',
        params: z.object({ hash: sha256Schema }),
      },
    },
    async (request, reply) => {
      const gzipContent = await syncService.getGzipContent(request.params.hash);
      reply.type('application/octet-stream');
      if (!request.headers['accept-encoding']?.includes('gzip')) return decompress(gzipContent);
      reply.header('content-encoding', 'gzip');
      return gzipContent;
    },
  );
};
