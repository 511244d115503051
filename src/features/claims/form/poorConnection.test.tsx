import { createPage, failWithNetworkError, mockEndpoint, mockPendingEndpoint } from '@testing/api';
import { COMPANY, createClaim, TRIP } from '@testing/claimFixtures';
import { pressButton, pressControl } from '@testing/interactions';
import { launchSignedInApp, waitForQueries } from '@testing/renderApp';
import { screen } from '@testing-library/react-native';

import type { Claim } from '@/services/generated/types.gen';

const UNFINISHED_NOTICE = /^A claim hasn’t been sent/;

async function fillMileageForm() {
  mockEndpoint('get', '/company', COMPANY);
  mockEndpoint('get', '/claims', createPage([createClaim({ title: 'HQ → Klang' })]));
  mockEndpoint('get', '/claims/recent-trips', [TRIP]);
  const app = await launchSignedInApp({ path: 'claims' });
  await pressButton('New claim');
  await pressControl('tab', 'Mileage');
  await pressButton('HQ → Seremban · 125 km');
  return app;
}

/** Submits the form, and returns a function that fails the pending request. */
async function startSubmission(): Promise<() => void> {
  const failRequest = mockPendingEndpoint('post', '/claims');
  await pressButton('Submit');
  await screen.findByRole('button', { name: 'Save draft', disabled: true });
  return failRequest;
}

it('keeps the input of a failed submission when the form is closed', async () => {
  await fillMileageForm();
  await pressButton('Submit');
  await screen.findByText(/Can’t reach Rakan/);

  await pressButton('Back');
  await pressButton(UNFINISHED_NOTICE);

  expect(await screen.findByLabelText('To')).toHaveDisplayValue('Seremban');
});

it('locks the fields during a submission', async () => {
  await fillMileageForm();
  await startSubmission();

  await pressControl('tab', 'Expense');

  expect(screen.getByRole('tab', { name: 'Mileage' })).toBeSelected();
});

it('reports a submission that fails after the form was closed', async () => {
  await fillMileageForm();
  const failRequest = await startSubmission();
  await pressButton('Back');

  failRequest();

  expect(await screen.findByText('Couldn’t finish “New claim”')).toBeOnTheScreen();
});

describe('after the response to POST /claims was lost', () => {
  async function returnToList(overrides: Partial<Claim>) {
    const { services } = await fillMileageForm();
    mockEndpoint('post', '/claims', ({ body }) => {
      const claim = createClaim({ id: (body as Claim).id, ...overrides });
      mockEndpoint('get', '/claims', createPage([claim]));
      mockEndpoint('get', `/claims/${claim.id}`, claim);
      return failWithNetworkError();
    });
    await pressButton('Submit');
    await screen.findByText(/Can’t reach Rakan/);
    await pressButton('Back');
    await waitForQueries(services);
  }

  it('New claim starts empty', async () => {
    await returnToList({ status: 'submitted' });

    await pressButton('New claim');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });

  it('the draft opens with the input on the phone', async () => {
    await returnToList({ status: 'draft', availableAction: 'edit', toPlace: 'Nilai' });
    await pressButton(/Seremban/);

    await pressButton('Edit');

    expect(await screen.findByLabelText('To')).toHaveDisplayValue('Seremban');
  });
});
