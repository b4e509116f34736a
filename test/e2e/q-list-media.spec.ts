import { readFileSync } from 'node:fs';
import {
  createCameraPhoto,
  getSavedRows,
  getViewedPhotoSize,
  openAccordValues,
  openOnlySavedVehicle,
  pickFromGallery,
  saveAccord,
} from '../q-list/support/browser-actions';
import { listServerFiles } from '../q-list/support/server-state';
import { createTestUser } from '../support/test-users';
import {
  blockApi,
  confirmDialog,
  expectAccessible,
  getButton,
  getHeading,
  selectTab,
  signIn,
  waitForFirstSync,
} from './support/actions';
import { expect, signedInTest, test } from './support/fixtures';

const FAKE_CAMERA_FLAG = '--use-fake-device-for-media-stream';
const CAMERA_ALLOWED = { args: [FAKE_CAMERA_FLAG], permissions: ['camera', 'microphone'] };

async function saveAccordAsNewUser(page, server) {
  const user = await createTestUser(server.context);
  await signIn(page, server, user.email);
  await waitForFirstSync(page);
  await saveAccord(page);
  return user;
}

signedInTest(
  'Acceptance 9: a saved vehicle keeps its value and photo after a restart',
  async ({ page, server, openPhone }) => {
    await blockApi(page);
    await openAccordValues(page);
    await getButton(page, 'Save to Q-List').click();
    await getButton(page, 'Add photos').click();
    await pickFromGallery(page, await createCameraPhoto(page));
    await getButton(page, 'Photo 1 of 1, Waiting').waitFor();
    await page.context().close();
    expect(await server.context.db.selectFrom('qListItem').select('id').execute()).toEqual([]);

    const reopenedPage = await openPhone('first');
    await selectTab(reopenedPage, 'Q-List');
    await expect(getSavedRows(reopenedPage)).toContainText('$9,000');
    await expect(getSavedRows(reopenedPage).locator('img')).toHaveJSProperty('naturalHeight', 480);
  },
);

test('a photo is uploaded upright, at 2048 px and without EXIF data', async ({
  page,
  server,
  dealer,
}) => {
  await saveAccord(page);
  await getButton(page, 'Add Photo').click();
  await expectAccessible(page);
  await pickFromGallery(page, await createCameraPhoto(page));
  await getButton(page, 'Photo 1 of 1, Uploaded').click();
  await expect.poll(() => getViewedPhotoSize(page)).toEqual([1536, 2048]);
  expect(
    listServerFiles(server, dealer.id).map((path) => readFileSync(path).includes('Exif')),
  ).toEqual([false, false]);
  await expectAccessible(page);
});

test('a new device restores the list, the note, photos and videos', async ({
  server,
  openPhone,
}) => {
  const page = await openPhone('first', CAMERA_ALLOWED);
  const user = await saveAccordAsNewUser(page, server);
  await page.getByLabel('Note').pressSequentially('Lane 4, run 112');
  await getButton(page, 'Add Photo').click();
  await getButton(page, 'Take photos').click();
  await getButton(page, 'Take photo').click();
  await page.getByText('1 saved').waitFor();
  await getButton(page, 'Done').click();
  await getButton(page, 'Add Video').click();
  await getButton(page, 'Record a video').click();
  await getButton(page, 'Start recording').click();
  await expectAccessible(page);
  await expect(page.getByRole('timer')).not.toHaveText(/^0:00/);
  await getButton(page, 'Stop recording').click();
  await getButton(page, 'Video 2 of 2, Uploaded').waitFor();

  const newPage = await openPhone('second');
  await signIn(newPage, server, user.email);
  await openOnlySavedVehicle(newPage);
  await expect(newPage.getByRole('textbox', { name: 'Note' })).toHaveValue('Lane 4, run 112');
  await expectAccessible(newPage);
  await getButton(newPage, 'Photo 1 of 2, Uploaded').click();
  await expect.poll(async () => (await getViewedPhotoSize(newPage))[0]).toBe(1280);
  await getButton(newPage, 'Next').click();
  await expect
    .poll(() => newPage.locator('video').evaluate((video) => video.currentTime))
    .toBeGreaterThan(0);
});

test('the viewer deletes a photo after confirmation', async ({ page, server, dealer }) => {
  await saveAccord(page);
  await getButton(page, 'Add Photo').click();
  await pickFromGallery(page, await createCameraPhoto(page));
  await getButton(page, 'Photo 1 of 1, Uploaded').click();
  await getButton(page, 'Delete photo').click();
  await confirmDialog(page, 'Delete');
  await getHeading(page, 'Saved Vehicle').waitFor();
  await expect(getButton(page, /^Photo 1/)).toBeHidden();
  await expect(() => expect(listServerFiles(server, dealer.id)).toEqual([])).toPass();
});

signedInTest('a damaged photo is refused with the reason', async ({ page }) => {
  await saveAccord(page);
  await getButton(page, 'Add Photo').click();
  await pickFromGallery(page, {
    name: 'photo.jpg',
    mimeType: 'image/jpeg',
    buffer: Buffer.from('damaged'),
  });
  await expect(page.getByRole('alert')).toContainText(
    '1 photo not savedThis file could not be read',
  );
});

test('a denied camera offers the link to Settings', async ({ server, openPhone }) => {
  const page = await openPhone('first', { args: [FAKE_CAMERA_FLAG, '--deny-permission-prompts'] });
  await saveAccordAsNewUser(page, server);
  await getButton(page, 'Add Photo').click();
  await getButton(page, 'Take photos').click();
  await expect(getButton(page, 'Open Settings')).toBeVisible();
});
