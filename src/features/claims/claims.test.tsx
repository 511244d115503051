import { createPage, failWithNetworkError, mockEndpoint, refuseWith } from '@testing/api';
import { COMPANY, createClaim, TRIP } from '@testing/claimFixtures';
import { createEmployee } from '@testing/fixtures';
import { isRerenderedBy, pressButton, pressControl, typeText } from '@testing/interactions';
import { launchSignedInApp, restartApp } from '@testing/renderApp';
import { screen } from '@testing-library/react-native';
import { HttpResponse } from 'msw';

const MANAGER_HOME = {
  employee: createEmployee({ id: 'manager-1', role: 'manager' }),
  claims: { waitingCount: 2, toReimburseCount: 0 },
};

describe('the claim form', () => {
  async function openMileageForm(draft = createClaim({ status: 'draft' })) {
    mockEndpoint('get', '/company', COMPANY);
    mockEndpoint('get', '/claims/:id', createClaim());
    mockEndpoint('get', '/claims/recent-trips', [TRIP]);
    mockEndpoint('post', '/claims', () => HttpResponse.json(draft, { status: 201 }));
    mockEndpoint('patch', '/claims/:id', draft);
    await launchSignedInApp({ path: 'claims/new' });
    await pressControl('tab', 'Mileage');
    await pressButton('HQ → Seremban · 125 km');
  }

  it('fills in a recent trip with one tap', async () => {
    await openMileageForm();

    expect(screen.getByLabelText('Purpose')).toHaveDisplayValue('Stock count');
    expect(await screen.findByText('75.00 MYR')).toBeOnTheScreen();
  });

  it('re-renders no recent trip for a keystroke', async () => {
    await openMileageForm();
    await typeText('Purpose', 'Audi');

    const typeNextLetter = () => typeText('Purpose', 'Audit');

    expect(await isRerenderedBy('HQ → Seremban · 125 km', typeNextLetter)).toBe(false);
  });

  it('says what an expense lacks', async () => {
    mockEndpoint('get', '/company', COMPANY);
    await launchSignedInApp({ path: 'claims/new' });

    await pressButton('Submit');

    expect(screen.getByText('Add at least one receipt.')).toBeOnTheScreen();
    expect(await screen.findByText('Choose a category.')).toBeOnTheScreen();
  });

  it('clears an error when its field is edited', async () => {
    await openMileageForm();
    await typeText('Distance', '2,000.01');
    await pressButton('Submit');
    await screen.findByText('A trip can be at most 2,000 km.');

    await typeText('Distance', '2,000');

    expect(screen.queryByText('A trip can be at most 2,000 km.')).toBeNull();
  });

  it('shows the server’s refusal beside its field', async () => {
    await openMileageForm();
    mockEndpoint(
      'post',
      '/claims/:id/submit',
      refuseWith(400, 'invalid', { date: ['future_date'] }),
    );

    await pressButton('Submit');

    expect(await screen.findByText('Choose today or an earlier date.')).toBeOnTheScreen();
  });

  it('submits a possible duplicate only after a confirmation', async () => {
    const duplicateWarnings = [{ reason: 'same_receipt', claim: null } as const];
    await openMileageForm(createClaim({ status: 'draft', duplicateWarnings }));
    const submissions = mockEndpoint('post', '/claims/:id/submit', createClaim());

    await pressButton('Submit');
    await pressButton('Submit anyway');

    expect(await screen.findByText('Claim submitted')).toBeOnTheScreen();
    expect(submissions).toHaveLength(1);
  });

  it('opens the claim when an earlier submission had arrived', async () => {
    await openMileageForm();
    mockEndpoint('post', '/claims/:id/submit', failWithNetworkError);
    await pressButton('Submit');
    mockEndpoint('patch', '/claims/:id', refuseWith(409, 'claim_status_changed'));

    await pressButton('Submit');

    expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
  });

  it('restores unsaved input after a restart', async () => {
    await openMileageForm();

    await restartApp({ path: 'claims/new' });

    expect(await screen.findByLabelText('To')).toHaveDisplayValue('Seremban');
  });

  it('starts empty after a claim was saved', async () => {
    await openMileageForm();
    await pressButton('Save draft');
    await screen.findByText('Draft saved');

    await restartApp({ path: 'claims/new' });

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });

  it('starts empty after the input was discarded', async () => {
    await openMileageForm();
    await pressButton('Back');
    await pressButton('Discard');

    await restartApp({ path: 'claims/new' });

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('');
  });
});

describe('a claim', () => {
  it('says when nobody can approve it', async () => {
    mockEndpoint('get', '/claims/claim-1', createClaim());
    await launchSignedInApp({ path: 'claims/claim-1' });

    expect(await screen.findByText('No approver set')).toBeOnTheScreen();
  });

  it('opens an incomplete draft in the form instead of submitting it', async () => {
    const draft = createClaim({ status: 'draft', availableAction: 'edit', toPlace: '' });
    mockEndpoint('get', '/claims/claim-1', draft);
    await launchSignedInApp({ path: 'claims/claim-1' });

    await pressButton('Submit');

    expect(await screen.findByText('Fill this in.')).toBeOnTheScreen();
  });
});

describe('reviewing claims', () => {
  const firstClaim = createClaim({ availableAction: 'decide' });
  const secondClaim = createClaim({
    id: 'claim-2',
    title: 'HQ → Klang',
    availableAction: 'decide',
  });

  beforeEach(async () => {
    mockEndpoint('get', '/approvals/claims', createPage([firstClaim, secondClaim]));
    mockEndpoint('get', '/claims/claim-1', firstClaim);
    mockEndpoint('get', '/claims/claim-2', secondClaim);
    mockEndpoint('post', '/claims/:id/approve', firstClaim);
    await launchSignedInApp({ path: 'approvals', home: MANAGER_HOME });
  });

  it('opens the next claim after a decision', async () => {
    await pressButton(/Seremban/);

    await pressButton('Approve');

    expect(await screen.findByText('2 of 2')).toBeOnTheScreen();
  });

  it('shows the current status when someone else decided first', async () => {
    await pressButton(/Seremban/);
    await screen.findByText('1 of 2');
    mockEndpoint('post', '/claims/:id/approve', refuseWith(409, 'claim_status_changed'));
    mockEndpoint('get', '/claims/claim-1', createClaim({ status: 'rejected' }));

    await pressButton('Approve');

    expect(await screen.findByText('Rejected')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Next request' })).toBeOnTheScreen();
  });

  it('keeps the comment of a rejection that could not be sent', async () => {
    mockEndpoint('post', '/claims/:id/reject', failWithNetworkError);
    await pressButton(/Seremban/);
    await pressButton('Reject');
    await typeText('Comment', 'Wrong date');

    await pressButton('Reject request');

    await screen.findByText(/Can’t reach Rakan/);
    expect(screen.getByLabelText('Comment')).toHaveDisplayValue('Wrong date');
  });

  it('approves the rest of a selection when one was already decided', async () => {
    mockEndpoint('post', '/claims/claim-1/approve', refuseWith(409, 'claim_status_changed'));
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Approve (2)');

    expect(await screen.findByText('1 of 2 approved')).toBeOnTheScreen();
  });

  it('keeps unsent approvals selected', async () => {
    mockEndpoint('post', '/claims/claim-2/approve', failWithNetworkError);
    await pressButton('Select');
    await pressButton('Select all');

    await pressButton('Approve (2)');

    await screen.findByText('1 of 2 approved');
    expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Klang/);
  });
});

it('approves a claim with 3 taps from Home while leave waits too', async () => {
  const claim = createClaim({ availableAction: 'decide' });
  mockEndpoint('get', '/approvals/claims', createPage([claim]));
  mockEndpoint('get', '/claims/claim-1', claim);
  mockEndpoint('post', '/claims/:id/approve', claim);
  await launchSignedInApp({
    home: { ...MANAGER_HOME, leave: { balances: [], pendingApprovalCount: 1 } },
  });

  await pressButton(/^2\sclaims$/);
  await pressButton(/Seremban/);
  await pressButton('Approve');

  expect(await screen.findByText('Approved for Nur Aisyah Rahman')).toBeOnTheScreen();
});
