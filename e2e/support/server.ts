/** Arranges and inspects data through the fixture endpoints in server/dev/e2e. */
import { API_URL } from './environment';

export type Row = { id: string } & Record<string, unknown>;
export type EmployeeRow = Row & { email: string; name: string };
export type Account = { email: string; password?: string };

export const FACTORY_PASSWORD = 'correct-horse-42';

const COMPANY_UTC_OFFSET_MS = 8 * 3_600_000;

async function sendRequest<Result>(
  method: string,
  path: string,
  body?: object,
  token?: string,
): Promise<Result> {
  const response = await fetch(API_URL + path, {
    method,
    body: body && JSON.stringify(body),
    // Uvicorn closes an idle connection, which can race with its reuse.
    headers: {
      Connection: 'close',
      'Content-Type': 'application/json',
      ...(token && { Authorization: `Bearer ${token}` }),
    },
  });
  const text = await response.text();
  if (!response.ok) throw new Error(`${method} ${path} answered ${response.status}: ${text}`);
  return JSON.parse(text || 'null') as Result;
}

export const resetDatabase = () => sendRequest('POST', '/e2e/reset');

export const seedDemoCompany = () => sendRequest('POST', '/e2e/demo');

export const getDemoAccount = (login: string): Account => ({
  email: `${login}@serimaju.example`,
  password: 'rakan-demo',
});

/** `createRecord('attendance.ShiftFactory', { employee, date })`: a relation takes a returned row. */
export const createRecord = <Result = Row>(factory: string, attributes: object = {}) =>
  sendRequest<Result>('POST', `/e2e/factories/${factory}`, attributes);

/** `listRecords('attendance.ClockEvent', { employee: id })`: `filters` are ORM lookups. */
export const listRecords = (model: string, filters: Record<string, string> = {}) =>
  sendRequest<Row[]>('GET', `/e2e/models/${model}?${new URLSearchParams(filters)}`);

export const listEmails = () =>
  sendRequest<{ to: string; subject: string; body: string }[]>('GET', '/e2e/emails');

export const createEmployee = (attributes: object = {}) =>
  createRecord<EmployeeRow>('accounts.EmployeeFactory', attributes);

export async function createTeam() {
  const admin = await createEmployee({ name: 'Aina Yusof', role: 'admin', dept: 'HR' });
  const manager = await createEmployee({ name: 'Daniel Tan', role: 'manager' });
  const employee = await createEmployee({ name: 'Nur Aisyah Rahman', manager });
  return { admin, manager, employee };
}

/** Returns a function that calls the real API as `account`. */
export async function createApiClient({ email, password = FACTORY_PASSWORD }: Account) {
  const { accessToken } = await sendRequest<{ accessToken: string }>('POST', '/auth/login', {
    email,
    password,
  });
  return <Result = Row>(method: string, path: string, body?: object) =>
    sendRequest<Result>(method, path, body, accessToken);
}

/** Returns the company's date and `HH:MM`, `offsetMinutes` from now. */
export function getCompanyTime(offsetMinutes = 0): { date: string; time: string } {
  const wallClock = new Date(
    Date.now() + COMPANY_UTC_OFFSET_MS + offsetMinutes * 60_000,
  ).toISOString();
  return { date: wallClock.slice(0, 10), time: wallClock.slice(11, 16) };
}

export const getCompanyDate = (offsetDays = 0) => getCompanyTime(offsetDays * 24 * 60).date;
