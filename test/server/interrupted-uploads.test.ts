import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { afterAll, beforeAll, describe, expect, it, vi } from 'vitest';
import { createTestAdmin } from '../admin/test-admin';
import { createItem } from '../q-list/support/items';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Resolves to the status code that the server records for the request. */
async function interruptUpload(method, path, headers) {
  const request = createHttpRequest(server.url + path, { method, headers });
  request.on('error', () => undefined).write('partial');
  const [, response] = await once(server.app.server, 'request');
  request.destroy();
  await vi.waitUntil(() => response.statusCode !== 200, { timeout: 10_000 });
  return response.statusCode;
}

async function reservePhoto() {
  const { headers } = await createTestUser(server.context);
  const postJson = (url, body) => server.app.inject({ method: 'POST', url, headers, body });
  const item = createItem();
  await postJson('/qlist', { writes: [{ item, baseRevision: 0 }] });
  const response = await postJson('/media/upload-url', {
    id: randomUUID(),
    itemId: item.id,
    kind: 'photo',
    contentType: 'image/jpeg',
    byteCount: 100,
    thumbnailByteCount: 100,
    durationSec: null,
    createdAt: new Date().toISOString(),
  });
  return response.json().urls.thumbnail;
}

describe("an interrupted upload is the client's error", () => {
  it('for a photo', async () => {
    expect(
      await interruptUpload('PUT', await reservePhoto(), { 'content-type': 'image/jpeg' }),
    ).toBe(400);
  });

  it('for an import', async () => {
    const headers = { ...(await createTestAdmin(server)).headers, 'content-type': 'text/csv' };
    expect(
      await interruptUpload('POST', '/admin/api/imports?kind=styles&fileName=a.csv', headers),
    ).toBe(400);
  });
});
