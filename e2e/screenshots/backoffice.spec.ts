import type { Page } from '@playwright/test';

import {
  chooseCsvFile,
  clickButton,
  clickLink,
  openFromSidebar,
  previewImport,
} from '../support/backoffice';
import { API_URL } from '../support/environment';
import { signInToBackOffice } from '../support/phone';
import { expectNoSeriousViolations } from '../support/screenshots';
import { createEmployee, getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

/** Pages that neither the sidebar nor the first row of a list opens. */
const OTHER_PATHS = [
  'accounts/employee/add',
  'announcements/announcement/add',
  'attendance/attendancecorrection/add',
  'attendance/shift/add',
  'calendar/companyevent/add',
  'claims/batches/new',
  'company/publicholiday/add',
  'company/publicholiday/load',
  'handbook/document/add',
  'imports/employees',
  'leave/leavebalance/carry-forward',
  'leave/leaverequest/file',
  'password_change',
];

// Django marks each date field when the browser is in another time zone than the company.
test.use({ timezoneId: 'Asia/Kuala_Lumpur' });

/** Saves the page as screenshots/backoffice-<theme>/<name>.png in both themes, and audits it. */
async function capturePage(page: Page, name: string): Promise<void> {
  const fileName = name.toLowerCase().replace(/\W+/g, '-');
  await page.waitForLoadState('networkidle');
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    // unfold reads the colour scheme only when the page loads.
    await page
      .locator('html')
      .evaluate((html, isDark) => html.classList.toggle('dark', isDark), colorScheme === 'dark');
    await page.screenshot({
      path: `screenshots/backoffice-${colorScheme}/${fileName}.png`,
      animations: 'disabled',
    });
  }
  await expectNoSeriousViolations(page, name);
}

async function openDemoCompany(page: Page): Promise<void> {
  await seedDemoCompany();
  await signInToBackOffice(page, getDemoAccount('aina'));
}

test('back office: a new installation', async ({ page }) => {
  await page.setViewportSize({ width: 1360, height: 900 });
  await page.goto(`${API_URL}/admin/`);
  await capturePage(page, 'sign-in');
  await signInToBackOffice(page, await createEmployee({ name: 'Aina Yusof', role: 'admin' }));
  await capturePage(page, 'checklist');
  await openFromSidebar(page, 'Sites');
  await capturePage(page, 'sites-empty');
});

test('back office: every list, record and form', async ({ page }) => {
  await openDemoCompany(page);
  for (const title of await page.locator('#nav-sidebar-apps a > span:last-child').allInnerTexts()) {
    await openFromSidebar(page, title);
    await capturePage(page, title);
    const firstRecord = page.locator('#result_list tbody a').first();
    if (await firstRecord.isVisible()) {
      await firstRecord.click();
      await capturePage(page, `${title}-record`);
    }
  }
  for (const path of OTHER_PATHS) {
    await page.goto(`${API_URL}/admin/${path}/`);
    await capturePage(page, path);
  }
});

test('back office: previews and confirmations', async ({ page }) => {
  await openDemoCompany(page);
  const header = 'Employee No;Name;E-mail;Department;Manager;Date of birth;Shoe size';
  await previewImport(page, 'Employees', [header, '00201;Ali;ali;Sales;;04/13/1990']);
  await capturePage(page, 'import-errors');
  await previewImport(page, 'Employees', [
    header,
    '00110;Tan Mei Ling;meiling@serimaju.example;Marketing;00102',
    '00201;Ali bin Ahmad;ali@serimaju.example;Sales;00202;03/04/1990',
    '00202;陈美华;meihua@serimaju.example;Sales;00103;25/12/1985',
  ]);
  await capturePage(page, 'import-preview');
  await clickButton(page, 'Import 3 rows');
  await clickLink(page, 'Invite new staff');
  await capturePage(page, 'invitations');
  await clickLink(page, 'Go back');
  await clickLink(page, 'Ali bin Ahmad');
  await clickLink(page, 'One-time password');
  await clickButton(page, 'Issue password');
  await capturePage(page, 'one-time-password');
  await openFromSidebar(page, 'Employees');
  await clickLink(page, 'Daniel Tan');
  await clickLink(page, 'Deactivate');
  await capturePage(page, 'deactivation');
  await openFromSidebar(page, 'Audit trail');
  await capturePage(page, 'audit-trail-changes');

  await openFromSidebar(page, 'Roster');
  await clickButton(page, 'Copy week');
  await capturePage(page, 'roster-copy');
  await clickLink(page, 'Go back');
  await clickButton(page, 'Assign pattern');
  await capturePage(page, 'roster-pattern');
  await clickButton(page, 'Preview');
  await capturePage(page, 'roster-preview');

  await openFromSidebar(page, 'Pay run');
  await chooseCsvFile(page, 'payroll.csv', [
    'Staff ID,Name,Basic,Allowance,Gross Pay,EPF,SOCSO,Net Pay',
    '00109,Aisyah,"4,200.00",300.00,"4,500.00",495.00,22.25,"3,982.75"',
    '00110,Mei Ling,"3,800.00",0,"3,800.00",418.00,18.75,"3,363.25"',
  ]);
  await clickButton(page, 'Continue');
  await capturePage(page, 'pay-run-columns');
  await clickButton(page, 'Save and check totals');
  await capturePage(page, 'pay-run-totals');
});
