import type { Page } from '@playwright/test';

import type { QueuedClockEvent } from '@/store/clockQueue';

import type { Row } from './server';

export const toCompanyInstant = (date: string, time: string) => `${date}T${time}:00+08:00`;

/** Restarts the app on the Daily log of `date`. */
export async function openDay(page: Page, date: string): Promise<void> {
  await page.goto(`/attendance?segment=log&date=${date}`);
}

type LocalEvent = Pick<QueuedClockEvent, 'date' | 'type' | 'refusalCode'> & { time: string };

/** Writes the phone's clock queue, which the app reads at its next start. */
export async function storeLocalClockEvents(page: Page, employee: Row, events: LocalEvent[]) {
  const queuedEvents = events.map(({ time, ...event }) => ({
    ...event,
    id: crypto.randomUUID(),
    employeeId: employee.id,
    at: toCompanyInstant(event.date, time),
    lat: 3.1106,
    lng: 101.6654,
    accuracyM: 10,
    isMocked: false,
  }));
  await page.evaluate(
    (value) => localStorage.setItem('persist:clockQueue', value),
    JSON.stringify({
      events: JSON.stringify(queuedEvents),
      _persist: JSON.stringify({ version: 1, rehydrated: true }),
    }),
  );
}
