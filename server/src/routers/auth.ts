import {
  codeRequestSchema,
  credentialsSchema,
  dealerSessionSchema,
} from '@laneworth/core/accounts';
import { z } from 'zod';
import { getBearerToken } from '../http/access';
import type { Router } from '../http/router';
import { deleteAccount } from '../services/accounts/account-deletion';
import { findProfile } from '../services/accounts/profiles';
import { sendSignInCode } from '../services/accounts/sign-in-code';

const noContent = { 204: z.null() };

export const authRouter: Router = async (app, { context }) => {
  const { dealerAuthenticator, signInLimiter, mailer } = context;

  app.post(
    '/auth/code',
    {
      config: { access: 'public' },
      schema: { summary: 'Mail a sign-in code', body: codeRequestSchema, response: noContent },
    },
    async (request, reply) => {
      await signInLimiter.countCodeRequest(request.body.email, request.ip);
      await sendSignInCode(dealerAuthenticator, mailer, request.body.email);
      return reply.status(204).send(null);
    },
  );

  app.post(
    '/auth/session',
    {
      config: { access: 'public' },
      schema: {
        summary: 'Exchange a code for a session token',
        body: credentialsSchema,
        response: { 200: dealerSessionSchema },
      },
    },
    async (request) => {
      await signInLimiter.countCodeAttempt(request.body.email, request.ip);
      const session = await dealerAuthenticator.createSession(request.body);
      return { ...session, profile: await findProfile(context.db, session.user.id) };
    },
  );

  app.delete(
    '/auth/session',
    { config: { access: 'signedIn' }, schema: { summary: 'Sign out', response: noContent } },
    async (request, reply) => {
      await dealerAuthenticator.deleteSession(getBearerToken(request));
      return reply.status(204).send(null);
    },
  );

  app.delete(
    '/account',
    {
      config: { access: 'signedIn' },
      schema: { summary: 'Delete the account and its data', response: noContent },
    },
    async (request, reply) => {
      await deleteAccount(context, request.user.id);
      return reply.status(204).send(null);
    },
  );
};
