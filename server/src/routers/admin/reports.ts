import {
  auditPageSchema,
  getValueFileStatus,
  overviewSchema,
  pageQuerySchema,
} from '@laneworth/core/admin';
import type { Router } from '../../http/router';
import { listAuditEvents } from '../../services/admin/audit-events';
import { getGuideSummary } from '../../services/guide/guide-summary';

export const reportsRouter: Router = async (app, { context: { db } }) => {
  app.get(
    '/overview',
    { schema: { summary: 'The published date and coverage', response: { 200: overviewSchema } } },
    async () => {
      const summary = await getGuideSummary(db);
      return { ...summary, valueFileStatus: getValueFileStatus(summary.valueDate, new Date()) };
    },
  );

  app.get(
    '/audit-events',
    {
      schema: {
        summary: 'One page of the audit log',
        querystring: pageQuerySchema,
        response: { 200: auditPageSchema },
      },
    },
    (request) => listAuditEvents(db, request.query),
  );
};
