import { failWithNetworkError, mockEndpoint } from './api';
import { createInstant } from './attendance';
import { createAttendanceSummary } from './fixtures';
import { launchSignedInApp } from './renderApp';
import { act, screen } from '@testing-library/react-native';
import type { AttendanceSummary } from '@/services/generated/types.gen';
import { addClockEvent, type QueuedClockEvent } from '@/store/clockQueue';

type LaunchOptions = {
  now?: string;
  summary?: Partial<AttendanceSummary>;
  localEvents?: QueuedClockEvent[];
  isOnline?: boolean;
};

export async function launchAttendance(path: string, options: LaunchOptions = {}) {
  const { now = createInstant('15:00', 18), summary, localEvents = [], isOnline = true } = options;
  jest.useFakeTimers({ now: new Date(now), advanceTimers: true });
  mockEndpoint('post', '/clock-events', failWithNetworkError);
  const home = { attendance: createAttendanceSummary(summary) };
  const { services } = await launchSignedInApp({ path, home, settings: { isOnline } });
  await screen.findByRole('tab', { name: 'Daily log' });
  await act(async () =>
    localEvents.forEach((event) => services.store.dispatch(addClockEvent(event))),
  );
}

afterEach(() => jest.useRealTimers());
