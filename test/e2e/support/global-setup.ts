import { findChromium } from '@laneworth/dev/chromium';
import { execa } from 'execa';
import { createTestDatabase } from '../../support/test-database';
import { buildWebApp } from '../../support/web-app';

async function buildBackOffice() {
  if (process.env.APP_BUILD_SKIP) return;
  await execa('npm', ['run', 'build'], { cwd: new URL('../../../backoffice', import.meta.url) });
}

export default async function setUpBrowserTests() {
  // A missing prerequisite fails the run here, before the slow build.
  findChromium();
  await (await createTestDatabase()).drop();
  await Promise.all([buildWebApp(), buildBackOffice()]);
}
