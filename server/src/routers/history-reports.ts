import { historyReportListSchema } from '@laneworth/core/history-reports';
import { vinQuerySchema } from '@laneworth/core/vin';
import type { Router } from '../http/router';
import { listHistoryReports } from '../services/market/history-reports';

export const historyReportsRouter: Router = async (app, { context }) => {
  app.get(
    '/history-reports',
    {
      schema: {
        summary: "Each history report provider's page for a VIN",
        querystring: vinQuerySchema,
        response: { 200: historyReportListSchema },
      },
    },
    async (request) => ({ reports: listHistoryReports(context.settings, request.query.vin) }),
  );
};
