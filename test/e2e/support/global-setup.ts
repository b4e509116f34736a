import { findChromium } from '@laneworth/dev/chromium';
import { createTestDatabase } from '../../support/test-database';
import { buildWebApp } from '../../support/web-app';

export default async function setUpBrowserTests() {
  // A missing prerequisite fails the run here, before the slow build.
  findChromium();
  await (await createTestDatabase()).drop();
  await buildWebApp();
}
