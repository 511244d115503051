import AsyncStorage from '@react-native-async-storage/async-storage';
import { createPage, mockEndpoint, refuseWith } from '@testing/api';
import { createMessage, createMessages, DANIEL } from '@testing/chatFixtures';
import { isRerenderedBy, pressButton, typeText } from '@testing/interactions';
import { launchSignedInApp, waitForQueries } from '@testing/renderApp';
import { startSocketServer } from '@testing/socketServer';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { focusManager } from '@tanstack/react-query';
import { Linking } from 'react-native';

import type { Channel, Message, NewMessageRequest } from '@/services/generated/types.gen';

import { getThreadOptions } from './threadCache';

const CHANNEL: Channel = {
  id: 'channel-1',
  name: 'Sales team',
  peer: null,
  memberCount: 3,
  lastMessage: null,
  lastReadSequence: 1000,
  unreadCount: 0,
};
const THREAD_KEY = getThreadOptions('channel-1').queryKey;

/** Opens a thread of `messages`. A message pushed to that array is on the server, without an event. */
async function openThread(messages: Message[], overrides: Partial<Channel> = {}) {
  const server = await startSocketServer();
  mockEndpoint('get', '/channels/channel-1', { ...CHANNEL, ...overrides });
  const pageRequests = mockEndpoint('get', '/channels/channel-1/messages', ({ url }) => {
    const after = url.searchParams.get('after');
    if (after === null) return createPage(messages.slice(-50));
    const end = Number(after) + 50;
    return createPage(
      messages.slice(Number(after), end),
      end < messages.length ? String(end) : null,
    );
  });
  const app = await launchSignedInApp({ path: 'chat/channel-1' });
  const { queryClient, socket } = app.services;
  await waitFor(() => expect(socket.isConnected).toBe(true));
  await screen.findByText('3 members');
  await waitForQueries(app.services);
  const listSequences = () => queryClient.getQueryData(THREAD_KEY)?.map(({ sequence }) => sequence);
  return { ...app, server, pageRequests, listSequences };
}

const typeMessage = (text: string) => typeText('Message', text);

const getSendButton = () => screen.getByRole('button', { name: 'Send' });

describe('scrolling', () => {
  /** Reports a scroll position in 2,000 points of content, after a layout 700 points high. */
  async function reportScroll({ offset, height }: { offset: number; height: number }) {
    await openThread(createMessages(1));
    const list = screen.UNSAFE_getByProps({ onStartReachedThreshold: 1 });
    fireEvent(list, 'layout', { nativeEvent: { layout: { height: 700 } } });
    fireEvent.scroll(list, {
      nativeEvent: {
        contentOffset: { y: offset },
        contentSize: { height: 2000 },
        layoutMeasurement: { height },
      },
    });
  }

  it('offers Jump to latest once the reader has scrolled up', async () => {
    await reportScroll({ offset: 600, height: 700 });

    expect(screen.getByText('Jump to latest')).toBeOnTheScreen();
  });

  it('does not take the height that a keyboard removes for scrolling up', async () => {
    await reportScroll({ offset: 1300, height: 340 });

    expect(screen.queryByText('Jump to latest')).toBeNull();
  });
});

describe('receiving', () => {
  it('fetches the missed messages after a gap in the sequence numbers', async () => {
    const messages = createMessages(1);
    const { server, pageRequests, listSequences } = await openThread(messages);
    messages.push(createMessage(2), createMessage(3));

    await server.emitEvent('message:new', createMessage(3));

    await waitFor(() => expect(listSequences()).toEqual([1, 2, 3]));
    expect(pageRequests.at(-1)?.url.search).toBe('?after=1');
  });

  it('fetches the missed messages on a return to the foreground', async () => {
    const messages = createMessages(1);
    await openThread(messages);
    messages.push(createMessage(2));

    act(() => focusManager.setFocused(false));
    act(() => focusManager.setFocused(true));

    expect(await screen.findByText('Note 2')).toBeOnTheScreen();
  });

  it('starts again from the latest page when more than 200 messages behind', async () => {
    const messages = createMessages(1);
    const { server, listSequences } = await openThread(messages);
    messages.push(...createMessages(300).slice(1));

    await server.emitEvent('message:new', createMessage(300));

    await waitFor(() => expect(listSequences()).toHaveLength(50));
    expect(listSequences()?.[0]).toBe(251);
  });

  it('marks a message read that arrives in the open thread', async () => {
    const update = {
      channelId: 'channel-1',
      lastReadSequence: 2,
      unreadCount: 0,
      totalUnreadCount: 0,
    };
    const readRequests = mockEndpoint('post', '/channels/channel-1/read', update);
    const { server } = await openThread(createMessages(1), { lastReadSequence: 1 });

    await server.emitEvent('message:new', createMessage(2));

    await waitFor(() => expect(readRequests.map(({ body }) => body)).toEqual([{ sequence: 2 }]));
  });

  it.each([
    ['no banner for the open thread', 'channel-1', 0],
    ['a banner for another thread', 'channel-2', 1],
  ])('shows %s', async (_name, targetId, bannerCount) => {
    const { server } = await openThread(createMessages(1));
    const notification = {
      id: 'notification-1',
      title: 'Title',
      body: 'Preview',
      targetType: 'channel',
      targetId,
    };

    await server.emitEvent('notification:new', notification);
    await server.emitEvent('message:new', createMessage(2));

    await screen.findByText('Note 2');
    expect(screen.queryAllByText('Preview')).toHaveLength(bannerCount);
  });

  it('drops the history of a group that was left on another phone', async () => {
    const { server, listSequences } = await openThread(createMessages(1));
    mockEndpoint('get', '/channels/channel-1*', refuseWith(404, 'not_found'));

    await server.emitEvent('record:changed', { targetType: 'channel', targetId: 'channel-1' });

    expect(await screen.findByText('No longer available')).toBeOnTheScreen();
    expect(listSequences()).toBeUndefined();
  });
});

describe('sending', () => {
  it('shows a message before the server answers', async () => {
    const { server } = await openThread(createMessages(1));
    const requests = server.mockEvent('message:send', () => new Promise(() => {}));
    await typeMessage(' Hello ');

    await pressButton('Send');

    await waitFor(() =>
      expect(requests).toMatchObject([{ channelId: 'channel-1', text: 'Hello' }]),
    );
    expect(await screen.findByText('Hello')).toBeOnTheScreen();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('');
  });

  it('retries a failed message with the same id', async () => {
    const { server } = await openThread(createMessages(1));
    const failedRequests = server.mockEvent('message:send', () => ({
      error: { code: 'server_error', detail: 'Server error' },
    }));
    await typeMessage('Hello');
    await pressButton('Send');
    await screen.findByRole('button', { name: 'Not sent · Retry' });
    const requests = server.mockEvent<NewMessageRequest>('message:send', ({ id, text }) =>
      createMessage(2, { id, text }),
    );

    await pressButton('Not sent · Retry');

    await waitFor(() => expect(requests).toEqual(failedRequests));
    await waitFor(async () => expect(await AsyncStorage.getItem('account:chatOutbox')).toBe('[]'));
    expect(screen.getAllByText('Hello')).toHaveLength(1);
  });

  it('allows 4,000 code points', async () => {
    await openThread(createMessages(1));

    await typeMessage('🎉'.repeat(4000));

    expect(getSendButton()).toBeEnabled();
  });

  it('refuses 4,001 code points and keeps them', async () => {
    await openThread(createMessages(1));

    await typeMessage('🎉'.repeat(4001));

    expect(screen.getByText('A message can have up to 4,000 characters.')).toBeOnTheScreen();
    expect(getSendButton()).toBeDisabled();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('🎉'.repeat(4001));
  });

  it('keeps a draft when the thread closes', async () => {
    await openThread(createMessages(1));
    await typeMessage('Half a thought');

    await pressButton('Back');

    await waitFor(async () =>
      expect(await AsyncStorage.getItem('account:chatDraft:channel-1')).toBe('"Half a thought"'),
    );
  });
});

describe('typing', () => {
  it('in the composer re-renders no message', async () => {
    await openThread(createMessages(1));

    expect(await isRerenderedBy('Note 1', () => typeMessage('H'))).toBe(false);
  });

  it.each([
    ['Search conversations', 'Sales team', null],
    ['Search colleagues', 'Daniel Tan', 'New chat'],
  ])('in "%s" re-renders no row', async (label, rowText, openingButton) => {
    mockEndpoint('get', '/channels', createPage([CHANNEL]));
    mockEndpoint('get', '/employees', createPage([DANIEL]));
    const { services } = await launchSignedInApp({ path: 'chat' });
    await screen.findByText('Sales team');
    if (openingButton) await pressButton(openingButton);
    await screen.findByText(rowText);
    await waitForQueries(services);

    expect(await isRerenderedBy(rowText, () => typeText(label, 'a'))).toBe(false);
  });
});

describe('a text bubble', () => {
  it('copies its text on a long press', async () => {
    const { device } = await openThread(createMessages(1));

    fireEvent(screen.getByText('Note 1'), 'longPress');

    await waitFor(() => expect(device.clipboard.text).toBe('Note 1'));
  });

  it('links a web address and no other scheme', async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openThread([
      createMessage(1, { text: 'See https://example.com/a. Not javascript:void(0)' }),
    ]);

    fireEvent.press(screen.getByRole('link'));

    expect(openUrl).toHaveBeenCalledWith('https://example.com/a');
  });
});

describe('with a screen reader', () => {
  it('says who sent a message and when', async () => {
    await openThread([createMessage(1), createMessage(2)]);

    expect(screen.getByLabelText('Daniel Tan: Note 2, 09:00')).toBeOnTheScreen();
  });

  it("offers a message's link as an action", async () => {
    const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    await openThread([createMessage(1, { text: 'See https://example.com/b' })]);
    const bubble = screen.getByLabelText(/^Daniel Tan: See/);
    const [, { name: actionName }] = bubble.props.accessibilityActions;

    fireEvent(bubble, 'accessibilityAction', { nativeEvent: { actionName } });

    expect(openUrl).toHaveBeenLastCalledWith('https://example.com/b');
  });
});
