import { writeFile } from 'node:fs/promises';
import { findChromium } from '@laneworth/dev/chromium';
import type { Page } from '@playwright/test';
import { ACCORD_VIN } from '../support/test-guide';
import { createTestUser } from '../support/test-users';
import { drawSticker, type Sticker } from '../vin/draw-sticker';
import {
  expectAccessible,
  getButton,
  getHeading,
  getScreen,
  selectTab,
  signIn,
  waitForFirstSync,
} from './support/actions';
import { test as base, expect } from './support/fixtures';

/** Text recognition miscounts the runs of zeros in the test guide's own VINs. */
const PRINTED_ACCORD_VIN = '1HGCV1F18JA247963';
const PRINTED_F150_VIN = '1FTEW1EFXFFA37294';

const RECOGNITION_TIMEOUT = { timeout: 60_000 };

interface ScannerFixtures {
  /** Opens the Scanner with `sticker` in front of the camera, or with the camera denied. */
  openScanner: (sticker: Sticker | 'denied') => Promise<Page>;
  choosePhoto: (page: Page, photo: Sticker) => Promise<void>;
}

const test = base.extend<ScannerFixtures, { drawingPage: Page }>({
  drawingPage: [
    async ({ playwright }, use) => {
      const browser = await playwright.chromium.launch({ executablePath: findChromium() });
      await use(await browser.newPage());
      await browser.close();
    },
    { scope: 'worker' },
  ],

  openScanner: async ({ openPhone, server, drawingPage }, use, testInfo) => {
    const externalUrls: string[] = [];
    await use(async (sticker) => {
      const args = ['--use-fake-device-for-media-stream', '--deny-permission-prompts'];
      if (sticker !== 'denied') {
        const videoPath = testInfo.outputPath('camera.mjpeg');
        await writeFile(videoPath, await drawSticker(drawingPage, sticker));
        args.push(`--use-file-for-fake-video-capture=${videoPath}`);
      }
      const page = await openPhone('scanner', {
        args,
        permissions: sticker === 'denied' ? [] : ['camera'],
      });
      await page.context().route(/^https?:\/\/(?!127\.0\.0\.1)/, (route) => {
        externalUrls.push(route.request().url());
        return route.abort();
      });
      await signIn(page, server, (await createTestUser(server.context)).email);
      await waitForFirstSync(page);
      await getButton(page, 'Scan VIN').click();
      return page;
    });
    expect(externalUrls, 'requests to other hosts').toEqual([]);
  },

  choosePhoto: async ({ drawingPage }, use) => {
    await use(async (page, photo) => {
      const buffer = await drawSticker(drawingPage, photo);
      const chooser = page.waitForEvent('filechooser');
      await getButton(page, 'Choose a photo').click();
      await (await chooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
    });
  },
});

async function expectAccordValues(page: Page, vin: string) {
  await expect(getHeading(page, 'Vehicle Values')).toBeVisible(RECOGNITION_TIMEOUT);
  await expect(getHeading(page, '2018 Honda Accord')).toBeVisible();
  await expect(getScreen(page)).toContainText(`VIN ${vin}`);
}

test('Acceptance 2: a scanned sticker opens Vehicle Values, and History gains an entry', async ({
  openScanner,
}) => {
  const page = await openScanner({ lines: [`V.I.N. ${PRINTED_ACCORD_VIN}`] });
  await expect(getButton(page, 'Take photo')).toBeEnabled();
  await expectAccessible(page);
  await getButton(page, 'Take photo').click();
  await expectAccordValues(page, PRINTED_ACCORD_VIN);

  await getButton(page, 'Back').click();
  await selectTab(page, 'History');
  await expect(getButton(getScreen(page), /^2018 Honda Accord/)).toHaveCount(1);
});

for (const type of ['code39', 'code128', 'datamatrix', 'qrcode'] as const) {
  test(`reads a ${type} barcode without the shutter`, async ({ openScanner }) => {
    const page = await openScanner({ lines: [], barcode: { type, content: `I${ACCORD_VIN}` } });
    await expectAccordValues(page, ACCORD_VIN);
  });
}

test('reads a sideways photo from the gallery', async ({ openScanner, choosePhoto }) => {
  const page = await openScanner({ lines: [] });
  await choosePhoto(page, { lines: [PRINTED_ACCORD_VIN], degrees: 270 });
  await expectAccordValues(page, PRINTED_ACCORD_VIN);
});

test('offers a pick list for several VINs', async ({ openScanner, choosePhoto }) => {
  const page = await openScanner('denied');
  await choosePhoto(page, { lines: [PRINTED_F150_VIN, PRINTED_ACCORD_VIN] });
  await expect(getButton(page, `${PRINTED_F150_VIN}, 2015 Ford F-150`)).toBeVisible(
    RECOGNITION_TIMEOUT,
  );
  await expectAccessible(page);
  await getButton(page, `${PRINTED_ACCORD_VIN}, 2018 Honda Accord`).click();
  await expectAccordValues(page, PRINTED_ACCORD_VIN);
});

test('says "No VIN found" and offers a retry', async ({ openScanner }) => {
  const page = await openScanner({ lines: [] });
  await getButton(page, 'Take photo').click();
  await expect(getHeading(page, 'No VIN found')).toBeVisible(RECOGNITION_TIMEOUT);
  await expectAccessible(page);
  await getButton(page, 'Try again').click();
  await expect(getButton(page, 'Take photo')).toBeEnabled();
});

test('pre-fills typed entry with a near miss', async ({ openScanner, choosePhoto }) => {
  const truncatedVin = PRINTED_ACCORD_VIN.slice(0, -1);
  const page = await openScanner('denied');
  await choosePhoto(page, { lines: [truncatedVin] });
  await expect(getHeading(page, 'No VIN found')).toBeVisible(RECOGNITION_TIMEOUT);
  await expect(page.getByLabel('VIN', { exact: true })).toHaveValue(truncatedVin);
  await expectAccessible(page);
});

test('explains a denied permission and offers typed entry', async ({ openScanner }) => {
  const page = await openScanner('denied');
  await expect(getScreen(page)).toContainText('Laneworth needs the camera to read a VIN');
  await expectAccessible(page);
  await getButton(page, 'Type the VIN').click();
  await page.getByLabel('VIN', { exact: true }).fill(ACCORD_VIN);
  await getButton(page, 'Look up VIN').click();
  await expectAccordValues(page, ACCORD_VIN);
});
