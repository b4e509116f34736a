import {
  idParamsSchema,
  publicationPageSchema,
  publicationQuerySchema,
  publishRequestSchema,
  publishResultSchema,
} from '@laneworth/core/admin';
import { importPreviewSchema, publicationSchema } from '@laneworth/core/imports';
import { z } from 'zod';
import type { Router } from '../../http/router';
import { getPublicationPage } from '../../services/admin/publication-pages';
import {
  discardStagedImport,
  getStagedImport,
  publishImport,
  rollBackPublication,
} from '../../services/imports';

export const publicationsRouter: Router = async (app, { context: { db } }) => {
  app.get(
    '/imports/:id',
    {
      schema: {
        summary: 'The preview of a staged file',
        params: idParamsSchema,
        response: { 200: importPreviewSchema },
      },
    },
    async ({ params }) => (await getStagedImport(db, params.id)).preview,
  );

  app.delete(
    '/imports/:id',
    {
      schema: {
        summary: 'Discard a staged file',
        params: idParamsSchema,
        response: { 204: z.null() },
      },
    },
    async ({ params }, reply) => {
      await discardStagedImport(db, params.id);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/imports/:id/publication',
    {
      schema: {
        summary: 'Publish a staged file',
        params: idParamsSchema,
        body: publishRequestSchema,
        response: { 200: publishResultSchema },
      },
    },
    async ({ params, body, user }) => ({
      publication: await publishImport(db, params.id, { ...body, actor: user.email }),
    }),
  );

  app.get(
    '/publications',
    {
      schema: {
        summary: 'One page of the publications of a kind, newest first',
        querystring: publicationQuerySchema,
        response: { 200: publicationPageSchema },
      },
    },
    ({ query }) => getPublicationPage(db, query),
  );

  app.post(
    '/publications/:id/rollback',
    {
      schema: {
        summary: 'Roll a publication back',
        params: idParamsSchema,
        response: { 200: publicationSchema },
      },
    },
    ({ params, user }) => rollBackPublication(db, params.id, user.email),
  );
};
