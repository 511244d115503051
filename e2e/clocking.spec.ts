import type { Page } from '@playwright/test';

import { createClockEventMinutesAgo, createShiftFromNow } from './support/clocking';
import { API_URL } from './support/environment';
import { setAirplaneMode, signIn, updatePhone, waitForCachedText } from './support/phone';
import { createTeam, listRecords } from './support/server';
import { expect, test } from './support/test';

const listClockEvents = () => listRecords('attendance.ClockEvent');

async function openHomeBeforeShift(page: Page) {
  const { employee } = await createTeam();
  await createShiftFromNow(employee, 0);
  await signIn(page, employee);
  await page.getByRole('button', { name: 'Clock In' }).waitFor();
}

async function openHomeClockedIn(page: Page) {
  const { employee } = await createTeam();
  const { site } = await createShiftFromNow(employee, -3);
  await createClockEventMinutesAgo(2, { employee, site });
  await signIn(page, employee);
  await page.getByRole('timer').waitFor();
}

async function openDailyLog(page: Page) {
  await page.getByRole('tab', { name: 'Attendance' }).click();
  await page.getByRole('tab', { name: 'Daily log' }).click();
}

test('check 2: clocking in inside the geofence shows the banner and the log entry', async ({
  page,
}) => {
  await openHomeBeforeShift(page);

  await page.getByRole('button', { name: 'Clock In' }).click();

  await expect(page.getByRole('alert')).toContainText(
    /Clocked in at \d\d:\d\d.*Bangsar South HQ · On time/,
  );
  await openDailyLog(page);
  await expect(page.getByText(/Clocked in · \d\d:\d\d/)).toBeVisible();
  expect(await listClockEvents()).toMatchObject([
    { type: 'in', within_geofence: true, source: 'online' },
  ]);
});

test('check 3: a denied location permission is explained and nothing is saved', async ({
  page,
}) => {
  await openHomeBeforeShift(page);
  await updatePhone(page, { position: 'denied' });

  await page.getByRole('button', { name: 'Clock In' }).click();

  await expect(page.getByRole('heading', { name: 'Turn on location to clock in' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(await listClockEvents()).toEqual([]);
});

test('check 4: a clock-out in airplane mode is queued, then synced once', async ({ page }) => {
  await openHomeClockedIn(page);
  await setAirplaneMode(page, true);

  await page.getByRole('button', { name: 'Clock Out' }).click();
  await openDailyLog(page);
  await expect(page.getByText('Queued', { exact: true })).toBeVisible();
  await setAirplaneMode(page, false);

  await expect(page.getByText('Queued', { exact: true })).toBeHidden();
  await expect(page.getByText(/Clocked out · \d\d:\d\d/)).toBeVisible();
  expect(await listRecords('attendance.ClockEvent', { type: 'out' })).toMatchObject([
    { source: 'queued' },
  ]);
});

test('a clock-in whose response is lost is stored once after a restart', async ({ page }) => {
  await openHomeBeforeShift(page);
  await page.route(`${API_URL}/clock-events`, async (route) => {
    await route.fetch();
    await route.abort();
  });
  await page.getByRole('button', { name: 'Clock In' }).click();
  await page.getByText('It will be sent when you have a connection.').waitFor();

  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.reload();

  await expect(page.getByText(/^Since \d\d:\d\d · On time$/)).toBeVisible();
  expect(await listClockEvents()).toHaveLength(1);
});

test('a clock-in outside the geofence is saved with its distance', async ({ page }) => {
  await openHomeBeforeShift(page);
  await updatePhone(page, { position: 'outside' });

  await page.getByRole('button', { name: 'Clock In' }).click();

  await expect(page.getByRole('alert')).toContainText('2.4 km from Bangsar South HQ');
  expect(await listClockEvents()).toMatchObject([{ flags: ['outside_geofence'] }]);
});

test('a cold open draws Home from the cache while the API does not answer', async ({ page }) => {
  await openHomeClockedIn(page);
  await waitForCachedText(page, 'Bangsar South HQ');
  await page.route(`${API_URL}/**`, () => {});

  await page.reload();

  await expect(page.getByText('Bangsar South HQ')).toBeVisible();
});

test('a cold open makes one API request', async ({ page }) => {
  await openHomeClockedIn(page);
  await waitForCachedText(page, 'Bangsar South HQ');
  await page.goto('about:blank');
  const requestedPaths: string[] = [];
  page.on('request', (request) => {
    if (request.url().startsWith(API_URL)) requestedPaths.push(new URL(request.url()).pathname);
  });

  // The socket connects after the launch has started all of its requests.
  await Promise.all([
    page.waitForEvent('websocket').then((socket) => socket.waitForEvent('framereceived')),
    page.waitForResponse(`${API_URL}/home`),
    page.goto('/'),
  ]);
  await page.getByRole('timer').waitFor();

  expect(requestedPaths).toEqual(['/home']);
});
