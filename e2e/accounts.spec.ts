import { API_URL } from './support/environment';
import { signIn, submitCredentials } from './support/phone';
import { createEmployee, listEmails, listRecords } from './support/server';
import { expect, test } from './support/test';

test('check 1: there is no sign-up path, and an unknown e-mail is refused', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByRole('heading', { name: 'Welcome back' })).toBeVisible();
  await expect(page.getByText(/sign up|register|create.*account/i)).toHaveCount(0);

  await submitCredentials(page, { email: 'nobody@example.com' });

  await expect(page.getByText('Invalid credentials')).toBeVisible();
});

test('check 12: Malay and the dark theme apply at once and survive a restart', async ({ page }) => {
  await signIn(page, await createEmployee(), '/profile');
  const heading = page.getByRole('heading', { name: 'Profil', exact: true });
  const darkThemeTextColor = 'rgb(241, 245, 249)';

  await page.getByRole('tab', { name: 'Dark' }).click();
  await page.getByRole('radio', { name: 'Bahasa Melayu' }).click();

  await expect(heading).toHaveCSS('color', darkThemeTextColor);
  await expect(page.getByRole('button', { name: 'Log keluar' })).toBeVisible();
  await page.reload();
  await expect(heading).toHaveCSS('color', darkThemeTextColor);
});

test('the link in a reset e-mail sets a password that signs in', async ({ page }) => {
  const { email } = await createEmployee();
  await page.goto('/');
  await page.getByLabel('Work e-mail').fill(email);
  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await page.getByRole('button', { name: 'Send link' }).click();
  await expect.poll(listEmails).toHaveLength(1);
  const [message] = await listEmails();

  await page.goto(message?.body.split('\n').find((line) => line.startsWith(API_URL)) ?? '');
  await page.getByLabel('New password').fill('durian-season-7');
  await page.getByLabel('Type it again').fill('durian-season-7');
  await page.getByRole('button', { name: 'Save password' }).click();
  await expect(page.getByRole('heading', { name: 'Password saved' })).toBeVisible();
  await signIn(page, { email, password: 'durian-season-7' });

  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('signing out revokes the device session', async ({ page }) => {
  await signIn(page, await createEmployee(), '/profile');

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();

  await expect.poll(() => listRecords('accounts.DeviceSession')).toEqual([]);
});
