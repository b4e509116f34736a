import { createStyle, createValueRow } from '../support/test-guide';
import {
  confirmDialog,
  expectAccessible,
  getButton,
  getHeading,
  getHeroFigure,
  getMileageField,
  getScreen,
  pickChoice,
  selectTab,
} from './support/actions';
import { expect, signedInTest as test } from './support/fixtures';

const styles = Array.from({ length: 26 }, (_, index) =>
  createStyle({ id: `style-${index + 1}`, series: `Trim ${index + 1}`, seriesRank: index }),
);

test.use({ guideData: { styles, values: styles.map(({ id }) => createValueRow(id, 0, 10_000)) } });

function getLookupRows(page) {
  return getScreen(page).getByTestId('lookup-row');
}

/** Opens each of `seriesNames` from the style list, then returns to Home. */
async function lookUpSeries(page, seriesNames) {
  await page.goto('/lookup?year=2018&make=Honda&model=Accord');
  for (const series of seriesNames) {
    await page.getByLabel('Type a series, body or engine').fill(series);
    await getButton(page, new RegExp(`^${series} 4D`)).click();
    await getHeroFigure(page).waitFor();
    await getButton(page, 'Back').click();
  }
  await getHeading(page, 'Choose a style').waitFor();
  await getButton(page, 'Back').click();
}

test('Acceptance 7: the 26th lookup removes the oldest', async ({ page }) => {
  await lookUpSeries(
    page,
    styles.slice(0, 25).map(({ series }) => series),
  );
  await expect(getLookupRows(page)).toHaveCount(5);
  await selectTab(page, 'History');
  await expect(getLookupRows(page)).toHaveCount(25);
  await expect(getLookupRows(page).last()).toContainText('Trim 1 4D');

  await lookUpSeries(page, ['Trim 26']);
  await selectTab(page, 'History');
  await expect(getLookupRows(page)).toHaveCount(25);
  await expect(getLookupRows(page).first()).toContainText('Trim 26 4D');
  await expect(getLookupRows(page).last()).toContainText('Trim 2 4D');
  await expectAccessible(page);
});

test('a lookup reopens with the inputs it was left with', async ({ page }) => {
  await page.goto('/values?style=style-1');
  await getMileageField(page).fill('48,200');
  await pickChoice(page, 'State', 'Ohio');
  await getButton(page, 'Back').click();
  await getLookupRows(page).click();
  await expect(getMileageField(page)).toHaveValue('48200');
  await expect(getButton(page, 'State, Ohio')).toBeVisible();
});

test('Clear all empties History after confirmation', async ({ page }) => {
  await lookUpSeries(page, ['Trim 1']);
  await selectTab(page, 'History');
  await getButton(page, 'Clear all').click();
  await confirmDialog(page, 'Clear all');
  await expect(getHeading(page, 'No lookups yet')).toBeVisible();
});
