import { ADMIN_API_PATH } from '@laneworth/core/admin';
import { exemptHandlerFromIdleTimeout } from '../../http/idle-timeout';
import type { Router } from '../../http/router';
import { adminAuthRouter } from './auth';
import { downloadsRouter } from './downloads';
import { publicationsRouter } from './publications';
import { registrationsRouter } from './registrations';
import { reportsRouter } from './reports';
import { uploadRouter } from './upload';

const ADMIN_ROUTERS = [
  adminAuthRouter,
  reportsRouter,
  registrationsRouter,
  uploadRouter,
  publicationsRouter,
  downloadsRouter,
];

/** A route in this group is for administrators only, unless it declares another access. */
export const adminRouter: Router = async (app, { context }) => {
  app.addHook('onRoute', (route) => {
    route.config = { access: 'admin', ...route.config };
  });
  app.addHook('onRequest', exemptHandlerFromIdleTimeout);
  for (const router of ADMIN_ROUTERS) {
    await app.register(router, { context, prefix: ADMIN_API_PATH });
  }
};
