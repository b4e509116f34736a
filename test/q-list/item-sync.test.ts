import {
  getSavedTotal,
  LIMIT_MESSAGES,
  MAX_MERGED_NOTE_LENGTH,
  MAX_SNAPSHOTS_PER_ITEM,
} from '@laneworth/core/q-list';
import { ConnectionError } from '@laneworth/mobile/src/lib/errors';
import { createNoteDraft } from '@laneworth/mobile/src/services/q-list/note-draft';
import { describe, expect, vi } from 'vitest';
import { ACCORD_VIN } from '../support/test-guide';
import { it, POLL_OPTIONS } from './support/fixtures';
import { createDraft, createItem } from './support/items';
import { listServerFiles, listServerItems, seedServerItems } from './support/server-state';

/** Syncs, and runs `afterPush` between the server's commit of each push and its response. */
async function synchronizeWithHook(phone, afterPush) {
  const { pushChanges } = phone.api;
  const spy = vi.spyOn(phone.api, 'pushChanges').mockImplementation(async (...parameters) => {
    const results = await pushChanges(...parameters);
    await afterPush();
    return results;
  });
  await phone.synchronize();
  spy.mockRestore();
}

function dropResponse() {
  throw new ConnectionError('response was dropped');
}

describe('a save', () => {
  it('made offline is sent on reconnect', async ({ server, user, phone }) => {
    await phone.addItem(ACCORD_VIN, createDraft());
    phone.connectivity.setState('wifi');
    await expect
      .poll(() => listServerItems(server, user.id), POLL_OPTIONS)
      .toMatchObject([{ vin: ACCORD_VIN }]);
  });

  it('arrives exactly once although its response was lost', async ({ server, user, phone }) => {
    const id = await phone.addItem(null, createDraft());
    await synchronizeWithHook(phone, dropResponse);
    await phone.synchronize();
    expect(await listServerItems(server, user.id)).toMatchObject([{ id, snapshots: [{}] }]);
  });

  it('is listed as waiting until the server has it', async ({ phone }) => {
    await phone.addItem(null, createDraft());
    expect(await phone.listRows()).toMatchObject([{ backupState: 'waiting' }]);
    await phone.synchronize();
    expect(await phone.listRows()).toMatchObject([{ backupState: 'complete' }]);
  });

  it('is found by its VIN', async ({ phone }) => {
    await phone.addItem(null, createDraft());
    const id = await phone.addItem(ACCORD_VIN, createDraft());
    expect(await phone.findItemByVin(ACCORD_VIN)).toMatchObject({ id });
  });
});

it('restores a list of several pages on a new phone', async ({ server, user, phone }) => {
  await seedServerItems(
    server,
    user.id,
    Array.from({ length: 450 }, () => createItem()),
  );
  await phone.synchronize();
  expect(await phone.listRows()).toHaveLength(450);
});

describe('a note', () => {
  it('keeps the text of two phones', async ({ phone, otherPhone, itemId }) => {
    await phone.editNote(itemId, 'Hail on hood');
    await otherPhone.editNote(itemId, 'Bid to 9,500');
    for (const device of [phone, otherPhone, phone]) await device.synchronize();
    for (const device of [phone, otherPhone])
      expect(await device.getNote(itemId)).toBe('Hail on hood\nBid to 9,500');
  });

  it('keeps two texts of 500 characters each', async ({ phone, otherPhone, itemId }) => {
    await phone.editNote(itemId, 'a'.repeat(500));
    await otherPhone.editNote(itemId, 'b'.repeat(500));
    for (const device of [phone, otherPhone, phone]) await device.synchronize();
    expect(await phone.getNote(itemId)).toBe(`${'a'.repeat(500)}\n${'b'.repeat(500)}`);
  });

  it('does not conflict with its own write after a lost response', async ({ phone, itemId }) => {
    await phone.editNote(itemId, 'Bid 9');
    await synchronizeWithHook(phone, dropResponse);
    await phone.editNote(itemId, 'Bid 8,000');
    await phone.synchronize();
    expect(await phone.getNote(itemId)).toBe('Bid 8,000');
  });

  it('sends an edit made during a push', async ({ server, user, phone, itemId }) => {
    await phone.editNote(itemId, 'Lane');
    await synchronizeWithHook(phone, () => phone.editNote(itemId, 'Lane 4'));
    await phone.synchronize();
    expect(await listServerItems(server, user.id)).toMatchObject([{ note: 'Lane 4' }]);
  });

  it('survives with any characters', async ({ phone, otherPhone, itemId }) => {
    const note = 'Señor 車 🚗 "\'\\ \u0000 \ud83d';
    await phone.editNote(itemId, note);
    for (const device of [phone, otherPhone]) await device.synchronize();
    expect(await otherPhone.getNote(itemId)).toBe(note);
  });

  it('takes in synced text while it is being typed', async ({ phone, otherPhone, itemId }) => {
    const draft = createNoteDraft(phone.saveNote, { id: itemId, note: '' });
    await otherPhone.editNote(itemId, 'Remote');
    for (const device of [otherPhone, phone]) await device.synchronize();
    for (const text of ['L', 'Lo', 'Local']) draft.setText(text);
    await draft.reconcileText();
    expect([draft.store.getState().text, await phone.getNote(itemId)]).toEqual([
      'Remote\nLocal',
      'Remote\nLocal',
    ]);
  });

  it('keeps typed text after a failed save, and stores it on retry', async ({ phone, itemId }) => {
    const draft = createNoteDraft(phone.saveNote, { id: itemId, note: '' });
    const spy = vi
      .spyOn(phone.connection, 'runAsync')
      .mockRejectedValue(new Error('database or disk is full'));
    draft.setText('Frame damage');
    await draft.reconcileText();
    expect(draft.store.getState()).toEqual({ text: 'Frame damage', error: expect.any(Error) });
    spy.mockRestore();
    await draft.reconcileText();
    expect(await phone.getNote(itemId)).toBe('Frame damage');
  });
});

describe('snapshots', () => {
  it('from two phones are all kept', async ({ phone, otherPhone, itemId }) => {
    await phone.addSnapshot(itemId, createDraft({ total: 11_000 }));
    await otherPhone.addSnapshot(itemId, createDraft({ total: 12_000 }));
    for (const device of [phone, otherPhone, phone]) await device.synchronize();
    const { item } = await phone.findItem(itemId);
    expect(item.snapshots.map(getSavedTotal).sort()).toEqual([10_000, 11_000, 12_000]);
  });

  it('past the limit are refused', async ({ phone, itemId }) => {
    for (let count = 1; count < MAX_SNAPSHOTS_PER_ITEM; count++)
      await phone.addSnapshot(itemId, createDraft());
    await expect(phone.addSnapshot(itemId, createDraft())).rejects.toThrow(
      LIMIT_MESSAGES.snapshotCount,
    );
  });
});

describe('a deletion', () => {
  it('removes the item and its files everywhere', async ({
    server,
    user,
    phone,
    otherPhone,
    itemId,
  }) => {
    await phone.addPhoto(itemId);
    await phone.synchronize();
    await otherPhone.deleteItems([itemId]);
    for (const device of [otherPhone, phone]) await device.synchronize();
    expect(await phone.listRows()).toEqual([]);
    expect([...phone.media.contents.keys(), ...listServerFiles(server, user.id)]).toEqual([]);
  });

  it('made during the first push reaches the server', async ({ server, user, phone }) => {
    const itemId = await phone.addItem(null, createDraft());
    await synchronizeWithHook(phone, () => phone.deleteItems([itemId]));
    await phone.synchronize();
    expect([...(await phone.listRows()), ...(await listServerItems(server, user.id))]).toEqual([]);
  });

  it("spares another phone's unsent note", async ({ phone, otherPhone, itemId }) => {
    await otherPhone.editNote(itemId, 'Bought it');
    await phone.deleteItems([itemId]);
    for (const device of [phone, otherPhone, phone]) await device.synchronize();
    expect(await phone.getNote(itemId)).toBe('Bought it');
  });

  it("spares another phone's unsent photo", async ({ phone, otherPhone, itemId }) => {
    await otherPhone.addPhoto(itemId);
    await phone.deleteItems([itemId]);
    for (const device of [phone, otherPhone, phone]) await device.synchronize();
    expect(await phone.listUploadStates(itemId)).toEqual(['uploaded']);
  });
});

describe('an item that the server refuses', () => {
  it('stays on the phone with the reason', async ({ phone, itemId }) => {
    await phone.editNote(itemId, 'x'.repeat(MAX_MERGED_NOTE_LENGTH + 1));
    await phone.synchronize();
    expect(await phone.findItem(itemId)).toMatchObject({
      rejection: LIMIT_MESSAGES.noteLength,
      row: { backupState: 'rejected' },
    });
  });

  it('does not block the others in its batch', async ({ server, user, phone }) => {
    for (const vin of [null, 'MALFORMED', null]) await phone.addItem(vin, createDraft());
    await phone.synchronize();
    expect(await listServerItems(server, user.id)).toHaveLength(2);
  });
});
