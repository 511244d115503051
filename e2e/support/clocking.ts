import { createRecord, type EmployeeRow, getCompanyTime } from './server';

/** Creates an 8-hour shift at the fake phone's position, starting `startOffsetMinutes` from now. */
export async function createShiftFromNow(employee: EmployeeRow, startOffsetMinutes: number) {
  const site = await createRecord('company.SiteFactory', { name: 'Bangsar South HQ' });
  const { date, time: start } = getCompanyTime(startOffsetMinutes);
  const { time: end } = getCompanyTime(startOffsetMinutes + 8 * 60);
  await createRecord('attendance.ShiftFactory', { employee, site, date, start, end });
  return { site, date };
}

export function createClockEventMinutesAgo(minutes: number, attributes: object) {
  const at = new Date(Date.now() - minutes * 60_000).toISOString();
  return createRecord('attendance.ClockEventFactory', { at, ...attributes });
}
