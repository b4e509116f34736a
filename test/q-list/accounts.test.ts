import { openAppServices } from '@laneworth/mobile/src/services/app-services';
import { QueryClient } from '@tanstack/react-query';
import { expect, onTestFinished, vi } from 'vitest';
import { nodeCrypto, openNodeSqlite } from '../support/node-adapters';
import { createTestUser } from '../support/test-users';
import { it, POLL_OPTIONS } from './support/fixtures';
import { createDraft, createJpegBytes } from './support/items';
import { createMemoryMedia } from './support/memory-media';
import { listServerFiles, listServerItems } from './support/server-state';

function createMemoryStorage() {
  const values = new Map();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

/** The app's real services, on cellular. */
async function openApp(server) {
  const media = createMemoryMedia();
  const app = await openAppServices(
    {
      apiUrl: server.url,
      openSqlite: async () => openNodeSqlite(),
      storage: createMemoryStorage(),
      secrets: createMemoryStorage(),
      crypto: nodeCrypto,
      network: { getConnectivity: async () => 'cellular', addListener: () => undefined },
      media,
      crashReporter: { recordError: (error) => expect.unreachable(error.stack) },
    },
    new QueryClient(),
  );
  const getUserServices = () => app.activeUser.getState().services;
  onTestFinished(() => getUserServices()?.close());

  async function signIn({ id, email }) {
    await app.session.signIn({
      email,
      code: await server.context.dealerAuthenticator.createCode(email),
    });
    await vi.waitUntil(() => getUserServices()?.userId === id, POLL_OPTIONS);
    return getUserServices();
  }

  async function saveThreeUnsentPhotos({ qList, preferences }) {
    preferences.setState({ isWifiOnly: true });
    const itemId = await qList.addItem(null, createDraft());
    for (const content of Array.from({ length: 3 }, createJpegBytes))
      await qList.importQueue.importMedia({
        itemId,
        kind: 'photo',
        uri: media.createTemporaryFile(content).uri,
      });
  }

  return { ...app, media, signIn, saveThreeUnsentPhotos };
}

async function uploadOverCellular({ qList, preferences }) {
  preferences.setState({ isWifiOnly: false });
  await qList.sync.syncNow();
}

it('uploads three unsent photos after a 401 and a new sign-in', async ({ server, user }) => {
  const app = await openApp(server);
  const services = await app.signIn(user);
  await app.saveThreeUnsentPhotos(services);
  await server.context.db.deleteFrom('authSession').where('userId', '=', user.id).execute();
  await uploadOverCellular(services);
  expect(app.session.store.getState().signOutReason).toBe('refused');
  expect(listServerFiles(server, user.id)).toEqual([]);

  await uploadOverCellular(await app.signIn(user));
  expect((await listServerItems(server, user.id))[0].media).toHaveLength(3);
});

it("lets a second user of the phone neither see nor upload the first's items", async ({
  server,
  user,
}) => {
  const app = await openApp(server);
  await app.saveThreeUnsentPhotos(await app.signIn(user));
  await app.session.signOut();
  const uploadSpy = vi.spyOn(app.media.files, 'uploadFile');

  const secondUser = await createTestUser(server.context);
  const services = await app.signIn(secondUser);
  await uploadOverCellular(services);
  expect(await services.qList.listRows()).toEqual([]);
  expect(await listServerItems(server, secondUser.id)).toEqual([]);
  expect(uploadSpy).not.toHaveBeenCalled();
});

it('deletes items and files from the phone and the server with the account', async ({
  server,
  user,
}) => {
  const app = await openApp(server);
  const services = await app.signIn(user);
  await app.saveThreeUnsentPhotos(services);
  await uploadOverCellular(services);
  expect(listServerFiles(server, user.id)).toHaveLength(6);

  await app.deleteAccount();
  expect([...app.media.contents.keys(), ...listServerFiles(server, user.id)]).toEqual([]);
  expect(
    await app.userDatabase.queryRows('select id from item union select id from media'),
  ).toEqual([]);
});
