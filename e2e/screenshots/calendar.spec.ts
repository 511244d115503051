import { setAirplaneMode, signIn } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

test('calendar', async ({ page }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/calendar');
  await page.getByRole('radio', { name: 'Company event' }).last().click();
  await captureScreen(page, 'calendar');

  await page.getByRole('button', { name: 'Event ·' }).first().click();
  await captureScreen(page, 'calendar-event');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('radio', { name: 'Birthday' }).last().click();
  await page.getByRole('button', { name: 'Birthday' }).first().click();
  await captureScreen(page, 'calendar-birthday');
  await page.getByRole('button', { name: 'Done' }).click();

  await page.getByRole('button', { name: 'Next' }).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'calendar-next-month');

  await page.getByRole('button', { name: 'Today', exact: true }).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'calendar-offline');

  await setAirplaneMode(page, false);
  await captureQueryStates(page, 'calendar', '/calendar');
});
