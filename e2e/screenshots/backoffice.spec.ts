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
import { expect, test } from '../support/test';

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
  'company/site/add',
  'handbook/document/add',
  'imports/employees',
  'leave/leavebalance/carry-forward',
  'leave/leaverequest/file',
  'password_change',
  'payslips/payslip/add',
];

const VIEWPORT = { width: 1360, height: 900 };
const MAX_CAPTURE_HEIGHT = 1600;

// Django marks each date field when the browser is in another time zone than the company.
test.use({ timezoneId: 'Asia/Kuala_Lumpur' });

async function expectEmptyConsole(page: Page, name: string): Promise<void> {
  const warnings = (await page.consoleMessages())
    .filter((message) => message.type() === 'warning' || message.type() === 'error')
    .map((message) => message.text());
  const errors = (await page.pageErrors()).map(({ message }) => message);
  expect.soft([...warnings, ...errors], `console of ${name}`).toEqual([]);
}

/** A full-page screenshot would draw the sticky footer across the middle of a long page. */
async function fitViewportToPage(page: Page): Promise<void> {
  const pageHeight = await page.locator('html').evaluate((html) => html.scrollHeight);
  await page.setViewportSize({ ...VIEWPORT, height: Math.min(pageHeight, MAX_CAPTURE_HEIGHT) });
}

/** Saves the page as screenshots/backoffice-<theme>/<name>.png in both themes, and audits each. */
async function capturePage(page: Page, name: string): Promise<void> {
  const fileName = name.toLowerCase().replace(/\W+/g, '-');
  await page.waitForLoadState('networkidle');
  await fitViewportToPage(page);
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
    await expectNoSeriousViolations(page, `${name} (${colorScheme})`);
  }
  await expectEmptyConsole(page, name);
  await page.setViewportSize(VIEWPORT);
}

async function openDemoCompany(page: Page): Promise<void> {
  await seedDemoCompany();
  await signInToBackOffice(page, getDemoAccount('aina'));
}

test('back office: a new installation', async ({ page }) => {
  await page.setViewportSize(VIEWPORT);
  await page.goto(`${API_URL}/admin/`);
  await capturePage(page, 'sign-in');
  await page.getByRole('link', { name: 'Forgot password?' }).click();
  await capturePage(page, 'forgot-password');
  await signInToBackOffice(page, await createEmployee({ name: 'Aina Yusof', role: 'admin' }));
  await capturePage(page, 'checklist');
  await openFromSidebar(page, 'Sites');
  await capturePage(page, 'sites-empty');
  await clickLink(page, 'Add site');
  await clickButton(page, /^Save$/);
  await capturePage(page, 'site-errors');
  await page.goto(`${API_URL}/admin/company/publicholiday/load/`);
  await capturePage(page, 'holiday-selection');
});

test('back office: every list and record', async ({ page }) => {
  test.slow();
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
});

test('back office: forms', async ({ page }) => {
  await openDemoCompany(page);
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

test('back office: decisions and record actions', async ({ page }) => {
  await openDemoCompany(page);
  await openFromSidebar(page, 'Leave requests');
  await page.getByText('filter_list', { exact: true }).click();
  await capturePage(page, 'filters');
  await page.goto(`${API_URL}/admin/leave/leaverequest/?status__exact=pending`);
  await page.locator('#result_list tbody a').first().click();
  await clickLink(page, 'Reject');
  await capturePage(page, 'leave-rejection');
  await openFromSidebar(page, 'Leave balances');
  await clickLink(page, 'Change');
  await capturePage(page, 'leave-balance-change');

  await openFromSidebar(page, 'Reimbursement batches');
  await clickLink(page, 'New batch');
  await clickButton(page, 'Create batch');
  await capturePage(page, 'batch-open');
  await clickLink(page, 'Mark paid');
  await capturePage(page, 'batch-payment');

  await openFromSidebar(page, 'Announcements');
  await clickLink(page, /people$/);
  await capturePage(page, 'announcement-unread');
  await openFromSidebar(page, 'Company events');
  await page.locator('#result_list tbody a').first().click();
  await clickLink(page, 'History');
  await capturePage(page, 'history');
  await page.goBack();
  await clickLink(page, /^Delete/);
  await capturePage(page, 'deletion');
  await clickButton(page, 'Delete');
  await expect(page.getByText('was deleted successfully')).toBeVisible();
});
