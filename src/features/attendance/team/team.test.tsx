import { createPage, mockEndpoint } from '@testing/api';
import { createDay } from '@testing/attendance';
import { createEmployee } from '@testing/fixtures';
import { isRerenderedBy, pressControl } from '@testing/interactions';
import { launchSignedInApp } from '@testing/renderApp';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { TeamMember } from '@/services/generated/types.gen';

const MEMBERS = Array.from({ length: 12 }, (_, index): TeamMember => ({
  employee: { id: `employee-${index}`, name: `Member ${index}`, dept: 'Sales', photoUrl: null },
  state: index === 1 ? 'late' : 'on_time',
  isClockedIn: false,
  day: createDay(),
}));

const typeSearch = async (text: string) =>
  fireEvent.changeText(screen.getByLabelText('Search by name or department'), text);

beforeEach(async () => {
  mockEndpoint('get', '/attendance/team', { members: MEMBERS });
  mockEndpoint('get', '/approvals/:kind', createPage([]));
  await launchSignedInApp({
    path: 'team',
    home: { employee: createEmployee({ role: 'manager' }) },
  });
  await screen.findByText('Member 0');
});

it('lists only the people of a chosen count', async () => {
  await pressControl('checkbox', 'Late: 1');

  expect(screen.getAllByText(/^Member/).map((text) => text.props.children)).toEqual(['Member 1']);
});

it('finds a person by name', async () => {
  await typeSearch(' member 7');

  await waitFor(() => expect(screen.queryByText('Member 0')).toBeNull());
  expect(screen.getByText('Member 7')).toBeOnTheScreen();
});

it('re-renders no row for a keystroke', async () => {
  expect(await isRerenderedBy('Member 0', () => typeSearch('M'))).toBe(false);
});
