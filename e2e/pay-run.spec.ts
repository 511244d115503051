import { execFileSync } from 'node:child_process';
import { readFile, writeFile } from 'node:fs/promises';

import { API_URL } from './support/environment';
import { createPdf } from './support/media';
import { signInToBackOffice } from './support/phone';
import { createEmployee } from './support/server';
import { expect, test } from './support/test';

const PAYROLL_EXPORT = `Staff ID,Name,BSC,Gross Pay,KWSP,Nett Pay
123,Aisyah,"3,000.00","3,000.00",(330.00),"2,670.00"
,Total,"3,000.00","3,000.00",(330.00),"2,670.00"`;

test('a pay run delivers the mapped lines and the package’s PDF', async ({ page, openPhone }) => {
  const employee = await createEmployee({ employee_number: '00123' });
  const pdf = await createPdf(page, '00123.pdf');
  const pdfPath = test.info().outputPath(pdf.name);
  const zipPath = test.info().outputPath('payslips.zip');
  await writeFile(pdfPath, pdf.buffer);
  execFileSync('server/.venv/bin/python', ['-m', 'zipfile', '--create', zipPath, pdfPath]);
  await signInToBackOffice(page, await createEmployee({ role: 'admin' }));

  await page.goto(`${API_URL}/admin/pay-run/`);
  await page
    .locator('[name=file]')
    .setInputFiles({ name: 'pay.csv', mimeType: 'text/csv', buffer: Buffer.from(PAYROLL_EXPORT) });
  await page.getByRole('button', { name: 'Continue' }).click();
  await page.getByLabel('Name of BSC').fill('Basic salary');
  await page.getByRole('button', { name: 'Save and check totals' }).click();
  await expect(page.getByText('2,670.00 MYR net pay')).toBeVisible();
  await page.locator('[name=archive_file]').setInputFiles(zipPath);
  await expect(page.getByRole('button', { name: 'Publish' })).toBeHidden();
  await page.getByRole('button', { name: 'Add PDFs' }).click();
  await expect(page.getByText('1 PDF matched.')).toBeVisible();
  await page.getByRole('button', { name: 'Publish 1 payslip' }).click();
  await expect(page.getByText('1 payslip published.')).toBeVisible();

  const phone = await openPhone(employee, '/payslips');
  await phone.getByRole('button', { name: /Salary/ }).click();
  await expect(phone.getByText('Basic salary')).toBeVisible();
  const download = phone.waitForEvent('download');
  await phone.getByRole('button', { name: 'Share PDF' }).click();
  expect(await readFile(await (await download).path())).toEqual(pdf.buffer);
});
