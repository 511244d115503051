import { getApiError } from '@/services/apiErrors';
import { createClockEvent } from '@/services/generated/sdk.gen';
import type { ClockEvent } from '@/services/generated/types.gen';
import type { PersistentStore } from '@/store';
import {
  addClockEvent,
  markClockEventRefused,
  type QueuedClockEvent,
  removeClockEvent,
} from '@/store/clockQueue';
import { MINUTE_MS, SECOND_MS } from '@/utils/dates';

const ONLINE_WINDOW_MS = 45 * SECOND_MS;
const FIRST_RETRY_DELAY_MS = 2 * SECOND_MS;
const MAX_RETRY_DELAY_MS = MINUTE_MS;
/** The statuses with which the server refuses an event for good. Every other failure is retried. */
const REFUSAL_STATUSES = [400, 409, 422];

export type NewClockEvent = Omit<QueuedClockEvent, 'employeeId' | 'refusalCode'>;

type ClockQueueOptions = PersistentStore & {
  employeeId: string;
  isOnline: () => boolean;
  /** Called when the server has stored an event, before it leaves the queue. */
  onStored: (event: ClockEvent) => void;
  onRefused: () => void;
};

/** One employee's clock events: each is written to the phone first, then sent in order. */
export class ClockQueue {
  private readonly options: ClockQueueOptions;
  private isRunning = false;
  private pendingSync: Promise<void> | null = null;
  private retryTimer: ReturnType<typeof setTimeout> | undefined;
  private failureCount = 0;
  private unconfirmedEventId: string | null = null;
  private onlineEventId: string | null = null;

  constructor(options: ClockQueueOptions) {
    this.options = options;
  }

  start(): void {
    this.isRunning = true;
    void this.sync();
  }

  stop(): void {
    this.isRunning = false;
    clearTimeout(this.retryTimer);
  }

  /** Resolves to true once the event is in the phone's storage. After false, nothing is sent. */
  async save(newEvent: NewClockEvent): Promise<boolean> {
    const { store, flushStore, employeeId, isOnline } = this.options;
    const isOnlyEvent = this.findNextEvent() === undefined;
    this.unconfirmedEventId = newEvent.id;
    store.dispatch(addClockEvent({ ...newEvent, employeeId, refusalCode: null }));
    const isSaved = await flushStore();
    if (!isSaved) store.dispatch(removeClockEvent(newEvent.id));
    this.unconfirmedEventId = null;
    this.onlineEventId = isOnlyEvent && isOnline() ? newEvent.id : null;
    return isSaved;
  }

  /** Sends until the queue is empty or a request fails. Concurrent calls share one run. */
  sync(): Promise<void> {
    clearTimeout(this.retryTimer);
    this.pendingSync ??= this.sendEvents().finally(() => {
      this.pendingSync = null;
    });
    return this.pendingSync;
  }

  private findNextEvent(): QueuedClockEvent | undefined {
    const { store, employeeId } = this.options;
    return store
      .getState()
      .clockQueue.events.find(
        (event) =>
          event.employeeId === employeeId &&
          event.refusalCode === null &&
          event.id !== this.unconfirmedEventId,
      );
  }

  private async sendEvents(): Promise<void> {
    for (let event = this.findNextEvent(); event; event = this.findNextEvent()) {
      if (!this.isRunning || !this.options.isOnline()) return;
      if (!(await this.sendEvent(event))) return this.scheduleRetry();
      this.failureCount = 0;
    }
  }

  /** Resolves to whether the server gave its final answer. */
  private async sendEvent(event: QueuedClockEvent): Promise<boolean> {
    const { store, onStored, onRefused } = this.options;
    const { id, type, at, lat, lng, accuracyM, isMocked } = event;
    const isOnline = id === this.onlineEventId && Date.now() - Date.parse(at) <= ONLINE_WINDOW_MS;
    if (id === this.onlineEventId) this.onlineEventId = null;
    try {
      const { data: storedEvent } = await createClockEvent({
        ownerId: event.employeeId,
        body: {
          id,
          type,
          at,
          lat,
          lng,
          accuracyM,
          isMocked,
          source: isOnline ? 'online' : 'queued',
          sentAt: new Date().toISOString(),
          closeStaleWorkSession: type === 'in',
        },
      });
      // A proxy can answer 200 with JSON of its own.
      if (storedEvent.id !== id) return false;
      onStored(storedEvent);
      store.dispatch(removeClockEvent(id));
    } catch (error) {
      const apiError = getApiError(error);
      if (!apiError || !REFUSAL_STATUSES.includes(apiError.status)) return false;
      store.dispatch(markClockEventRefused({ id, code: apiError.code }));
      onRefused();
    }
    return true;
  }

  private scheduleRetry(): void {
    if (!this.isRunning) return;
    const delayMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** this.failureCount, MAX_RETRY_DELAY_MS);
    this.failureCount += 1;
    this.retryTimer = setTimeout(() => void this.sync(), delayMs);
  }
}
