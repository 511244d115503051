import type { ClockEvent } from '@/services/generated/types.gen';
import type { QueuedClockEvent } from '@/store/clockQueue';

export type LogEntry =
  { kind: 'stored'; event: ClockEvent } | { kind: 'local'; event: QueuedClockEvent };

/** Lists each event once, by time. After a lost response an event is both stored and queued. */
export function mergeLogEntries(
  storedEvents: readonly ClockEvent[],
  localEvents: readonly QueuedClockEvent[],
): LogEntry[] {
  const storedIds = new Set(storedEvents.map(({ id }) => id));
  const entries: LogEntry[] = [
    ...storedEvents.map((event) => ({ kind: 'stored' as const, event })),
    ...localEvents
      .filter(({ id }) => !storedIds.has(id))
      .map((event) => ({ kind: 'local' as const, event })),
  ];
  return entries.sort((a, b) => Date.parse(a.event.at) - Date.parse(b.event.at));
}

/** Returns the times of the work session of `entries[index]`, as far as the log has them. */
export function getEntryPeriod(entries: readonly LogEntry[], index: number) {
  const startIndex = entries[index]?.event.type === 'in' ? index : index - 1;
  const start = entries[startIndex];
  const end = entries[startIndex + 1];
  const isAutoClosed = end?.kind === 'stored' && end.event.flags.includes('auto_closed');
  return {
    startAt: start?.event.type === 'in' ? start.event.at : undefined,
    endAt: end?.event.type === 'out' && !isAutoClosed ? end.event.at : undefined,
  };
}
