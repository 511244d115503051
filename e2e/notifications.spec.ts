import type { Page } from '@playwright/test';

import { signIn, updatePhone } from './support/phone';
import {
  createApiClient,
  createRecord,
  createTeam,
  listEmails,
  listRecords,
} from './support/server';
import { expect, test } from './support/test';

async function arrangeLeaveRequest() {
  const { employee, manager } = await createTeam();
  const request = await createRecord('leave.LeaveRequestFactory', { employee });
  const callApi = await createApiClient(manager);
  const approveRequest = () => callApi('POST', `/leave-requests/${request.id}/approve`, {});
  return { employee, request, approveRequest };
}

/** Call before the app launches. Resolves once the server has accepted the socket. */
async function waitForSocket(page: Page): Promise<void> {
  const socket = await page.waitForEvent('websocket');
  await socket.waitForEvent('framereceived', ({ payload }) => String(payload).startsWith('40'));
}

test('a decision shows a banner that opens the request and marks it read', async ({ page }) => {
  const { employee, request, approveRequest } = await arrangeLeaveRequest();
  await Promise.all([waitForSocket(page), signIn(page, employee)]);

  await approveRequest();
  await page.getByRole('alert').filter({ hasText: 'approved' }).click();

  await expect(page).toHaveURL(`/leave/${request.id}`);
  await expect
    .poll(() => listRecords('notifications.Notification'))
    .toMatchObject([{ read: true }]);
});

test('the open inbox shows a new notification, and marks everything read', async ({ page }) => {
  const { employee, approveRequest } = await arrangeLeaveRequest();
  await Promise.all([waitForSocket(page), signIn(page, employee, '/notifications')]);
  await expect(page.getByText('No notifications yet')).toBeVisible();
  const unreadRow = page.getByRole('button', { name: /^Unread, .*approved/ });

  await approveRequest();
  await expect(unreadRow).toBeVisible();
  await page.getByRole('button', { name: 'Mark all as read' }).click();

  await expect(unreadRow).toBeHidden();
});

test('a push that launches the app opens its record above Home', async ({ page }) => {
  const { employee, request, approveRequest } = await arrangeLeaveRequest();
  await approveRequest();
  const [notification] = await listRecords('notifications.Notification');
  await signIn(page, employee);
  const target = { targetType: 'leave_request', targetId: request.id };
  await page.addInitScript(
    (tappedPush) => localStorage.setItem('devSettings', JSON.stringify({ tappedPush })),
    { ...target, id: notification?.id, title: '', body: '', isLocal: false },
  );

  await page.reload();
  await expect(page).toHaveURL(`/leave/${request.id}`);
  await page.getByRole('button', { name: 'Back' }).click();

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('an employee without a push token gets the decision by e-mail', async () => {
  const { employee, approveRequest } = await arrangeLeaveRequest();

  await approveRequest();

  await expect
    .poll(listEmails)
    .toMatchObject([{ to: employee.email, subject: expect.stringContaining('approved') }]);
});

test('the device token is registered at sign-in and removed at sign-out', async ({ page }) => {
  const { employee } = await createTeam();
  await page.goto('/');
  await updatePhone(page, { pushStatus: 'registered' });

  await signIn(page, employee, '/profile');
  await expect.poll(() => listRecords('notifications.DeviceToken')).toHaveLength(1);
  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listRecords('notifications.DeviceToken')).toEqual([]);
});
