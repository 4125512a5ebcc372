import type { RootState } from '../runtime/reduxStore';

/** Decides which navigator the app shows. */
export type SessionStage =
  | 'loading'
  | 'storageError'
  | 'signedOut'
  | 'consent'
  | 'firstSync'
  | 'patient'
  | 'locked'
  | 'professional';

export function selectSessionStage({ session, sync }: RootState): SessionStage {
  const { status, account } = session;
  if (status !== 'ready') {
    return status;
  }
  if (account === null) {
    return 'signedOut';
  }
  if (account.kind === 'professional') {
    return 'professional';
  }
  if (account.isLocked) {
    return 'locked';
  }
  const isRenewalDue =
    account.consentStatus === 'outdated' && !session.isConsentPostponed && !session.hasTabDraft;
  if (account.consentStatus === 'missing' || isRenewalDue) {
    return 'consent';
  }
  return sync.snapshot.lastSyncedAt && sync.snapshot.patient ? 'patient' : 'firstSync';
}
