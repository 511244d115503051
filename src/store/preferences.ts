import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Locale } from '@/i18n/locales';
import type { SessionEmployee } from '@/services/generated/types.gen';

import { endSession, startSession, updateSessionEmployee } from './session';

type ThemePreference = SessionEmployee['theme'];

type Choices = { locale?: Locale; theme?: ThemePreference };

export type PreferencesState = {
  /** Null until a language is chosen or an account supplies one: the phone's language applies. */
  locale: Locale | null;
  theme: ThemePreference;
  /** Choices made on this phone that the server has not stored. They win over its values. */
  unsyncedChoices: Choices;
  arePayAmountsHidden: boolean;
};

const initialState: PreferencesState = {
  locale: null,
  theme: 'system',
  unsyncedChoices: {},
  arePayAmountsHidden: false,
};

function adoptServerValues(state: PreferencesState, { payload }: PayloadAction<Choices>): void {
  state.locale = state.unsyncedChoices.locale ?? payload.locale ?? state.locale;
  state.theme = state.unsyncedChoices.theme ?? payload.theme ?? state.theme;
}

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    choosePreferences(state, { payload: choices }: PayloadAction<Choices>) {
      Object.assign(state, choices);
      Object.assign(state.unsyncedChoices, choices);
    },
    markPreferencesSynced({ unsyncedChoices }, { payload: synced }: PayloadAction<Choices>) {
      if (unsyncedChoices.locale === synced.locale) delete unsyncedChoices.locale;
      if (unsyncedChoices.theme === synced.theme) delete unsyncedChoices.theme;
    },
    togglePayAmounts(state) {
      state.arePayAmountsHidden = !state.arePayAmountsHidden;
    },
  },
  extraReducers: (builder) => {
    builder
      .addCase(startSession, adoptServerValues)
      .addCase(updateSessionEmployee, adoptServerValues)
      .addCase(endSession, (state) => {
        state.unsyncedChoices = {};
      });
  },
});

export const { choosePreferences, markPreferencesSynced, togglePayAmounts } =
  preferencesSlice.actions;
