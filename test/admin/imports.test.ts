import { once } from 'node:events';
import { request as createHttpRequest } from 'node:http';
import { IMPORT_KINDS, MAX_IMPORT_BYTES } from '@laneworth/core/imports';
import { markGuideAsSample } from '@laneworth/server/services/imports/index';
import { afterAll, beforeAll, beforeEach, describe, expect, it } from 'vitest';
import {
  ACCORD,
  createValueRow,
  formatValueCsv,
  publishTestGuide,
  publishValues,
} from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestAdmin, type TestAdmin } from './test-admin';

const CSV_HEADERS = { 'content-type': 'text/csv' };
const POLL_OPTIONS = { timeout: 20_000 };

let server: TestServer;
let admin: TestAdmin;
beforeAll(async () => {
  server = await startTestServer();
  admin = await createTestAdmin(server);
  await markGuideAsSample(server.context.db, 'test');
  await publishTestGuide(server.context);
});
afterAll(() => server.stop());
beforeEach(async () => {
  await publishValues(server.context, [createValueRow(ACCORD.id, 1, 10_000)]);
});

const formatAccordCsv = (amount) => formatValueCsv([createValueRow(ACCORD.id, 1, amount)]);
const getDataVersion = async () => (await admin.getJson('/overview')).dataVersion;
const listStagedImports = () => server.context.db.selectFrom('stagedImport').select('id').execute();

function postFile(csv, kind = 'values', headers = CSV_HEADERS) {
  return admin.sendRequest('POST', `/imports?kind=${kind}&fileName=upload.csv`, csv, headers);
}

function postPublication({ id }, isConfirmed = false) {
  return admin.sendRequest('POST', `/imports/${id}/publication`, { isConfirmed });
}

const stageAccordValue = async (amount) => (await postFile(formatAccordCsv(amount))).json();

function openUpload() {
  const url = `${server.url}/admin/api/imports?kind=values&fileName=upload.csv`;
  return createHttpRequest(url, { method: 'POST', headers: { ...admin.headers, ...CSV_HEADERS } });
}

describe('an upload', () => {
  it('is previewed and not published', async () => {
    const dataVersion = await getDataVersion();
    expect(await stageAccordValue(10_500)).toMatchObject({ rowCount: 1, changedCount: 1 });
    expect(await getDataVersion()).toBe(dataVersion);
  });

  it('is refused with the line, column and cause', async () => {
    const response = await postFile(formatValueCsv([createValueRow('unknown', 1, 5000)]));
    expect(response.json().problems).toEqual([
      { line: 2, column: 'style_id', cause: expect.stringContaining('"unknown"') },
    ]);
  });

  it('is read to its end after an early refusal, so that a browser sees the answer', async () => {
    const request = openUpload();
    request.end(formatAccordCsv(10_000) + 'cut-off,row\n'.repeat(3_000_000));
    const [[response]] = await Promise.all([once(request, 'response'), once(request, 'finish')]);
    request.destroy();
    expect(response.statusCode).toBe(422);
  });

  it('leaves nothing staged when its connection drops', async () => {
    const stagedCount = (await listStagedImports()).length;
    const request = openUpload().on('error', () => undefined);
    request.write(formatAccordCsv(10_500) + `${' '.repeat(999)}\n`.repeat(1000));
    await expect.poll(listStagedImports, POLL_OPTIONS).toHaveLength(stagedCount + 1);
    request.destroy();
    await expect.poll(listStagedImports, POLL_OPTIONS).toHaveLength(stagedCount);
  });

  it('is refused by its declared size', async () => {
    const headers = { ...CSV_HEADERS, 'content-length': MAX_IMPORT_BYTES + 1 };
    expect((await postFile('', 'values', headers)).json().code).toBe('too_large');
  });

  it('is refused in another content type', async () => {
    const response = await postFile('{}', 'values', { 'content-type': 'application/json' });
    expect(response.json().code).toBe('unsupported_media_type');
  });

  it('cannot be published after it is discarded', async () => {
    const preview = await stageAccordValue(10_500);
    await admin.sendRequest('DELETE', `/imports/${preview.id}`);
    expect((await postPublication(preview)).statusCode).toBe(404);
  });
});

describe('a publication', () => {
  it('names the administrator', async () => {
    const response = await postPublication(await stageAccordValue(10_500));
    expect(response.json().publication.publishedBy).toBe(admin.email);
  });

  it('with a large move needs confirming', async () => {
    const preview = await stageAccordValue(20_000);
    expect((await postPublication(preview, false)).statusCode).toBe(409);
    expect((await postPublication(preview, true)).statusCode).toBe(200);
  });

  it('excludes a concurrent one', async () => {
    const previews = [await stageAccordValue(10_500), await stageAccordValue(10_600)];
    const responses = await Promise.all(previews.map((preview) => postPublication(preview)));
    expect(responses.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('is rolled back to the previous data version', async () => {
    const dataVersion = await getDataVersion();
    const { publication } = (await postPublication(await stageAccordValue(10_500))).json();
    await admin.sendRequest('POST', `/publications/${publication.id}/rollback`);
    expect(await getDataVersion()).toBe(dataVersion);
  });

  it('with an id beyond int32 is a bad request', async () => {
    const response = await admin.sendRequest('POST', '/publications/99999999999/rollback');
    expect(response.statusCode).toBe(400);
  });

  it('is listed on exactly one page', async () => {
    for (let percent = 3; percent < 14; percent++) {
      await publishTestGuide(server.context, {
        stateAdjustments: [{ state: 'CA', class: 'car', percent }],
      });
    }
    const path = '/publications?kind=state-adjustments';
    const firstPage = await admin.getJson(path);
    const lastPage = await admin.getJson(`${path}&beforeId=${firstPage.nextBeforeId}`);
    expect([firstPage.publications.length, lastPage.publications.length]).toEqual([10, 2]);
    expect(lastPage.nextBeforeId).toBeNull();
  });
});

describe('a download', () => {
  it.each(IMPORT_KINDS.filter((kind) => kind !== 'auction-sales'))(
    'of %s loads again with no change',
    async (kind) => {
      const { rawPayload } = await admin.sendRequest('GET', `/exports/${kind}`);
      expect((await postFile(rawPayload, kind)).json()).toMatchObject({ kind, hasChanges: false });
    },
  );

  it('of a sample database has a file name that starts with "sample"', async () => {
    const { headers } = await admin.sendRequest('GET', '/exports/options');
    expect(headers['content-disposition']).toContain('filename="sample-options-');
  });

  it('of a sample database says so', async () => {
    const { body } = await admin.sendRequest('GET', '/exports/auction-sales');
    expect(body).toMatch(/^\ufeffSample values\r?\nsale_id,/);
  });
});

it('the audit log is searched by every word', async () => {
  expect(await admin.getJson('/audit-events?search=PUBLISHED+options.csv')).toMatchObject({
    totalCount: 1,
    events: [{ action: 'options.publish' }],
  });
});
