import type { Page } from '@playwright/test';

import { createClockEventMinutesAgo } from '../support/clocking';
import { API_URL } from '../support/environment';
import { setAirplaneMode, signIn, waitForCachedText } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { createApiClient, createEmployee, FACTORY_PASSWORD } from '../support/server';
import { test } from '../support/test';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });

const createAisyah = () => createEmployee({ name: 'Nur Aisyah Rahman', preferred_name: 'Aisyah' });

test('a crash', async ({ page }) => {
  // React logs the error that the boundary catches.
  await page.addInitScript(() => (console.error = () => {}));
  await page.route(`${API_URL}/home`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), leave: null } });
  });
  await signIn(page, await createAisyah());
  await page.getByText('Something went wrong').waitFor();
  await captureScreen(page, 'crash');
});

test('a session that ends with a queued clock event', async ({ page }) => {
  const employee = await createAisyah();
  await signIn(page, employee);
  await getButton(page, 'Clock In').waitFor();
  await setAirplaneMode(page, true);
  await getButton(page, 'Clock In').click();
  await page.getByText('It will be sent').waitFor();

  await page.goto('/profile');
  await getButton(page, 'Sign out').click();
  await page.getByText('Unsent records stay').waitFor();
  await captureScreen(page, 'sign-out-with-queued-events');

  const callApi = await createApiClient(employee);
  await callApi('POST', '/auth/change-password', {
    currentPassword: FACTORY_PASSWORD,
    newPassword: 'another-horse-43',
  });
  await setAirplaneMode(page, false);
  await page.getByText('Your session has ended').waitFor();
  await captureScreen(page, 'sign-in-session-ended');
});

test('a clock event that the phone cannot store', async ({ page }) => {
  await signIn(page, await createAisyah());
  await getButton(page, 'Clock In').waitFor();
  await page.evaluate(() => {
    const storeItem = localStorage.setItem.bind(localStorage);
    Storage.prototype.setItem = (key, value) => {
      if (key === 'persist:clockQueue') throw new DOMException('Full', 'QuotaExceededError');
      storeItem(key, value);
    };
  });
  await getButton(page, 'Clock In').click();
  await page.getByText('Couldn’t save on this phone').waitFor();
  await captureScreen(page, 'clock-save-failed');
});

test('a second tap after clocking out', async ({ page }) => {
  const employee = await createAisyah();
  await createClockEventMinutesAgo(60, { employee });
  await signIn(page, employee);
  await getButton(page, 'Clock Out').click();
  await page.getByText('Clocked out at').waitFor();
  await getButton(page, 'Clock In').click();
  await page.getByText('Clock in again?').waitFor();
  await captureScreen(page, 'clock-confirm-early-in');
});

test('a claim that was left unsent', async ({ page }) => {
  await signIn(page, await createAisyah(), '/claims');
  await getButton(page, 'New claim').first().click();
  await page.getByLabel('Description').waitFor();
  await setAirplaneMode(page, true);
  await page.getByLabel('Description').fill('Parking at KLCC');
  await getButton(page, 'Back').click();
  await page.getByText('A claim hasn’t been sent').waitFor();
  await captureScreen(page, 'claims-unsent');
});

test('closing a form during its save', async ({ page }) => {
  await signIn(page, await createAisyah(), '/profile');
  await getButton(page, 'Edit').click();
  await page.getByLabel('Phone', { exact: true }).fill('012-345 6789');
  await page.route(`${API_URL}/me`, () => {});
  await getButton(page, 'Save').click();
  await getButton(page, 'Back').last().click();
  await page.getByText('Still saving').waitFor();
  await captureScreen(page, 'form-still-saving');
});

test('a conversation with a deactivated colleague', async ({ page }) => {
  const [employee, colleague] = [
    await createAisyah(),
    await createEmployee({ name: 'Priya Nair' }),
  ];
  const callApi = await createApiClient(colleague);
  const { id } = await callApi('POST', '/channels', { memberIds: [employee.id] });
  await callApi('POST', '/messages', { channelId: id, text: 'Last day today. Keep in touch!' });
  await page.route(`${API_URL}/channels/${id}`, async (route) => {
    const response = await route.fetch();
    const channel = await response.json();
    const peer = { ...channel.peer, isActive: false };
    await route.fulfill({ response, json: { ...channel, peer } });
  });
  await signIn(page, employee, `/chat/${id}`);
  await page.getByText('no longer active').waitFor();
  await captureScreen(page, 'chat-thread-deactivated');

  await waitForCachedText(page, 'Last day today');
  await page.route(`${API_URL}/channels/${id}/messages*`, (route) => route.abort());
  await page.reload();
  await page.getByText('Couldn’t check for new messages').waitFor();
  await captureScreen(page, 'chat-thread-outdated');
});

test('a colleague list that does not load', async ({ page }) => {
  await signIn(page, await createAisyah(), '/chat');
  await page.getByText('No conversations yet').waitFor();
  await page.route(`${API_URL}/employees*`, () => {});
  await getButton(page, 'New chat').last().click();
  await page.getByRole('progressbar').first().waitFor();
  await captureScreen(page, 'chat-new-loading');

  await getButton(page, 'Retry').waitFor({ timeout: 60_000 });
  await captureScreen(page, 'chat-new-error');
});
