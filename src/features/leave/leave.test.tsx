import { createPage, failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { createEmployee } from '@testing/fixtures';
import {
  createLeaveBalance,
  createLeavePreview,
  createLeaveRequest,
  createLeaveType,
  MANAGER,
} from '@testing/leaveFixtures';
import { isRerenderedBy, pressButton, pressControl, typeText } from '@testing/interactions';
import { launchSignedInApp } from '@testing/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { LeavePreview } from '@/services/generated/types.gen';

const LEAVE_TYPES = [
  createLeaveType('Annual'),
  createLeaveType('Medical', { allowHalfDay: false, needsAttachment: true }),
  createLeaveType('Emergency'),
  createLeaveType('Compassionate', { allowHalfDay: false }),
  createLeaveType('Unpaid'),
];

async function openApplication(preview: Partial<LeavePreview> = {}) {
  mockEndpoint('get', '/leave-requests/preview', createLeavePreview(preview));
  await launchSignedInApp({ path: 'leave/apply?date=2027-03-22' });
}

beforeEach(() => {
  mockEndpoint('get', '/leave-requests', createPage([]));
  mockEndpoint(
    'get',
    '/leave-balances',
    LEAVE_TYPES.map((leaveType) => createLeaveBalance({ leaveType })),
  );
});

describe('balances', () => {
  it('shows the types after the first four on request', async () => {
    await launchSignedInApp({ path: 'leave' });
    await screen.findByText('Compassionate');
    expect(screen.queryByText('Unpaid')).toBeNull();

    await pressButton('Show 1 more type');

    expect(screen.getByText('Unpaid')).toBeOnTheScreen();
  });

  it('loads the year before', async () => {
    await launchSignedInApp({ path: 'leave' });
    await screen.findByText('Compassionate');
    mockEndpoint('get', '/leave-balances', [createLeaveBalance({ taken: 9.5, pending: 2 })]);

    await pressButton('Previous');

    expect(await screen.findByText('9.5 taken · 2 pending')).toBeOnTheScreen();
  });
});

describe('applying', () => {
  it('re-renders no leave type for a keystroke', async () => {
    await openApplication();
    await screen.findByText('14 now, 13 after');
    await typeText('Reason (optional)', 'Weddin');

    const typeNextLetter = () => typeText('Reason (optional)', 'Wedding');

    expect(await isRerenderedBy('Medical · 14', typeNextLetter)).toBe(false);
  });

  it('shows the skipped holiday, the balance and the approver', async () => {
    const names = { en: 'Deepavali', ms: 'Deepavali', zh: '屠妖节' };
    await openApplication({ skippedHolidays: [{ id: 'holiday-1', date: '2027-03-23', names }] });

    expect(await screen.findByText('23 Mar · Deepavali')).toBeOnTheScreen();
    expect(screen.getByText('14 now, 13 after')).toBeOnTheScreen();
    expect(screen.getByText('Daniel Tan')).toBeOnTheScreen();
  });

  it.each([
    ['exceeds_balance', 'Exceeds balance'],
    ['overlaps_request', 'Overlaps another request'],
    ['no_working_days', 'No working days'],
    ['half_day_not_working_day', 'The half day isn’t a working day'],
  ] as const)('blocks the submission for %s', async (refusal, title) => {
    await openApplication({ refusal });

    expect(await screen.findByText(title)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('explains a range that the server cannot count', async () => {
    mockEndpoint('get', '/leave-requests/preview', refuseWith(400, 'range_too_long'));
    await launchSignedInApp({ path: 'leave/apply' });

    expect(await screen.findByText('A request can cover at most a year')).toBeOnTheScreen();
  });

  it('counts the days on retry after a network failure', async () => {
    mockEndpoint('get', '/leave-requests/preview', failWithNetworkError);
    await launchSignedInApp({ path: 'leave/apply' });
    await screen.findByText('Couldn’t count the days');
    mockEndpoint('get', '/leave-requests/preview', createLeavePreview());

    await pressButton('Retry');

    expect(await screen.findByText('14 now, 13 after')).toBeOnTheScreen();
  });

  it('blocks the submission until a required attachment is added', async () => {
    await openApplication();

    await pressControl('radio', /^Medical/);

    expect(await screen.findByText('Attachment needed')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Submit' })).toBeDisabled();
  });

  it('sends no half day for a type that allows none', async () => {
    const requests = mockEndpoint('post', '/leave-requests', createLeaveRequest());
    await openApplication();
    fireEvent(await screen.findByLabelText('Half day'), 'valueChange', true);
    await pressControl('radio', /^Compassionate/);

    await pressButton('Submit');

    await screen.findByText('Leave request sent');
    expect(requests).toMatchObject([{ body: { leaveTypeId: 'compassionate', halfDay: 'none' } }]);
  });

  it('sends the same request again after a network failure', async () => {
    const requests = mockEndpoint('post', '/leave-requests', failWithNetworkError);
    await openApplication();
    fireEvent.changeText(await screen.findByLabelText('Reason (optional)'), 'Wedding');
    await pressButton('Submit');
    await screen.findByText(/Can’t reach Rakan/);

    await pressButton('Submit');

    await waitFor(() => expect(requests).toHaveLength(2));
    expect(requests[0]?.body).toMatchObject({ id: expect.any(String), reason: 'Wedding' });
    expect(requests[1]?.body).toEqual(requests[0]?.body);
  });
});

describe('a request', () => {
  const PATH = '/leave-requests/request-1';

  it('shows the note of a rejection', async () => {
    const rejection = { decidedBy: MANAGER, decidedAt: '2027-03-16T10:00:00+08:00' };
    mockEndpoint(
      'get',
      PATH,
      createLeaveRequest({ ...rejection, status: 'rejected', decisionNote: 'Stock count' }),
    );
    await launchSignedInApp({ path: 'leave/request-1' });

    expect(await screen.findByText('“Stock count”')).toBeOnTheScreen();
  });

  it.each([
    ['2020-03-23', 0],
    ['2099-03-23', 1],
  ])('for approved leave on %s shows %i hints on cancelling', async (date, expectedCount) => {
    mockEndpoint('get', PATH, createLeaveRequest({ status: 'approved', start: date, end: date }));
    await launchSignedInApp({ path: 'leave/request-1' });
    await screen.findByText('Approved');

    expect(screen.queryAllByText(/^Plans changed/)).toHaveLength(expectedCount);
  });

  it('shows the approval that preceded a cancellation attempt', async () => {
    mockEndpoint('get', PATH, createLeaveRequest());
    mockEndpoint('post', `${PATH}/cancel`, refuseWith(409, 'invalid_status'));
    await launchSignedInApp({ path: 'leave/request-1' });
    await pressButton('Cancel request');
    mockEndpoint('get', PATH, createLeaveRequest({ status: 'approved' }));

    await pressButton('Yes, cancel it');

    expect(await screen.findByText('Approved')).toBeOnTheScreen();
    expect(screen.getByText(/no longer waiting/)).toBeOnTheScreen();
  });

  it('shows an approver the balance and who else is away', async () => {
    const { start, end, halfDay, status } = createLeaveRequest();
    const employee = { ...MANAGER, id: 'employee-2', name: 'Lim Wei Jie' };
    const teamAbsences = [{ id: 'request-2', employee, start, end, halfDay, status }];
    mockEndpoint('get', PATH, createLeaveRequest({ canDecide: true, teamAbsences }));
    await launchSignedInApp({
      path: 'leave/request-1',
      home: { employee: createEmployee({ ...MANAGER, role: 'manager' }) },
    });

    expect(await screen.findByText('Lim Wei Jie')).toBeOnTheScreen();
    expect(screen.getByText('13 of 14 days')).toBeOnTheScreen();
  });
});
