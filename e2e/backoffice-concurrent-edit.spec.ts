import { API_URL } from './support/environment';
import { signInToBackOffice } from './support/phone';
import { createApiClient, createTeam, listRecords } from './support/server';
import { expect, test } from './support/test';

test('saving an employee form keeps the phone number that the employee changed meanwhile', async ({
  page,
}) => {
  const { admin, employee } = await createTeam();
  const callApi = await createApiClient(employee);
  await callApi('PATCH', '/me', { phone: '+60123456789', preferredName: 'Aisyah' });
  await signInToBackOffice(page, admin);
  await page.goto(`${API_URL}/admin/accounts/employee/${employee.id}/change/`);
  await callApi('PATCH', '/me', { phone: '+60198765432' });

  await page.getByLabel('Preferred name').clear();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => listRecords('accounts.Employee', { id: employee.id }))
    .toMatchObject([{ preferred_name: '', phone: '+60198765432' }]);
});

test('saving an employee form keeps the weekend days that were changed meanwhile', async ({
  page,
  context,
}) => {
  const { admin, employee } = await createTeam();
  const formUrl = `${API_URL}/admin/accounts/employee/${employee.id}/change/`;
  await signInToBackOffice(page, admin);
  await page.goto(formUrl);
  const otherPage = await context.newPage();
  await otherPage.goto(formUrl);
  await otherPage.getByLabel('Fri', { exact: true }).check();
  await otherPage.getByLabel('Sun', { exact: true }).uncheck();
  await otherPage.getByRole('button', { name: 'Save', exact: true }).click();
  await otherPage.getByText('was changed successfully').waitFor();

  await page.getByLabel('Preferred name').fill('Aisyah');
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await expect
    .poll(() => listRecords('accounts.Employee', { id: employee.id }))
    .toMatchObject([{ preferred_name: 'Aisyah', weekend_days: [4, 5] }]);
});
