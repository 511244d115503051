import { API_URL } from './support/environment';
import { createPhoto, pickFiles } from './support/media';
import { signIn, signInToBackOffice } from './support/phone';
import { createRecord, createTeam } from './support/server';
import { expect, test } from './support/test';

const ANNOUNCEMENTS_URL = `${API_URL}/admin/announcements/announcement/`;

test('an admin’s announcement appears live on another user’s Home', async ({ page, openPhone }) => {
  const { admin, employee } = await createTeam();
  const phone = await openPhone(employee);
  await expect(phone.getByText('No announcements yet')).toBeVisible();
  await signIn(page, admin, '/post-announcement');

  await page.getByLabel('Title').fill('Raya open house');
  await page.getByLabel('Message').fill('## Menu\n\nSatay');
  await pickFiles(page.getByRole('button', { name: 'Add photo' }), await createPhoto(page));
  await page.getByRole('button', { name: 'Preview' }).click();
  await expect(page.getByRole('heading', { name: 'Menu' })).toBeVisible();
  await page.getByRole('button', { name: 'Post to everyone' }).click();

  await phone.getByRole('button', { name: /Raya open house.*Today · HR/ }).click();
  await expect(phone.getByRole('heading', { name: 'Menu' })).toBeVisible();
  await expect(phone.locator('img').last()).toHaveJSProperty('naturalWidth', 900);
});

test('opening an announcement marks it read, which HR sees', async ({ page, openPhone }) => {
  const { admin, employee } = await createTeam();
  await createRecord('announcements.AnnouncementFactory', { author: admin, title: 'Town hall' });
  const phone = await openPhone(employee, '/announcements');
  const card = phone.getByRole('button', { name: /Town hall.*The office closes/ });
  await expect(card).toContainText('New');

  await card.click();
  await expect(phone.getByRole('heading', { name: 'Town hall' })).toBeVisible();
  await phone.getByRole('button', { name: 'Back' }).click();
  await expect(card).not.toContainText('New');

  await signInToBackOffice(page, admin);
  await page.goto(ANNOUNCEMENTS_URL);
  await page.getByRole('link', { name: '2 people' }).click();
  await expect(page.locator('tbody td:first-child')).toHaveText(['Aina Yusof', 'Daniel Tan']);
});

test('an admin deletes an announcement in the app', async ({ page }) => {
  const { admin } = await createTeam();
  await createRecord('announcements.AnnouncementFactory', { author: admin });
  await signIn(page, admin, '/announcements');

  await page.getByRole('button', { name: /The office closes/ }).click();
  await page.getByRole('button', { name: 'Delete announcement' }).click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();

  await expect(page.getByText('Company news from HR will appear here.')).toBeVisible();
});

test('the back office previews the text and an added picture', async ({ page }) => {
  const { admin } = await createTeam();
  await signInToBackOffice(page, admin);
  await page.goto(`${ANNOUNCEMENTS_URL}add/`);

  await page.getByLabel('Message').fill('## Menu');
  await pickFiles(page.getByRole('button', { name: 'Add picture' }), await createPhoto(page));

  const preview = page.getByRole('region', { name: 'Preview' });
  await expect(preview.getByRole('heading', { name: 'Menu' })).toBeVisible();
  await expect(preview.locator('img')).toHaveJSProperty('naturalWidth', 900);
});
