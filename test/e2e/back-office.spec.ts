import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  ADMIN_EMAIL,
  openSection,
  signInAsAdmin,
  test,
  uploadCsv,
} from '../admin/browser-fixtures';
import {
  ACCORD,
  createValueRow,
  F150_XL,
  formatValueCsv,
  publishValues,
  TEST_CATALOG,
} from '../support/test-guide';
import { createTestUser } from '../support/test-users';
import { confirmDialog, expectAccessible, getButton, getHeading } from './support/actions';

const CORRECTION_CSV = formatValueCsv([createValueRow(ACCORD.id, 3, 10_200)]);

test.use({
  guideData: {
    ...TEST_CATALOG,
    values: [createValueRow(ACCORD.id, 3, 10_000), createValueRow(F150_XL.id, 3, 15_000)],
  },
});

test('the overview shows a late file, the coverage and who is waiting', async ({
  backOffice,
  server,
}) => {
  await createTestUser(server.context, 'pending');
  await backOffice.reload();
  await expect(backOffice.getByRole('alert')).toContainText('Today’s value file is late');
  await expect(backOffice.getByLabel('Styles with values')).toContainText('66.6% of 3 styles');
  await expect(backOffice.getByLabel('Waiting for review')).toContainText('Dana Ortiz');
  await expectAccessible(backOffice);

  await getButton(backOffice, 'Show table').click();
  const cells = backOffice.getByRole('row', { name: '2015' }).getByRole('cell');
  await expect(cells).toHaveText(['2015', '0', '1', '0', '1']);
});

test('a rejection needs a reason, which reaches the audit log', async ({ backOffice, server }) => {
  await createTestUser(server.context, 'pending');
  await openSection(backOffice, 'Registrations');
  await getButton(backOffice, 'Reject Dana Ortiz').click();
  await confirmDialog(backOffice, 'Reject');
  await expect(backOffice.getByText('Tell the dealer why.')).toBeVisible();
  await expectAccessible(backOffice);

  await backOffice.getByLabel('Reason').fill('<b>Expired</b> license');
  await backOffice.keyboard.press('Escape');
  await confirmDialog(backOffice, 'Reject');
  await openSection(backOffice, 'Audit log');
  await backOffice.getByRole('searchbox').fill('rejected');
  await expect(backOffice.getByRole('listitem')).toHaveText([/Reason: <b>Expired<\/b> license/]);
  await expectAccessible(backOffice);
});

test('a repeated license leads to the registrations that share it', async ({
  backOffice,
  server,
}) => {
  await createTestUser(server.context, 'suspended');
  await createTestUser(server.context, 'pending');
  await openSection(backOffice, 'Registrations');
  await getButton(backOffice, 'Same license as 1 other').click();
  await expect(backOffice.getByRole('listitem')).toHaveText([/Pending/, /Suspended/]);
  await expectAccessible(backOffice);
});

test('the administrator is told that an email failed', async ({ backOffice, server }) => {
  const { email } = await createTestUser(server.context, 'pending');
  server.mailbox.sendMail = () => Promise.reject(new Error('SMTP is down'));
  await openSection(backOffice, 'Registrations');
  await getButton(backOffice, 'Approve Dana Ortiz').click();
  await confirmDialog(backOffice, 'Approve');
  await expect(backOffice.getByRole('alert')).toContainText(`the email failed. Tell ${email}`);
});

test('a refused file lists its problems, and can be replaced', async ({ backOffice }) => {
  await openSection(backOffice, 'Values');
  await uploadCsv(backOffice, 'fix.csv', CORRECTION_CSV.replace(ACCORD.id, 'acord'));
  await expect(backOffice.getByRole('cell')).toHaveText(['2', 'style_id', /"acord"/]);
  await expectAccessible(backOffice);

  await uploadCsv(backOffice, 'fix.csv', CORRECTION_CSV);
  await expect(backOffice.getByText('This corrects 1 published day')).toBeVisible();
});

test('a file is published only after each warning is confirmed', async ({ backOffice }) => {
  await openSection(backOffice, 'Values');
  await uploadCsv(backOffice, 'today.csv', formatValueCsv([createValueRow(ACCORD.id, 0, 13_000)]));
  await backOffice.getByLabel('Moves over 15%').check();
  await expect(getButton(backOffice, 'Publish')).toBeDisabled();
  await expectAccessible(backOffice);

  await backOffice.getByLabel('Left out since the last file').check();
  await getButton(backOffice, 'Publish').click();
  await expect(backOffice.getByLabel('Published files')).toContainText(ADMIN_EMAIL);
});

test('a preview is refused after another administrator publishes', async ({
  backOffice,
  server,
}) => {
  await openSection(backOffice, 'Values');
  await uploadCsv(backOffice, 'fix.csv', CORRECTION_CSV);
  await getButton(backOffice, 'Publish').waitFor();
  await publishValues(server.context, [createValueRow(ACCORD.id, 3, 10_900)]);
  await getButton(backOffice, 'Publish').click();
  await expect(backOffice.getByRole('alert')).toContainText('The data has changed');
});

test('a download loads again with no change', async ({ backOffice }) => {
  await openSection(backOffice, 'Imports');
  await backOffice.getByRole('link', { name: 'Mileage rules' }).click();
  await backOffice.getByText('cap_percent').waitFor();
  await expectAccessible(backOffice);
  const [download] = await Promise.all([
    backOffice.waitForEvent('download'),
    backOffice.getByRole('link', { name: 'Download current file' }).click(),
  ]);
  await uploadCsv(backOffice, download.suggestedFilename(), await readFile(await download.path()));
  await expect(backOffice.getByText('This file changes nothing')).toBeVisible();
});

test('an upload is stopped only on request', async ({ backOffice }) => {
  // The request is never answered.
  await backOffice.route('**/admin/api/imports?*', () => undefined);
  await openSection(backOffice, 'Values');
  await uploadCsv(backOffice, 'fix.csv', CORRECTION_CSV);
  await backOffice.getByRole('progressbar').waitFor();
  await backOffice.getByRole('link', { name: 'Overview' }).click();
  await confirmDialog(backOffice, 'Cancel');
  await getButton(backOffice, 'Cancel upload').click();
  await expect(backOffice.getByText('Drop a CSV file here')).toBeVisible();
  await expect(backOffice.getByRole('alert')).toHaveCount(0);
});

test('a preview survives the end of a session', async ({ backOffice, server }) => {
  await openSection(backOffice, 'Values');
  await uploadCsv(backOffice, 'fix.csv', CORRECTION_CSV);
  await getButton(backOffice, 'Publish').waitFor();
  await server.context.db.deleteFrom('adminSession').execute();
  await getButton(backOffice, 'Publish').click();
  await backOffice.getByText('Sign in again to continue.').waitFor();
  await expectAccessible(backOffice);

  await signInAsAdmin(backOffice, server);
  await expect(getHeading(backOffice, 'Preview of fix.csv')).toBeVisible();
});

test('a page that fails to load can be retried', async ({ backOffice }) => {
  await backOffice.context().setOffline(true);
  await openSection(backOffice, 'Values');
  const publications = backOffice.getByLabel('Published files');
  await expect(publications).toContainText('The server did not answer');
  await backOffice.context().setOffline(false);
  await getButton(publications, 'Try again').click();
  await expect(publications).toContainText('values.csv');
});

test('signing out shows the sign-in form', async ({ backOffice }) => {
  await getButton(backOffice, 'Sign out').click();
  await expect(backOffice.getByLabel('Work email')).toBeVisible();
});

test('no page scrolls sideways on a tablet or a phone', async ({ backOffice, server }) => {
  await createTestUser(server.context, 'pending');
  for (const section of ['Registrations', 'Values', 'Imports', 'Audit log', 'Overview']) {
    await openSection(backOffice, section);
    await backOffice.getByRole('listitem').first().waitFor();
    for (const width of [320, 768]) {
      await backOffice.setViewportSize({ width, height: 900 });
      const pageWidth = await backOffice.evaluate(() => document.documentElement.scrollWidth);
      expect(pageWidth, `${section} at ${width} px`).toBeLessThanOrEqual(width);
    }
  }
});
