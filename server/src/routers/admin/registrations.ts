import {
  decisionResultSchema,
  decisionSchema,
  registrationPageSchema,
  registrationQuerySchema,
} from '@laneworth/core/admin';
import { z } from 'zod';
import type { Router } from '../../http/router';
import { listRegistrations } from '../../services/admin/registration-list';
import { reviewRegistration } from '../../services/admin/registration-review';

export const registrationsRouter: Router = async (app, { context }) => {
  app.get(
    '/registrations',
    {
      schema: {
        summary: 'One page of registrations',
        querystring: registrationQuerySchema,
        response: { 200: registrationPageSchema },
      },
    },
    (request) => listRegistrations(context.db, request.query),
  );

  app.post(
    '/registrations/:id/decision',
    {
      schema: {
        summary: 'Approve, reject, suspend or reinstate, and email the dealer',
        params: z.object({ id: z.uuid() }),
        body: decisionSchema,
        response: { 200: decisionResultSchema },
      },
    },
    ({ params, body, user, log }) =>
      reviewRegistration(
        context,
        { profileId: params.id, decision: body, actor: user.email },
        (error) => log.error({ err: error }, 'mailing a decision failed'),
      ),
  );
};
