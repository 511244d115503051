import { clickButton } from './support/backoffice';
import { API_URL } from './support/environment';
import { createPhoto, pickFiles } from './support/media';
import { signInToBackOffice } from './support/phone';
import { createEmployee } from './support/server';
import { expect, test } from './support/test';

test.beforeEach(async ({ page }) => {
  await signInToBackOffice(page, await createEmployee({ role: 'admin' }));
});

test('a position pasted from a map fills in the latitude and the longitude', async ({
  page,
  context,
}) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.goto(`${API_URL}/admin/company/site/add/`);
  await page.getByLabel('Name').first().fill('Head office');
  await page.evaluate(() => navigator.clipboard.writeText('3.139003412345678, 101.6868551234567'));

  await page.getByLabel('Latitude').press('ControlOrMeta+v');
  await clickButton(page, /^Save$/);

  await expect(page.locator('#result_list')).toContainText(/3\.139003\s*101\.686855/);
});

test('adding a picture to a text raises no script error', async ({ page }) => {
  await page.goto(`${API_URL}/admin/announcements/announcement/add/`);

  await pickFiles(page.getByRole('button', { name: 'Add picture' }), await createPhoto(page));

  await expect(page.locator('.rk-markdown img')).toBeVisible();
  expect(await page.pageErrors()).toEqual([]);
});
