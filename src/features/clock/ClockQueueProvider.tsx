import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import { createContext, type ReactNode, use, useEffect, useState } from 'react';

import { useEmployee } from '@/hooks/useEmployee';
import { useHome } from '@/hooks/useHome';
import { useServices } from '@/hooks/useServices';
import {
  getHomeQueryKey,
  getDailyLogQueryKey,
} from '@/services/generated/@tanstack/react-query.gen';
import type { ClockEvent, DailyLog, Home } from '@/services/generated/types.gen';
import { hasTag, invalidateTags } from '@/services/queryClient';

import { ClockQueue } from './ClockQueue';
import { applyClockEvents } from './clockState';
import { useQueueReminder } from './useQueueReminder';

const ATTENDANCE_TAGS = ['home', 'clock-events', 'attendance'];

type ClockQueueContextValue = { queue: ClockQueue; lastStoredEvent: ClockEvent | null };

const ClockQueueContext = createContext<ClockQueueContextValue | null>(null);

/** Keeps the event on screen between leaving the queue and the next successful refetch. */
function addEventToCache(queryClient: QueryClient, event: ClockEvent): void {
  queryClient.setQueryData<Home>(
    getHomeQueryKey(),
    (home) =>
      home && {
        ...home,
        attendance: { ...home.attendance, ...applyClockEvents(home.attendance, [event]) },
      },
  );
  queryClient.setQueryData<DailyLog>(
    getDailyLogQueryKey({ query: { date: event.date } }),
    (log) =>
      log && {
        ...log,
        clockEvents: [...log.clockEvents.filter(({ id }) => id !== event.id), event],
      },
  );
}

async function refetchAttendance(queryClient: QueryClient): Promise<void> {
  // Invalidation does not restart a query's first request, whose response may predate the event.
  await queryClient.cancelQueries({
    predicate: ({ queryKey, state }) =>
      state.data === undefined && hasTag(queryKey, ATTENDANCE_TAGS),
  });
  await invalidateTags(queryClient, ATTENDANCE_TAGS);
}

/** Runs the signed-in employee's queue: at sign-in, on reconnect, in the foreground and after /home. */
export function ClockQueueProvider({ children }: { children: ReactNode }) {
  const { store, flushStore, queryClient } = useServices();
  const { id: employeeId } = useEmployee();
  const [lastStoredEvent, setLastStoredEvent] = useState<ClockEvent | null>(null);
  const [queue] = useState(
    () =>
      new ClockQueue({
        store,
        flushStore,
        employeeId,
        isOnline: () => onlineManager.isOnline(),
        onStored(event) {
          addEventToCache(queryClient, event);
          setLastStoredEvent(event);
          void refetchAttendance(queryClient);
        },
        onRefused: () => void refetchAttendance(queryClient),
      }),
  );

  useQueueReminder();

  useEffect(() => {
    queue.start();
    const unsubscribeOnline = onlineManager.subscribe(() => void queue.sync());
    const unsubscribeFocus = focusManager.subscribe(() => void queue.sync());
    return () => {
      unsubscribeOnline();
      unsubscribeFocus();
      queue.stop();
    };
  }, [queue]);

  // A weak signal recovers without a network event, and a /home response is the evidence of that.
  const homeUpdatedAtMs = useHome().dataUpdatedAt;
  useEffect(() => void queue.sync(), [queue, homeUpdatedAtMs]);

  return <ClockQueueContext value={{ queue, lastStoredEvent }}>{children}</ClockQueueContext>;
}

export function useClockQueue(): ClockQueueContextValue {
  const value = use(ClockQueueContext);
  if (!value) throw new Error('useClockQueue() was called outside ClockQueueProvider');
  return value;
}
