/** What a browser cannot show: native modals, Android's back, the keyboard and screen readers. */
import { createPage, mockEndpoint } from '@testing/api';
import { createEmployee } from '@testing/fixtures';
import { pressButton, typeText } from '@testing/interactions';
import { createLeaveBalance, createLeavePreview, createLeaveRequest } from '@testing/leaveFixtures';
import { deferModalDismissal } from '@testing/mockModal';
import { launchSignedInApp } from '@testing/renderApp';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler, Dimensions, Platform, StyleSheet } from 'react-native';

const ADMIN_HOME = { employee: createEmployee({ role: 'admin' }) };

async function openLeave() {
  const app = await launchSignedInApp({ path: 'leave' });
  await screen.findByText('Annual');
  return app;
}

beforeEach(() => {
  mockEndpoint('get', '/leave-requests', createPage([]));
  mockEndpoint('get', '/leave-requests/preview', createLeavePreview());
  mockEndpoint('get', '/leave-balances', [createLeaveBalance()]);
});
afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'ios'));

  it('a form closes only after its discard sheet has been dismissed', async () => {
    await launchSignedInApp({ path: 'leave/apply' });
    await typeText('Reason (optional)', 'Wedding');
    await pressButton('Back');
    const finishDismissal = deferModalDismissal();

    await pressButton('Discard');
    expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
    await act(async () => finishDismissal());

    expect(screen.queryByDisplayValue('Wedding')).toBeNull();
  });

  it("the form opens only after a balance's sheet has been dismissed", async () => {
    mockEndpoint('get', '/leave-requests', createPage([createLeaveRequest()]));
    await openLeave();
    await pressButton(/days left/);
    const finishDismissal = deferModalDismissal();

    fireEvent.press(screen.getByText('Apply for leave'));
    expect(screen.queryByLabelText('Reason (optional)')).toBeNull();
    await act(async () => finishDismissal());

    expect(await screen.findByLabelText('Reason (optional)')).toBeOnTheScreen();
  });

  it("a number pad's button is in the app's language", async () => {
    const employee = createEmployee({ locale: 'ms' });
    await launchSignedInApp({ path: 'claims/new', home: { employee }, languageCodes: ['ms'] });

    const input = await screen.findByPlaceholderText('0.00');

    expect(input).toHaveProp('inputAccessoryViewButtonLabel', 'Seterusnya');
  });
});

test('keeping the input leaves the form open', async () => {
  await launchSignedInApp({ path: 'leave/apply' });
  await typeText('Reason (optional)', 'Wedding');
  await pressButton('Back');

  await pressButton('Keep editing');

  expect(screen.getByDisplayValue('Wedding')).toBeOnTheScreen();
});

describe("Android's back", () => {
  beforeEach(() => void jest.replaceProperty(Platform, 'OS', 'android'));

  /** Returns a function that calls the latest back handler, as Android does. */
  function spyOnBackHandler() {
    const addListener = jest.spyOn(BackHandler, 'addEventListener');
    return () => act(() => void addListener.mock.lastCall?.[1]({} as never));
  }

  it("returns from an announcement's preview to its text", async () => {
    await launchSignedInApp({ path: 'post-announcement', home: ADMIN_HOME });
    const pressBack = spyOnBackHandler();
    await typeText('Title', 'Town hall');
    await typeText('Message', 'At 15:00.');
    await pressButton('Preview');

    pressBack();

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Town hall');
  });

  it('ends a selection of requests', async () => {
    const requests = ['request-1', 'request-2'].map((id) => createLeaveRequest({ id }));
    mockEndpoint('get', '/approvals/leave-requests', createPage(requests));
    await launchSignedInApp({ path: 'approvals?tab=leave', home: ADMIN_HOME });
    const pressBack = spyOnBackHandler();
    await pressButton('Select');

    pressBack();

    expect(screen.getByRole('button', { name: 'Select' })).toBeOnTheScreen();
  });
});

describe('a screen reader', () => {
  function spyOnAnnouncements() {
    const method =
      Platform.OS === 'ios' ? 'announceForAccessibilityWithOptions' : 'announceForAccessibility';
    const announce = jest.spyOn(AccessibilityInfo, method).mockClear();
    return () => announce.mock.calls.map(([message]) => message);
  }

  it('hears the period after a step, and not before', async () => {
    const listAnnouncements = spyOnAnnouncements();
    await openLeave();

    await pressButton('Previous');

    expect(listAnnouncements()).toEqual([expect.stringMatching(/^\d{4}$/)]);
  });

  it('hears once that the phone is offline', async () => {
    const { controls } = await openLeave();
    const listAnnouncements = spyOnAnnouncements();

    act(() => controls.updateSettings({ isOnline: false }));

    expect(listAnnouncements()).toEqual(['You’re offline']);
  });

  it("hears a switch's name", async () => {
    await launchSignedInApp({ path: 'leave/apply' });

    expect(await screen.findByLabelText('Half day')).toHaveProp('accessibilityLabel', 'Half day');
  });
});

test.each([
  [1, 2],
  [2, 4],
])('at font scale %d a row has %i lines', async (fontScale, expectedLineCount) => {
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 390, height: 844, scale: 3, fontScale });
  await launchSignedInApp({ path: 'more' });

  const subtitle = await screen.findByText(/Profile and settings/);

  expect(subtitle).toHaveProp('numberOfLines', expectedLineCount);
});

test('at font scale 2 a balance card is too wide to share a row', async () => {
  const width = 390;
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width, height: 844, scale: 3, fontScale: 2 });
  await openLeave();

  const { style } = screen.getByRole('button', { name: /days left/ }).props;

  expect(StyleSheet.flatten(style).minWidth).toBeGreaterThan(width / 2);
});

describe('while a password change is in progress', () => {
  async function startPasswordChange() {
    let sendResponse = () => {};
    const response = new Promise<null>((resolve) => (sendResponse = () => resolve(null)));
    const requests = mockEndpoint('post', '/auth/change-password', () => response);
    await launchSignedInApp({ path: 'profile' });
    await pressButton('Change password');
    await typeText('Current password', 'old password');
    await typeText('New password', 'new password');
    await pressButton('Save');
    await waitFor(() => expect(requests).toHaveLength(1));
    async function finishChange() {
      sendResponse();
      await screen.findByText('Password changed');
    }
    return { requests, finishChange };
  }

  it("the keyboard's Done key sends no second request", async () => {
    const { requests, finishChange } = await startPasswordChange();

    await act(async () => fireEvent(screen.getByLabelText('New password'), 'submitEditing'));
    await finishChange();

    expect(requests).toHaveLength(1);
  });

  it('its response does not close the screen that the user went back to', async () => {
    const { finishChange } = await startPasswordChange();

    await pressButton('Back');
    await finishChange();

    expect(screen.getByRole('button', { name: 'Sign out' })).toBeOnTheScreen();
  });
});
