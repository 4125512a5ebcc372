export {
  useAccount,
  useCentre,
  useIsIdleLocked,
  useIsPatientViewer,
  usePatientId,
  useProfessional,
  useSession,
  useSignOut,
} from './hooks';
export { idleLock } from './idleLock';
export { lockSession, startActivityReports } from './serverLock';
export { reloadAccount, restoreSession, startSession } from './sessionActions';
