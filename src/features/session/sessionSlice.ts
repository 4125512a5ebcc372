import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Schemas } from '@senda/api-client';
import type { Centre } from '@senda/domain';

export type Account = Schemas['Account'];

export interface Profile {
  account: Account;
  /** Gives the consent terms before the first sync, and the emergency numbers after a lock. */
  centre: Centre | null;
}

export type SignOutReason = 'expired' | 'erased';

/** What a patient must still be told after a forced sign-out, until the next sign-in. */
export interface SignOutNotice {
  /** Gives the 24-hour line. */
  centre: Centre | null;
  hasUnsentEntries: boolean;
}

export interface SessionState {
  status: 'loading' | 'storageError' | 'ready';
  account: Account | null;
  centre: Centre | null;
  /** True when the patient has put off renewed terms until the next launch. */
  isConsentPostponed: boolean;
  /** Renewed terms replace the tabs, so they wait while one of those holds unsent input. */
  hasTabDraft: boolean;
  signOutReason: SignOutReason | null;
  /** True when a forced sign-out left entries in the queue. */
  hasUnsentEntries: boolean;
}

const initialState: SessionState = {
  status: 'loading',
  account: null,
  centre: null,
  isConsentPostponed: false,
  hasTabDraft: false,
  signOutReason: null,
  hasUnsentEntries: false,
};

export const sessionSlice = createSlice({
  name: 'session',
  initialState,
  reducers: {
    profileLoaded(state, action: PayloadAction<Profile>) {
      return { ...state, ...action.payload, status: 'ready', signOutReason: null };
    },
    consentPostponed(state) {
      state.isConsentPostponed = true;
    },
    tabDraftChanged(state, action: PayloadAction<boolean>) {
      state.hasTabDraft = action.payload;
    },
    signedOut(_state, action: PayloadAction<SignOutReason | null>) {
      return { ...initialState, status: 'ready', signOutReason: action.payload };
    },
    signOutNoticeLoaded(state, action: PayloadAction<SignOutNotice>) {
      return { ...state, ...action.payload, signOutReason: 'expired' };
    },
    storageFailed(state) {
      state.status = 'storageError';
    },
  },
});

export const {
  profileLoaded,
  consentPostponed,
  tabDraftChanged,
  signedOut,
  signOutNoticeLoaded,
  storageFailed,
} = sessionSlice.actions;
