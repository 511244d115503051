import { createPhoto, listPhoneFiles, pickFiles } from './support/media';
import { signIn, waitForCachedText } from './support/phone';
import { createEmployee, createTeam, listRecords } from './support/server';
import { expect, test } from './support/test';

test('contact details are validated, saved and cleared', async ({ page }) => {
  const { employee } = await createTeam();
  await signIn(page, employee, '/profile');
  const phoneField = page.getByLabel('Phone', { exact: true });
  const saveButton = page.getByRole('button', { name: 'Save' });

  await page.getByRole('button', { name: 'Edit' }).click();
  await phoneField.fill('12345');
  await page.getByLabel('Contact’s name').fill('Rahman bin Ali');
  await page.getByLabel('Contact’s phone').fill('+65 9123 4567');
  await saveButton.click();
  await expect(page.getByText('Enter a valid number')).toBeVisible();
  await phoneField.fill('0123456789');
  await saveButton.click();
  await expect(page.getByText('+60 12-345 6789')).toBeVisible();

  await page.getByRole('button', { name: 'Edit' }).click();
  await phoneField.clear();
  await saveButton.click();
  await expect(phoneField).toBeHidden();

  expect(await listRecords('accounts.Employee', { id: employee.id })).toMatchObject([
    { phone: '', emergency_contact_name: 'Rahman bin Ali', emergency_contact_phone: '+6591234567' },
  ]);
});

test('a profile photo is uploaded, shown after a restart and removed', async ({ page }) => {
  await signIn(page, await createEmployee(), '/profile');
  const photoButton = page.getByRole('button', { name: 'Change photo' });

  await photoButton.click();
  await pickFiles(page.getByRole('button', { name: 'Take a photo' }), await createPhoto(page));
  await expect(page.getByText('Photo updated')).toBeVisible();
  await page.reload();
  await expect(photoButton.locator('img')).toHaveJSProperty('naturalHeight', 480);

  await photoButton.click();
  await page.getByRole('button', { name: 'Remove photo' }).click();
  await expect(photoButton.locator('img')).toHaveCount(0);
});

test('after sign-out no file or cached response remains on the phone', async ({ page }) => {
  const { employee } = await createTeam();
  await signIn(page, employee, '/profile');
  await page.getByRole('button', { name: 'Change photo' }).click();
  await pickFiles(page.getByRole('button', { name: 'Take a photo' }), await createPhoto(page));
  await waitForCachedText(page, '/media/');
  expect(await listPhoneFiles(page)).toHaveLength(1);

  await page.getByRole('button', { name: 'Sign out' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page.getByLabel('Work e-mail')).toBeVisible();

  await expect.poll(() => listPhoneFiles(page)).toEqual([]);
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .not.toMatch(/Aisyah|Daniel|\/media\//);
});
