import { waitForPdfPage } from '../support/media';
import { setAirplaneMode, signIn } from '../support/phone';
import { captureQueryStates, captureScreen } from '../support/screenshots';
import { createEmployee, getDemoAccount, seedDemoCompany } from '../support/server';
import { test } from '../support/test';

test('reading and searching the handbook', async ({ page }) => {
  await seedDemoCompany();
  await signIn(page, getDemoAccount('aisyah'), '/handbook');
  for (const [title, name] of [
    ['Annual leave', 'document'],
    ['Expenses and mileage', 'document-table'],
    ['Code of conduct', 'document-pdf'],
  ] as const) {
    await page.getByRole('button', { name: title }).click();
    await page.getByRole('heading', { name: title }).waitFor();
    await page.getByText('Available offline').filter({ visible: true }).last().waitFor();
    if (name === 'document-pdf') await waitForPdfPage(page.getByRole('document', { name: title }));
    await captureScreen(page, name);
    await page.getByRole('button', { name: 'Back' }).click();
  }
  await captureScreen(page, 'handbook');

  await page.getByRole('searchbox').fill('manager');
  await page.getByText('Your manager answers').waitFor();
  await captureScreen(page, 'handbook-search');

  await setAirplaneMode(page, true);
  await page.getByText('Nothing found').waitFor();
  await captureScreen(page, 'handbook-search-offline');

  await page.getByRole('button', { name: 'Show all documents' }).click();
  await page.getByRole('button', { name: 'Annual leave' }).waitFor();
  await captureScreen(page, 'handbook-offline');
});

test('handbook states', async ({ page }) => {
  await signIn(page, await createEmployee(), '/handbook');
  await page.getByText('No documents yet').waitFor();
  await captureScreen(page, 'handbook-empty');
  await page.goto(`/handbook/${crypto.randomUUID()}`);
  await page.getByText('No longer available').waitFor();
  await captureScreen(page, 'document-missing');
  await captureQueryStates(page, 'handbook', '/handbook');
  await captureQueryStates(page, 'document', `/handbook/${crypto.randomUUID()}`);
});
