import { API_URL } from './support/environment';
import { chooseLeaveDates, getLeaveType, listMarchWeekdays } from './support/leave';
import { createPhoto, pickFiles } from './support/media';
import { signIn, signInToBackOffice } from './support/phone';
import { createRecord, createTeam, getCompanyDate, listRecords } from './support/server';
import { expect, test } from './support/test';

const YEAR = Number(getCompanyDate().slice(0, 4));
const [MONDAY = '', TUESDAY = '', WEDNESDAY = ''] = listMarchWeekdays(YEAR);

test('check 5: 3 working days against 2 show "Exceeds balance" and cannot be submitted', async ({
  page,
}) => {
  const { employee } = await createTeam();
  await createRecord('leave.LeaveBalanceFactory', {
    employee,
    leave_type: await getLeaveType('Annual'),
    year: YEAR,
    entitled: 2,
  });
  await signIn(page, employee, '/leave/apply');

  await chooseLeaveDates(page, MONDAY, WEDNESDAY);

  await expect(page.getByText('Exceeds balance')).toBeVisible();
  await expect(page.getByText('Shorten it by 1 day or choose another type.')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Submit' })).toBeDisabled();
});

test('check 6: an approval reaches the employee as a push, and taken increases by 1', async ({
  openPhone,
}) => {
  const { employee, manager } = await createTeam();
  const employeePhone = await openPhone(employee, '/leave');
  const annualBalance = employeePhone.getByRole('button', { name: /^Annual.*days left/ });
  await expect(annualBalance).toContainText('0 taken');
  await employeePhone.getByRole('button', { name: 'Apply for leave' }).first().click();
  await chooseLeaveDates(employeePhone, MONDAY);
  await employeePhone.getByRole('button', { name: 'Submit' }).click();
  await expect(annualBalance).toContainText('0 taken · 1 pending');

  const managerPhone = await openPhone(manager, '/approvals');
  await managerPhone.getByRole('button', { name: /Nur Aisyah Rahman/ }).click();
  await managerPhone.getByRole('button', { name: 'Approve', exact: true }).click();

  await expect(employeePhone.getByRole('alert').getByText('Leave approved')).toBeVisible();
  await expect(employeePhone.getByRole('button', { name: /Annual · 1 day/ })).toContainText(
    'Approved',
  );
  await expect(annualBalance).toContainText(/1 taken$/);
});

test('check 7: leave cannot be rejected until a comment is entered', async ({ page }) => {
  const { employee, manager } = await createTeam();
  const request = await createRecord('leave.LeaveRequestFactory', { employee });
  await signIn(page, manager, `/leave/${request.id}`);
  await page.getByRole('button', { name: 'Reject', exact: true }).click();

  await page.getByRole('button', { name: 'Reject request' }).click();
  await expect(page.getByText('Add a comment to say why.')).toBeVisible();
  expect(await listRecords('leave.LeaveRequest')).toMatchObject([{ status: 'pending' }]);

  await page.getByLabel('Comment', { exact: true }).fill('Stock count that week');
  await page.getByRole('button', { name: 'Reject request' }).click();
  await expect
    .poll(() => listRecords('leave.LeaveRequest'))
    .toMatchObject([{ status: 'rejected', decision_note: 'Stock count that week' }]);
});

test('the approver sees the certificate of medical leave', async ({ page, openPhone }) => {
  const { employee, manager } = await createTeam();
  await signIn(page, employee, '/leave');
  await page.getByRole('button', { name: /^Medical/ }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Apply for leave' }).click();
  await page.getByRole('button', { name: 'Add attachment (required)' }).click();
  const certificate = await createPhoto(page, 'mc.jpg');
  await pickFiles(page.getByRole('button', { name: 'Choose from gallery' }), certificate);
  await page.getByRole('button', { name: 'Submit' }).click();
  await expect(page.getByText('Medical · 1 day')).toBeVisible();

  const managerPhone = await openPhone(manager, '/approvals');
  await managerPhone.getByRole('button', { name: /Nur Aisyah Rahman/ }).click();

  await expect(managerPhone.getByRole('button', { name: 'Open mc.jpg' })).toBeVisible();
});

test.describe('a phone in Toronto', () => {
  test.use({ timezoneId: 'America/Toronto' });

  test('keeps the chosen dates', async ({ page }) => {
    const { employee } = await createTeam();
    await signIn(page, employee, '/leave');
    await page.getByRole('button', { name: 'Apply for leave' }).first().click();

    await chooseLeaveDates(page, '2027-03-01', '2027-03-02');
    await page.getByRole('button', { name: 'Submit' }).click();

    await expect(page.getByRole('button', { name: /Annual · 2 days/ })).toContainText('1 – 2 Mar');
    expect(await listRecords('leave.LeaveRequest')).toMatchObject([
      { start: '2027-03-01', end: '2027-03-02' },
    ]);
  });
});

test('a holiday that HR adds returns a day on the open phone', async ({ page, openPhone }) => {
  const { admin, employee } = await createTeam();
  await createRecord('leave.ApprovedLeaveRequestFactory', {
    employee,
    leave_type: await getLeaveType('Annual'),
    start: MONDAY,
    end: WEDNESDAY,
  });
  const phone = await openPhone(employee, '/leave');
  await expect(phone.getByText('Annual · 3 days')).toBeVisible();

  await signInToBackOffice(page, admin);
  await page.goto(`${API_URL}/admin/company/publicholiday/add/`);
  await page.locator('[name=date]').fill(TUESDAY);
  await page.getByLabel('Name in English').fill('Polling day');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect(page.getByText('1 leave request was recounted')).toBeVisible();
  await expect(phone.getByText('Annual · 2 days')).toBeVisible();
});
