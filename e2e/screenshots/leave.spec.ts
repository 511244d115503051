import { API_URL } from '../support/environment';
import { chooseLeaveDates, getLeaveType, listMarchWeekdays } from '../support/leave';
import { createPhoto, pickFiles } from '../support/media';
import { setAirplaneMode, signIn } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import {
  createRecord,
  createTeam,
  getCompanyDate,
  getDemoAccount,
  seedDemoCompany,
} from '../support/server';
import { expect, test } from '../support/test';

const YEAR = Number(getCompanyDate().slice(0, 4));

test('leave in the demo company', async ({ page, openPhone }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/leave');
  const goBack = () => page.getByRole('button', { name: 'Back' }).click();
  await page.getByText('Compassionate').waitFor();
  await page.getByText('Rejected').waitFor();
  await captureScreen(page, 'leave');

  await page.getByRole('button', { name: /^Annual.*days left/ }).click();
  await captureScreen(page, 'leave-balance');
  await page.keyboard.press('Escape');

  for (const status of ['Rejected', 'Medical · 2 days', 'Pending']) {
    await page.getByText(status, { exact: true }).click();
    await page.getByText('Timeline').waitFor();
    await captureScreen(page, `leave-request-${status.split(' ')[0]?.toLowerCase()}`);
    if (status !== 'Pending') await goBack();
  }
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await captureScreen(page, 'leave-cancel');
  await page.getByRole('button', { name: 'Keep it' }).click();
  await goBack();

  await page.getByRole('button', { name: 'Show 4 more types' }).click();
  await setAirplaneMode(page, true);
  await captureScreen(page, 'leave-offline');

  const managerPhone = await openPhone(getDemoAccount('daniel'), '/approvals');
  await managerPhone.getByRole('tab', { name: /^Leave/ }).click();
  const request = managerPhone.getByRole('button', { name: /Tan Mei Ling.*Annual/ });
  await request.waitFor();
  await captureScreen(managerPhone, 'leave-approvals');
  await request.click();
  await managerPhone.getByText('Also away in the team').waitFor();
  await captureScreen(managerPhone, 'leave-review');

  await managerPhone.getByRole('button', { name: 'Back' }).click();
  await managerPhone.getByRole('button', { name: /Hafiz Ismail.*Medical/ }).click();
  await managerPhone.getByRole('button', { name: /^Open/ }).waitFor();
  await captureScreen(managerPhone, 'leave-review-attachment');
});

test('applying for leave', async ({ page }) => {
  const { employee } = await createTeam();
  const [monday = '', , wednesday = '', , friday = ''] = listMarchWeekdays(YEAR);
  await createRecord('company.PublicHolidayFactory', {
    date: wednesday,
    name_en: 'Hari Raya Aidilfitri',
    name_zh: '开斋节',
  });
  await signIn(page, employee, '/leave');
  await page.getByText('No leave requests yet').waitFor();
  await captureScreen(page, 'leave-empty');

  await page.getByRole('button', { name: 'Apply for leave' }).first().click();
  await chooseLeaveDates(page, monday, friday);
  await page.getByRole('switch').click();
  await page.getByLabel('Reason').fill('Family matter in Ipoh');
  await expect(page.getByText('8 now, 4.5 after')).toBeAttached();
  await captureScreen(page, 'leave-apply');

  await page.getByRole('switch').click();
  await page.getByRole('radio', { name: /^Emergency/ }).click();
  await page.getByText('Exceeds balance').waitFor();
  await captureScreen(page, 'leave-apply-over-balance');

  await page.getByRole('radio', { name: /^Medical/ }).click();
  await page.getByText('14 now, 10 after').waitFor();
  await captureScreen(page, 'leave-apply-attachment');

  await page.getByRole('button', { name: 'Add attachment' }).click();
  const gallery = page.getByRole('button', { name: 'Choose from gallery' });
  await pickFiles(gallery, await createPhoto(page, 'MC.jpg'));
  await page.getByRole('button', { name: 'Open MC.jpg' }).waitFor();
  await captureScreen(page, 'leave-apply-attached');
});

test('an application that cannot be sent', async ({ page }) => {
  const { employee } = await createTeam();
  const [monday = '', tuesday = '', wednesday = ''] = listMarchWeekdays(YEAR);
  const request = await createRecord('leave.LeaveRequestFactory', {
    employee,
    leave_type: await getLeaveType('Annual'),
    start: monday,
  });
  await signIn(page, employee, '/leave/apply');
  await chooseLeaveDates(page, monday, tuesday);
  await page.getByText('Overlaps another request').waitFor();
  await captureScreen(page, 'leave-apply-overlap');

  await page.route(`${API_URL}/**`, (route) => route.abort());
  await chooseLeaveDates(page, wednesday);
  await page.getByText('Couldn’t count the days').waitFor();
  await captureScreen(page, 'leave-apply-count-failed');

  await setAirplaneMode(page, true);
  await page.getByText('Go online to count the days').waitFor();
  await captureScreen(page, 'leave-apply-offline');

  await setAirplaneMode(page, false);
  await page.goto(`/leave/${request.id}`);
  await page.getByRole('button', { name: 'Cancel request' }).click();
  await page.getByRole('button', { name: 'Yes, cancel it' }).click();
  await page.getByText('Request cancelled').waitFor();
  await page.getByText('Request cancelled').waitFor({ state: 'hidden' });
  await captureScreen(page, 'leave-request-cancelled');
});

test('leave without data', async ({ page }) => {
  const { employee } = await createTeam();
  await signIn(page, employee, `/leave/${employee.id}`);
  await page.getByText('No longer available').waitFor();
  await captureScreen(page, 'leave-request-missing');
  await page.route(`${API_URL}/leave-balances?*`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: [] }),
  );
  await page.goto('/leave/apply');
  await page.getByText('No leave to apply for').waitFor();
  await captureScreen(page, 'leave-apply-no-types');
  await captureQueryStates(page, 'leave', '/leave');
  await captureQueryStates(page, 'leave-apply', '/leave/apply');
});
