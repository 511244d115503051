import type { Page } from '@playwright/test';

import { openDay, toCompanyInstant } from './support/attendance';
import { setAirplaneMode, signIn, waitForCachedText } from './support/phone';
import {
  createApiClient,
  createEmployee,
  createRecord,
  createTeam,
  getCompanyDate,
  getCompanyTime,
  listRecords,
} from './support/server';
import { expect, test } from './support/test';

const DAY_MINUTES = 24 * 60;

const getButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: typeof name === 'string' });

/** A 9-hour shift starts in 5 minutes. The employee never clocked out of the one a day earlier. */
async function createForgottenClockOut() {
  const team = await createTeam();
  const { employee } = team;
  const site = await createRecord('company.SiteFactory', { name: 'Bangsar South HQ' });
  const [{ date, time: start }, nextShift, { time: end }] = [
    getCompanyTime(5 - DAY_MINUTES),
    getCompanyTime(5),
    getCompanyTime(5 + 9 * 60),
  ];
  for (const shiftDate of [date, nextShift.date]) {
    await createRecord('attendance.ShiftFactory', { employee, site, date: shiftDate, start, end });
  }
  await createRecord('attendance.ClockEventFactory', {
    employee,
    site,
    at: toCompanyInstant(date, start),
  });
  return { ...team, date, start, end };
}

async function createPendingCorrection() {
  const team = await createTeam();
  const date = getCompanyDate(-2);
  const correction = await createRecord('attendance.AttendanceCorrectionFactory', {
    employee: team.employee,
    start_at: toCompanyInstant(date, '09:00'),
  });
  return { ...team, date, path: `/corrections/${correction.id}` };
}

test('a forgotten clock-out costs one short form, and its approval gives 9 hours', async ({
  page,
  openPhone,
}) => {
  const { employee, manager, date, start, end } = await createForgottenClockOut();
  await signIn(page, employee);

  await getButton(page, 'Clock In').click();
  await expect(page.getByText(/Clocked in at/)).toBeVisible();
  await openDay(page, date);
  await expect(page.getByText('Missing clock-out', { exact: true })).toBeVisible();
  await expect(page.getByText('0h', { exact: true })).toBeVisible();

  await page.getByRole('tab', { name: 'Home' }).click();
  await page.getByText(/When did you leave on/).click();
  await expect(getButton(page, `Left at: ${end}`)).toBeVisible();
  await getButton(page, 'Send request').click();
  await expect(page.getByText('Correction sent')).toBeVisible();
  await expect(page.getByText(/When did you leave on/)).toBeHidden();

  const managerPhone = await openPhone(manager);
  await getButton(managerPhone, /1 correction/).click();
  await getButton(managerPhone, /Nur Aisyah Rahman/).click();
  await expect(managerPhone.getByText(`${start} – ?`)).toBeVisible();
  await getButton(managerPhone, 'Approve').click();
  await expect(managerPhone.getByText('Approved for Nur Aisyah Rahman')).toBeVisible();

  await page.getByRole('tab', { name: 'Attendance' }).click();
  await expect(page.getByText('9h', { exact: true })).toBeVisible();
  await expect(page.getByText(`Clocked in · ${start}`)).toBeVisible();
  expect(await listRecords('attendance.ClockEvent')).toHaveLength(3);
});

test('a forgotten clock-out does not stop an offline clock-in', async ({ page }) => {
  const { employee } = await createForgottenClockOut();
  await signIn(page, employee);
  await page.getByText('Missing clock-out').first().waitFor();
  await setAirplaneMode(page, true);

  await getButton(page, 'Clock In').click();
  await expect(page.getByText(/Clock-in saved on this phone/)).toBeVisible();
  await setAirplaneMode(page, false);

  await expect(page.getByText(/When did you leave on/)).toBeVisible();
  await expect
    .poll(() => listRecords('attendance.ClockEvent', { sequence: '3' }))
    .toMatchObject([{ type: 'in', source: 'queued' }]);
});

test("next week's schedule is readable offline without having been opened", async ({ page }) => {
  const employee = await createEmployee();
  const site = await createRecord('company.SiteFactory', { name: 'Shah Alam warehouse' });
  const shift = { employee, site, date: getCompanyDate(7), start: '22:00', end: '06:00' };
  await createRecord('attendance.ShiftFactory', shift);
  await signIn(page, employee);
  await waitForCachedText(page, 'Shah Alam warehouse');
  await setAirplaneMode(page, true);
  await page.reload();

  await page.getByRole('tab', { name: 'Attendance' }).click();
  await getButton(page, 'Next').click();

  await expect(page.getByText('22:00 – 06:00', { exact: true })).toBeVisible();
});

test('a week beyond the next one is loaded with its leave', async ({ page }) => {
  const employee = await createEmployee();
  const date = getCompanyDate(21);
  await createRecord('attendance.ShiftFactory', { employee, date });
  await createRecord('leave.ApprovedLeaveRequestFactory', { employee, start: date, end: date });

  await signIn(page, employee, `/attendance?date=${date}`);

  await expect(page.getByText('Full day')).toBeVisible();
});

test('an employee cancels a pending correction', async ({ page }) => {
  const { employee, path } = await createPendingCorrection();
  await signIn(page, employee, path);

  await getButton(page, 'Cancel request').click();
  await getButton(page, 'Yes, cancel it').click();

  await expect(page.getByText('Cancelled', { exact: true }).first()).toBeVisible();
  expect(await listRecords('attendance.AttendanceCorrection')).toMatchObject([
    { status: 'cancelled' },
  ]);
});

test("a rejection reaches the employee's open screen with its comment", async ({
  page,
  openPhone,
}) => {
  const { employee, manager, path } = await createPendingCorrection();
  await signIn(page, employee, path);
  const managerPhone = await openPhone(manager, path);

  await getButton(managerPhone, 'Reject').click();
  await managerPhone.getByLabel('Comment', { exact: true }).fill('The shop was closed');
  await getButton(managerPhone, 'Reject request').click();

  await expect(page.getByText('“The shop was closed”')).toBeVisible();
});

test("a colleague cannot open someone's correction", async ({ page }) => {
  const { path } = await createPendingCorrection();

  await signIn(page, await createEmployee(), path);

  await expect(page.getByText('No longer available')).toBeVisible();
});

test('Team counts a clock-in without a refresh', async ({ page }) => {
  const { employee, manager } = await createTeam();
  const callApi = await createApiClient(employee);
  await signIn(page, manager, '/team');
  await page.getByRole('checkbox', { name: 'In: 0', exact: true }).waitFor();

  await callApi('POST', '/clock-events', {
    type: 'in',
    at: new Date().toISOString(),
    lat: 3.1106,
    lng: 101.6654,
    accuracyM: 10,
    source: 'online',
  });

  await expect(page.getByRole('checkbox', { name: 'In: 1', exact: true })).toBeVisible();
});

test('a count on Team filters the people', async ({ page }) => {
  const { employee, manager } = await createTeam();
  await createEmployee({ name: 'Lim Wei Jie', manager });
  await createRecord('attendance.ShiftFactory', { employee, date: getCompanyDate(-1) });
  await signIn(page, manager, '/team');
  await getButton(page, 'Previous').click();

  await page.getByRole('checkbox', { name: 'Absent: 1' }).click();

  await expect(getButton(page, /Nur Aisyah Rahman.*Absent/)).toBeVisible();
  await expect(getButton(page, /Lim Wei Jie/)).toBeHidden();
});

test('an admin scrolls to the last person of a team that comes in pages', async ({ page }) => {
  const { admin } = await createTeam();
  for (let index = 10; index < 65; index += 1) await createEmployee({ name: `Zara ${index}` });
  await signIn(page, admin, '/team');
  await getButton(page, /Daniel Tan/).hover();

  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(getButton(page, /Zara 64/)).toBeVisible({ timeout: 500 });
  }).toPass();
});

test('a manager marks a flagged event as reviewed', async ({ page }) => {
  const { employee, manager } = await createTeam();
  const site = await createRecord('company.SiteFactory');
  const event = { employee, site, flags: ['outside_geofence'], distance_m: 2400 };
  await createRecord('attendance.ClockEventFactory', event);
  await signIn(page, manager, '/team');

  await getButton(page, /2.4 km from the site/).click();
  await getButton(page, 'Mark reviewed').click();

  await expect(page.getByText('Nothing to review')).toBeVisible();
  expect(await listRecords('attendance.ClockEvent')).toMatchObject([
    { reviewed_by_id: manager.id },
  ]);
});

test("a manager opens a day from a report's month", async ({ page }) => {
  const { employee, manager } = await createTeam();
  const date = getCompanyDate(-1);
  await createRecord('attendance.ShiftFactory', { employee, date });
  for (const time of ['09:24', '18:06']) {
    await createRecord('attendance.ClockEventFactory', {
      employee,
      at: toCompanyInstant(date, time),
    });
  }
  await signIn(page, manager, '/team');
  await getButton(page, 'Previous').click();

  await getButton(page, /Nur Aisyah Rahman.*24 min late/).click();
  await getButton(page, /8h 42m.*Late$/).click();

  await expect(page.getByText('Clocked out · 18:06')).toBeVisible();
  await expect(getButton(page, 'Request a correction')).toBeHidden();
});
