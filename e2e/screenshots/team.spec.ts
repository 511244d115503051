import { API_URL } from '../support/environment';
import { signIn } from '../support/phone';
import { captureScreen } from '../support/screenshots';
import { createEmployee, getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

const LONG_DEPARTMENT = 'Regional Distribution, Cold Chain and Last-Mile Delivery Operations';
const GIVEN_NAMES = ['Amirul', 'Farah', 'Haziq', 'Nadia', 'Syafiq'];
const FAMILY_NAMES = ['Zainal', 'Osman', 'Idris', 'Bakar'];

test('a team that comes in pages', async ({ page }) => {
  await seedDemoCompany();
  for (const givenName of GIVEN_NAMES) {
    for (const familyName of FAMILY_NAMES) {
      await createEmployee({ name: `${givenName} ${familyName}`, dept: LONG_DEPARTMENT });
    }
  }
  await signIn(page, getDemoAccount('aina'), '/team');
  await page.getByRole('checkbox').first().waitFor();
  await captureScreen(page, 'attendance-team-large');

  await page.route(`${API_URL}/attendance/team/counts*`, (route) => route.abort());
  await page.getByRole('button', { name: 'Previous' }).click();
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen(page, 'attendance-team-counts-error');
  await page.unroute(`${API_URL}/attendance/team/counts*`);

  await page.getByRole('button', { name: 'Previous' }).click();
  await page.getByRole('checkbox', { name: /^In:/ }).click();
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await captureScreen(page, 'attendance-team-filtered');
  await page.getByRole('checkbox', { name: /^In:/ }).click();

  await page.getByRole('searchbox').fill('nadia');
  await page.getByRole('checkbox').first().waitFor({ state: 'hidden' });
  await page.getByText('Nadia Osman').waitFor();
  await captureScreen(page, 'attendance-team-search');
  await page.getByRole('searchbox').fill('');

  await page.getByRole('button', { name: /All departments/ }).click();
  await page.getByRole('radio', { name: LONG_DEPARTMENT }).waitFor();
  await captureScreen(page, 'attendance-team-departments');
  await page.getByRole('radio', { name: LONG_DEPARTMENT }).click();
  await page.getByText('Amirul Bakar').waitFor();
  await captureScreen(page, 'attendance-team-department');
});
