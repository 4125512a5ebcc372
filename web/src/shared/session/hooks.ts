import type { Schemas } from '@senda/api-client';
import { useSyncExternalStore } from 'react';
import { useParams } from 'react-router';
import { api } from '../api/client';
import { useErrorMessage } from '../api/useErrorMessage';
import { showErrorToast } from '../ui/toasts';
import { idleLock } from './idleLock';
import { sessionStore, type Account, type SessionState } from './sessionStore';

export function useSession(): SessionState {
  return useSyncExternalStore(sessionStore.subscribe, sessionStore.getState);
}

function useSignedInSession(): Extract<SessionState, { status: 'signedIn' }> {
  const session = useSession();
  if (session.status !== 'signedIn') {
    throw new Error(`Expected session status signedIn, received ${session.status}`);
  }
  return session;
}

export function useAccount(): Account {
  return useSignedInSession().account;
}

export function useCentre(): Schemas['Centre'] {
  return useSignedInSession().centre;
}

export function useProfessional(): Schemas['ProfessionalAccount'] {
  const account = useAccount();
  if (account.kind !== 'professional') {
    throw new Error(`Expected account kind professional, received ${account.kind}`);
  }
  return account;
}

export function useIsPatientViewer(): boolean {
  return useAccount().kind === 'patient';
}

export function usePatientId(): string {
  const { patientId } = useParams();
  if (patientId === undefined) {
    throw new Error('usePatientId requires a route with a :patientId parameter');
  }
  return patientId;
}

export function useIsIdleLocked(): boolean {
  return useSyncExternalStore(idleLock.subscribe, idleLock.isLocked);
}

export function useSignOut(): () => void {
  const getErrorMessage = useErrorMessage();

  return () => {
    api.post('/auth/logout').then(
      // A full page load leaves nothing of this user in memory.
      () => location.assign(`${import.meta.env.BASE_URL}sign-in`),
      (error: unknown) => {
        // Only the server can end the cookie's session; until it has, the screen stays protected.
        idleLock.lock();
        showErrorToast(getErrorMessage(error));
      },
    );
  };
}
