import { LIMIT_MESSAGES, MAX_MEDIA_PER_ITEM } from '@laneworth/core/q-list';
import { commonText } from '@laneworth/mobile/src/i18n/common';
import { ConnectionError } from '@laneworth/mobile/src/lib/errors';
import { describe, expect, vi } from 'vitest';
import { it, POLL_OPTIONS } from './support/fixtures';
import { createJpegBytes } from './support/items';
import { listServerFiles, listServerItems } from './support/server-state';
import { openTestPhone } from './support/test-phone';

const listImports = (phone) => phone.importQueue.store.getState().imports;

/** Leaves one upload in progress until its signal aborts. */
async function startStalledUpload(phone, itemId) {
  const spy = vi
    .spyOn(phone.media.files, 'uploadFile')
    .mockImplementationOnce(
      (_path, _contentType, { signal }) =>
        new Promise((_resolve, reject) => signal.addEventListener('abort', reject)),
    );
  await phone.addPhoto(itemId);
  phone.connectivity.setState('wifi');
  await vi.waitUntil(() => spy.mock.calls.length > 0, POLL_OPTIONS);
}

function importVideo(phone, itemId, seconds) {
  vi.spyOn(phone.media.encoder, 'getVideoSeconds').mockResolvedValue(seconds);
  const { uri } = phone.media.createTemporaryFile(Buffer.from('....ftypisom'));
  return phone.importQueue.importMedia({ itemId, kind: 'video', uri });
}

describe('an import', () => {
  it('leaves nothing in the cache', async ({ phone, itemId }) => {
    await phone.addPhoto(itemId);
    expect([...phone.media.contents.keys()].map((path) => path.split('/')[0])).toEqual([
      'media',
      'media',
    ]);
  });

  it('accepts a recording that the camera stopped at 60 seconds', async ({ phone, itemId }) => {
    await importVideo(phone, itemId, 60.2);
    expect(await phone.listMedia(itemId)).toMatchObject([{ media: { durationSec: 60 } }]);
  });

  it('refuses a longer video with its length', async ({ phone, itemId }) => {
    await importVideo(phone, itemId, 61);
    expect(listImports(phone)[0].failure).toEqual({
      message: 'This video runs 1:01, and the limit is 60 seconds. Trim it and add it again.',
      canRetry: false,
    });
  });

  it('reports a full disk, and succeeds from the same source later', async ({ phone, itemId }) => {
    const content = createJpegBytes();
    vi.spyOn(phone.media.files, 'moveFile').mockRejectedValueOnce(new Error('ENOSPC'));
    await phone.addPhoto(itemId, content);
    const [failedImport] = listImports(phone);
    expect(failedImport.failure.message).toBe(commonText.storageFullError);

    await phone.importQueue.importMedia(failedImport);
    const [{ media }] = await phone.listMedia(itemId);
    expect(phone.media.contents.get(await phone.findMediaUri(media, 'original'))).toEqual(content);
  });

  it('is refused past the limit for one item', async ({ phone, itemId }) => {
    for (let count = 0; count <= MAX_MEDIA_PER_ITEM; count++) await phone.addPhoto(itemId);
    expect(listImports(phone)).toMatchObject([{ failure: { message: LIMIT_MESSAGES.mediaCount } }]);
  });
});

describe('an upload', () => {
  it('is marked failed after an error, and is retried unasked', async ({ phone, itemId }) => {
    const spy = vi
      .spyOn(phone.media.files, 'uploadFile')
      .mockRejectedValue(new Error('connection reset'));
    await phone.addPhoto(itemId);
    phone.connectivity.setState('wifi');
    await expect.poll(() => phone.listUploadStates(itemId), POLL_OPTIONS).toEqual(['failed']);
    spy.mockRestore();
    await expect.poll(() => phone.listUploadStates(itemId), POLL_OPTIONS).toEqual(['uploaded']);
  });

  it("does not count a captive portal's 200 as success", async ({ phone, itemId }) => {
    vi.spyOn(phone.media.files, 'uploadFile').mockResolvedValue({ status: 200, body: '<html>' });
    await phone.addPhoto(itemId);
    await phone.synchronize();
    expect(await phone.listMedia(itemId)).toMatchObject([
      { uploadState: 'failed', rejection: null },
    ]);
  });

  it('waits for Wi-Fi while the note goes over cellular', async ({
    server,
    user,
    phone,
    itemId,
  }) => {
    phone.preferences.setState({ isWifiOnly: true });
    await phone.addPhoto(itemId);
    await phone.editNote(itemId, 'Lane 4');
    await phone.synchronize('cellular');
    expect(await listServerItems(server, user.id)).toMatchObject([{ note: 'Lane 4', media: [] }]);
  });

  it('stops when the phone leaves Wi-Fi under Wi-Fi only', async ({ phone, itemId }) => {
    phone.preferences.setState({ isWifiOnly: true });
    await startStalledUpload(phone, itemId);
    phone.connectivity.setState('cellular');
    await expect.poll(() => phone.listUploadStates(itemId), POLL_OPTIONS).toEqual(['local']);
  });

  it('interrupted by a kill is resumed at the next start', async ({
    server,
    user,
    phone,
    itemId,
  }) => {
    await startStalledUpload(phone, itemId);
    await phone.sync.stop();
    // A killed process records no outcome.
    await phone.connection.execAsync(`update media set upload_state = 'uploading'`);
    const restartedPhone = await openTestPhone(server.url, user, phone);
    await restartedPhone.synchronize();
    expect(await restartedPhone.listUploadStates(itemId)).toEqual(['uploaded']);
  });

  it('that the server refuses keeps its reason and blocks no other', async ({ phone, itemId }) => {
    await phone.addPhoto(itemId, Buffer.from('not a photo'));
    await phone.synchronize();
    await phone.addPhoto(itemId);
    await phone.synchronize();
    expect(await phone.listMedia(itemId)).toMatchObject([
      { uploadState: 'failed', rejection: expect.stringContaining('not a photo or video') },
      { uploadState: 'uploaded' },
    ]);
  });
});

describe('on another phone', () => {
  async function sharePhoto(phone, otherPhone, itemId, content = createJpegBytes()) {
    await phone.addPhoto(itemId, content);
    for (const device of [phone, otherPhone]) await device.synchronize();
    return (await otherPhone.listMedia(itemId))[0].media;
  }

  it('a photo is downloaded and kept', async ({ phone, otherPhone, itemId, signal }) => {
    const content = createJpegBytes();
    const media = await sharePhoto(phone, otherPhone, itemId, content);
    await otherPhone.fetchMediaUri(media, 'original', signal);
    expect(otherPhone.media.contents.get(await otherPhone.findMediaUri(media, 'original'))).toEqual(
      content,
    );
  });

  it("a captive portal's page is not kept as the photo", async ({
    phone,
    otherPhone,
    itemId,
    signal,
  }) => {
    const media = await sharePhoto(phone, otherPhone, itemId);
    const page = otherPhone.media.createTemporaryFile(Buffer.from('<html>'));
    vi.spyOn(otherPhone.media.files, 'downloadFile').mockResolvedValue(page);
    await expect(otherPhone.fetchMediaUri(media, 'original', signal)).rejects.toThrow(
      ConnectionError,
    );
    expect(otherPhone.media.contents.size).toBe(0);
  });

  it('deleting a photo removes it everywhere', async ({
    server,
    user,
    phone,
    otherPhone,
    itemId,
  }) => {
    await otherPhone.deleteMedia(await sharePhoto(phone, otherPhone, itemId));
    for (const device of [otherPhone, phone]) await device.synchronize();
    expect(await phone.listMedia(itemId)).toEqual([]);
    expect([...phone.media.contents.keys(), ...listServerFiles(server, user.id)]).toEqual([]);
  });
});
