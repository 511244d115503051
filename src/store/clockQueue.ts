import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { LocationFix } from '@/device/location';

/** Stored on the phone across app upgrades: changing this shape needs a migration. */
export type QueuedClockEvent = LocationFix & {
  id: string;
  employeeId: string;
  type: 'in' | 'out';
  /** The tap's time on the phone's clock, as ISO 8601. */
  at: string;
  /** The business date whose daily log shows the event. */
  date: string;
  /** The server's error code once it has refused the event, which is then "Not recorded". */
  refusalCode: string | null;
};

/** Holds the events of every employee who has used this phone, oldest first. */
export type ClockQueueState = { events: QueuedClockEvent[] };

const initialState: ClockQueueState = { events: [] };

export const clockQueueSlice = createSlice({
  name: 'clockQueue',
  initialState,
  reducers: {
    addClockEvent(state, { payload: event }: PayloadAction<QueuedClockEvent>) {
      state.events.push(event);
    },
    markClockEventRefused(state, { payload }: PayloadAction<{ id: string; code: string }>) {
      const event = state.events.find(({ id }) => id === payload.id);
      if (event) event.refusalCode = payload.code;
    },
    removeClockEvent(state, { payload: eventId }: PayloadAction<string>) {
      state.events = state.events.filter(({ id }) => id !== eventId);
    },
  },
});

export const { addClockEvent, markClockEventRefused, removeClockEvent } = clockQueueSlice.actions;
