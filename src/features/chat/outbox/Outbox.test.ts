import type { PickedFile } from '@/device/pickers';
import type { MediaFile, NewMessageRequest } from '@/services/generated/types.gen';
import { createNetworkError, createResponseError } from '@/services/requestErrors';

import { type NewMessage, Outbox, type OutboxOptions, type UnsentMessage } from './Outbox';

const FILE: PickedFile = {
  path: 'picked/1',
  name: 'wave.gif',
  mimeType: 'image/gif',
  sizeBytes: 100,
  width: 1,
  height: 1,
};
const UPLOAD = { url: '/media/1', kind: 'gif' } as MediaFile;

function createMessage(id: string, file: PickedFile | null = null): NewMessage {
  return {
    id,
    channelId: 'channel-1',
    createdAt: '2027-03-01T01:00:00Z',
    text: file ? '' : id,
    file,
  };
}

function createOutbox(overrides: Partial<OutboxOptions> = {}) {
  const state = {
    isConnected: true,
    stored: [] as UnsentMessage[],
    sent: [] as NewMessageRequest[],
  };
  const options: OutboxOptions = {
    readMessages: async () => state.stored,
    writeMessages: async (messages) => void (state.stored = messages),
    uploadFile: jest.fn(async () => UPLOAD),
    deleteFile: jest.fn(),
    async sendMessage(request) {
      if (!state.isConnected) throw createNetworkError();
      if (request.text === 'refused')
        throw createResponseError(404, { code: 'not_found', detail: '' });
      state.sent.push(request);
    },
    ...overrides,
  };
  return {
    outbox: new Outbox(options),
    options,
    state,
    listSentIds: () => state.sent.map(({ id }) => id),
  };
}

const listErrorCodes = (outbox: Outbox) => outbox.getSnapshot().map(({ errorCode }) => errorCode);

it('stores a message before it sends it', async () => {
  const storedAtSending: string[] = [];
  const { outbox, state } = createOutbox({
    sendMessage: async () => void storedAtSending.push(...state.stored.map(({ id }) => id)),
  });

  await outbox.addMessage(createMessage('a'));

  expect(storedAtSending).toEqual(['a']);
});

it('sends a message that met a connection error before a newer one', async () => {
  const { outbox, state, listSentIds } = createOutbox();
  state.isConnected = false;
  await outbox.addMessage(createMessage('a'));
  state.isConnected = true;

  await outbox.addMessage(createMessage('b'));

  expect(listSentIds()).toEqual(['a', 'b']);
});

it('keeps a refused message without blocking later ones', async () => {
  const { outbox, listSentIds } = createOutbox();
  await outbox.addMessage(createMessage('refused'));

  await outbox.addMessage(createMessage('b'));

  expect(listSentIds()).toEqual(['b']);
  expect(listErrorCodes(outbox)).toEqual(['not_found']);
});

it('sends a message again that a restart interrupted', async () => {
  const interrupted = { ...createMessage('a'), upload: null, uploadFraction: 0, errorCode: null };
  const { outbox, listSentIds } = createOutbox({ readMessages: async () => [interrupted] });

  await outbox.addMessage(createMessage('b'));

  expect(listSentIds()).toEqual(['a', 'b']);
});

it('uploads a file once across retries', async () => {
  const { outbox, options, state } = createOutbox();
  state.isConnected = false;
  await outbox.addMessage(createMessage('a', FILE));
  state.isConnected = true;

  await outbox.retryMessage('a');

  expect(state.sent).toEqual([{ id: 'a', channelId: 'channel-1', gifUrl: '/media/1' }]);
  expect(options.uploadFile).toHaveBeenCalledTimes(1);
});

describe('during an upload', () => {
  async function startUpload() {
    let reportStart = () => {};
    const start = new Promise<void>((resolve) => (reportStart = resolve));
    const fixture = createOutbox({
      uploadFile: (_file, { signal }) =>
        new Promise((_resolve, reject) => {
          signal?.addEventListener('abort', reject);
          reportStart();
        }),
    });
    const completion = fixture.outbox.addMessage(createMessage('file', FILE));
    await start;
    return { ...fixture, completion };
  }

  it('sends a text without waiting', async () => {
    const { outbox, listSentIds } = await startUpload();

    await outbox.addMessage(createMessage('text'));

    expect(listSentIds()).toEqual(['text']);
  });

  it('sends nothing and deletes the local copy when cancelled', async () => {
    const { outbox, options, completion, listSentIds } = await startUpload();

    outbox.removeMessage('file');
    await completion;

    expect(listSentIds()).toEqual([]);
    expect(options.deleteFile).toHaveBeenCalledWith(FILE);
  });
});

it('sends from memory when storage is full', async () => {
  const { outbox, listSentIds } = createOutbox({
    writeMessages: () => Promise.reject(new Error('Full')),
  });

  await outbox.addMessage(createMessage('a'));

  expect(listSentIds()).toEqual(['a']);
});
