import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { clickLink } from './support/backoffice';
import { API_URL } from './support/environment';
import { signInToBackOffice } from './support/phone';
import { createEmployee, createRecord, createTeam, listRecords } from './support/server';
import { expect, test } from './support/test';

const ROSTER_URL = `${API_URL}/admin/roster/?week=2026-03-02`;

const getEmployeeRow = (page: Page, name: string) =>
  page.getByRole('row').filter({ hasText: name });

async function createShiftWorker(page: Page) {
  const { admin } = await createTeam();
  const site = await createRecord('company.SiteFactory');
  const employee = await createEmployee({ name: 'Kumar Raman', dept: 'Warehouse', site });
  await createRecord('attendance.ShiftFactory', { employee, site, date: '2026-03-03' });
  await signInToBackOffice(page, admin);
  return employee;
}

test('a pattern lists its conflicts first and then saves the other shifts', async ({ page }) => {
  await createShiftWorker(page);
  await page.goto(ROSTER_URL);

  await page.getByRole('checkbox', { name: 'Kumar Raman' }).check();
  await page.getByRole('button', { name: 'Assign pattern' }).click();
  await page.locator('[name=end]').fill('08/03/2026');
  await page.getByLabel('Monday').fill('22:00-06:00');
  await page.getByLabel('Tuesday').fill('14:00-22:00');
  await page.getByRole('button', { name: 'Preview' }).click();

  await expect(page.getByText('Overlaps the shift of 03/03/2026, 09:00 to 18:00')).toBeVisible();
  expect(await listRecords('attendance.Shift')).toHaveLength(1);

  await page.getByRole('button', { name: 'Add 4 shifts' }).click();

  await expect(getEmployeeRow(page, 'Kumar Raman')).toContainText('22:00–06:00');
  expect(await listRecords('attendance.Shift')).toHaveLength(5);
});

test('a copied week appears in the following week of the same department', async ({ page }) => {
  await createShiftWorker(page);
  await page.goto(ROSTER_URL);

  await page.getByLabel('Department').selectOption('Warehouse');
  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByRole('button', { name: 'Copy week' }).click();
  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('button', { name: 'Add 1 shift' }).click();

  await expect(page.getByRole('heading', { name: '9 Mar – 15 Mar 2026' })).toBeVisible();
  await expect(getEmployeeRow(page, 'Kumar Raman')).toContainText('09:00–18:00');
  await expect(getEmployeeRow(page, 'Daniel Tan')).toHaveCount(0);
});

test('a shift added from an empty cell returns to the grid', async ({ page }) => {
  await createShiftWorker(page);
  await page.goto(ROSTER_URL);

  await page.getByRole('link', { name: 'Add a shift for Kumar Raman on Saturday 7 March' }).click();
  await page.locator('[name=start]').fill('08:00');
  await page.locator('[name=end]').fill('12:00');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(getEmployeeRow(page, 'Kumar Raman')).toContainText('08:00–12:00');
});

test('excusing a shift clears its absence', async ({ page }) => {
  await createShiftWorker(page);
  await page.goto(ROSTER_URL);

  await page.getByRole('link', { name: '09:00–18:00 Absent' }).click();
  await page.getByRole('link', { name: 'Excuse' }).click();
  await page.getByLabel('Reason').fill('Flooded road');
  await page.getByRole('button', { name: 'Excuse' }).click();

  await expect(page.getByRole('link', { name: '09:00–18:00 Excused' })).toBeVisible();
});

test('a missing clock-out is corrected from the timesheet and then exported', async ({ page }) => {
  const employee = await createShiftWorker(page);
  await createRecord('attendance.ClockEventFactory', { employee, at: '2026-03-03T09:00:00+08:00' });
  const timesheetUrl = `${API_URL}/admin/timesheet/?month=2026-03`;
  await page.goto(timesheetUrl);

  await page.getByRole('link', { name: 'File a correction' }).click();
  await page.getByLabel('Reason').fill('Phone was lost');
  await page.getByRole('button', { name: 'File correction' }).click();
  await page.getByRole('button', { name: 'Approve' }).click();
  await expect(page.getByText('Correction approved.')).toBeVisible();
  await page.goto(timesheetUrl);

  await expect(page.getByText('This month is ready for payroll.')).toBeVisible();
  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Per day, CSV' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'Kumar Raman,Warehouse,2026-03-03,Present,09:00,18:00,540,540,0,0',
  );
});

test('the next page of the timesheet does not check the month again', async ({ page }) => {
  await createShiftWorker(page);
  for (let index = 0; index < 50; index += 1) await createEmployee();
  await page.goto(`${API_URL}/admin/timesheet/?month=2026-03`);
  await expect(page.getByText('This month is ready for payroll.')).toBeVisible();
  await page.route('**/open-items/**', (route) => route.abort());

  await clickLink(page, 'Next');

  await expect(page.getByText('People 51 to 54 of 54')).toBeVisible();
  await expect(page.getByText('This month is ready for payroll.')).toBeVisible();
});
