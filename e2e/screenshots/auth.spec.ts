import { signIn, submitCredentials, updatePhone } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { createEmployee } from '../support/server';
import { test } from '../support/test';

test('sign-in and password reset', async ({ page }) => {
  await page.goto('/');
  await page.getByLabel('Work e-mail').waitFor();
  await captureScreen(page, 'sign-in');

  await submitCredentials(page, { email: 'aisyah@serimaju.example' });
  await page.getByText('Invalid credentials').waitFor();
  await captureScreen(page, 'sign-in-refused');

  await page.getByRole('button', { name: 'Forgot password?' }).click();
  await captureScreen(page, 'forgot-password');

  await page.getByRole('button', { name: 'Send link' }).click();
  await page.getByText('Check your e-mail').waitFor();
  await captureScreen(page, 'forgot-password-sent');
});

test('biometrics', async ({ page }) => {
  await page.goto('/');
  await updatePhone(page, { biometricResult: 'success' });
  await signIn(page, await createEmployee({ name: 'Nur Aisyah Rahman' }));
  await page.getByRole('button', { name: 'Turn on' }).waitFor();
  await captureScreen(page, 'biometrics-offer');

  await page.getByRole('button', { name: 'Turn on' }).click();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await updatePhone(page, { biometricResult: 'failed' });
  await page.reload();
  await page.getByText('2 tries left').waitFor();
  await captureScreen(page, 'unlock-failed');
});

test('one-time password', async ({ page }) => {
  await signIn(page, await createEmployee({ must_change_password: true }));
  await captureScreen(page, 'one-time-password');
});

test('changing the password', async ({ page }) => {
  await signIn(page, await createEmployee(), '/change-password');
  await page.getByLabel('Current password').waitFor();
  await captureScreen(page, 'change-password');
});
