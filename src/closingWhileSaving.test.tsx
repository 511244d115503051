/** Closing a form without a stored draft while its request is in flight. */
import { createPage, mockEndpoint, mockPendingEndpoint } from '@testing/api';
import { DANIEL } from '@testing/chatFixtures';
import { createEmployee } from '@testing/fixtures';
import { pressButton, pressControl, typeText } from '@testing/interactions';
import { createLeaveBalance, createLeavePreview, createLeaveRequest } from '@testing/leaveFixtures';
import { deferModalDismissal } from '@testing/mockModal';
import { launchSignedInApp, waitForQueries } from '@testing/renderApp';
import { startSocketServer } from '@testing/socketServer';
import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';

const INPUT = 'Typed input';
const PROMPT_TITLE = 'Still saving';
const GROUP = {
  id: 'channel-1',
  name: 'Sales team',
  peer: null,
  memberCount: 3,
  lastMessage: null,
  lastReadSequence: 0,
  unreadCount: 0,
};

async function submitLeave() {
  mockEndpoint('get', '/leave-balances', [createLeaveBalance()]);
  mockEndpoint('get', '/leave-requests', createPage([createLeaveRequest()]));
  mockEndpoint('get', '/leave-requests/preview', createLeavePreview());
  const { services } = await launchSignedInApp({ path: 'leave' });
  await pressButton('Apply for leave');
  await typeText('Reason (optional)', INPUT);
  await pressButton('Submit');
  return services;
}

async function submitAnnouncement() {
  const employee = createEmployee({ role: 'admin' });
  await launchSignedInApp({ path: 'post-announcement', home: { employee } });
  await typeText('Title', INPUT);
  await typeText('Message', 'At 15:00.');
  await pressButton('Preview');
  await pressButton('Post to everyone');
}

async function submitProfile() {
  mockEndpoint('get', '/me', createEmployee());
  await launchSignedInApp({ path: 'profile/edit' });
  await typeText('Preferred name', INPUT);
  await pressButton('Save');
}

async function submitGroupName() {
  mockEndpoint('get', '/channels/channel-1', GROUP);
  mockEndpoint('get', '/channels/channel-1/members', createPage([DANIEL]));
  const { services } = await launchSignedInApp({ path: 'chat/channel-1/details' });
  await pressButton('Rename group');
  await typeText('Group name', INPUT);
  await pressButton('Save');
  return services;
}

/** Waits for the save to be rendered as pending, then tries to close the form. */
async function pressBackWhileSaving() {
  await screen.findByRole('button', { busy: true });
  await pressButton('Back');
  await screen.findByText(PROMPT_TITLE);
}

describe.each([
  ['Apply for leave', 'post', '/leave-requests', submitLeave],
  ['Post announcement', 'post', '/announcements', submitAnnouncement],
  ['Edit details', 'patch', '/me', submitProfile],
  ['Rename group', 'post', '/channels/channel-1/rename', submitGroupName],
] as const)('a failed save of "%s"', (formTitle, method, path, submitForm) => {
  it('replaces the prompt with the error and keeps the input', async () => {
    const failRequest = mockPendingEndpoint(method, path);
    await submitForm();
    await pressBackWhileSaving();

    failRequest();

    await waitFor(() => expect(screen.queryByText(PROMPT_TITLE)).not.toBeOnTheScreen());
    expect(await screen.findByText(/^Can’t reach Rakan/)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(INPUT)).toBeOnTheScreen();
    expect(screen.queryByText('Discard your changes?')).toBeNull();
  });

  it('is reported after "Close anyway"', async () => {
    const failRequest = mockPendingEndpoint(method, path);
    await submitForm();
    await pressBackWhileSaving();
    await pressButton('Close anyway');

    failRequest();

    expect(await screen.findByText(`Couldn’t finish “${formTitle}”`)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue(INPUT)).toBeNull();
  });
});

describe('a successful save', () => {
  afterEach(() => jest.restoreAllMocks());

  async function renameGroupAndPressBack() {
    const sendResponse = mockPendingEndpoint('post', '/channels/channel-1/rename');
    const services = await submitGroupName();
    await pressBackWhileSaving();
    return async function completeSave() {
      sendResponse(GROUP);
      await waitForQueries(services);
    };
  }

  function expectOnlyFormClosed() {
    expect(screen.queryByLabelText('Group name')).toBeNull();
    expect(screen.getByRole('button', { name: 'Rename group' })).toBeOnTheScreen();
  }

  it('closes the prompt and the form, but not the screen beneath', async () => {
    const completeSave = await renameGroupAndPressBack();

    await completeSave();

    expect(screen.queryByText(PROMPT_TITLE)).toBeNull();
    expectOnlyFormClosed();
  });

  it.each(['Keep waiting', 'Close anyway'])('closes only the form after "%s"', async (answer) => {
    const completeSave = await renameGroupAndPressBack();
    await pressButton(answer);

    await completeSave();

    expectOnlyFormClosed();
  });

  it.each([
    ['unanswered', null],
    ['confirmed', 'Close anyway'],
  ])('closes the form once, after iOS has dismissed the %s prompt', async (_state, answer) => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    const completeSave = await renameGroupAndPressBack();
    const finishDismissal = deferModalDismissal();
    if (answer) await pressButton(answer);

    await completeSave();
    expect(screen.getByDisplayValue(INPUT)).toBeOnTheScreen();
    await act(async () => finishDismissal());

    expectOnlyFormClosed();
  });

  it("opens a new group's thread", async () => {
    const server = await startSocketServer();
    let sendAcknowledgement: (group: object) => void = () => {};
    const acknowledgement = new Promise((resolve) => (sendAcknowledgement = resolve));
    server.mockEvent('channel:create', () => acknowledgement);
    mockEndpoint('get', '/channels', createPage([GROUP]));
    mockEndpoint('get', '/channels/channel-1/messages', createPage([]));
    mockEndpoint('get', '/channels/channel-1', GROUP);
    mockEndpoint(
      'get',
      '/employees',
      createPage([DANIEL, { ...DANIEL, id: 'employee-3', name: 'Mei Ling' }]),
    );
    const { services } = await launchSignedInApp({ path: 'chat' });
    await waitFor(() => expect(services.socket.isConnected).toBe(true));
    await screen.findByText('Sales team');
    await pressButton('New chat');
    await pressControl('checkbox', /Daniel Tan/);
    await pressControl('checkbox', /Mei Ling/);
    await pressButton('Next: name the group');
    await typeText('Group name', INPUT);
    await pressButton('Create group');
    await pressBackWhileSaving();

    sendAcknowledgement(GROUP);

    expect(await screen.findByLabelText('Message')).toBeOnTheScreen();
    expect(screen.queryByLabelText('Group name', { includeHiddenElements: true })).toBeNull();
  });
});
