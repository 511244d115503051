import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { createPhoto, listPhoneFiles, pickFiles } from './support/media';
import { setAirplaneMode, signIn, signInToBackOffice } from './support/phone';
import { createEmployee, createRecord, createTeam } from './support/server';
import { expect, test } from './support/test';

const waitForSavedCopy = (page: Page) =>
  expect(page.getByText('Available offline').filter({ visible: true })).toBeVisible();

async function restartOffline(page: Page): Promise<void> {
  await setAirplaneMode(page, true);
  await page.reload();
}

for (const [search, expectedTitle] of [
  ['病假', '请假须知'],
  ['tuntut', 'Perbatuan'],
] as const) {
  test(`searching for ${search} finds it in a document’s text`, async ({ page }) => {
    await createRecord('handbook.DocumentFactory', {
      title: '请假须知',
      body_md: '须附上病假单。',
    });
    await createRecord('handbook.DocumentFactory', { title: 'Perbatuan', body_md: 'Tuntutan.' });
    await signIn(page, await createEmployee(), '/handbook');

    await page.getByRole('searchbox').fill(search);

    await expect(page.getByRole('button', { name: /请假须知|Perbatuan/ })).toHaveText([
      new RegExp(expectedTitle),
    ]);
  });
}

test('only a viewed document opens offline after a restart', async ({ page }) => {
  const viewed = await createRecord('handbook.DocumentFactory');
  const unviewed = await createRecord('handbook.DocumentFactory');
  await signIn(page, await createEmployee(), `/handbook/${viewed.id}`);
  await waitForSavedCopy(page);

  await restartOffline(page);
  await expect(page.getByText('Apply at least three days ahead.')).toBeVisible();

  await page.goto(`/handbook/${unviewed.id}`);
  await expect(page.getByRole('heading', { name: 'You’re offline' })).toBeVisible();
});

test('a viewed PDF opens offline after a restart', async ({ page }) => {
  const { id } = await createRecord('handbook.PdfDocumentFactory', { title: 'Fire safety' });
  await signIn(page, await createEmployee(), `/handbook/${id}`);
  await waitForSavedCopy(page);

  await restartOffline(page);

  await expect(page.getByRole('document', { name: 'Fire safety' })).toBeVisible();
});

test('HR’s edit replaces the offline copy, picture included', async ({ page, openPhone }) => {
  const { admin, employee } = await createTeam();
  const { id } = await createRecord('handbook.DocumentFactory');
  const phone = await openPhone(employee, `/handbook/${id}`);
  await waitForSavedCopy(phone);
  await phone.goto('/handbook');
  await signInToBackOffice(page, admin);

  await page.goto(`${API_URL}/admin/handbook/document/${id}/change/`);
  await page.locator('[name=body_md]').fill('Apply a week ahead.');
  await pickFiles(page.getByRole('button', { name: 'Add picture' }), await createPhoto(page));
  await expect(page.locator('[name=body_md]')).toHaveValue(/\/media\//);
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await phone.getByRole('button', { name: /New version/ }).click();
  await expect(phone.getByText('Apply a week ahead.')).toBeVisible();
  await waitForSavedCopy(phone);
  await restartOffline(phone);
  await expect(phone.getByText('Apply a week ahead.')).toBeVisible();
  await expect(phone.locator('img').last()).toHaveJSProperty('naturalWidth', 900);
});

test('sign-out leaves no document or payslip on the phone', async ({ page }) => {
  const employee = await createEmployee();
  const document = await createRecord('handbook.PdfDocumentFactory', { title: 'Fire safety' });
  const payslip = await createRecord('payslips.PayslipFactory', { employee });
  await signIn(page, employee, `/handbook/${document.id}`);
  await waitForSavedCopy(page);
  await page.goto(`/payslips/${payslip.id}`);
  await page.getByRole('button', { name: 'Download PDF' }).click();
  await expect.poll(() => listPhoneFiles(page)).toHaveLength(3);

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Fire safety|468135/);
});
