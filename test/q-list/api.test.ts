import { randomUUID } from 'node:crypto';
import {
  LIMIT_MESSAGES,
  MAX_FILE_BYTES,
  MAX_ITEMS_PER_USER,
  MAX_MEDIA_BYTES_PER_USER,
  MAX_MEDIA_PER_ITEM,
} from '@laneworth/core/q-list';
import { SIGNED_URL_LIFETIME_SECONDS } from '@laneworth/server/services/q-list/signed-urls';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { POLL_OPTIONS } from './support/fixtures';
import { createItem, createJpegBytes } from './support/items';
import { listServerFiles, listServerItems, seedServerItems } from './support/server-state';

const CONTENT = createJpegBytes();
const JPEG_HEADERS = { 'content-type': 'image/jpeg' };

let server: TestServer;
let user;
let item;
let photo;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());
afterEach(() => vi.useRealTimers());
beforeEach(async () => {
  user = await createTestUser(server.context);
  item = createItem({ note: 'Original' });
  await seedServerItems(server, user.id, [item]);
  photo = {
    id: randomUUID(),
    itemId: item.id,
    kind: 'photo',
    contentType: 'image/jpeg',
    byteCount: CONTENT.length,
    thumbnailByteCount: CONTENT.length,
    durationSec: null,
    createdAt: new Date().toISOString(),
  };
});

const sendGet = (url, headers = {}) => server.app.inject({ url, headers });
const sendPost = (url, body, { headers } = user) =>
  server.app.inject({ method: 'POST', url, body, headers });
const sendFile = (url, body = CONTENT, headers = JPEG_HEADERS) =>
  server.app.inject({ method: 'PUT', url, body, headers });
const getUploadUrls = async () => (await sendPost('/media/upload-url', photo)).json().urls;
const getDownloadUrl = async () =>
  (await sendGet(`/media/download-url?id=${photo.id}`, user.headers)).json().urls.original;
const countFiles = () => listServerFiles(server, user.id).length;

async function writeItem(writtenItem, author = user) {
  const response = await sendPost(
    '/qlist',
    { writes: [{ item: writtenItem, baseRevision: 0 }] },
    author,
  );
  return response.json().results[0];
}

async function uploadPhoto() {
  const urls = await getUploadUrls();
  await sendFile(urls.thumbnail);
  await sendFile(urls.original);
  return urls;
}

/** Sends the first bytes of a thumbnail, and waits until the server is writing them. */
async function startPartialUpload() {
  const { readable, writable } = new TransformStream();
  const writer = writable.getWriter();
  const { thumbnail } = await getUploadUrls();
  const controller = new AbortController();
  const response = fetch(server.url + thumbnail, {
    method: 'PUT',
    headers: JPEG_HEADERS,
    body: readable,
    duplex: 'half',
    signal: controller.signal,
  });
  await writer.write(CONTENT.subarray(0, 10));
  await vi.waitUntil(countFiles, POLL_OPTIONS);
  return { writer, response, controller };
}

describe('POST /qlist', () => {
  it('ignores a write that is not based on the newest revision', async () => {
    expect(await writeItem({ ...item, note: 'Stale' })).toEqual({
      id: item.id,
      status: 'outdated',
    });
    expect(await listServerItems(server, user.id)).toMatchObject([{ note: 'Original' }]);
  });

  it('accepts one of several concurrent copies of a write', async () => {
    const newItem = createItem();
    const results = await Promise.all([1, 2, 3].map(() => writeItem(newItem)));
    expect(results.map(({ status }) => status).sort()).toEqual([
      'accepted',
      'outdated',
      'outdated',
    ]);
  });

  it('does not restore a deleted item from a repeated write', async () => {
    await sendPost('/qlist', { deletedItemIds: [item.id] });
    await writeItem(item);
    expect(await listServerItems(server, user.id)).toEqual([]);
  });

  it('rejects an item past the limit for one user', async () => {
    await server.context.pool.query(
      `insert into q_list_item (user_id, id, revision, content)
       select $1, gen_random_uuid(), revision, '{}' from generate_series(2, $2::int) revision`,
      [user.id, MAX_ITEMS_PER_USER],
    );
    expect(await writeItem(createItem())).toMatchObject({
      status: 'rejected',
      reason: LIMIT_MESSAGES.itemCount,
    });
  });

  it('answers 403 to a user who is not approved', async () => {
    const pendingUser = await createTestUser(server.context, 'pending');
    expect((await sendPost('/qlist', {}, pendingUser)).statusCode).toBe(403);
  });
});

describe('POST /media/upload-url', () => {
  it.each([
    ['an unsupported type', { contentType: 'text/html' }],
    ['a type of the other kind', { contentType: 'video/mp4' }],
    ['an oversized photo', { byteCount: MAX_FILE_BYTES.photo + 1 }],
    ['a video of 61 seconds', { kind: 'video', contentType: 'video/mp4', durationSec: 61 }],
  ])('refuses %s', async (_name, fields) => {
    expect((await sendPost('/media/upload-url', { ...photo, ...fields })).statusCode).toBe(400);
  });

  it('has no URLs for a complete upload', async () => {
    await uploadPhoto();
    expect(await getUploadUrls()).toBeNull();
  });

  describe('for an item at its media limit', () => {
    beforeEach(async () => {
      for (let count = 0; count < MAX_MEDIA_PER_ITEM; count++)
        await sendPost('/media/upload-url', { ...photo, id: randomUUID() });
    });

    it('refuses one more', async () => {
      expect((await sendPost('/media/upload-url', photo)).json().message).toBe(
        LIMIT_MESSAGES.mediaCount,
      );
    });

    it('does not count expired reservations', async () => {
      await server.context.db
        .updateTable('qListMedia')
        .set({ reservedAt: new Date(0) })
        .execute();
      expect((await sendPost('/media/upload-url', photo)).statusCode).toBe(200);
    });
  });

  it("refuses a file past the user's storage", async () => {
    await server.context.pool.query(
      `insert into q_list_media
       select $1, gen_random_uuid(), $2, 'uploaded', $3, now(), '{}' from generate_series(1, 20)`,
      [user.id, item.id, MAX_MEDIA_BYTES_PER_USER / 20],
    );
    expect((await sendPost('/media/upload-url', photo)).json().message).toBe(
      LIMIT_MESSAGES.mediaSize,
    );
  });
});

describe('an upload', () => {
  it.each([
    ['too long', Buffer.concat([CONTENT, CONTENT]), JPEG_HEADERS, 413],
    ['too short', CONTENT.subarray(0, 10), JPEG_HEADERS, 400],
    ['not a JPEG', Buffer.alloc(CONTENT.length), JPEG_HEADERS, 422],
    ['of another Content-Type', CONTENT, { 'content-type': 'application/json' }, 415],
  ])('that is %s stores nothing', async (_name, body, headers, statusCode) => {
    const response = await sendFile((await getUploadUrls()).thumbnail, body, headers);
    expect([response.statusCode, countFiles()]).toEqual([statusCode, 0]);
  });

  it('that is interrupted stores nothing', async () => {
    const { response, controller } = await startPartialUpload();
    controller.abort();
    await expect(response).rejects.toThrow();
    await expect.poll(countFiles, POLL_OPTIONS).toBe(0);
  });

  it('whose item is deleted meanwhile stores nothing', async () => {
    const { writer, response } = await startPartialUpload();
    await sendPost('/qlist', { deletedItemIds: [item.id] });
    await writer.write(CONTENT.subarray(10));
    await writer.close();
    expect([(await response).status, countFiles()]).toEqual([404, 0]);
  });

  it('is hidden from other devices until both files have arrived', async () => {
    await sendFile((await getUploadUrls()).original);
    expect(await listServerItems(server, user.id)).toMatchObject([{ media: [] }]);
  });

  it('cannot replace a complete one', async () => {
    const { original } = await uploadPhoto();
    await sendFile(original, createJpegBytes());
    expect((await sendGet(await getDownloadUrl())).rawPayload).toEqual(CONTENT);
  });
});

describe('a download URL', () => {
  let url: string;
  beforeEach(async () => {
    await uploadPhoto();
    url = await getDownloadUrl();
  });

  it('serves the file to another origin, uncached', async () => {
    expect((await sendGet(url)).headers).toMatchObject({
      'content-type': 'image/jpeg',
      'cache-control': 'private, no-store',
      'cross-origin-resource-policy': 'cross-origin',
    });
  });

  it('serves a byte range', async () => {
    const { statusCode, headers, rawPayload } = await sendGet(url, { range: 'bytes=4-9' });
    expect([statusCode, headers['content-range'], rawPayload]).toEqual([
      206,
      `bytes 4-9/${CONTENT.length}`,
      CONTENT.subarray(4, 10),
    ]);
  });

  it('answers 416 to a range past the end', async () => {
    expect((await sendGet(url, { range: 'bytes=900-' })).statusCode).toBe(416);
  });

  it('expires', async () => {
    vi.setSystemTime(Date.now() + (SIGNED_URL_LIFETIME_SECONDS + 1) * 1000);
    expect((await sendGet(url)).statusCode).toBe(404);
  });

  it('is void once its expiry is changed', async () => {
    expect((await sendGet(url.replace('expires=', 'expires=9'))).statusCode).toBe(404);
  });

  it('does not authorize an upload', async () => {
    expect((await sendFile(url)).statusCode).toBe(404);
  });
});

describe('another user', () => {
  let otherUser;
  beforeEach(async () => {
    await uploadPhoto();
    otherUser = await createTestUser(server.context);
  });

  it('does not receive the item', async () => {
    expect((await sendGet('/qlist', otherUser.headers)).json().changes).toEqual([]);
  });

  it('gets no download URL', async () => {
    expect(
      (await sendGet(`/media/download-url?id=${photo.id}`, otherUser.headers)).statusCode,
    ).toBe(404);
  });

  it('gets no upload URL', async () => {
    expect((await sendPost('/media/upload-url', photo, otherUser)).statusCode).toBe(404);
  });

  it('cannot overwrite the item', async () => {
    await writeItem({ ...item, note: 'Changed' }, otherUser);
    expect(await listServerItems(server, user.id)).toMatchObject([{ note: 'Original' }]);
  });

  it('cannot delete the item or its files', async () => {
    await sendPost('/qlist', { deletedItemIds: [item.id], deletedMediaIds: [photo.id] }, otherUser);
    expect(await listServerItems(server, user.id)).toMatchObject([{ media: [photo] }]);
    expect(countFiles()).toBe(2);
  });
});

it('refuses a storage key that could leave its directory', async () => {
  await expect(server.context.mediaStore.hasFile([user.id, '..'])).rejects.toThrow(RangeError);
});
