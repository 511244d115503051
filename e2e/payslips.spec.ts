import { readFile } from 'node:fs/promises';

import { API_URL } from './support/environment';
import { signIn, signInToBackOffice } from './support/phone';
import { createEmployee, createRecord, createTeam } from './support/server';
import { expect, test } from './support/test';

const PAYSLIPS_URL = `${API_URL}/admin/payslips/payslip/`;

test('the list has each year’s totals and opens a payslip', async ({ page }) => {
  const employee = await createEmployee();
  for (const attributes of [
    { period: '2025-11-01' },
    { period: '2024-12-01' },
    { period: '2024-12-01', title: 'Bonus' },
  ]) {
    await createRecord('payslips.PayslipFactory', { employee, ...attributes });
  }
  await signIn(page, employee, '/payslips');

  await page.getByRole('radio', { name: '2024' }).click();
  await expect(page.getByText('9,362.70')).toBeVisible();
  await page.getByRole('button', { name: /December.*Bonus/ }).click();

  await expect(page.getByRole('heading', { name: 'December 2024' })).toBeVisible();
  await expect(page.getByText('− 612.00')).toBeVisible();
});

test('hiding amounts on the list also hides them on a payslip', async ({ page }) => {
  const employee = await createEmployee();
  await createRecord('payslips.PayslipFactory', { employee });
  await signIn(page, employee, '/payslips');

  await page.getByRole('button', { name: 'Hide amounts' }).click();
  await page.getByRole('button', { name: /February/ }).click();

  await expect(page.getByText('Basic salary')).toBeVisible();
  await expect(page.getByText(/\d\.\d\d/)).toHaveCount(0);
});

test('the printed page is in the user’s language and keeps HTML as text', async ({ page }) => {
  const employee = await createEmployee({ name: '<b>Aisyah</b>', locale: 'ms' });
  const payslip = await createRecord('payslips.PayslipFactory', { employee });
  await signIn(page, employee, `/payslips/${payslip.id}`);

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Muat turun PDF' }).click();
  const printedPage = await page.context().newPage();
  await printedPage.setContent(await readFile(await (await download).path(), 'utf8'));

  await expect(printedPage.getByText('<b>Aisyah</b>')).toBeVisible();
  await expect(printedPage.getByText('Gaji bersih 4,681.35 MYR')).toBeVisible();
});

test('a payslip that HR enters reaches the phone when published', async ({ page, openPhone }) => {
  const { admin, employee } = await createTeam();
  const phone = await openPhone(employee, '/payslips');
  await expect(phone.getByText('No payslips yet')).toBeVisible();
  await signInToBackOffice(page, admin);

  await page.goto(`${PAYSLIPS_URL}add/`);
  await page.locator('[name=employee]').selectOption(employee.id);
  await page.getByLabel('earnings 0 amount').fill('3000');
  await page.getByLabel('deductions 0 amount').fill('330');
  await page.getByLabel('Gross pay').fill('3000');
  await page.getByLabel('Net pay').fill('2700');
  await page.getByRole('button', { name: 'Save and preview' }).click();
  await expect(page.getByText('a difference of 30.00 MYR')).toBeVisible();
  await page.getByLabel('Net pay').fill('2670');
  await page.getByRole('button', { name: 'Save and preview' }).click();
  await page.getByRole('button', { name: 'Publish', exact: true }).click();
  await page.getByRole('button', { name: 'Publish 1 payslip' }).click();

  await expect(phone.getByRole('button', { name: /Salary.*2,670\.00/ })).toBeVisible();
});

test('a withdrawn payslip leaves the open screen', async ({ page, openPhone }) => {
  const { admin, employee } = await createTeam();
  const payslip = await createRecord('payslips.PayslipFactory', { employee });
  const phone = await openPhone(employee, `/payslips/${payslip.id}`);
  await expect(phone.getByText('4,681.35')).toBeVisible();
  await signInToBackOffice(page, admin);

  await page.goto(`${PAYSLIPS_URL}${payslip.id}/change/`);
  await page.getByRole('button', { name: 'Withdraw' }).click();
  await page.getByRole('button', { name: 'Withdraw 1 payslip' }).click();

  await expect(phone.getByText('No longer available')).toBeVisible();
});
