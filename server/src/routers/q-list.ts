import {
  pullQuerySchema,
  pullResponseSchema,
  pushRequestSchema,
  pushResponseSchema,
} from '@laneworth/core/q-list';
import type { Router } from '../http/router';
import { pullChanges } from '../services/q-list/pull-changes';
import { pushChanges } from '../services/q-list/push-changes';

export const qListRouter: Router = async (app, { context }) => {
  app.get(
    '/qlist',
    {
      schema: {
        summary: "A page of the user's Q-List items that changed after revision `since`",
        querystring: pullQuerySchema,
        response: { 200: pullResponseSchema },
      },
    },
    (request) => pullChanges(context.db, request.user.id, request.query),
  );

  app.post(
    '/qlist',
    {
      schema: {
        summary: 'Write Q-List items, and delete items and media',
        body: pushRequestSchema,
        response: { 200: pushResponseSchema },
      },
    },
    async (request) => ({ results: await pushChanges(context, request.user.id, request.body) }),
  );
};
