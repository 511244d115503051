import type { Page } from '@playwright/test';

export const openFromSidebar = (page: Page, name: string) =>
  page
    .locator('#nav-sidebar-apps a')
    .filter({ has: page.getByText(name, { exact: true }) })
    .click();

export const clickButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

export const clickLink = (page: Page, name: string | RegExp) =>
  page.locator('#main').getByRole('link', { name }).first().click();

export const chooseCsvFile = (page: Page, name: string, lines: string[]) =>
  page
    .locator('input[type=file]')
    .first()
    .setInputFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) });

/** Uploads `lines` on the import page titled `kind`, and stops at the preview. */
export async function previewImport(page: Page, kind: string, lines: string[]): Promise<void> {
  await openFromSidebar(page, 'Import spreadsheets');
  await clickLink(page, new RegExp(`^${kind}`));
  await chooseCsvFile(page, `${kind.toLowerCase()}.csv`, lines);
  await clickButton(page, 'Preview');
}
