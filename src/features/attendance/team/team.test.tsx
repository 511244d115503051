import { createPage, failWithNetworkError, mockEndpoint } from '@testing/api';
import { createDay } from '@testing/attendance';
import { createEmployee } from '@testing/fixtures';
import { isRerenderedBy, pressButton, pressControl } from '@testing/interactions';
import { launchSignedInApp } from '@testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TeamMember } from '@/services/generated/types.gen';
import { invalidateTags } from '@/services/queryClient';

function createMember(index: number, overrides: Partial<TeamMember> = {}): TeamMember {
  const id = `member-${index}`;
  return {
    id,
    employee: { id, name: `Member ${index}`, dept: 'Sales', photoUrl: null },
    state: 'on_time',
    groups: ['in'],
    isClockedIn: false,
    day: createDay(),
    ...overrides,
  };
}

const LATE: Partial<TeamMember> = { state: 'late', groups: ['in', 'late'] };
const MEMBERS = Array.from({ length: 12 }, (_, index) =>
  createMember(index, index === 1 ? LATE : {}),
);

async function openTeam() {
  mockEndpoint('get', '/approvals/:kind', createPage([]));
  const app = await launchSignedInApp({
    path: 'team',
    home: { employee: createEmployee({ role: 'manager' }) },
  });
  await screen.findByText('Member 0');
  return app;
}

/** Answers with the reply whose key is the request's query string without its `date`. */
function mockByQuery(path: string, replies: Record<string, object>) {
  return mockEndpoint('get', path, ({ url }) => {
    const parameters = new URLSearchParams(url.search);
    parameters.delete('date');
    return replies[parameters.toString()] ?? failWithNetworkError();
  });
}

const typeSearch = async (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search by name or department'), text);

const listNames = () => screen.queryAllByText(/^Member/).map((text) => text.props.children);

afterEach(() => jest.useRealTimers());

describe('a small team', () => {
  async function openSmallTeamAndDisconnect() {
    mockEndpoint('get', '/attendance/team', createPage(MEMBERS));
    const { controls } = await openTeam();
    await act(async () => controls.updateSettings({ isOnline: false }));
  }

  beforeEach(openSmallTeamAndDisconnect);

  it('counts a late member as in', () => {
    expect(screen.getByRole('checkbox', { name: 'In: 12' })).toBeOnTheScreen();
  });

  it('lists only the people of a chosen count', async () => {
    await pressControl('checkbox', 'Late: 1');

    expect(listNames()).toEqual(['Member 1']);
  });

  it('finds a person by name', async () => {
    await typeSearch(' member 7');

    await waitFor(() => expect(listNames()).toEqual(['Member 7']));
  });

  it('re-renders no row for a keystroke', async () => {
    expect(await isRerenderedBy('Member 0', () => typeSearch('M'))).toBe(false);
  });

  it('offers no department choice when everyone is in one department', () => {
    expect(screen.queryByText('All departments')).toBeNull();
  });
});

describe('a large team', () => {
  const createCountPage = (memberCount: number, nextCursor: string | null = null) =>
    createPage([{ group: 'late', memberCount }], nextCursor);

  function mockLargeTeam() {
    mockEndpoint('get', '/attendance/team/departments', ['Sales', 'Warehouse']);
    mockByQuery('/attendance/team', {
      '': createPage(MEMBERS, 'member-11'),
      'cursor=member-11': createPage([createMember(12)]),
      'group=late': createPage([], 'member-499'),
      'group=late&cursor=member-499': createPage([createMember(600, LATE)]),
      'search=700': createPage([createMember(700)]),
      'dept=Warehouse': createPage([createMember(800, LATE)]),
    });
    return mockByQuery('/attendance/team/counts', {
      '': createCountPage(30, 'member-499'),
      'cursor=member-499': createCountPage(12),
    });
  }

  it('sums the counts of every page', async () => {
    mockLargeTeam();
    await openTeam();

    expect(await screen.findByRole('checkbox', { name: 'Late: 42' })).toBeOnTheScreen();
  });

  it('shows no count when a later page of counts fails', async () => {
    mockLargeTeam();
    mockByQuery('/attendance/team/counts', { '': createCountPage(30, 'member-499') });
    await openTeam();

    await screen.findByRole('button', { name: 'Retry' });

    expect(screen.queryAllByRole('checkbox')).toEqual([]);
  });

  it('finds the people of a count beyond an empty page', async () => {
    mockLargeTeam();
    await openTeam();

    await pressControl('checkbox', 'Late: 42');

    await waitFor(() => expect(listNames()).toEqual(['Member 600']));
  });

  it('finds a person who is not on a loaded page', async () => {
    mockLargeTeam();
    await openTeam();

    await typeSearch('700');

    await waitFor(() => expect(listNames()).toEqual(['Member 700']));
  });

  it('counts only a chosen department', async () => {
    mockLargeTeam();
    await openTeam();

    await pressButton(/All departments/);
    await pressControl('radio', 'Warehouse');

    expect(await screen.findByRole('checkbox', { name: 'Late: 1' })).toBeOnTheScreen();
  });

  it('recounts once for a burst of clock events, after 10 s', async () => {
    jest.useFakeTimers({ advanceTimers: true });
    mockLargeTeam();
    const { services } = await openTeam();
    await screen.findByRole('checkbox', { name: 'Late: 42' });
    const requests = mockByQuery('/attendance/team/counts', { '': createCountPage(43) });

    for (let eventCount = 0; eventCount < 3; eventCount += 1) {
      await act(() => invalidateTags(services.queryClient, ['attendance']));
    }
    await act(() => jest.advanceTimersByTimeAsync(10_000));

    await screen.findByRole('checkbox', { name: 'Late: 43' });
    expect(requests).toHaveLength(1);
  });
});
