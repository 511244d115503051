/** An in-process Socket.IO server. Without one, the app's socket never opens a connection. */
import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

import { waitFor } from '@testing-library/react-native';
import { Server, type Socket } from 'socket.io';

import { socketRoute } from './socketRoute';

type Responder = (payload: never) => unknown;

let stopServer: (() => Promise<void>) | null = null;

afterEach(async () => {
  socketRoute.url = null;
  await stopServer?.();
  stopServer = null;
});

/** Call before launching the app. `getRefusal` returns the code with which a token is refused. */
export async function startSocketServer(getRefusal: (token: string) => string | null = () => null) {
  const httpServer = createServer();
  const server = new Server(httpServer, { transports: ['websocket'], serveClient: false });
  const responders = new Map<string, Responder>();
  const handshakeTokens: string[] = [];

  server.use(({ handshake }, next) => {
    handshakeTokens.push(handshake.auth.token);
    const refusal = getRefusal(handshake.auth.token);
    next(refusal ? new Error(refusal) : undefined);
  });
  server.on('connection', (socket: Socket) =>
    socket.onAny(async (event, payload, acknowledge) => {
      const respond = responders.get(event);
      if (respond) acknowledge(await respond(payload as never));
    }),
  );
  await once(httpServer.listen(0, '127.0.0.1'), 'listening');
  socketRoute.url = `http://127.0.0.1:${(httpServer.address() as AddressInfo).port}`;
  stopServer = () => server.close();

  const waitForClientCount = (count: number) =>
    waitFor(() => expect(server.of('/').sockets.size).toBe(count));

  return {
    handshakeTokens,
    waitForClientCount,

    /** Waits for the app to connect, then sends `event`. */
    async emitEvent(event: string, payload: object): Promise<void> {
      await waitForClientCount(1);
      server.emit(event, payload);
    },

    /** Acknowledges `event` with the result of `respond`, and returns the list of its payloads. */
    mockEvent<Payload>(event: string, respond: (payload: Payload) => unknown): Payload[] {
      const payloads: Payload[] = [];
      responders.set(event, (payload: Payload) => {
        payloads.push(payload);
        return respond(payload);
      });
      return payloads;
    },

    disconnectClients: () => server.disconnectSockets(true),
  };
}
