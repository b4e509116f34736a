import { randomBytes } from 'node:crypto';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it } from 'vitest';
import { parseProductionSettings } from './settings';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://laneworth@localhost/laneworth',
  AUTH_SECRET: randomBytes(32).toString('base64'),
  PUBLIC_URL: 'https://guide.example.com',
  MEDIA_DIRECTORY: tmpdir(),
  SMTP_URL: 'smtp://localhost',
  MAIL_FROM: 'guide@example.com',
};

it.each([undefined, 'America/Chicago', 'UTC', ':/etc/localtime'])('accepts TZ=%s', (TZ) => {
  expect(parseProductionSettings({ ...ENVIRONMENT, TZ })).toMatchObject(ENVIRONMENT);
});

it('refuses a misspelled time zone', () => {
  expect(() => parseProductionSettings({ ...ENVIRONMENT, TZ: 'America/Dallas' })).toThrow(
    'TZ: must be a time zone',
  );
});

it.each([
  ['is missing', path.join(import.meta.dirname, 'missing')],
  ['is a file', import.meta.filename],
])('refuses a media directory that %s', (_, MEDIA_DIRECTORY) => {
  expect(() => parseProductionSettings({ ...ENVIRONMENT, MEDIA_DIRECTORY })).toThrow(
    'MEDIA_DIRECTORY: must be a writable directory',
  );
});
