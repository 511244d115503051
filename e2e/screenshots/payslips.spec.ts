import { readFile } from 'node:fs/promises';

import { LOCALES } from '@/i18n/locales';

import { API_URL } from '../support/environment';
import { setAirplaneMode, signIn, signInToBackOffice } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createEmployee, getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

const PAYROLL_EXPORT = `Staff ID,Name,Basic salary,Overtime,Gross Pay,EPF,SOCSO,Nett Pay,Employer EPF
00109,Nur Aisyah Rahman,4200,0,4200,462,20.75,3717.25,546
00121,Kumar Raman,2600,216.50,2816.50,311,14.25,2491.25,367
,Total,6800,216.50,7016.50,773,35,6208.50,913`;

test('payslips and their printed page', async ({ page }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/payslips');
  const salaryRow = page.getByRole('button', { name: /Salary/ }).first();
  await salaryRow.waitFor();
  await captureScreen(page, 'payslips');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'payslips-offline');
  await setAirplaneMode(page, false);

  await salaryRow.click();
  await page.getByText('Basic salary').waitFor();
  await captureScreen(page, 'payslip');

  for (const locale of LOCALES) {
    await page.evaluate((newLocale) => globalThis.switchLocale(newLocale), locale);
    const download = page.waitForEvent('download');
    await page.getByRole('button', { name: /PDF/ }).last().click();
    const printedPage = await page.context().newPage();
    await printedPage.setContent(await readFile(await (await download).path(), 'utf8'));
    await printedPage.pdf({ path: `screenshots/payslip-${locale}.pdf`, preferCSSPageSize: true });
    await printedPage.close();
  }

  await page.evaluate(() => globalThis.switchLocale('en'));
  await page.getByText(/已保存/).waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Hide amounts' }).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'payslip-hidden-offline');
  await setAirplaneMode(page, false);
  await captureQueryStates(page, 'payslip', page.url());
});

test('payslip list states', async ({ page }) => {
  await signIn(page, await createEmployee(), '/payslips');
  await page.getByText('No payslips yet').waitFor();
  await captureScreen(page, 'payslips-empty');
  await page.goto(`/payslips/${crypto.randomUUID()}`);
  await page.getByText('No longer available').waitFor();
  await captureScreen(page, 'payslip-missing');
  await captureQueryStates(page, 'payslips', '/payslips');
});

test('pay run', async ({ page }) => {
  await seedDemoCompany();
  await signInToBackOffice(page, getDemoAccount('aina'));
  const capturePage = (name: string) =>
    page.screenshot({ path: `screenshots/back-office/${name}.png`, fullPage: true });

  await page.goto(`${API_URL}/admin/pay-run/`);
  await capturePage('pay-run-upload');
  await page
    .locator('[name=file]')
    .setInputFiles({ name: 'pay.csv', mimeType: 'text/csv', buffer: Buffer.from(PAYROLL_EXPORT) });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByText('What does each column mean?').waitFor();
  await capturePage('pay-run-columns');
  await page.getByRole('button', { name: 'Save and check totals' }).click();
  await page.getByText('Check these totals').waitFor();
  await capturePage('pay-run-review');
});
