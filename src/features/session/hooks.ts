import { useEffect } from 'react';
import { shallowEqual } from 'react-redux';
import { useAppSelector, useRuntime } from '../runtime/RuntimeContext';
import type { SessionActions } from './sessionActions';
import { tabDraftChanged, type Account, type SignOutReason } from './sessionSlice';
import { selectSessionStage, type SessionStage } from './sessionStage';

export interface Session {
  stage: SessionStage;
  account: Account | null;
  /** Why the user was signed out, when it was not their choice. */
  signOutReason: SignOutReason | null;
  /** True when a forced sign-out left entries in the queue. */
  hasUnsentEntries: boolean;
}

export function useSession(): Session {
  return useAppSelector(
    state => ({
      stage: selectSessionStage(state),
      account: state.session.account,
      signOutReason: state.session.signOutReason,
      hasUnsentEntries: state.session.hasUnsentEntries,
    }),
    shallowEqual,
  );
}

export function useSessionActions(): SessionActions {
  return useRuntime().session;
}

/** Delays renewed consent terms while `hasDraft` is true, since they would unmount the input. */
export function useConsentDeferral(hasDraft: boolean): void {
  const { reduxStore } = useRuntime();
  useEffect(() => {
    reduxStore.dispatch(tabDraftChanged(hasDraft));
    return () => void reduxStore.dispatch(tabDraftChanged(false));
  }, [reduxStore, hasDraft]);
}
