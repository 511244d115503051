import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { SessionEmployee } from '@/services/generated/types.gen';

/** `passwordRequired` is a locked session whose biometric unlock has failed. */
type SessionStatus = 'signedOut' | 'locked' | 'passwordRequired' | 'signedIn';

export type SessionState = {
  status: SessionStatus;
  employee: SessionEmployee | null;
  isBiometricsEnabled: boolean;
  isBiometricsOfferPending: boolean;
  hasExpired: boolean;
};

const initialState: SessionState = {
  status: 'signedOut',
  employee: null,
  isBiometricsEnabled: false,
  isBiometricsOfferPending: false,
  hasExpired: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    startSession(state, { payload: employee }: PayloadAction<SessionEmployee>) {
      state.status = 'signedIn';
      state.employee = employee;
      state.isBiometricsOfferPending = !state.isBiometricsEnabled;
      state.hasExpired = false;
    },
    endSession: (_state, { payload }: PayloadAction<{ hasExpired: boolean }>) => ({
      ...initialState,
      hasExpired: payload.hasExpired,
    }),
    setSessionStatus(state, { payload: status }: PayloadAction<SessionStatus>) {
      state.status = status;
    },
    updateSessionEmployee(state, { payload }: PayloadAction<Partial<SessionEmployee>>) {
      if (state.employee) Object.assign(state.employee, payload);
    },
    setBiometricsEnabled(state, { payload: isEnabled }: PayloadAction<boolean>) {
      state.isBiometricsEnabled = isEnabled;
      state.isBiometricsOfferPending = false;
    },
  },
});

export const {
  startSession,
  endSession,
  setSessionStatus,
  updateSessionEmployee,
  setBiometricsEnabled,
} = sessionSlice.actions;
