import { expect, type Page } from '@playwright/test';
import { openSection, test, uploadCsv } from '../admin/browser-fixtures';
import { ACCORD, createValueRow, F150_XL, F150_XLT, formatValueCsv } from '../support/test-guide';
import { createEmail } from '../support/test-users';
import {
  confirmDialog,
  getButton,
  getHeroFigure,
  pickChoice,
  requestSync,
  signIn,
  waitForFirstSync,
} from './support/actions';

const TODAY_CSV = formatValueCsv([
  createValueRow(ACCORD.id, 0, 10_450),
  createValueRow(F150_XL.id, 0, 15_000),
  createValueRow(F150_XLT.id, 0, 18_000),
]);

async function submitRegistration(phone: Page) {
  await phone.getByLabel('Your name').fill('Dana Ortiz');
  await phone.getByLabel('Dealership name').fill('Prairie Motors');
  await phone.getByLabel('Dealer license number').fill('P123456');
  await pickChoice(phone, 'State', 'Alabama');
  await pickChoice(phone, 'Job role', 'Buyer');
  await getButton(phone, 'Submit registration').click();
  await phone.getByText('Registration under review').waitFor();
}

async function syncAndOpenAccord(phone: Page) {
  await phone.goto('/');
  await requestSync(phone);
  await phone.getByText('Sync complete.').waitFor();
  await phone.goto(`/values?style=${ACCORD.id}`);
}

test('a dealer is approved, then sees a published figure and its roll-back', async ({
  page: phone,
  backOffice,
  server,
}) => {
  await test.step('the dealer registers', async () => {
    await signIn(phone, server, createEmail());
    await submitRegistration(phone);
  });

  await test.step('the administrator approves the dealer', async () => {
    await openSection(backOffice, 'Registrations');
    await getButton(backOffice, 'Approve Dana Ortiz').click();
    await confirmDialog(backOffice, 'Approve');
    await backOffice.getByText('Approved Dana Ortiz').waitFor();
    await getButton(phone, 'Check again').click();
    await waitForFirstSync(phone);
  });

  await test.step('the dealer sees the figure that the administrator publishes', async () => {
    await openSection(backOffice, 'Values');
    await uploadCsv(backOffice, 'today.csv', TODAY_CSV);
    await getButton(backOffice, 'Publish').click();
    await backOffice.getByText('Published today.csv').waitFor();
    await syncAndOpenAccord(phone);
    await expect(getHeroFigure(phone)).toHaveText('$10,450');
  });

  await test.step('the dealer sees the old figure after a roll-back', async () => {
    await getButton(
      backOffice.getByRole('listitem').filter({ hasText: 'today.csv' }),
      'Roll back',
    ).click();
    await confirmDialog(backOffice, 'Roll back');
    await backOffice.getByText('Rolled back today.csv').waitFor();
    await syncAndOpenAccord(phone);
    await expect(getHeroFigure(phone)).toHaveText('$10,000');
  });
});
