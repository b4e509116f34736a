import { fileFormatSchema, kindParamsSchema } from '@laneworth/core/admin';
import type { Router } from '../../http/router';
import { openDownload } from '../../services/admin/downloads';
import { listDataColumnNames } from '../../services/imports';

export const downloadsRouter: Router = async (app, { context }) => {
  app.get(
    '/formats/:kind',
    {
      schema: {
        summary: 'The columns of a kind of file',
        params: kindParamsSchema,
        response: { 200: fileFormatSchema },
      },
    },
    ({ params }) => ({ columnNames: listDataColumnNames(params.kind) }),
  );

  app.get(
    '/exports/:kind',
    {
      schema: {
        summary: 'The data of a kind, as a CSV file that loads again',
        params: kindParamsSchema,
      },
    },
    async ({ params }, reply) => {
      const { fileName, content } = await openDownload(context.db, params.kind);
      return reply
        .type('text/csv; charset=utf-8')
        .header('content-disposition', `attachment; filename="${fileName}"`)
        .send(content);
    },
  );
};
