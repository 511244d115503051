import type { Page } from '@playwright/test';

import { addMonths, getMonth, parseDate } from '@/utils/dates';

import { signIn } from './support/phone';
import { createRecord, createTeam, getCompanyDate } from './support/server';
import { expect, test } from './support/test';

async function swipeLeft(page: Page): Promise<void> {
  await page.mouse.move(320, 220);
  await page.mouse.down();
  await page.mouse.move(80, 224, { steps: 8 });
  await page.mouse.up();
}

test('a swipe shows the next month, whose event opens with its details', async ({ page }) => {
  const { employee } = await createTeam();
  const date = `${addMonths(getMonth(getCompanyDate()), 1)}-15`;
  await createRecord('calendar.CompanyEventFactory', {
    date,
    title: 'Town hall',
    start_time: '15:00',
    description: 'Bring your questions.',
  });
  await signIn(page, employee, '/calendar');
  await expect(page.getByText('Nothing on this day')).toBeVisible();

  await swipeLeft(page);
  await page
    .getByRole('radio', { name: `${parseDate(date).format('D MMMM YYYY')}, Company event` })
    .click();
  await page.getByRole('button', { name: /Town hall/ }).click();

  await expect(page.getByRole('dialog')).toContainText('Bring your questions.');
});
