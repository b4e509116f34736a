import type { GuideApi } from '@laneworth/mobile/src/ports/guide-api';
import type { Guide } from '@laneworth/mobile/src/services/guide/guide-types';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { resetGuide } from '../imports/guide-database';
import { F150_VIN, publishTestGuide, TEST_GUIDE } from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser } from '../support/test-users';
import { createApi, openTestGuide, syncGuide } from './test-device';

interface SyncFixture {
  server: TestServer;
  context: TestServer['context'];
  user: Awaited<ReturnType<typeof createTestUser>>;
  api: GuideApi;
}

/** Registers hooks that give each test a server with `TEST_GUIDE` and a new approved user. */
export function registerSyncFixture() {
  const fixture = {} as SyncFixture;
  beforeAll(async () => {
    fixture.server = await startTestServer();
    fixture.context = fixture.server.context;
  });
  afterAll(() => fixture.server.stop());
  beforeEach(async () => {
    await resetGuide(fixture.context);
    await publishTestGuide(fixture.context);
    fixture.user = await createTestUser(fixture.context);
    fixture.api = createApi(fixture.server.url, fixture.user.token);
  });
  return fixture;
}

export async function openSyncedGuide(...parameters: Parameters<typeof openTestGuide>) {
  const guide = await openTestGuide(...parameters);
  await syncGuide(guide);
  return guide;
}

/** Everything that a device shows about the styles of `TEST_GUIDE`. */
export async function readGuideContent(guide: Guide) {
  const styleIds = TEST_GUIDE.styles.map((style) => style.id);
  return {
    status: await guide.getStatus(),
    nameplates: await guide.listNameplates(),
    entries: await guide.getEntries(styleIds),
    vinEntries: await guide.findEntriesByVin(F150_VIN),
    histories: await Promise.all(styleIds.map(guide.getValueHistory)),
  };
}
