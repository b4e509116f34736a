import { profileResponseSchema, profileSchema, registrationSchema } from '@laneworth/core/accounts';
import type { Router } from '../http/router';
import { findProfile, submitRegistration } from '../services/accounts/profiles';

export const profileRouter: Router = async (app, { context }) => {
  app.get(
    '/profile',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: "The user's profile, in any status",
        response: { 200: profileResponseSchema },
      },
    },
    async (request) => ({ profile: await findProfile(context.db, request.user.id) }),
  );

  app.post(
    '/profile',
    {
      config: { access: 'signedIn' },
      schema: {
        summary: 'Register, or correct a rejected registration',
        body: registrationSchema,
        response: { 200: profileSchema },
      },
    },
    (request) => submitRegistration(context.db, request.user.id, request.body),
  );
};
