import { codeRequestSchema, credentialsSchema } from '@laneworth/core/accounts';
import { adminSessionSchema } from '@laneworth/core/admin';
import { z } from 'zod';
import { clearAdminCookie, getAdminToken, setAdminCookie } from '../../http/admin-cookie';
import type { Router } from '../../http/router';
import {
  createAdminSession,
  describeAdminSession,
  sendAdminCode,
} from '../../services/admin/sign-in';

export const adminAuthRouter: Router = async (app, { context }) => {
  const { db, settings, signInLimiter, adminAuthenticator } = context;

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: {
        summary: "Mail a sign-in code, if the address is an administrator's",
        body: codeRequestSchema,
        response: { 204: z.null() },
      },
    },
    async (request, reply) => {
      await signInLimiter.countCodeRequest(request.body.email, request.ip);
      await sendAdminCode(context, request.body.email, (error) =>
        request.log.error({ err: error }, 'mailing a sign-in code failed; check SMTP_URL'),
      );
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/session',
    {
      config: { access: 'public' },
      schema: {
        summary: "Exchange a code for an administrator's session cookie",
        body: credentialsSchema,
        response: { 200: adminSessionSchema },
      },
    },
    async (request, reply) => {
      await signInLimiter.countCodeAttempt(request.body.email, request.ip);
      const { token, user } = await createAdminSession(context, request.body);
      setAdminCookie(reply, settings, token);
      return describeAdminSession(db, user.email);
    },
  );

  app.get(
    '/auth/session',
    { schema: { summary: 'The signed-in administrator', response: { 200: adminSessionSchema } } },
    (request) => describeAdminSession(db, request.user.email),
  );

  app.delete(
    '/auth/session',
    { schema: { summary: 'Sign out of the back office', response: { 204: z.null() } } },
    async (request, reply) => {
      await adminAuthenticator.deleteSession(getAdminToken(request));
      clearAdminCookie(reply, settings);
      return reply.status(204).send(null);
    },
  );
};
