import { useAppSelector } from '@/hooks/useAppSelector';
import { useEmployee } from '@/hooks/useEmployee';

/** The signed-in employee's events that are on this phone only, oldest first. */
export function useLocalClockEvents() {
  const { id } = useEmployee();
  const events = useAppSelector((state) => state.clockQueue.events);
  const ownEvents = events.filter((event) => event.employeeId === id);
  return {
    queuedEvents: ownEvents.filter((event) => event.refusalCode === null),
    refusedEvents: ownEvents.filter((event) => event.refusalCode !== null),
  };
}
