import { afterAll, beforeAll, test as base } from 'vitest';
import { startTestServer, type TestServer } from '../../support/test-server';
import { createTestUser } from '../../support/test-users';
import { createDraft } from './items';
import { openTestPhone } from './test-phone';

type TestPhone = Awaited<ReturnType<typeof openTestPhone>>;

interface Fixtures {
  user: Awaited<ReturnType<typeof createTestUser>>;
  phone: TestPhone;
  otherPhone: TestPhone;
  /** An item that the server and both phones have. */
  itemId: string;
}

export const POLL_OPTIONS = { timeout: 30_000 };

async function providePhone({ server, user }, use) {
  const phone = await openTestPhone(server.url, user);
  await use(phone);
  await phone.sync.stop();
}

let fileServer: TestServer;
beforeAll(async () => {
  fileServer = await startTestServer();
});
afterAll(() => fileServer.stop());

const serverTest = base.extend('server', () => fileServer);

export const it = serverTest.extend<Fixtures>({
  user: async ({ server }, use) => use(await createTestUser(server.context)),
  phone: providePhone,
  otherPhone: providePhone,
  itemId: async ({ phone, otherPhone }, use) => {
    const itemId = await phone.addItem(null, createDraft());
    await phone.synchronize();
    await otherPhone.synchronize();
    await use(itemId);
  },
});
