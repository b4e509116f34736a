import { once } from 'node:events';
import { createServer } from 'node:http';
import { afterAll, beforeAll, describe, expect, it, onTestFinished } from 'vitest';
import { ACCORD, publishTestGuide } from '../support/test-guide';
import { startTestServer, type TestServer } from '../support/test-server';
import { createTestUser, setProfileStatus } from '../support/test-users';
import { createTestPhone } from './test-app';

const POLL_OPTIONS = { timeout: 10_000 };

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
  await publishTestGuide(server.context);
});
afterAll(() => server.stop());

async function startSignedIn() {
  const phone = createTestPhone(server);
  const app = await phone.launchApp();
  const dealer = await createTestUser(server.context);
  return { phone, app, dealer, user: await app.signIn(dealer.email) };
}

async function startSynced() {
  const started = await startSignedIn();
  await started.user.sync.runSync();
  expect(await started.app.guide.getEntries([ACCORD.id])).toHaveLength(1);
  return started;
}

it('replaces a corrupt guide database at the next sync', async () => {
  const { phone } = await startSynced();
  const connection = await phone.openSqlite('guide.db');
  await connection.execAsync(`pragma writable_schema = on;
    update sqlite_schema set sql = 'corrupt' where name = 'guide_state';
    pragma writable_schema = reset`);

  const app = await phone.launchApp();
  expect(await app.guide.getStatus()).toBeNull();
  await app.activeUser.getState().services.sync.runSync();
  expect(await app.guide.getEntries([ACCORD.id])).toHaveLength(1);
});

describe('the sign-out rule', () => {
  it('signs out and clears values on suspension', async () => {
    const { app, dealer, user } = await startSynced();
    await setProfileStatus(server.context, dealer.id, 'suspended');
    await user.sync.runSync();
    expect(app.session.store.getState()).toEqual({ account: null, signOutReason: 'suspended' });
    await expect.poll(app.guide.getStatus, POLL_OPTIONS).toBeNull();
  });

  it('signs out and clears values on a 401', async () => {
    const { app, dealer, user } = await startSynced();
    await server.context.db.deleteFrom('authSession').where('userId', '=', dealer.id).execute();
    await user.sync.runSync();
    expect(app.session.store.getState()).toEqual({ account: null, signOutReason: 'refused' });
    await expect.poll(app.guide.getStatus, POLL_OPTIONS).toBeNull();
  });

  it('applies to a 403 from any route', async () => {
    const { app, dealer } = await startSynced();
    await setProfileStatus(server.context, dealer.id, 'suspended');
    await expect(app.http.requestBytes({ url: '/sync' })).rejects.toMatchObject({
      code: 'suspended',
    });
    await expect.poll(app.guide.getStatus, POLL_OPTIONS).toBeNull();
  });

  it.each([
    [200, '<html>Accept the terms</html>'],
    [401, '{"code":"unauthenticated","message":"Proxy login required"}'],
    [403, '<html>Forbidden</html>'],
  ])("treats a captive portal's %d as a failed sync", async (statusCode, body) => {
    const portal = createServer((_, response) => response.writeHead(statusCode).end(body));
    await once(portal.listen(0, '127.0.0.1'), 'listening');
    onTestFinished(() => void portal.close());
    const { phone } = await startSynced();

    const app = await phone.launchApp(`http://127.0.0.1:${portal.address().port}`);
    const { sync } = app.activeUser.getState().services;
    await sync.runSync();

    expect(sync.store.getState().status).toBe('failed');
    expect(app.session.store.getState().account.profile.status).toBe('approved');
    expect(await app.guide.getEntries([ACCORD.id])).toHaveLength(1);
  });
});

describe('with Wi-Fi only, on cellular', () => {
  async function startOnCellular() {
    const started = await startSignedIn();
    started.user.preferences.setState({ isWifiOnly: true });
    started.phone.setConnectivity('cellular');
    return started;
  }

  it('downloads nothing', async () => {
    const { user } = await startOnCellular();
    await user.sync.runSync();
    expect(user.sync.store.getState()).toMatchObject({ status: 'idle', guideStatus: null });
  });

  it('downloads once the user allows it', async () => {
    const { user } = await startOnCellular();
    await user.sync.runSync({ isCellularAllowed: true });
    expect(user.sync.store.getState().guideStatus.styleCount).toBe(3);
  });

  it('still checks the status', async () => {
    const { app, dealer, user } = await startOnCellular();
    await setProfileStatus(server.context, dealer.id, 'suspended');
    await user.sync.runSync();
    expect(app.session.store.getState().signOutReason).toBe('suspended');
  });

  it('stops a download that began on Wi-Fi', async () => {
    const { phone, user } = await startOnCellular();
    phone.setConnectivity('wifi');
    user.sync.store.subscribe(({ progress }) => progress && phone.setConnectivity('cellular'));
    await user.sync.runSync();
    expect(user.sync.store.getState()).toMatchObject({ status: 'idle', guideStatus: null });
  });
});

describe("a user's settings", () => {
  async function startWithSetting() {
    const started = await startSignedIn();
    started.user.preferences.setState({ defaultState: 'OH' });
    return started;
  }

  it('return when that user signs in again', async () => {
    const { app, dealer } = await startWithSetting();
    await app.session.signOut();
    expect((await app.signIn(dealer.email)).preferences.getState().defaultState).toBe('OH');
  });

  it('are hidden from another user of the phone', async () => {
    const { app } = await startWithSetting();
    await app.session.signOut();
    const { email } = await createTestUser(server.context);
    expect((await app.signIn(email)).preferences.getState().defaultState).toBeNull();
  });

  it('are deleted with the account', async () => {
    const { phone, app } = await startWithSetting();
    await app.deleteAccount();
    expect([...phone.storage.items.keys()]).toEqual(['laneworth.device.account']);
  });
});
