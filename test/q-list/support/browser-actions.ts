import type { Page } from '@playwright/test';
import { getButton, getScreen, selectTab } from '../../e2e/support/actions';
import { ACCORD, ACCORD_VIN } from '../../support/test-guide';

/** An APP1 segment with orientation 6 (rotate clockwise) and a GPS directory. */
const EXIF_SEGMENT = Buffer.from(
  [
    'ffe10040457869660000', // marker, length, "Exif"
    '4d4d002a00000008', // TIFF header
    '0002', // entry count
    '011200030000000100060000', // Orientation
    '882500040000000100000026', // offset of the GPS directory
    '00000000',
    '0001', // entry count
    '00010002000000024e000000', // GPSLatitudeRef
    '00000000',
  ].join(''),
  'hex',
);

/** A 4000 x 3000 JPEG, tagged as a phone tags a portrait photo. */
export async function createCameraPhoto(page: Page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 4000, height: 3000 });
    return canvas.toDataURL('image/jpeg');
  });
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([jpeg.subarray(0, 2), EXIF_SEGMENT, jpeg.subarray(2)]);
  return { name: 'photo.jpg', mimeType: 'image/jpeg', buffer };
}

export async function openAccordValues(page: Page) {
  await page.goto(`/values?style=${ACCORD.id}&vin=${ACCORD_VIN}&mileage=70000&region=TX`);
}

/** Saves the Accord at $9,000, and opens Saved Vehicle. */
export async function saveAccord(page: Page) {
  await openAccordValues(page);
  await getButton(page, 'Save to Q-List').click();
  await getButton(page, 'View saved').click();
}

export async function pickFromGallery(
  page: Page,
  file: { name: string; mimeType: string; buffer: Buffer },
) {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    getButton(page, 'Choose from gallery').click(),
  ]);
  await chooser.setFiles(file);
}

export function getSavedRows(page: Page) {
  return getScreen(page).getByTestId('saved-row');
}

export async function openOnlySavedVehicle(page: Page) {
  await selectTab(page, 'Q-List');
  await getSavedRows(page).click();
}

/** The pixel size of the photo in the viewer. */
export function getViewedPhotoSize(page: Page) {
  return page
    .getByRole('img', { name: /^Photo \d+ of/ })
    .evaluate((image) => [image.naturalWidth, image.naturalHeight]);
}
