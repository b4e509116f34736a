import { execFile } from 'node:child_process';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { getGuideSummary } from '@laneworth/server/services/guide/guide-summary';
import { afterAll, beforeAll, beforeEach, expect, it } from 'vitest';
import {
  ACCORD,
  createValueRow,
  formatValueCsv,
  getPastDate,
  publishTestGuide,
} from '../support/test-guide';
import { createGuideDatabase, type GuideDatabase, resetGuide } from './guide-database';

const MAIN_PATH = path.join(import.meta.dirname, '../../server/src/admin-cli/main.ts');
const ACCORD_ONLY_CSV = formatValueCsv([createValueRow(ACCORD.id, 0, 10_000)]);

let database: GuideDatabase;
let inputDirectory: string;
beforeAll(async () => {
  database = await createGuideDatabase();
  inputDirectory = await mkdtemp(path.join(tmpdir(), 'laneworth-admin-'));
  await writeFile(path.join(inputDirectory, 'today.csv'), ACCORD_ONLY_CSV.replaceAll(',', ';'));
  await writeFile(path.join(inputDirectory, 'cut.csv'), `${ACCORD_ONLY_CSV}f-150-xl`);
});
afterAll(() => Promise.all([database.close(), rm(inputDirectory, { recursive: true })]));
beforeEach(async () => {
  await resetGuide(database);
  await publishTestGuide(database);
});

function runAdmin(commandLine: string, databaseUrl = database.url) {
  const env = { ...process.env, DATABASE_URL: databaseUrl, INIT_CWD: inputDirectory };
  const nodeArguments = ['--import', 'tsx', MAIN_PATH, ...commandLine.split(' ')];
  return new Promise((resolve) => {
    execFile(process.execPath, nodeArguments, { env }, (error, stdout, stderr) =>
      resolve({ exitCode: error?.code ?? 0, stdout, stderr }),
    );
  });
}

const getValueDate = async () => (await getGuideSummary(database.db)).valueDate;

it('check prints the standard form with no database', async () => {
  expect(await runAdmin('check values today.csv', '')).toMatchObject({
    exitCode: 0,
    stdout: ACCORD_ONLY_CSV,
  });
});

it('check prints causes and no rows for a refused file', async () => {
  expect(await runAdmin('check values cut.csv', '')).toEqual({
    exitCode: 1,
    stdout: '',
    stderr: expect.stringContaining('Line 3, column value_date: The row is cut off'),
  });
});

it('publish exits 1 and publishes nothing without --confirm', async () => {
  expect(await runAdmin('publish today.csv')).toMatchObject({
    exitCode: 1,
    stdout: expect.stringContaining('Left out since the last file: 2 styles.'),
  });
  expect(await getValueDate()).toBe(getPastDate(1));
});

it('publish --confirm publishes', async () => {
  expect(await runAdmin('publish today.csv --confirm')).toMatchObject({ exitCode: 0 });
  expect(await getValueDate()).toBe(getPastDate(0));
});

it('rollback undoes the newest values', async () => {
  expect(await runAdmin('rollback')).toMatchObject({ exitCode: 0 });
  expect(await getValueDate()).toBeNull();
});
