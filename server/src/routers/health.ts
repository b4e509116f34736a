import { z } from 'zod';
import type { Router } from '../http/router';
import { checkDatabase } from '../services/health';

const response = { 200: z.object({ status: z.literal('ok') }) };
const HEALTHY = { status: 'ok' } as const;

export const healthRouter: Router = async (app, { context }) => {
  app.get(
    '/health/live',
    { config: { access: 'public' }, schema: { summary: 'The process is running', response } },
    () => HEALTHY,
  );

  app.get(
    '/health/ready',
    { config: { access: 'public' }, schema: { summary: 'PostgreSQL is reachable', response } },
    async () => {
      await checkDatabase(context.db);
      return HEALTHY;
    },
  );
};
