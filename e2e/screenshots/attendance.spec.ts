import type { Page } from '@playwright/test';

import { openDay, storeLocalClockEvents, toCompanyInstant } from '../support/attendance';
import { setAirplaneMode, signIn } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import {
  createEmployee,
  createRecord,
  createTeam,
  getCompanyDate,
  getDemoAccount,
  seedDemoCompany,
} from '../support/server';
import { test } from '../support/test';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).first().click();

async function captureWhenShown(page: Page, text: string | RegExp, name: string): Promise<void> {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, `attendance-${name}`);
}

test('an employee and a manager of the demo company', async ({ page, openPhone }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/attendance');
  await captureWhenShown(page, '09:00 – 18:00', 'schedule');
  await page.goto(`/attendance?segment=history&date=${getCompanyDate(-12)}`);
  await captureWhenShown(page, 'Worked', 'history');
  await pressButton(page, /Late$/);
  await captureWhenShown(page, 'First in', 'day');
  await page.goto('/corrections');
  await captureWhenShown(page, 'Approved', 'corrections');
  await pressButton(page, /Approved/);
  await captureWhenShown(page, 'Day total', 'correction-approved');
  await pressButton(page, 'See the whole day');
  await captureWhenShown(page, 'First in', 'day-corrected');

  const nightWorker = await openPhone(getDemoAccount('kumar'), '/attendance');
  await captureWhenShown(nightWorker, '22:00 – 06:00', 'schedule-night');

  const manager = await openPhone(getDemoAccount('daniel'), '/team');
  await captureWhenShown(manager, 'Correction ·', 'team');
  await pressButton(manager, /Correction ·/);
  await captureWhenShown(manager, 'Day total', 'correction-review');
  await pressButton(manager, 'Back');
  await pressButton(manager, /from the site/);
  await captureWhenShown(manager, 'Location accuracy', 'clock-event');
  await pressButton(manager, 'Back');
  await pressButton(manager, /Priya/);
  await captureWhenShown(manager, 'Worked', 'team-member');
  await manager.goto('/team/review');
  await captureWhenShown(manager, /\d\d:\d\d – /, 'team-corrections');
  await manager.getByRole('tab', { name: 'Flagged records' }).click();
  await captureWhenShown(manager, 'from the site', 'team-flagged');

  const admin = await openPhone(getDemoAccount('aina'), '/team');
  await pressButton(admin, 'Previous');
  await pressButton(admin, 'Previous');
  await admin.getByRole('searchbox').waitFor();
  await captureScreen(admin, 'attendance-team-admin');
});

test('the daily log and the correction form', async ({ page }) => {
  const { employee } = await createTeam();
  const site = await createRecord('company.SiteFactory', { name: 'Bangsar South HQ' });
  const [refusedDate, missingDate, date] = [
    getCompanyDate(-4),
    getCompanyDate(-3),
    getCompanyDate(-1),
  ];
  for (const shiftDate of [refusedDate, missingDate, date]) {
    await createRecord('attendance.ShiftFactory', { employee, site, date: shiftDate });
  }
  for (const event of [
    { at: toCompanyInstant(missingDate, '09:00') },
    { at: toCompanyInstant(date, '09:24'), flags: ['auto_closed'] },
    { at: toCompanyInstant(date, '09:24') },
    { at: toCompanyInstant(date, '12:35') },
    { at: toCompanyInstant(date, '13:30'), flags: ['outside_geofence'], distance_m: 2400 },
    { at: toCompanyInstant(date, '17:00'), source: 'queued' },
  ]) {
    await createRecord('attendance.ClockEventFactory', { employee, site, ...event });
  }
  await signIn(page, employee);
  await openDay(page, date);
  await captureWhenShown(page, 'First in', 'log');
  await pressButton(page, 'Request a correction');
  await captureWhenShown(page, 'Day total', 'correction-form');
  await captureScreen(page, 'attendance-correction-form-refused', {
    submitButton: page.getByRole('button', { name: 'Send request' }),
  });

  await openDay(page, missingDate);
  await captureWhenShown(page, 'First in', 'log-missing-clock-out');
  await pressButton(page, /Tell us when you left/);
  await captureWhenShown(page, 'Day total', 'correction-missing-clock-out');
  await pressButton(page, 'Send request');
  await pressButton(page, /Pending/);
  await page.getByText('Correction sent').waitFor({ state: 'hidden' });
  await captureWhenShown(page, 'Day total', 'correction-pending');
  await pressButton(page, 'Cancel request');
  await captureWhenShown(page, 'Cancel this correction?', 'correction-cancellation');
  await pressButton(page, 'Keep it');

  await setAirplaneMode(page, true);
  await storeLocalClockEvents(page, employee, [
    { date: refusedDate, time: '08:58', type: 'in', refusalCode: 'clock_event_too_old' },
    { date, time: '17:30', type: 'in', refusalCode: null },
  ]);
  await openDay(page, date);
  await captureScreen(page, 'attendance-log-queued', {
    scrollTarget: page.getByText('Saved on this phone'),
  });
  await pressButton(page, /needs attention/);
  await captureWhenShown(page, 'Not recorded', 'log-refused');
  await pressButton(page, 'Dismiss');
  await captureWhenShown(page, 'Dismiss this record?', 'log-dismissal');
});

test('a long name and a split shift with half a day of leave', async ({ page }) => {
  const { manager } = await createTeam();
  const name = 'Tengku Nur Sharifah Aleeya Maisarah binti Tengku Abdul Rahman';
  const employee = await createEmployee({ name, manager });
  const date = getCompanyDate(-1);
  const site = await createRecord('company.SiteFactory', { name: 'Mid Valley shop' });
  for (const [start, end] of [
    ['09:00', '13:00'],
    ['17:00', '21:00'],
  ]) {
    await createRecord('attendance.ShiftFactory', { employee, site, date, start, end });
  }
  await createRecord('leave.ApprovedLeaveRequestFactory', {
    employee,
    start: date,
    end: date,
    half_day: 'am',
    leave_type__name_en: 'Replacement',
    leave_type__name_ms: 'Cuti gantian',
    leave_type__name_zh: '补假',
  });
  await createRecord('attendance.ClockEventFactory', {
    employee,
    site,
    at: toCompanyInstant(date, '17:30'),
  });
  await signIn(page, manager, '/team');
  await pressButton(page, 'Previous');
  await captureWhenShown(page, 'In at 17:30', 'team-long-name');
  await pressButton(page, /Tengku/);
  await captureWhenShown(page, 'Worked', 'history-half-day');
  await page.getByRole('tab', { name: 'Schedule' }).click();
  await captureWhenShown(page, '17:00 – 21:00', 'schedule-split');
  await pressButton(page, /17:00 – 21:00/);
  await captureWhenShown(page, 'First in', 'day-of-report');
});

test('empty, loading, failed and offline', async ({ page }) => {
  await signIn(page, await createEmployee({ role: 'manager' }), '/attendance?segment=history');
  await captureWhenShown(page, 'Nothing this month', 'history-empty');
  await page.getByRole('tab', { name: 'Daily log' }).click();
  await captureWhenShown(page, 'No clock records yet', 'log-empty');
  await pressButton(page, 'My corrections');
  await captureWhenShown(page, 'No corrections', 'corrections-empty');
  await page.goto('/team');
  await captureWhenShown(page, 'Nothing to review', 'team-empty');
  await page.goto('/corrections/00000000-0000-4000-8000-000000000000');
  await captureWhenShown(page, 'No longer available', 'correction-missing');

  await captureQueryStates(page, 'attendance-history', '/attendance?segment=history');
  await captureQueryStates(page, 'attendance-team', '/team');
});
