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
export { reloadAccount, restoreSession, startSession } from './sessionActions';
