import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { API_URL } from './support/environment';
import { createPdf, createPhoto, pickFiles, type TestFile } from './support/media';
import { setAirplaneMode, signIn, signInToBackOffice } from './support/phone';
import { createRecord, createTeam, type EmployeeRow, listRecords } from './support/server';
import { expect, test } from './support/test';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
const getSteps = (page: Page) => page.getByRole('listitem');

const createClaim = (employee: EmployeeRow, attributes: object = {}) =>
  createRecord('claims.ClaimFactory', { employee, ...attributes });

const listStatuses = async () =>
  (await listRecords('claims.Claim')).map(({ status }) => status).sort();

async function addReceipt(page: Page, file: TestFile) {
  await getButton(page, 'Add receipt').click();
  const source = file.mimeType === 'application/pdf' ? 'Choose a PDF' : 'Choose from gallery';
  await pickFiles(getButton(page, source), file);
}

async function fillExpense(page: Page, amount = 'RM 48,20') {
  await getField(page, 'Amount').fill(amount);
  await getField(page, 'Description').fill('Dealer visit');
  await page.getByRole('radio', { name: 'Tolls and parking' }).click();
}

test('check 7: a claim cannot be rejected without a comment', async ({ openPhone }) => {
  const { employee, manager } = await createTeam();
  const claim = await createClaim(employee);
  const employeePhone = await openPhone(employee, `/claims/${claim.id}`);
  const managerPhone = await openPhone(manager, '/approvals');
  await managerPhone.getByRole('button', { name: /Client lunch/ }).click();
  await getButton(managerPhone, 'Reject').click();

  await getField(managerPhone, 'Comment').fill('\u3000 ');
  await getButton(managerPhone, 'Reject request').click();
  await expect(managerPhone.getByText('Add a comment to say why.')).toBeVisible();
  expect(await listStatuses()).toEqual(['submitted']);

  await getField(managerPhone, 'Comment').fill('Who attended?');
  await getButton(managerPhone, 'Reject request').click();
  await expect(getSteps(employeePhone).last()).toContainText(
    /Rejected.*Daniel Tan“Who attended\?”/,
  );
});

test('check 8: 125 km at 0.60 is 75.00 MYR', async ({ page }) => {
  await signIn(page, (await createTeam()).employee, '/claims');
  await getButton(page, 'New claim').click();
  await page.getByRole('tab', { name: 'Mileage' }).click();
  await getField(page, 'From').fill('HQ');
  await getField(page, 'To').fill('Seremban');
  await getField(page, 'Distance').fill('125');
  await getField(page, 'Purpose').fill('Stock count');
  await expect(page.getByText('75.00 MYR')).toBeVisible();

  await getButton(page, 'Submit').click();

  await expect(getSteps(page).nth(2)).toContainText('With Daniel Tan');
  await getButton(page, 'Back').click();
  await expect(page.getByRole('button', { name: /HQ → Seremban/ })).toContainText(
    '75.00 MYRSubmitted',
  );
});

test('check 9: a reimbursed claim shows 4 dated steps', async ({ openPhone }) => {
  const { employee, manager, admin } = await createTeam();
  const employeePhone = await openPhone(employee, '/claims/new');
  await addReceipt(employeePhone, await createPhoto(employeePhone, 'toll.jpg'));
  await addReceipt(employeePhone, await createPdf(employeePhone, 'parking.pdf'));
  await fillExpense(employeePhone);
  await getButton(employeePhone, 'Submit').click();

  const managerPhone = await openPhone(manager, '/approvals');
  await managerPhone.getByRole('button', { name: /Dealer visit/ }).click();
  await expect(getButton(managerPhone, 'Open toll.jpg').locator('img')).toBeVisible();
  await getButton(managerPhone, 'Approve').click();

  const adminPhone = await openPhone(admin, '/reimbursements');
  await adminPhone.getByRole('button', { name: /Dealer visit.*48\.20 MYR/ }).click();
  await getButton(adminPhone, 'Mark reimbursed').click();
  await getField(adminPhone, 'Payment reference (optional)').fill('MBB-0315');
  await getButton(adminPhone, 'Yes, it’s paid').click();

  await expect(getSteps(employeePhone)).toContainText([
    /Draft created\d+ \w{3}, \d\d:\d\dBy you/,
    /Submitted\d+ \w{3}, \d\d:\d\dBy you/,
    /Approved\d+ \w{3}, \d\d:\d\dDaniel Tan/,
    /Reimbursed\d+ \w{3}, \d\d:\d\dAina Yusof · Ref\. MBB-0315/,
  ]);
});

test('from Home the first approval takes 3 taps and each further one 1', async ({ page }) => {
  const { employee, manager } = await createTeam();
  for (const description of ['Lunch', 'Taxi', 'Toner'])
    await createClaim(employee, { description });
  await signIn(page, manager);

  await page.getByRole('button', { name: /3 waiting for your approval/ }).click();
  await page.getByRole('button', { name: /Lunch/ }).click();
  for (const position of ['1 of 3', '2 of 3', '3 of 3']) {
    await expect(page.getByText(position)).toBeVisible();
    await getButton(page, 'Approve').click();
  }

  await expect(page.getByText('All caught up')).toBeVisible();
  expect(await listStatuses()).toEqual(['approved', 'approved', 'approved']);
});

test('selected claims are approved together', async ({ page }) => {
  const { employee, manager } = await createTeam();
  for (const description of ['Lunch', 'Taxi', 'Toner'])
    await createClaim(employee, { description });
  await signIn(page, manager, '/approvals');

  await getButton(page, 'Select').click();
  await page.getByRole('checkbox', { name: /Lunch/ }).click();
  await page.getByRole('checkbox', { name: /Toner/ }).click();
  await getButton(page, 'Approve (2)').click();

  await expect(page.getByRole('tab', { name: 'Claims (1)' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Taxi/ })).toBeVisible();
});

test('input and receipts survive going offline and a restart', async ({ page }) => {
  await signIn(page, (await createTeam()).employee, '/claims/new');
  await fillExpense(page, '1,234.5');
  await setAirplaneMode(page, true);
  await addReceipt(page, await createPhoto(page, 'toll.jpg'));
  await expect(getButton(page, 'Open toll.jpg')).toBeVisible();

  await page.reload();
  await expect(getField(page, 'Amount')).toHaveValue('1,234.5');
  await expect(getButton(page, 'Submit')).toBeDisabled();
  await setAirplaneMode(page, false);
  await getButton(page, 'Submit').click();

  await expect(getSteps(page).nth(1)).toContainText('Submitted');
  await expect(page.getByText('1,234.50 MYR')).toBeVisible();
  await expect(getButton(page, 'Open toll.jpg')).toBeVisible();
});

test('a damaged receipt is refused and the input is kept', async ({ page }) => {
  await signIn(page, (await createTeam()).employee, '/claims/new');
  await fillExpense(page);
  const photo = await createPhoto(page, 'toll.jpg');

  await addReceipt(page, { ...photo, buffer: photo.buffer.subarray(0, photo.buffer.length / 2) });

  await expect(page.getByText('toll.jpg: This file is damaged or incomplete.')).toBeVisible();
  await expect(getField(page, 'Amount')).toHaveValue('RM 48,20');
});

test('retrying after a lost response files one claim', async ({ page }) => {
  await signIn(page, (await createTeam()).employee, '/claims/new');
  await addReceipt(page, await createPhoto(page));
  await fillExpense(page, '10');
  await page.route(`${API_URL}/claims`, (route) => route.fetch().then(() => route.abort()));
  await getButton(page, 'Submit').click();
  await expect(page.getByText(/Can’t reach Rakan/)).toBeVisible();
  await page.unroute(`${API_URL}/claims`);

  await getField(page, 'Amount').fill('12');
  await getButton(page, 'Submit').click();

  await expect(getSteps(page).nth(1)).toContainText('Submitted');
  expect(await listRecords('claims.Claim')).toMatchObject([{ amount_minor_units: 1200 }]);
});

test('a draft is saved, edited and deleted', async ({ page }) => {
  await signIn(page, (await createTeam()).employee, '/claims');
  await getButton(page, 'New claim').click();
  await getField(page, 'Description').fill('Toner');
  await getButton(page, 'Save draft').click();
  await page.getByRole('button', { name: /Toner.*Draft/ }).click();

  await getButton(page, 'Edit').click();
  await getField(page, 'Amount').fill('129');
  await getButton(page, 'Save draft').click();
  await expect(page.getByText('129.00 MYR').last()).toBeVisible();
  await getButton(page, 'Delete draft').click();
  await getButton(page, 'Delete').click();

  await expect(page.getByText('No claims yet')).toBeVisible();
});

test('a rejected claim is copied with its receipt and sent again', async ({ page }) => {
  const { employee } = await createTeam();
  const claim = await createClaim(employee, { status: 'rejected' });
  await signIn(page, employee, `/claims/${claim.id}`);

  await getButton(page, 'Copy to new draft').click();
  await getField(page, 'Description').fill('Client lunch with Koperasi Maju');
  await getButton(page, 'Submit').click();

  await expect(getSteps(page).nth(2)).toContainText('With Daniel Tan');
  expect(await listStatuses()).toEqual(['rejected', 'submitted']);
});

test('HR exports a batch and marks it paid', async ({ page, openPhone }) => {
  const { employee, admin } = await createTeam();
  const claim = await createClaim(employee, { status: 'approved', amount_minor_units: 4820 });
  await createClaim(employee, { status: 'approved', amount_minor_units: 7500 });
  const employeePhone = await openPhone(employee, `/claims/${claim.id}`);
  await signInToBackOffice(page, admin);

  await page.goto(`${API_URL}/admin/claims/reimbursementbatch/`);
  await page.getByRole('link', { name: 'New batch' }).last().click();
  await getButton(page, 'Create batch').click();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Totals (CSV)' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Nur Aisyah Rahman,Sales,2,123.20',
  );
  await page.getByRole('link', { name: 'Mark paid' }).click();
  await page.getByLabel('Payment reference').fill('Payroll March');
  await getButton(page, 'Mark paid').click();

  await expect(getSteps(employeePhone).last()).toContainText('Aina Yusof · Ref. Payroll March');
});

test('clearing the status filter scrolls its first choice back into view', async ({ page }) => {
  const { employee } = await createTeam();
  await createClaim(employee);
  await signIn(page, employee, '/claims');
  await page.getByRole('radio', { name: 'Rejected' }).click();

  await getButton(page, 'Show all claims').click();

  await expect(page.getByRole('radio', { name: 'All' })).toBeInViewport({ ratio: 1 });
});
