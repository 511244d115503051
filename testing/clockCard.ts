import type { DevSettings } from '@dev/controls';
import { screen } from '@testing-library/react-native';

import type { AttendanceSummary, ClockEvent } from '@/services/generated/types.gen';

import { mockEndpoint } from './api';
import { DAY_SHIFT, STORED_CLOCK_IN } from './clock';
import { createAttendanceSummary } from './fixtures';
import { launchSignedInApp } from './renderApp';

afterEach(() => jest.useRealTimers());

/** `dayAndTime` is `DD HH:MM:SS` in March 2027, in the company's time zone. */
export async function launchHomeAt(
  dayAndTime: string,
  summary: Partial<AttendanceSummary> = {},
  settings?: Partial<DevSettings>,
) {
  jest.useFakeTimers({
    now: new Date(`2027-03-${dayAndTime.replace(' ', 'T')}+08:00`),
    advanceTimers: true,
  });
  const attendance = createAttendanceSummary({ shifts: [DAY_SHIFT], ...summary });
  const app = await launchSignedInApp({ home: { attendance }, settings });
  await screen.findByRole('button', { name: summary.openWorkSession ? 'Clock Out' : 'Clock In' });
  return app;
}

export function mockClockEndpoint(overrides: Partial<ClockEvent> = {}) {
  return mockEndpoint('post', '/clock-events', ({ body }) => ({
    ...STORED_CLOCK_IN,
    id: (body as ClockEvent).id,
    ...overrides,
  }));
}
