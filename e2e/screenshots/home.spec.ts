import type { Page } from '@playwright/test';

import { storeLocalClockEvents } from '../support/attendance';
import { createClockEventMinutesAgo, createShiftFromNow } from '../support/clocking';
import { setAirplaneMode, signIn, updatePhone } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createEmployee, getCompanyDate, getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

const createAisyah = () => createEmployee({ name: 'Nur Aisyah Rahman', preferred_name: 'Aisyah' });

test('Home and More in the demo company', async ({ openPhone }) => {
  await seedDemoCompany();
  for (const [login, role] of [
    ['aisyah', 'employee'],
    ['daniel', 'manager'],
    ['aina', 'admin'],
  ] as const) {
    const page = await openPhone(getDemoAccount(login));
    await page.getByRole('heading', { name: 'Announcements' }).waitFor();
    await captureScreen(page, `home-${role}`);
    await page.getByRole('tab', { name: 'More' }).click();
    await captureScreen(page, `more-${role}`);
    await page.close();
  }
});

test('Home without a shift or data', async ({ page }) => {
  await signIn(
    page,
    await createEmployee({ name: "Muhammad Amirul Hakim bin Dato' Haji Zainal Abidin Al-Bakri" }),
  );
  await getButton(page, 'Clock In').waitFor();
  await captureScreen(page, 'clock-no-shift');
  await captureQueryStates(page, 'home', '/');
});

test('location prompts', async ({ page }) => {
  const employee = await createAisyah();
  await createShiftFromNow(employee, 8);
  await signIn(page, employee);
  await getButton(page, 'Clock In').waitFor();
  await captureScreen(page, 'clock-before-shift');

  await updatePhone(page, { hasAskedForLocation: false, position: 'denied' });
  await getButton(page, 'Clock In').click();
  await captureScreen(page, 'clock-location-introduction');
  await getButton(page, 'Continue').click();
  await captureScreen(page, 'clock-location-denied');

  for (const [position, name] of [
    ['servicesOff', 'off'],
    ['approximate', 'approximate'],
    ['noFix', 'locating'],
  ] as const) {
    await getButton(page, 'Not now').click();
    await updatePhone(page, { position });
    await getButton(page, 'Clock In').click();
    await captureScreen(page, `clock-location-${name}`);
  }
  await getButton(page, 'Retry').waitFor({ timeout: 20_000 });
  await captureScreen(page, 'clock-location-no-fix');
});

test('a late clock-in outside the geofence', async ({ page }) => {
  const employee = await createAisyah();
  await createShiftFromNow(employee, -24);
  await signIn(page, employee);
  await updatePhone(page, { position: 'outside' });
  await getButton(page, 'Clock In').click();
  await page.getByText('Clocked in at').waitFor();
  await captureScreen(page, 'clock-working-late');
  await getButton(page, 'Clock Out').click();
  await captureScreen(page, 'clock-confirm-early-out');
});

test('the end of a shift, offline', async ({ page }) => {
  const employee = await createAisyah();
  const { site } = await createShiftFromNow(employee, -485);
  await createClockEventMinutesAgo(489, { employee, site });
  await signIn(page, employee);
  await page.getByRole('timer').waitFor();
  await captureScreen(page, 'clock-working');

  await setAirplaneMode(page, true);
  await getButton(page, 'Clock Out').click();
  await page.getByText('It will be sent').waitFor();
  await captureScreen(page, 'clock-queued');

  await setAirplaneMode(page, false);
  await page.getByText('Clocked out at').waitFor();
  await captureScreen(page, 'clock-finished');
});

test('a forgotten clock-out', async ({ page }) => {
  const employee = await createAisyah();
  await createShiftFromNow(employee, 5);
  await createClockEventMinutesAgo(24 * 60, { employee });
  await signIn(page, employee);
  await getButton(page, 'Clock Out').waitFor();
  await captureScreen(page, 'clock-stale');

  await getButton(page, 'Clock In').click();
  await page.getByText('When did you leave').waitFor();
  await captureScreen(page, 'clock-missing-clock-out');
});

test('a queued clock event that the server refused', async ({ page }) => {
  const employee = await createAisyah();
  await createShiftFromNow(employee, -40);
  await signIn(page, employee);
  await storeLocalClockEvents(page, employee, [
    { date: getCompanyDate(-2), time: '08:58', type: 'in', refusalCode: 'clock_event_too_old' },
  ]);
  await page.reload();
  await page.getByText('Your shift started').waitFor();
  await captureScreen(page, 'clock-refused');
});

test('an on-time clock-in', async ({ page }) => {
  const employee = await createAisyah();
  await createShiftFromNow(employee, 4);
  await signIn(page, employee);
  await getButton(page, 'Clock In').click();
  await page.getByText('Clocked in at').waitFor();
  await captureScreen(page, 'clock-working-on-time');
});
