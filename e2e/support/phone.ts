import type { DevSettings } from '@dev/controls';
import { expect, type Page } from '@playwright/test';

import { API_URL } from './environment';
import { type Account, FACTORY_PASSWORD } from './server';

export async function submitCredentials(
  page: Page,
  { email, password = FACTORY_PASSWORD }: Account,
) {
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Signs in through the form, which then opens the deep link `path`. */
export async function signIn(page: Page, account: Account, path = '/'): Promise<void> {
  await page.goto(path);
  await submitCredentials(page, account);
  await expect(page.getByLabel('Work e-mail')).toBeHidden();
}

/** Changes the simulated phone. The settings survive a reload. */
export async function updatePhone(page: Page, changes: Partial<DevSettings>): Promise<void> {
  await page.evaluate((settings) => globalThis.devControls.updateSettings(settings), changes);
}

/** Cuts the phone off from the API only, so that `page.reload()` is an offline restart. */
export async function setAirplaneMode(page: Page, isEnabled: boolean): Promise<void> {
  if (isEnabled) await page.route(`${API_URL}/**`, (route) => route.abort('internetdisconnected'));
  else await page.unroute(`${API_URL}/**`);
  await updatePhone(page, { isOnline: !isEnabled });
}

/** The cache is written at most once a second: call this before a reload that depends on it. */
export async function waitForCachedText(page: Page, text: string): Promise<void> {
  await page.waitForFunction(
    (expected) => localStorage.getItem('account:queryCache')?.includes(expected),
    text,
  );
}

export async function signInToBackOffice(
  page: Page,
  { email, password = FACTORY_PASSWORD }: Account,
) {
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto(`${API_URL}/admin/`);
  await page.locator('[name=username]').fill(email);
  await page.locator('[name=password]').fill(password);
  await page.locator('[name=password]').press('Enter');
  await page.waitForURL(`${API_URL}/admin/`);
}
