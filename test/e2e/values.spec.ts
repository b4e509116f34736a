import {
  ACCORD,
  createValueRow,
  F150_XL,
  publishTestGuide,
  publishValues,
  TEST_GUIDE,
} from '../support/test-guide';
import {
  blockApi,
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

const ACCORD_LINK = `/values?style=${ACCORD.id}`;

test('Acceptance 5: 10,000 miles over at 10 cents is a −$1,000 line', async ({ page }) => {
  await page.goto(ACCORD_LINK);
  await getButton(page, /^Matrix/).click();
  await expect(page.getByTestId('matrix-mileage')).toContainText('Mileage not set');
  await getMileageField(page).fill('70,000');
  await expect(page.getByTestId('matrix-mileage')).toHaveText(
    'Mileage70,000 mi, 60,000 expected−$1,000',
  );
  await expect(page.getByTestId('matrix-total')).toHaveText('Total$9,000');
  await expect(getHeroFigure(page)).toHaveText('$9,000');
});

test('Acceptance 6: a 2% state on a base of $10,000 is a +$200 line', async ({ page }) => {
  await page.goto(ACCORD_LINK);
  await getButton(page, /^Matrix/).click();
  await pickChoice(page, 'State', 'California');
  await expect(page.getByTestId('matrix-region')).toHaveText('RegionCalifornia, +2%+$200');
  await expect(page.getByTestId('matrix-total')).toHaveText('Total$10,200');
});

test('a selected option is a line of its own', async ({ page }) => {
  await page.goto(ACCORD_LINK);
  await getButton(page, /^Matrix/).click();
  await getButton(page, /^Options/).click();
  await page.getByRole('checkbox', { name: 'Sunroof' }).click();
  await expect(page.getByTestId('matrix-option')).toHaveText('Sunroof+$400');
  await expectAccessible(page);
});

test('invalid mileage shows a message and no figure', async ({ page }) => {
  await page.goto(ACCORD_LINK);
  await getMileageField(page).fill('1000000');
  await expect(page.getByRole('alert')).toHaveText('Enter miles from 0 to 999,999.');
  await expect(getScreen(page)).not.toContainText('$');
});

test('the figure chosen among all 11 is remembered', async ({ page }) => {
  await page.goto(ACCORD_LINK);
  await getButton(page, 'All 11 values').click();
  await expect(page.getByRole('dialog').getByRole('button', { name: '$' })).toHaveCount(11);
  await expectAccessible(page);
  await getButton(page, 'Retail Clean, $13,000').click();
  await page.reload();
  await expect(getHeroFigure(page)).toHaveText('$13,000');
});

test('a sheet explains the four conditions', async ({ page }) => {
  await page.goto(ACCORD_LINK);
  await getButton(page, 'Conditions').click();
  await expect(page.getByRole('dialog').getByRole('heading', { level: 2 })).toHaveText([
    'Extra Clean',
    'Clean',
    'Average',
    'Rough',
  ]);
  await expectAccessible(page);
});

test('switching style shows the difference first and keeps the inputs', async ({ page }) => {
  await page.goto(`/values?style=${F150_XL.id}&region=OH&mileage=999999`);
  await expect(getHeroFigure(page)).toHaveText('$11,250');
  await getButton(page, 'Change style or year').click();
  const xltRow = getButton(page, 'XLT SuperCrew, 4WD 5.0L V8, $13,500, +$2,250');
  await xltRow.waitFor();
  await expectAccessible(page);
  await xltRow.click();
  await expect(getHeroFigure(page)).toHaveText('$13,500');
  await expect(getMileageField(page)).toHaveValue('999999');
  await expect(getButton(page, 'State, Ohio')).toBeVisible();
});

test('the default state in Settings applies to the next lookup', async ({ page }) => {
  await selectTab(page, 'Settings');
  await pickChoice(page, 'Default state', 'California');
  await expectAccessible(page);
  await page.goto(ACCORD_LINK);
  await expect(getHeroFigure(page)).toHaveText('$10,200');
});

test('an unknown style in a link gets a clear screen', async ({ page }) => {
  await page.goto('/values?style=no-such-style');
  await expect(getHeading(page, 'Vehicle not found')).toBeVisible();
});

test('a retired style says so beside its last values', async ({ page, server }) => {
  await publishTestGuide(server.context, { styles: [{ ...ACCORD, retired: 'yes' }] });
  await page.goto(ACCORD_LINK);
  await expect(page.getByRole('alert')).toContainText('This style has been retired');
  await expect(getHeroFigure(page)).toHaveText('$10,000');
});

test('values open after a restart with the API unreachable', async ({ page }) => {
  await blockApi(page);
  await page.goto(ACCORD_LINK);
  await expect(getHeroFigure(page)).toHaveText('$10,000');
});

test('a failed sync offers a retry that brings the new values', async ({ page, server }) => {
  await blockApi(page);
  await publishValues(server.context, [createValueRow(ACCORD.id, 0, 10_500)]);
  await requestSync(page);
  await expect(getScreen(page).getByRole('alert')).toContainText('Sync failed');
  await page.unrouteAll();
  await getButton(page, 'Retry').click();
  await expect(page.getByRole('status')).toContainText('Sync complete.');
  await blockApi(page);
  await page.goto(ACCORD_LINK);
  await expect(getHeroFigure(page)).toHaveText('$10,500');
});

test.describe('with values three days old', () => {
  test.use({ guideData: { ...TEST_GUIDE, values: [createValueRow(ACCORD.id, 3, 10_000)] } });

  test('Home shows the stale badge despite a recent sync', async ({ page }) => {
    await expect(getScreen(page)).toContainText(/Values as of \w{3} \d+, \d{4}/);
  });

  test('a style that no file listed has no value, not $0', async ({ page }) => {
    await page.goto(`/values?style=${F150_XL.id}`);
    await expect(getHeroFigure(page)).toHaveText('No value published');
  });
});

test.describe('with a seven-digit value', () => {
  test.use({ guideData: { ...TEST_GUIDE, values: [createValueRow(ACCORD.id, 0, 3_000_000)] } });

  test('a tile keeps its figure on one line at 320 px', async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 640 });
    await page.goto(ACCORD_LINK);
    await expect(page.getByRole('radio').getByText('$3,000,000')).toHaveCSS('height', '22px');
  });
});
