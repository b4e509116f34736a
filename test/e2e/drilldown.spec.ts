import {
  expectAccessible,
  getButton,
  getHeading,
  getScreen,
  pickChoice,
  selectTab,
} from './support/actions';
import { expect, signedInTest as test } from './support/fixtures';
import { createSampleGuide } from './support/sample-guide';

const F150_LINK = '/lookup?year=2015&make=Ford&model=F-150';

test.use({ guideData: createSampleGuide() });

test('Acceptance 4: four picks from 1981 show 4 retail, 4 wholesale and 3 trade-in figures', async ({
  page,
}) => {
  for (const name of [
    'Browse by Year/Make/Model',
    '1981',
    'Chevrolet',
    /^Camaro,/,
    /^Z28 2D Coupe, RWD 5.7L V8/,
  ]) {
    await getButton(page, name).waitFor();
    await expectAccessible(page);
    await getButton(page, name).click();
  }
  await expect(getHeading(page, '1981 Chevrolet Camaro')).toBeVisible();

  const conditions = ['Extra Clean', 'Clean', 'Average', 'Rough'];
  for (const [market, labels] of Object.entries({
    Retail: conditions,
    Wholesale: conditions,
    'Trade-in': conditions.slice(1),
  })) {
    await selectTab(page, market);
    await expect(page.getByRole('radio')).toHaveText(
      labels.map((label) => new RegExp(`^${label}\\$[1-9][\\d,]+$`)),
    );
  }
});

test('the breadcrumb changes the year and keeps the make and model', async ({ page }) => {
  await page.goto(F150_LINK);
  await pickChoice(page, 'Change year', '2014');
  await expect(page).toHaveURL('/lookup?year=2014&make=Ford&model=F-150');
  await expect(getHeading(page, 'Choose a style')).toBeVisible();
});

test('chips narrow the styles to one cab, drive and engine', async ({ page }) => {
  await page.goto(F150_LINK);
  for (const name of ['Regular Cab', '4WD', '5.0L V8'])
    await page.getByRole('checkbox', { name, exact: true }).click();
  await expect(getScreen(page).getByTestId('style-row')).toHaveText([
    /^XL Regular Cab4WD 5.0L V8\$/,
    /^XLT Regular Cab4WD 5.0L V8\$/,
  ]);
});

test('the Trucks chip hides cars and SUVs', async ({ page }) => {
  await page.goto('/lookup?year=2015&make=ford');
  await page.getByRole('checkbox', { name: 'Trucks' }).click();
  await expect(page.getByTestId('model-list').getByRole('button').first()).toContainText('F-150');
});

test('Back restores the scroll position', async ({ page }) => {
  await page.goto('/lookup?year=2015&make=Ford');
  const list = page.getByTestId('model-list');
  await getButton(page, /^Mustang,/).scrollIntoViewIfNeeded();
  const scrollTop = await list.evaluate((element) => element.scrollTop);
  expect(scrollTop).toBeGreaterThan(0);

  await getButton(page, /^Mustang,/).click();
  await getHeading(page, 'Choose a style').waitFor();
  await getButton(page, 'Back').click();
  await expect.poll(() => list.evaluate((element) => element.scrollTop)).toBe(scrollTop);
});

test('a search without a year asks for the year, then keeps the series', async ({ page }) => {
  await page.getByLabel('Search by VIN or vehicle').fill('f150 king ranch');
  await getButton(page, /^Ford F-150, King Ranch/).waitFor();
  await expectAccessible(page);
  await getButton(page, /^Ford F-150, King Ranch/).click();
  await expect(page.getByTestId('year-list').getByRole('button')).toHaveText(['2015', '2014']);
  await getButton(page, '2015').click();
  await expect(page.getByTestId('style-list').getByRole('heading')).toHaveText(['King Ranch']);
});
