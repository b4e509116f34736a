import { createEmail, createTestUser, setProfileStatus } from '../support/test-users';
import {
  blockApi,
  confirmDialog,
  expectAccessible,
  getButton,
  getHeading,
  getScreen,
  pickChoice,
  requestSync,
  selectTab,
  signIn,
} from './support/actions';
import { expect, test } from './support/fixtures';

const VALUES_LINK = '/values?style=accord-lx';

test('Acceptance 1: a new registration is under review and gives no access to Home', async ({
  page,
  server,
}) => {
  await signIn(page, server, createEmail());
  await page.getByLabel('Your name').fill('Dana Ortiz');
  await page.getByLabel('Dealership name').fill('Prairie Motors');
  await page.getByLabel('Dealer license number').fill('p123456');
  await pickChoice(page, 'State', 'Texas');
  await pickChoice(page, 'Job role', 'Buyer');
  await getButton(page, 'Submit registration').click();
  await expect(getHeading(page, 'Registration under review')).toBeVisible();
  await expectAccessible(page);

  for (const link of ['/', VALUES_LINK]) {
    await page.goto(link);
    await expect(getHeading(page, 'Registration under review')).toBeVisible();
    await expect(page.getByRole('tab')).toHaveCount(0);
  }
});

test('registration shows an error under each missing field', async ({ page, server }) => {
  await signIn(page, server, createEmail());
  await getButton(page, 'Submit registration').click();
  await expect(page.getByRole('alert')).toHaveText([
    'Enter your name.',
    'Enter the name of your dealership.',
    'Enter your dealer license number.',
    'Choose your state.',
    'Choose your job role.',
  ]);
  await expectAccessible(page);
});

test('a deep link leads a signed-out user to Sign-in', async ({ page }) => {
  await page.goto(VALUES_LINK);
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await expectAccessible(page);
});

test('signing in without a connection asks for a retry', async ({ page }) => {
  await blockApi(page);
  await getButton(page, 'Sign in').click();
  await page.getByLabel('Work email').fill(createEmail());
  await getButton(page, 'Email me a code').click();
  await expect(page.getByRole('alert')).toContainText('Check your connection and try again.');
  await expectAccessible(page);
});

test('a rejected user sees the reason and can resubmit', async ({ page, server }) => {
  const user = await createTestUser(server.context);
  await setProfileStatus(server.context, user.id, 'rejected', 'License <b>not</b> found');
  await signIn(page, server, user.email);
  await expect(page.getByRole('alert')).toContainText('License <b>not</b> found');
  await expectAccessible(page);

  await getButton(page, 'Correct and resubmit').click();
  await page.getByLabel('Dealer license number').fill('P654321');
  await getButton(page, 'Submit registration').click();
  await expect(getHeading(page, 'Registration under review')).toBeVisible();
});

test('Acceptance 11: a sync after suspension signs out and clears cached values', async ({
  page,
  server,
  dealer,
}) => {
  await setProfileStatus(server.context, dealer.id, 'suspended');
  await requestSync(page);
  await expect(getHeading(page, 'Account suspended')).toBeVisible();
  await expectAccessible(page);

  // With /sync blocked, a reinstated user could only see values that had stayed on the device.
  await setProfileStatus(server.context, dealer.id, 'approved');
  await page.route('**/api/sync**', (route) => route.abort());
  await getButton(page, 'Back to sign in').click();
  await signIn(page, server, dealer.email);
  await expect(getHeading(page, 'Getting your guide ready')).toBeVisible();
  await selectTab(page, 'Settings');
  await expect(getScreen(page)).toContainText('Vehicles on this phone0');
});

test('deleting the account removes it from the server', async ({ page, server, dealer }) => {
  await selectTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await expectAccessible(page);
  await confirmDialog(page, 'Delete account');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  expect(
    await server.context.db
      .selectFrom('authUser')
      .selectAll()
      .where('id', '=', dealer.id)
      .execute(),
  ).toEqual([]);
});

test('an inactive subscription offers a purchase that opens Home', async ({ page, server }) => {
  await page.evaluate(() => localStorage.setItem('laneworth.dev.lapsed', 'true'));
  await signIn(page, server, (await createTestUser(server.context)).email);
  await expect(getButton(page, 'Restore purchase')).toBeVisible();
  await expectAccessible(page);
  await getButton(page, 'Subscribe monthly').click();
  await expect(getHeading(page, 'Hello, Dana')).toBeVisible();
});

test('an unknown link offers the way back', async ({ page }) => {
  await page.goto('/no-such-page');
  await getButton(page, 'Go to Home').click();
  await expect(getButton(page, 'Sign in')).toBeVisible();
});

test('a second browser tab explains that the app is already open', async ({ page }) => {
  await getButton(page, 'Sign in').waitFor();
  const secondTab = await page.context().newPage();
  await secondTab.goto('/');
  await expect(secondTab.getByText('Laneworth is open in another tab.')).toBeVisible();
});
