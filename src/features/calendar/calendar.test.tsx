import { failWithNetworkError, mockEndpoint } from '@testing/api';
import { createLeaveRequest, MANAGER } from '@testing/leaveFixtures';
import { pressButton, pressControl } from '@testing/interactions';
import { launchSignedInApp } from '@testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { CalendarMonth } from '@/services/generated/types.gen';

function createMonth(month: string): CalendarMonth {
  const leave = {
    requestId: 'request-1',
    portion: 'full',
    status: 'approved',
    days: 2,
    typeNames: { en: 'Annual', ms: 'Cuti tahunan', zh: '年假' },
  } as const;
  return {
    events: [],
    holidays: [],
    birthdays: [{ employee: MANAGER, month: Number(month.slice(5)), day: 19 }],
    leave: [19, 20].map((day) => ({ ...leave, date: `${month}-${day}` })),
  };
}

beforeEach(() => {
  mockEndpoint('get', '/calendar', ({ url }) => createMonth(url.searchParams.get('month') ?? ''));
});

it('names the kinds of a date for a screen reader', async () => {
  await launchSignedInApp({ path: 'calendar' });

  expect(
    await screen.findByRole('radio', { name: / 19 .*, Birthday, My leave$/ }),
  ).toBeOnTheScreen();
});

it('opens the request of a leave date', async () => {
  mockEndpoint('get', '/leave-requests/request-1', createLeaveRequest({ reason: 'Wedding' }));
  await launchSignedInApp({ path: 'calendar' });
  await pressControl('radio', / 20 .*My leave/);

  await pressButton(/Annual/);

  expect(await screen.findByText('Wedding')).toBeOnTheScreen();
});

it('lists leave of several dates once among the later items', async () => {
  await launchSignedInApp({ path: 'calendar' });

  await pressButton('Next');

  expect(await screen.findAllByText('My leave · 2 days')).toHaveLength(1);
});

it('does not show a month that failed to load as empty', async () => {
  mockEndpoint('get', '/calendar', failWithNetworkError);
  await launchSignedInApp({ path: 'calendar' });

  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
  expect(screen.queryByText('Nothing on this day')).toBeNull();
});
