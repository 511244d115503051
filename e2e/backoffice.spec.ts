import { readFile } from 'node:fs/promises';

import type { Page, Route } from '@playwright/test';

import {
  chooseCsvFile,
  clickButton,
  clickLink,
  openFromSidebar,
  previewImport,
} from './support/backoffice';
import { API_URL } from './support/environment';
import { signInToBackOffice } from './support/phone';
import {
  createApiClient,
  createEmployee,
  getCompanyDate,
  getCompanyTime,
  listEmails,
} from './support/server';
import { expect, test } from './support/test';

const AISYAH = { email: 'aisyah@example.com', password: 'durian-season-7' };
const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

async function signInAsFirstAdmin(page: Page): Promise<void> {
  await signInToBackOffice(page, await createEmployee({ name: 'Aina Yusof', role: 'admin' }));
}

async function findInvitationLink(address: string): Promise<string> {
  const invitation = (await listEmails()).find(({ to }) => to === address);
  return invitation?.body.split('\n').find((line) => line.startsWith(API_URL)) ?? '';
}

test('HR goes from an empty database to the month’s timesheet', async ({ page, openPhone }) => {
  test.slow();
  // The shift starts in an hour, so the clock-in is on time at any time of day.
  const shiftStart = getCompanyTime(60);
  const shiftEnd = getCompanyTime(9 * 60);

  await test.step('the dashboard is a checklist', async () => {
    await signInAsFirstAdmin(page);
    await expect(page.getByText('0 of 6 done')).toBeVisible();
  });

  await test.step('import sites and employees', async () => {
    await previewImport(page, 'Sites', ['name,lat,lng', 'Bangsar South HQ,3.1106,101.6654']);
    await clickButton(page, 'Import 1 row');
    await previewImport(page, 'Employees', [
      'Staff list 2027',
      '',
      'Employee No;Name;E-mail;Department;Manager;Site',
      `00123;Nur Aisyah Rahman;${AISYAH.email};Sales;00124;Bangsar South HQ`,
      '00124;陈大文;daniel@example.com;Sales;;Bangsar South HQ',
    ]);
    await clickButton(page, 'Import 2 rows');
    await expect(page.getByText('Imported employees.csv: 2 created, 0 changed.')).toBeVisible();
  });

  await test.step('fill the roster', async () => {
    await openFromSidebar(page, 'Roster');
    await clickButton(page, 'Assign pattern');
    await page.getByRole('textbox', { name: /^From/ }).fill(shiftStart.date);
    await page.getByRole('textbox', { name: /^To/ }).fill(shiftStart.date);
    for (const weekday of WEEKDAYS)
      await page.getByLabel(weekday).fill(`${shiftStart.time}-${shiftEnd.time}`);
    await clickButton(page, 'Preview');
    await clickButton(page, 'Add 2 shifts');
  });

  await test.step('invite staff', async () => {
    await openFromSidebar(page, 'Employees');
    await clickLink(page, 'Invite new staff');
    await clickButton(page, 'Send 2 invitations');
    await expect.poll(listEmails).toHaveLength(2);
    await page.goto(await findInvitationLink(AISYAH.email));
    await page.getByLabel('New password').fill(AISYAH.password);
    await page.getByLabel('Type it again').fill(AISYAH.password);
    await clickButton(page, 'Save password');
    await page.goto(`${API_URL}/admin/`);
  });

  const phone = await openPhone(AISYAH);
  const callApi = await createApiClient(AISYAH);

  await test.step('the employee clocks in', async () => {
    await clickButton(phone, 'Clock In');
    await expect(phone.getByText(/Clocked in at/).first()).toBeVisible();
  });

  await test.step('publish a pay run', async () => {
    await openFromSidebar(page, 'Pay run');
    await chooseCsvFile(page, 'payroll.csv', [
      'Staff ID,Basic,Gross Pay,EPF,Net Pay',
      '00123,"RM 4,500.00","RM 4,500.00",495.00,"RM 4,005.00"',
      '00124,"RM 7,000.00","RM 7,000.00",770.00,"RM 6,230.00"',
    ]);
    await clickButton(page, 'Continue');
    await clickButton(page, 'Save and check totals');
    await clickButton(page, 'Publish 2 payslips');
    await page.waitForURL('**/admin/payslips/**');
    expect(await callApi('GET', '/payslips')).toMatchObject({
      results: [{ net: { minorUnits: 400_500 } }],
    });
  });

  await test.step('reimburse a claim in a batch', async () => {
    const claim = await callApi('POST', '/claims', {
      kind: 'mileage',
      date: getCompanyDate(-1),
      fromPlace: 'Bangsar',
      toPlace: 'Seremban',
      distanceKm: 125,
      description: 'Client visit',
    });
    await callApi('POST', `/claims/${claim.id}/submit`);
    await openFromSidebar(page, 'Claims');
    await clickLink(page, 'Nur Aisyah Rahman');
    await clickLink(page, 'Approve');
    await clickButton(page, 'Approve');
    await openFromSidebar(page, 'Reimbursement batches');
    await clickLink(page, 'New batch');
    await clickButton(page, 'Create batch');
    await clickLink(page, 'Mark paid');
    await page.getByLabel('Payment reference').fill('MBB-0001');
    await clickButton(page, 'Mark paid');
    await expect(page.getByText('is paid, and its staff have been told.')).toBeVisible();
    expect(await callApi('GET', `/claims/${claim.id}`)).toMatchObject({ status: 'reimbursed' });
  });

  await test.step('download the timesheet', async () => {
    await page.goto(`${API_URL}/admin/timesheet/?month=${shiftStart.date.slice(0, 7)}`);
    const download = page.waitForEvent('download');
    await clickLink(page, 'Per day, CSV');
    const timesheet = await readFile(await (await download).path(), 'utf8');
    expect(timesheet).toContain(`00123,Nur Aisyah Rahman,Sales,${shiftStart.date},Present`);
    expect(timesheet).toContain(`00124,陈大文,Sales,${shiftStart.date},Scheduled`);
  });
});

test('a one-time password from a bulk action makes its owner choose a password', async ({
  page,
  openPhone,
}) => {
  await signInAsFirstAdmin(page);
  await previewImport(page, 'Employees', [
    'employee_number,name,email,dept',
    '7,Kumar Raman,kumar@example.com,Warehouse',
  ]);
  await clickButton(page, 'Import 1 row');
  await page.getByRole('row', { name: 'Kumar Raman' }).getByRole('checkbox').check();
  await page.locator('select[name=action]').selectOption('Issue one-time passwords');
  await clickButton(page, 'Run');
  await clickButton(page, 'Issue passwords');
  const password = await page.getByRole('code').innerText();

  const phone = await openPhone({ email: 'kumar@example.com', password });

  await expect(phone.getByLabel('New password', { exact: true })).toBeVisible();
});

test('a slow download shows progress until the file arrives', async ({ page }) => {
  await signInAsFirstAdmin(page);
  await openFromSidebar(page, 'Timesheet');
  const heldRoute = new Promise<Route>((resolve) => void page.route('**/download/**', resolve));

  await clickLink(page, 'Per day, CSV');

  await expect(page.getByRole('status').getByRole('progressbar')).toBeVisible();
  await (await heldRoute).continue();
  await expect(page.getByRole('progressbar')).toBeHidden();
});

test('a file past the size limit is refused before it is uploaded', async ({ page }) => {
  await signInAsFirstAdmin(page);
  await page.goto(`${API_URL}/admin/imports/sites/`);
  const message = new Promise((resolve) =>
    page.once('dialog', (dialog) => void dialog.dismiss().then(() => resolve(dialog.message()))),
  );

  await chooseCsvFile(page, 'sites.csv', ['x'.repeat(10 * 1024 * 1024 + 1)]);

  expect(await message).toBe('sites.csv is larger than 10 MB.');
});
