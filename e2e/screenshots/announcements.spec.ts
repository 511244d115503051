import { setAirplaneMode, signIn } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createEmployee, getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

test('reading announcements', async ({ page }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/announcements');
  const card = page.getByRole('button', { name: /Bring your family/ });
  await card.waitFor();
  await captureScreen(page, 'announcements');

  await card.click();
  await page.getByRole('img', { name: 'Family day poster' }).locator('img').waitFor();
  await captureScreen(page, 'announcement');

  const announcementUrl = page.url();
  await page.getByRole('button', { name: 'Back' }).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'announcements-offline');

  await setAirplaneMode(page, false);
  await page.goto(`/announcements/${crypto.randomUUID()}`);
  await page.getByText('No longer available').waitFor();
  await captureScreen(page, 'announcement-missing');
  await captureQueryStates(page, 'announcement', announcementUrl);
  await captureQueryStates(page, 'announcements', '/announcements');
});

test('posting an announcement', async ({ page }) => {
  const admin = await createEmployee({ name: 'Aina Yusof', role: 'admin', dept: 'HR' });
  await signIn(page, admin, '/announcements');
  await page.getByText('Company news from HR').waitFor();
  await captureScreen(page, 'announcements-empty');

  await page.getByRole('button', { name: 'Post announcement' }).first().click();
  await captureScreen(page, 'announcement-form-errors', {
    submitButton: page.getByRole('button', { name: 'Preview' }),
  });

  await page.getByLabel('Title').fill('Raya open house on Friday');
  await page
    .getByLabel('Message')
    .fill('Lunch is on us, from **12:30**.\n\n## Menu\n\n- Satay\n- *Lemang* and rendang');
  await captureScreen(page, 'announcement-form');

  await page.getByRole('button', { name: 'Preview' }).click();
  await page.getByRole('heading', { name: 'Menu' }).waitFor();
  await captureScreen(page, 'announcement-preview');

  await page.getByRole('button', { name: 'Post to everyone' }).click();
  await page.getByRole('button', { name: /Raya open house/ }).click();
  await page.getByText('Announcement posted').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Delete announcement' }).click();
  await captureScreen(page, 'announcement-delete');
});
