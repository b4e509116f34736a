import { formatCalendarDate } from '@laneworth/core/calendar';
import { ACCORD, createValueRow, getPastDate, TEST_CATALOG } from '../support/test-guide';
import { expectAccessible, getButton, getScreen, selectTab } from './support/actions';
import { expect, signedInTest as test } from './support/fixtures';

/** Falls by $5 a day, to $10,000 today. */
const values = Array.from({ length: 366 }, (_, daysAgo) =>
  createValueRow(ACCORD.id, daysAgo, 10_000 + 5 * daysAgo),
);

test.use({ guideData: { ...TEST_CATALOG, values } });

async function countChartPoints(page) {
  return (await page.getByTestId('trend-line').getAttribute('d')).match(/[ML]/g).length;
}

test('Acceptance 10: 6 months redraws the chart with about 180 daily points', async ({ page }) => {
  await page.goto(`/values?style=${ACCORD.id}`);
  await expect(getScreen(page)).toContainText('30 days −$15090 days −$450');
  await getButton(page, 'Trend').click();
  await expect.poll(() => countChartPoints(page)).toBe(366);
  await selectTab(page, '6 months');
  await expect.poll(() => countChartPoints(page)).toBe(183);
  await expect(page.getByRole('img', { name: 'down $910' })).toBeVisible();
  await expectAccessible(page);
});

test('the crosshair reads the date and value under the pointer', async ({ page }) => {
  await page.goto(`/trend?style=${ACCORD.id}`);
  await page.getByTestId('trend-line').waitFor();
  await page.getByRole('img', { name: 'Wholesale Average' }).hover({ position: { x: 20, y: 100 } });
  await expect(page.getByTestId('trend-readout')).toContainText('$11,825');
  await expect(page.getByTestId('trend-readout')).toContainText(
    formatCalendarDate(getPastDate(365)),
  );
});
