import { setAirplaneMode, signIn, updatePhone } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createEmployee, getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

test('inbox', async ({ page }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/notifications');
  await page
    .getByRole('button', { name: /^Unread/ })
    .first()
    .waitFor();
  await captureScreen(page, 'notifications');

  await setAirplaneMode(page, true);
  await captureScreen(page, 'notifications-offline');
  await setAirplaneMode(page, false);
  await captureQueryStates(page, 'notifications', '/notifications');
});

test('empty inbox with notifications turned off', async ({ page }) => {
  await page.goto('/');
  await updatePhone(page, { pushStatus: 'denied' });
  await signIn(page, await createEmployee(), '/notifications');
  await page.getByText('No notifications yet').waitFor();
  await captureScreen(page, 'notifications-empty');
});
