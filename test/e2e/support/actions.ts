import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Locator, type Page } from '@playwright/test';
import type { TestServer } from '../../support/test-server';

export function getButton(scope: Page | Locator, name: string | RegExp) {
  return scope.getByRole('button', { name, exact: true });
}

export function getHeading(page: Page, name: string | RegExp) {
  return page.getByRole('heading', { name, exact: true });
}

/** The page on top. Screens under it and inactive tabs stay in the DOM. */
export function getScreen(page: Page) {
  return page.getByRole('main');
}

export async function selectTab(page: Page, name: string) {
  await page.getByRole('tab', { name, exact: true }).click();
}

/** Opens the picker of the field labelled `label`, and picks `choice`. */
export async function pickChoice(page: Page, label: string, choice: string) {
  await getButton(page, new RegExp(`^${label}, `)).click();
  await page.getByRole('dialog').getByRole('radio', { name: choice, exact: true }).click();
}

export async function confirmDialog(page: Page, buttonName: string) {
  await getButton(page.getByRole('dialog'), buttonName).click();
}

export async function signIn(page: Page, server: Pick<TestServer, 'mailbox'>, email: string) {
  await getButton(page, 'Sign in').click();
  await page.getByLabel('Work email').fill(email);
  await getButton(page, 'Email me a code').click();
  const codeField = page.getByLabel('6-digit code');
  await codeField.waitFor();
  await codeField.fill(server.mailbox.findLatestCode(email));
  await getButton(page, 'Continue').click();
}

export async function signOut(page: Page) {
  await selectTab(page, 'Settings');
  await getButton(page, 'Sign out').click();
  await confirmDialog(page, 'Sign out');
  await getButton(page, 'Sign in').waitFor();
}

export async function waitForFirstSync(page: Page, timeout = 60_000) {
  await getScreen(page)
    .getByText(/^Synced /)
    .waitFor({ timeout });
}

export async function requestSync(page: Page) {
  await selectTab(page, 'Settings');
  await getButton(page, 'Sync now').click();
}

/** Unlike `setOffline`, this still lets the page reload. */
export async function blockApi(page: Page) {
  await page.route('**/api/**', (route) => route.abort());
}

export function getHeroFigure(page: Page) {
  return getScreen(page).getByTestId('hero-figure');
}

export function getMileageField(page: Page) {
  return page.getByRole('textbox', { name: 'Mileage' });
}

/** Asserts that axe finds nothing serious on the current screen, in light and in dark. */
export async function expectAccessible(page: Page) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(async () => {
      await new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
      const finite = document
        .getAnimations()
        .filter(({ effect }) => effect?.getTiming().iterations !== Infinity);
      await Promise.allSettled(finite.map(({ finished }) => finished));
    });
    const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
    const findings = violations
      .filter(({ impact }) => impact === 'serious' || impact === 'critical')
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 300)}`));
    expect(findings, `axe findings in ${colorScheme}`).toEqual([]);
  }
}
