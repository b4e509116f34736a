import { readFile } from 'node:fs/promises';
import {
  getSavedRows,
  openAccordValues,
  openOnlySavedVehicle,
  saveAccord,
} from '../q-list/support/browser-actions';
import { createDraft, createItem } from '../q-list/support/items';
import { listServerItems, seedServerItems } from '../q-list/support/server-state';
import {
  ACCORD,
  createStyle,
  createValueRow,
  F150_XLT,
  publishValues,
} from '../support/test-guide';
import {
  confirmDialog,
  expectAccessible,
  getButton,
  getHeading,
  getHeroFigure,
  getMileageField,
  getScreen,
  pickChoice,
  requestSync,
  selectTab,
} from './support/actions';
import { expect, signedInTest as test } from './support/fixtures';

async function openSeededList(page, server, dealer) {
  await seedServerItems(server, dealer.id, [
    createItem({ note: '=hail damage' }, createDraft({ total: 10_400 })),
    createItem({}, createDraft({ total: 18_000, style: F150_XLT })),
  ]);
  await requestSync(page);
  await selectTab(page, 'Q-List');
  await expect(page.getByText('2 vehicles · $28,400')).toBeVisible();
}

test('a save made offline arrives exactly once', async ({ page, server, dealer }) => {
  await openAccordValues(page);
  await expect(getHeroFigure(page)).toHaveText('$9,000');
  await page.evaluate(() => document.fonts.ready);
  await page.context().setOffline(true);
  await getButton(page, 'Save to Q-List').click();
  await getButton(page, 'View saved').click();
  await expect(page.getByText('Waiting to back up')).toBeVisible();

  await page.context().setOffline(false);
  await expect(page.getByText('Backed up')).toBeVisible();
  expect(await listServerItems(server, dealer.id)).toHaveLength(1);
});

test('saving a VIN again offers Update or Save another', async ({ page }) => {
  await saveAccord(page);
  await openAccordValues(page);
  await getMileageField(page).fill('80000');
  await getButton(page, 'Save to Q-List').click();
  await getHeading(page, 'Already in your Q-List').waitFor();
  await expectAccessible(page);
  await confirmDialog(page, 'Update');
  await getButton(page, 'View saved').waitFor();

  await getMileageField(page).fill('60000');
  await getButton(page, 'Save to Q-List').click();
  await confirmDialog(page, 'Save another');
  await getButton(page, 'View saved').waitFor();
  await page.goto('/q-list');
  await expect(page.getByText('2 vehicles · $18,000')).toBeVisible();
});

test('Revalue shows old beside new, asks, and keeps the earlier snapshot', async ({
  page,
  server,
}) => {
  await saveAccord(page);
  await publishValues(server.context, [createValueRow(ACCORD.id, 0, 10_500)]);
  await getButton(page, "Revalue with today's data").click();
  await expect(page.getByRole('dialog')).toContainText(/Saved\$9,000.*Today\$9,500.*\+\$500/s);
  await expectAccessible(page);
  await confirmDialog(page, 'Keep saved values');
  await expect(getHeroFigure(page)).toHaveText('$9,000');

  await getButton(page, "Revalue with today's data").click();
  await confirmDialog(page, 'Use today’s values');
  await expect(getHeroFigure(page)).toHaveText('$9,500');
  await page.getByTestId('snapshot-row').click();
  await expect(page.getByRole('dialog').getByRole('radio', { checked: true })).toContainText(
    '$9,000',
  );
  await expectAccessible(page);
});

test('Revalue needs a connection', async ({ page }) => {
  await saveAccord(page);
  await page.context().setOffline(true);
  await getButton(page, "Revalue with today's data").click();
  await expect(getHeading(page, 'Needs connection')).toBeVisible();
});

test('an item opens without a guide entry', async ({ page, server, dealer }) => {
  const draft = createDraft({ total: 7000, style: createStyle({ id: 'unlisted' }) });
  await seedServerItems(server, dealer.id, [createItem({}, draft)]);
  await requestSync(page);
  await openOnlySavedVehicle(page);
  await expect(getHeroFigure(page)).toHaveText('$7,000');
});

test('the list sorts, searches and shares what it shows', async ({ page, server, dealer }) => {
  await openSeededList(page, server, dealer);
  await expectAccessible(page);
  await pickChoice(page, 'Sort', 'Lowest value');
  const getRowTop = async (hasText) =>
    (await getSavedRows(page).filter({ hasText }).boundingBox()).y;
  await expect
    .poll(async () => (await getRowTop('Accord')) - (await getRowTop('F-150')))
    .toBeLessThan(0);

  await page.getByLabel('Vehicle, VIN or note').fill('hail');
  await expect(getSavedRows(page)).toHaveText([/\$10,400Wholesale Average−\$400 since saved/]);
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    getButton(page, 'Share as CSV').click(),
  ]);
  const [, ...lines] = (await readFile(await download.path(), 'utf8')).split('\r\n');
  expect(lines).toEqual([
    expect.stringMatching(/^"2018 Honda Accord",.*,10400,.*"'=hail damage"$/),
  ]);
});

test('a swipe deletes a row after confirmation', async ({ page, server, dealer }) => {
  await openSeededList(page, server, dealer);
  const { y } = await getSavedRows(page).filter({ hasText: 'Accord' }).boundingBox();
  await page.mouse.move(350, y + 20);
  await page.mouse.down();
  await page.mouse.move(150, y + 20, { steps: 8 });
  await page.mouse.up();
  await expect(getHeading(page, 'Delete the 2018 Honda Accord?')).toBeVisible();
  await confirmDialog(page, 'Delete');
  await expect(getSavedRows(page)).toHaveText([/F-150/]);
});

test('deleting all selected rows leaves the empty state', async ({ page, server, dealer }) => {
  await openSeededList(page, server, dealer);
  await getButton(page, 'Select').click();
  await getButton(page, 'Select all').click();
  await getButton(page, 'Delete').click();
  await confirmDialog(page, 'Delete');
  await expect(getScreen(page)).toContainText(
    'No saved vehicles. Save one from its values screen.',
  );
  await expect.poll(() => listServerItems(server, dealer.id)).toEqual([]);
});
