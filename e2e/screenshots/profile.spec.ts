import { createPhoto, pickFiles } from '../support/media';
import { setAirplaneMode, signIn } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createEmployee } from '../support/server';
import { test } from '../support/test';

test('profile', async ({ page }) => {
  const employee = await createEmployee({
    name: 'Nur Aisyah Humaira binti Abdul Rahman Al-Haj',
    preferred_name: 'Aisyah',
    email: 'aisyah@serimaju.example',
    manager: await createEmployee({ name: 'Daniel Tan', role: 'manager' }),
    join_date: '2024-03-01',
    birthday: '1995-07-21',
    emergency_contact_name: 'Abdul Rahman',
    emergency_contact_phone: '+60123456789',
  });
  await signIn(page, employee, '/profile');
  await page.getByText('Daniel Tan').waitFor();
  await captureScreen(page, 'profile');

  const signOutButton = page.getByRole('button', { name: 'Sign out' });
  await captureScreen(page, 'profile-security', { scrollTarget: signOutButton });

  await signOutButton.click();
  await captureScreen(page, 'profile-sign-out');
  await page.getByRole('button', { name: 'Cancel' }).click();

  await page.getByRole('button', { name: 'Edit' }).click();
  await page.getByLabel('Phone', { exact: true }).waitFor();
  await captureScreen(page, 'profile-edit');
  await page.getByLabel('Phone', { exact: true }).fill('12345');
  await captureScreen(page, 'profile-edit-refused', {
    submitButton: page.getByRole('button', { name: 'Save' }),
  });

  await page.goto('/profile');
  await page.getByRole('button', { name: 'Change photo' }).click();
  await pickFiles(page.getByRole('button', { name: 'Take a photo' }), await createPhoto(page));
  await page.getByText('Photo updated').waitFor();
  await page.getByText('Photo updated').waitFor({ state: 'hidden' });
  await page.getByRole('button', { name: 'Change photo' }).click();
  await captureScreen(page, 'profile-photo');

  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 8, y: 8 } });
  await setAirplaneMode(page, true);
  await captureScreen(page, 'profile-offline');
  await setAirplaneMode(page, false);
  await captureQueryStates(page, 'profile', '/profile');
});
