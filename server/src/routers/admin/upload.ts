import {
  fileRefusalSchema,
  UPLOAD_CONTENT_TYPE,
  UPLOAD_TOO_LARGE_MESSAGE,
  uploadQuerySchema,
} from '@laneworth/core/admin';
import { ApiError } from '@laneworth/core/errors';
import { importPreviewSchema, MAX_IMPORT_BYTES } from '@laneworth/core/imports';
import { createErrorBody } from '../../http/error-handler';
import type { Router } from '../../http/router';
import { InvalidFileError, stageImport } from '../../services/imports';

export const uploadRouter: Router = async (app, { context }) => {
  // The handler streams `request.raw`, so this parser leaves the body unread.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser(UPLOAD_CONTENT_TYPE, (_request, _payload, done) => done(null));

  app.post(
    '/imports',
    {
      schema: {
        summary: `Check and stage the ${UPLOAD_CONTENT_TYPE} body, without publishing it`,
        querystring: uploadQuerySchema,
        response: { 200: importPreviewSchema, 422: fileRefusalSchema },
      },
    },
    async (request, reply) => {
      if (Number(request.headers['content-length']) > MAX_IMPORT_BYTES) {
        throw new ApiError('too_large', UPLOAD_TOO_LARGE_MESSAGE);
      }
      const source = request.raw.iterator({ destroyOnReturn: false });
      try {
        return await stageImport(context, { ...request.query, source });
      } catch (error) {
        if (!(error instanceof InvalidFileError)) throw error;
        reply.status(422);
        return { ...createErrorBody(error, request.id), problems: [...error.problems] };
      } finally {
        // A browser reads no response until it has sent the whole body, so the rest is discarded.
        await source.return?.();
        request.raw.resume();
      }
    },
  );
};
