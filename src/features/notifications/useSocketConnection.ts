import { focusManager } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useIsOnline } from '@/hooks/useIsOnline';
import { useServices } from '@/hooks/useServices';
import { SECOND_MS } from '@/utils/dates';

/** Opening a picker or a share sheet also sends the app to the background. */
const BACKGROUND_GRACE_MS = 20 * SECOND_MS;

/** Keeps the socket connected while the app is online and in the foreground. */
export function useSocketConnection(): void {
  const { socket } = useServices();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) {
      socket.stop();
      return;
    }
    let stopTimer: ReturnType<typeof setTimeout> | undefined;
    let stopAtMs = Infinity;
    const unsubscribe = focusManager.subscribe((isFocused) => {
      clearTimeout(stopTimer);
      if (isFocused) {
        // Timers do not run in a suspended app, whose connection can be dead without a close event.
        if (Date.now() >= stopAtMs) socket.stop();
        stopAtMs = Infinity;
        socket.start();
      } else {
        stopAtMs = Date.now() + BACKGROUND_GRACE_MS;
        stopTimer = setTimeout(() => socket.stop(), BACKGROUND_GRACE_MS);
      }
    });
    socket.start();
    return () => {
      unsubscribe();
      clearTimeout(stopTimer);
      socket.stop();
    };
  }, [socket, isOnline]);
}
