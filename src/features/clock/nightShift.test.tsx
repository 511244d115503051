import { failWithNetworkError, mockEndpoint } from '@testing/api';
import { createDay, createInstant } from '@testing/attendance';
import { NIGHT_SHIFT, QUEUED_CLOCK_IN } from '@testing/clock';
import { createAttendanceSummary } from '@testing/fixtures';
import { launchSignedInApp } from '@testing/renderApp';
import { act, screen, waitFor } from '@testing-library/react-native';

import type { AttendanceSummary } from '@/services/generated/types.gen';
import { addClockEvent } from '@/store/clockQueue';

async function launchAt(now: string, summary: Partial<AttendanceSummary> = {}) {
  jest.useFakeTimers({ now: new Date(now), advanceTimers: true });
  const attendance = createAttendanceSummary({ shifts: [NIGHT_SHIFT], ...summary });
  const { services } = await launchSignedInApp({ home: { attendance } });
  await screen.findByRole('button', { name: 'Clock In' });
  return services;
}

afterEach(() => jest.useRealTimers());

it('names tonight’s shift after the morning’s clock-out', async () => {
  const currentDay = createDay({ date: '2027-03-15', lastOutAt: createInstant('06:05') });

  await launchAt(createInstant('06:10'), { currentDay });

  expect(screen.getByText('Off the clock')).toBeOnTheScreen();
  expect(screen.getByText(/Next shift: Tue, 16 Mar, 22:00$/)).toBeOnTheScreen();
});

it('asks about a forgotten clock-out with the date on which the shift ended', async () => {
  const { date, startAt, endAt } = NIGHT_SHIFT;

  await launchAt(createInstant('21:55', 17), { missingClockOut: { date, startAt, endAt } });

  expect(screen.getByText('When did you leave on Wed, 17 Mar?')).toBeOnTheScreen();
});

it('names the refused clock-in, not the clock-out that was refused because of it', async () => {
  const { store } = await launchAt(createInstant('23:00', 17));

  await act(async () => {
    store.dispatch(addClockEvent({ ...QUEUED_CLOCK_IN, refusalCode: 'clock_event_too_old' }));
    store.dispatch(
      addClockEvent({ ...QUEUED_CLOCK_IN, id: 'out', type: 'out', refusalCode: 'not_clocked_in' }),
    );
  });

  expect(screen.getByText('Sent more than 24 hours late')).toBeOnTheScreen();
});

it('sends a queued event as soon as /home answers', async () => {
  const requests = mockEndpoint('post', '/clock-events', failWithNetworkError);
  const { store, queryClient } = await launchAt(createInstant('21:55'));
  // Dispatched directly, the event has no retry timer that could send it.
  await act(async () => void store.dispatch(addClockEvent(QUEUED_CLOCK_IN)));

  await act(() => queryClient.refetchQueries());

  await waitFor(() => expect(requests[0]?.body).toMatchObject({ id: QUEUED_CLOCK_IN.id }));
});
