import {
  downloadUrlQuerySchema,
  downloadUrlResponseSchema,
  mediaSchema,
  uploadUrlResponseSchema,
} from '@laneworth/core/q-list';
import parseRange from 'range-parser';
import type { Router } from '../http/router';
import { createDownloadUrls, getStoredFile } from '../services/q-list/media-download';
import { receiveFile } from '../services/q-list/media-upload';
import { MEDIA_FILE_PATH, signedQuerySchema } from '../services/q-list/signed-urls';
import { reserveUpload } from '../services/q-list/upload-reservation';

const UNSATISFIABLE_RANGE = -1;

/** These routes take no session token: the URL's signature authorizes them. */
const signedFileRouter: Router = async (app, { context }) => {
  // Leaves the body unread, so that the handler can stream it.
  app.removeAllContentTypeParsers();
  app.addContentTypeParser('*', (_request, _payload, done) => done(null));

  app.put(
    MEDIA_FILE_PATH,
    {
      config: { access: 'public' },
      schema: { summary: 'Upload a file to a signed URL', querystring: signedQuerySchema },
    },
    async ({ query, headers, raw }, reply) => {
      await receiveFile(context, query, {
        contentType: headers['content-type'],
        contentLength: headers['content-length'],
        content: raw,
      });
      return reply.status(204).send();
    },
  );

  app.get(
    MEDIA_FILE_PATH,
    {
      config: { access: 'public' },
      schema: {
        summary: 'Download a file, or one byte range, from a signed URL',
        querystring: signedQuerySchema,
      },
    },
    async (request, reply) => {
      const { contentType, byteCount, readContent } = await getStoredFile(context, request.query);
      reply.headers({ 'accept-ranges': 'bytes', 'cross-origin-resource-policy': 'cross-origin' });

      const ranges = parseRange(byteCount, request.headers.range ?? '');
      if (ranges === UNSATISFIABLE_RANGE)
        return reply.status(416).header('content-range', `bytes */${byteCount}`).send();

      const range = Array.isArray(ranges) && ranges.length === 1 ? ranges[0] : undefined;
      const content = await readContent(range);
      if (range)
        reply.status(206).header('content-range', `bytes ${range.start}-${range.end}/${byteCount}`);
      const contentLength = range ? range.end - range.start + 1 : byteCount;
      return reply.type(contentType).header('content-length', contentLength).send(content);
    },
  );
};

export const mediaRouter: Router = async (app, { context }) => {
  app.post(
    '/media/upload-url',
    {
      schema: {
        summary: 'Reserve storage for a photo or video, and get its signed upload URLs',
        body: mediaSchema,
        response: { 200: uploadUrlResponseSchema },
      },
    },
    async (request) => ({ urls: await reserveUpload(context, request.user.id, request.body) }),
  );

  app.get(
    '/media/download-url',
    {
      schema: {
        summary: 'The signed download URLs of a photo or video',
        querystring: downloadUrlQuerySchema,
        response: { 200: downloadUrlResponseSchema },
      },
    },
    async ({ user, query }) => ({ urls: await createDownloadUrls(context, user.id, query.id) }),
  );

  await app.register(signedFileRouter, { context });
};
