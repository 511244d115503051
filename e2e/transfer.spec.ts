import { API_URL } from './support/environment';
import { signInToBackOffice } from './support/phone';
import { createEmployee, createRecord, createTeam } from './support/server';
import { expect, test } from './support/test';

test('a transfer keeps the rest-day hours worked before it', async ({ page }) => {
  const { admin } = await createTeam();
  const site = await createRecord('company.SiteFactory', { name: 'Shah Alam' });
  await createRecord('company.SiteFactory', { name: 'Kota Bharu' });
  const employee = await createEmployee({ name: 'Kumar Raman', site });
  // Two hours on each of the Sundays 8 and 22 March.
  for (const time of ['08T09:00', '08T11:00', '22T09:00', '22T11:00']) {
    await createRecord('attendance.ClockEventFactory', { employee, at: `2026-03-${time}+08:00` });
  }
  await signInToBackOffice(page, admin);
  await page.goto(`${API_URL}/admin/accounts/employee/${employee.id}/change/`);

  await page.getByLabel('Home site').selectOption('Kota Bharu');
  await page.getByRole('checkbox', { name: 'Sun' }).uncheck();
  await page.getByRole('checkbox', { name: 'Fri' }).check();
  await page.getByLabel('Applies from').fill('15/03/2026');
  await page.getByRole('button', { name: 'Save and continue editing' }).click();

  await expect(
    page.getByRole('row', { name: 'Until 14 Mar 2026 Shah Alam Sat, Sun' }),
  ).toBeVisible();
  await page.goto(`${API_URL}/admin/timesheet/?month=2026-03`);
  await expect(page.getByRole('row', { name: /Kumar Raman.* 4h 00m – – 2h 00m/ })).toBeVisible();
});
