import { useHome } from '@/hooks/useHome';
import { useToday } from '@/hooks/useNow';

import { applyClockEvents, createEmptyDay } from './clockState';
import { useLocalClockEvents } from './useLocalClockEvents';

/** The server's view of the employee's clocking, with the queued events applied. */
export function useClockState() {
  const today = useToday();
  const summary = useHome().data?.attendance;
  const { queuedEvents } = useLocalClockEvents();
  const knownState = summary ?? {
    shifts: [],
    openWorkSession: null,
    currentDay: createEmptyDay(today),
    lastClockEventId: null,
  };
  return {
    state: applyClockEvents(knownState, queuedEvents),
    hasQueuedEvents: queuedEvents.length > 0,
    hasSchedule: summary !== undefined,
  };
}
