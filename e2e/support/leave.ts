import type { Page } from '@playwright/test';

import { listRecords, type Row } from './server';

/** Returns one of the leave types of a new installation. */
export async function getLeaveType(name: string): Promise<Row> {
  const [leaveType] = await listRecords('leave.LeaveType', { name_en: name });
  if (!leaveType) throw new Error(`No leave type is named ${name}`);
  return leaveType;
}

async function chooseDate(page: Page, label: string, date: string): Promise<void> {
  await page.getByRole('button', { name: `${label}:` }).click();
  await page.getByLabel('YYYY-MM-DD').fill(date);
  await page.getByRole('button', { name: 'Done' }).click();
}

export async function chooseLeaveDates(page: Page, start: string, end = start): Promise<void> {
  await chooseDate(page, 'Start', start);
  await chooseDate(page, 'End', end);
}

/** Returns the Monday-to-Friday dates of a week in March of `year`. */
export function listMarchWeekdays(year: number): string[] {
  const monday = 15 - new Date(Date.UTC(year, 2, 14)).getUTCDay();
  return [0, 1, 2, 3, 4].map((offset) => `${year}-03-${String(monday + offset).padStart(2, '0')}`);
}
