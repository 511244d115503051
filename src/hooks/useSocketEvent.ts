import { useEffect, useEffectEvent } from 'react';

import { useServices } from './useServices';

/** Calls the latest `listener` for each `event` while the component is mounted. */
export function useSocketEvent<Payload>(event: string, listener: (payload: Payload) => void): void {
  const { socket } = useServices();
  const handleEvent = useEffectEvent(listener);
  useEffect(
    () => socket.subscribe<Payload>(event, (payload) => handleEvent(payload)),
    [socket, event],
  );
}

/** Calls the latest `listener` on each connection while the component is mounted. */
export function useSocketConnect(listener: (connection: { isReconnect: boolean }) => void): void {
  const { socket } = useServices();
  const handleConnect = useEffectEvent(listener);
  useEffect(() => socket.subscribeToConnect((connection) => handleConnect(connection)), [socket]);
}
