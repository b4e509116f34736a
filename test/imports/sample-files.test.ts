import { text } from 'node:stream/consumers';
import { exportLabelledFile } from '@laneworth/server/services/admin/downloads';
import { markGuideAsSample } from '@laneworth/server/services/imports/index';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { publishTestGuide, TEST_ACTOR } from '../support/test-guide';
import { createGuideDatabase, type GuideDatabase, stageCsv } from './guide-database';

const REFUSAL = 'Line 1: The title "Sample values" marks a file from a sample database.';

let sampleDatabase: GuideDatabase;
let realDatabase: GuideDatabase;
beforeAll(async () => {
  sampleDatabase = await createGuideDatabase();
  realDatabase = await createGuideDatabase();
  await markGuideAsSample(sampleDatabase.db, TEST_ACTOR);
  for (const database of [sampleDatabase, realDatabase]) await publishTestGuide(database);
});
afterAll(() => Promise.all([sampleDatabase.close(), realDatabase.close()]));

describe.each(['values', 'auction-sales'] as const)("a sample database's %s file", (kind) => {
  const exportSample = () => text(exportLabelledFile(sampleDatabase.db, kind));

  it('is refused by a real database', async () => {
    await expect(stageCsv(realDatabase, kind, await exportSample())).rejects.toThrow(REFUSAL);
  });

  it('is refused after a spreadsheet saved it', async () => {
    const csv = `\ufeff${(await exportSample()).replace('\n', ',,,\n').replaceAll('\n', '\r\n')}`;
    await expect(stageCsv(realDatabase, kind, csv)).rejects.toThrow(REFUSAL);
  });

  it('is accepted by a sample database', async () => {
    expect((await stageCsv(sampleDatabase, kind, await exportSample())).hasChanges).toBe(false);
  });
});
