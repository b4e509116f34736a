import { mediaText } from '@laneworth/mobile/src/i18n/q-list';
import { describe, expect, vi } from 'vitest';
import { it } from './support/fixtures';
import { createDraft } from './support/items';
import { backUpServerList, listServerFiles, listServerItems } from './support/server-state';

describe('after a restore from a backup, a phone', () => {
  it('resends an item to an empty list', async ({ server, user, phone }) => {
    const restoreBackup = await backUpServerList(server, user.id);
    const id = await phone.addItem(null, createDraft());
    await phone.synchronize();
    await restoreBackup();
    await phone.synchronize();
    expect(await listServerItems(server, user.id)).toMatchObject([{ id }]);
  });

  it('replaces the older note', async ({ server, user, phone, itemId }) => {
    await phone.editNote(itemId, 'Bid 9,000');
    await phone.synchronize();
    const restoreBackup = await backUpServerList(server, user.id);
    await phone.editNote(itemId, 'Bid 8,000');
    await phone.synchronize();
    await restoreBackup();
    await phone.synchronize();
    expect(await listServerItems(server, user.id)).toMatchObject([{ note: 'Bid 8,000' }]);
  });

  it('merges a note that another phone wrote since', async ({
    server,
    user,
    phone,
    otherPhone,
    itemId,
  }) => {
    const restoreBackup = await backUpServerList(server, user.id);
    await phone.editNote(itemId, 'Hail on hood');
    await phone.synchronize();
    await restoreBackup();
    await otherPhone.editNote(itemId, 'Lane 4');
    for (const device of [otherPhone, phone, otherPhone]) await device.synchronize();
    expect(await otherPhone.getNote(itemId)).toBe('Lane 4\nHail on hood');
  });

  it('resends an edit that it had only pulled', async ({
    server,
    user,
    phone,
    otherPhone,
    itemId,
  }) => {
    const restoreBackup = await backUpServerList(server, user.id);
    await otherPhone.editNote(itemId, 'Lane 4');
    for (const device of [otherPhone, phone]) await device.synchronize();
    await restoreBackup();
    await phone.synchronize();
    expect(await listServerItems(server, user.id)).toMatchObject([{ note: 'Lane 4' }]);
  });

  it('resends a photo uploaded after its last pull', async ({ server, user, phone, itemId }) => {
    const restoreBackup = await backUpServerList(server, user.id);
    await phone.addPhoto(itemId);
    await phone.synchronize();
    await restoreBackup();
    await phone.synchronize();
    expect(listServerFiles(server, user.id)).toHaveLength(2);
  });

  it('does not resend a photo that the backup has', async ({ server, user, phone, itemId }) => {
    await phone.addPhoto(itemId);
    await phone.synchronize();
    const restoreBackup = await backUpServerList(server, user.id);
    await phone.editNote(itemId, 'Lane 4');
    await phone.synchronize();
    await restoreBackup();
    const spy = vi.spyOn(phone.api, 'requestUploadUrls');
    await phone.synchronize();
    expect(spy).not.toHaveBeenCalled();
  });

  it('reports a lost photo whose file it lacks', async ({
    server,
    user,
    phone,
    otherPhone,
    itemId,
  }) => {
    const restoreBackup = await backUpServerList(server, user.id);
    await otherPhone.addPhoto(itemId);
    for (const device of [otherPhone, phone]) await device.synchronize();
    await restoreBackup();
    await phone.synchronize();
    expect(await phone.listMedia(itemId)).toMatchObject([{ rejection: mediaText.fileMissing }]);
  });

  it('regains a lost photo from the phone that has its file', async ({
    server,
    user,
    phone,
    otherPhone,
    itemId,
  }) => {
    const restoreBackup = await backUpServerList(server, user.id);
    await otherPhone.addPhoto(itemId);
    for (const device of [otherPhone, phone, otherPhone]) await device.synchronize();
    await restoreBackup();
    for (const device of [phone, otherPhone, phone]) await device.synchronize();
    expect(await phone.listRows()).toMatchObject([{ mediaCount: 1, backupState: 'complete' }]);
  });

  it('regains an item whose deletion was lost', async ({ server, user, phone, itemId }) => {
    const restoreBackup = await backUpServerList(server, user.id);
    await phone.deleteItems([itemId]);
    await phone.synchronize();
    await restoreBackup();
    await phone.synchronize();
    expect(await phone.listRows()).toMatchObject([{ id: itemId }]);
  });
});
