import { failWithNetworkError, mockEndpoint, mockPendingEndpoint } from '@testing/api';
import { pressButton } from '@testing/interactions';
import { createLeaveBalance, createLeavePreview, createLeaveRequest } from '@testing/leaveFixtures';
import { launchSignedInApp, waitForQueries } from '@testing/renderApp';
import { screen } from '@testing-library/react-native';

function openApplication() {
  mockEndpoint('get', '/leave-balances', [createLeaveBalance()]);
  mockEndpoint('get', '/leave-requests/preview', createLeavePreview());
  return launchSignedInApp({ path: 'leave/apply?date=2027-03-22' });
}

it('confirms a request whose first response was lost, although it now overlaps itself', async () => {
  const { services } = await openApplication();
  const request = createLeaveRequest();
  mockEndpoint('post', '/leave-requests', () => {
    const preview = createLeavePreview({
      refusal: 'overlaps_request',
      overlappingRequest: request,
    });
    mockEndpoint('get', '/leave-requests/preview', preview);
    mockEndpoint('post', '/leave-requests', request);
    return failWithNetworkError();
  });
  await pressButton('Submit');
  await waitForQueries(services);

  await pressButton('Submit');

  expect(await screen.findByText('Leave request sent')).toBeOnTheScreen();
});

it('reports a request that fails after its unchanged form was closed', async () => {
  await openApplication();
  const failRequest = mockPendingEndpoint('post', '/leave-requests');
  await pressButton('Submit');
  await pressButton('Back');

  failRequest();

  expect(await screen.findByText('Couldn’t finish “Apply for leave”')).toBeOnTheScreen();
});
