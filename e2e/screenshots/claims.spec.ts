import type { Page } from '@playwright/test';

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
import { test } from '../support/test';

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function captureWhenShown(page: Page, text: string, name: string) {
  await page.getByText(text).filter({ visible: true }).first().waitFor();
  await captureScreen(page, name);
}

test('an employee’s claims', async ({ page }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/claims');
  await captureWhenShown(page, 'more is waiting', 'claims');

  for (const [status, row] of [
    ['submitted', /HQ → Seremban/],
    ['reimbursed', /Melaka dealer visit/],
    ['approved', /Penang site visit/],
    ['rejected', /Dinner with distributor/],
    ['draft', /Printer toner/],
  ] as const) {
    await pressButton(page, row);
    await captureWhenShown(page, 'Draft created', `claim-${status}`);
    await pressButton(page, 'Back');
  }

  await pressButton(page, 'New claim');
  await captureWhenShown(page, 'Entertainment', 'claim-form-expense');
  await pressButton(page, 'Submit');
  await captureWhenShown(page, 'Choose a category.', 'claim-form-errors');
  await page.getByRole('tab', { name: 'Mileage' }).click();
  await pressButton(page, /HQ → Seremban · 125 km/);
  await captureWhenShown(page, '125 km × 0.60 MYR', 'claim-form-mileage');
  await captureScreen(page, 'claim-form-mileage-total', {
    scrollTarget: page.getByText('You’ll claim'),
  });

  await pressButton(page, 'Submit');
  await page.getByText('Draft created').waitFor();
  await page.goto('/claims/new');
  await page.getByRole('tab', { name: 'Mileage' }).click();
  await pressButton(page, /HQ → Seremban · 125 km/);
  await pressButton(page, 'Submit');
  await captureWhenShown(page, 'Have you claimed this already?', 'claim-form-duplicate');

  await page.goto('/claims/new');
  await page.getByRole('textbox', { name: 'Amount' }).fill('48.20');
  await setAirplaneMode(page, true);
  await pressButton(page, 'Add receipt');
  await pickFiles(page.getByRole('button', { name: 'Take a photo' }), await createPhoto(page));
  await page.getByRole('button', { name: 'Open photo.jpg' }).waitFor();
  await page.reload();
  await captureWhenShown(page, 'Start over', 'claim-form-restored-offline');
  await setAirplaneMode(page, false);
  await captureQueryStates(page, 'claims', '/claims');
});

test('a draft claim', async ({ page }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/claims');
  await pressButton(page, /Printer toner/);
  await pressButton(page, 'Delete draft');
  await captureWhenShown(page, 'Delete this draft?', 'claim-deletion');
  await pressButton(page, 'Cancel');

  await pressButton(page, 'Edit');
  await captureWhenShown(page, 'Entertainment', 'claim-form-edit');
  await page.getByRole('textbox', { name: 'Amount' }).fill('131.50');
  await pressButton(page, 'Back');
  await captureWhenShown(page, 'Discard your changes?', 'claim-form-discard');
});

test('claims offline, and a filter without matches', async ({ page }) => {
  const { employee } = await createTeam();
  await createRecord('claims.ClaimFactory', {
    employee,
    date: getCompanyDate(-2),
    amount_minor_units: 18640,
    category__name_en: 'Client meals',
    category__name_ms: 'Makan bersama pelanggan',
    category__name_zh: '客户餐费',
  });
  await signIn(page, employee, '/claims');
  await page.getByText('Approved, to be paid').waitFor();
  await page.getByRole('radio', { name: 'Rejected' }).click();
  await captureWhenShown(page, 'No claims with this status', 'claims-no-match');
  await pressButton(page, 'Show all claims');
  await setAirplaneMode(page, true);
  await captureWhenShown(page, 'Offline', 'claims-offline');
});

test('approving and reimbursing claims', async ({ openPhone }) => {
  await seedDemoCompany();
  const page = await openPhone(getDemoAccount('daniel'), '/approvals?tab=claims');
  await captureWhenShown(page, 'Duplicate?', 'approvals-claims');
  await pressButton(page, 'Select');
  await page.getByRole('checkbox', { name: /Hafiz/ }).click();
  await captureScreen(page, 'approvals-selection');
  await pressButton(page, 'Cancel');

  await pressButton(page, /Tan Mei Ling/);
  await captureWhenShown(page, 'Possible duplicate', 'claim-review');
  await pressButton(page, 'Add a comment');
  await captureWhenShown(page, 'Approve with a comment', 'claim-approval-comment');
  await page.getByRole('button', { name: 'Close' }).click({ position: { x: 8, y: 8 } });
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject request');
  await captureWhenShown(page, 'Add a comment to say why.', 'claim-rejection');
  await page.getByRole('textbox', { name: 'Comment' }).fill('Already claimed last week.');
  await pressButton(page, 'Reject request');
  await page.getByRole('button', { name: 'Approve', exact: true, disabled: false }).waitFor();
  await captureWhenShown(page, 'Rejected for Tan Mei Ling', 'claim-review-next');

  const adminPage = await openPhone(getDemoAccount('aina'), '/approvals?tab=claims');
  await pressButton(adminPage, 'Show everyone');
  await adminPage.getByRole('radio', { name: 'Decided' }).click();
  await captureWhenShown(adminPage, 'Reimbursed', 'approvals-decided');
  await adminPage.goto('/reimbursements');
  await captureWhenShown(adminPage, '6 claims', 'reimbursements');
  await pressButton(adminPage, /Muhammad Amirul/);
  await pressButton(adminPage, 'Mark reimbursed');
  await captureWhenShown(adminPage, 'Yes, it’s paid', 'claim-reimbursement');
});

test('no claims', async ({ page }) => {
  await signIn(page, (await createTeam()).admin, '/claims');
  await captureWhenShown(page, 'No claims yet', 'claims-empty');
  await page.goto('/approvals?tab=claims');
  await captureWhenShown(page, 'All caught up', 'approvals-empty');
  await page.goto('/reimbursements');
  await captureWhenShown(page, 'Nothing to reimburse', 'reimbursements-empty');
  await page.goto('/claims/00000000-0000-0000-0000-000000000000');
  await captureWhenShown(page, 'No longer available', 'claim-missing');
});
