/** Sends the real socket client to the in-process server, as msw does for HTTP. */
import type { io } from 'socket.io-client';

export const socketRoute: { url: string | null } = { url: null };

export function createRoutedClient(client: { io: typeof io }) {
  return {
    io(apiUrl: string, options: object) {
      const socket = client.io(socketRoute.url ?? apiUrl, options);
      if (!socketRoute.url) socket.connect = () => socket;
      return socket;
    },
  };
}
