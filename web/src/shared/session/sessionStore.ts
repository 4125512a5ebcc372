import type { Schemas } from '@senda/api-client';

export type Account = Schemas['Account'];

export type SessionState =
  | { status: 'restoring' }
  | { status: 'unreachable' }
  | { status: 'signedOut'; wasEndedByServer: boolean }
  | { status: 'signedIn'; account: Account; centre: Schemas['Centre'] };

const listeners = new Set<() => void>();
let state: SessionState = { status: 'restoring' };

export const sessionStore = {
  getState: (): SessionState => state,
  setState: (nextState: SessionState): void => {
    state = nextState;
    listeners.forEach(listener => listener());
  },
  subscribe: (listener: () => void): (() => void) => {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
