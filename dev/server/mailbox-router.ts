import { codeRequestSchema } from '@laneworth/core/accounts';
import { ApiError } from '@laneworth/core/errors';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import { mailboxCodeSchema } from '../test-logins';
import type { Mailbox } from './mailbox';

/** Lets the one-tap test logins read the code that was "mailed" to them. */
export const mailboxRouter: FastifyPluginAsyncZod<{ mailbox: Mailbox }> = async (
  app,
  { mailbox },
) => {
  app.get(
    '/dev/mailbox',
    {
      config: { access: 'public' },
      schema: { hide: true, querystring: codeRequestSchema, response: { 200: mailboxCodeSchema } },
    },
    ({ query }) => {
      const code = mailbox.findLatestCode(query.email);
      if (!code) throw new ApiError('not_found', `No code was mailed to ${query.email}.`);
      return { code };
    },
  );
};
