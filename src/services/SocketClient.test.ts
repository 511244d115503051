import { API_URL } from '@testing/api';
import { startSocketServer } from '@testing/socketServer';
import { waitFor } from '@testing-library/react-native';

import { getErrorCode } from './apiErrors';
import { Credentials } from './Credentials';
import { createResponseError } from './requestErrors';
import { getRetryDelayMs, SocketClient } from './SocketClient';

const RETRY_WAIT = { timeout: 10_000 };
const clients: SocketClient[] = [];

afterEach(() => clients.splice(0).forEach((client) => client.stop()));

function startClient() {
  const requestTokens = jest.fn(async () => ({ accessToken: 'new', refreshToken: 'refresh' }));
  const onRefusal = jest.fn();
  const credentials = new Credentials({
    employeeId: 'employee-1',
    tokens: { accessToken: 'old', refreshToken: 'refresh', receivedAtMs: Date.now() },
    requestTokens,
    onRefresh: () => {},
    onRefusal,
  });
  const client = new SocketClient(API_URL, () => credentials);
  clients.push(client);
  client.start();
  return { client, requestTokens, onRefusal };
}

const waitForConnection = (client: SocketClient) =>
  waitFor(() => expect(client.isConnected).toBe(true), RETRY_WAIT);

test('the retry delay doubles from 1 s to 30 s, less up to half at random', () => {
  expect([0, 1, 4, 5, 2000].map((count) => getRetryDelayMs(count, 0))).toEqual([
    1000, 2000, 16_000, 30_000, 30_000,
  ]);
  expect(getRetryDelayMs(5, 1)).toBe(15_000);
});

test('a refused token is refreshed and the connection repeated', async () => {
  const server = await startSocketServer((token) => (token === 'old' ? 'session_expired' : null));

  await waitForConnection(startClient().client);

  expect(server.handshakeTokens).toEqual(['old', 'new']);
});

test('a second refusal causes no second refresh', async () => {
  const server = await startSocketServer(() => 'session_expired');

  const { requestTokens } = startClient();

  await waitFor(() => expect(server.handshakeTokens.length).toBeGreaterThan(2), RETRY_WAIT);
  expect(requestTokens).toHaveBeenCalledTimes(1);
});

test('a refused refresh ends the session', async () => {
  await startSocketServer(() => 'session_expired');
  const { requestTokens, onRefusal } = startClient();

  requestTokens.mockRejectedValue(
    createResponseError(401, { code: 'session_expired', detail: '' }),
  );

  await waitFor(() => expect(onRefusal).toHaveBeenCalled(), RETRY_WAIT);
});

test('a server-side disconnect is followed by a reconnect', async () => {
  const server = await startSocketServer();
  const { client } = startClient();
  const connections: boolean[] = [];
  client.subscribeToConnect(({ isReconnect }) => connections.push(isReconnect));
  await waitForConnection(client);

  server.disconnectClients();

  await waitFor(() => expect(connections).toEqual([false, true]), RETRY_WAIT);
});

test('starting twice opens one connection', async () => {
  const server = await startSocketServer();
  const { client } = startClient();

  client.stop();
  client.start();
  client.start();

  await waitForConnection(client);
  expect(server.handshakeTokens).toEqual(['old']);
});

test('an acknowledgement resolves with its record', async () => {
  const server = await startSocketServer();
  server.mockEvent<{ text: string }>('message:send', ({ text }) => ({ id: 'm1', text }));
  const { client } = startClient();
  await waitForConnection(client);

  expect(await client.emitWithAck('message:send', { text: 'Hi' })).toEqual({
    id: 'm1',
    text: 'Hi',
  });
});

test("an error acknowledgement rejects with the server's code", async () => {
  const server = await startSocketServer();
  server.mockEvent('message:send', () => ({ error: { code: 'not_found', detail: 'Not found' } }));
  const { client } = startClient();
  await waitForConnection(client);

  expect(await client.emitWithAck('message:send', {}).catch(getErrorCode)).toBe('not_found');
});

test('an event emitted while disconnected fails at once and is never sent', async () => {
  const server = await startSocketServer();
  const payloads = server.mockEvent('message:send', () => ({}));
  const { client } = startClient();

  const code = await client.emitWithAck('message:send', { text: 'Early' }).catch(getErrorCode);
  await waitForConnection(client);
  await client.emitWithAck('message:send', { text: 'Late' });

  expect(code).toBe('network');
  expect(payloads).toEqual([{ text: 'Late' }]);
});
