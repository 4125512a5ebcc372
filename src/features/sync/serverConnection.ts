import type { ApiClient, RealtimeClient, Unsubscribe } from '@senda/api-client';
import { MINUTE_MS } from '@senda/domain';
import type { CoreDependencies } from '../runtime/core';
import type { ReduxStore, RootState } from '../runtime/reduxStore';
import { selectSessionStage } from '../session/sessionStage';
import type { SyncEngine } from './syncEngine';
import { syncActions } from './syncSlice';

/** Bounds how long a lost socket event can go unnoticed while the app is open. */
const MAX_SYNC_INTERVAL_MS = 15 * MINUTE_MS;

const SYNC_EVENTS = ['patient:changed', 'content:changed', 'message:new', 'message:read'] as const;

/** Holds the socket of the open app, and starts a sync whenever the server may have news. */
export interface ServerConnection {
  /** Returns the function that stops it. A background task never starts it. */
  start: () => () => void;
  getSocket: () => RealtimeClient | null;
  /** Calls `listener` when the result of `getSocket` changes. */
  subscribe: (listener: () => void) => Unsubscribe;
  subscribeToConnect: (listener: () => void) => Unsubscribe;
}

interface ConnectionDependencies {
  services: CoreDependencies;
  api: ApiClient;
  reduxStore: ReduxStore;
  sync: SyncEngine;
  refreshProfile: () => Promise<void>;
}

function addListener(listeners: Set<() => void>, listener: () => void): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** A locked phone gets no records, but the erasure ends its socket, which signs it out. */
function selectNeedsSocket(state: RootState): boolean {
  const stage = selectSessionStage(state);
  const { account } = state.session;
  const isRenewingConsent =
    stage === 'consent' && account?.kind === 'patient' && account.consentStatus === 'outdated';
  return ['patient', 'professional', 'locked'].includes(stage) || isRenewingConsent;
}

/** True when a sync has brought terms that the stored account does not know of. */
function selectHasNewConsentTerms({ session: { account }, sync }: RootState): boolean {
  const { centre, patient } = sync.snapshot;
  return (
    account?.kind === 'patient' &&
    account.consentStatus === 'current' &&
    centre !== null &&
    patient !== null &&
    centre.consentVersion !== patient.consentVersion
  );
}

export function createServerConnection({
  services,
  api,
  reduxStore,
  sync,
  refreshProfile,
}: ConnectionDependencies): ServerConnection {
  const socketListeners = new Set<() => void>();
  const connectListeners = new Set([() => sync.requestSync()]);
  let socket: RealtimeClient | null = null;
  let hasNewConsentTerms = false;

  function openSocket(): RealtimeClient {
    const client = services.network.connectRealtime({ url: services.serverUrl, api });
    SYNC_EVENTS.forEach(event => client.subscribe(event, () => sync.requestSync()));
    client.subscribeToConnection(isConnected => {
      if (isConnected) {
        connectListeners.forEach(listener => listener());
      }
    });
    return client;
  }

  function setSocketOpen(isOpen: boolean): void {
    if (isOpen !== (socket !== null)) {
      socket?.close();
      socket = isOpen ? openSocket() : null;
      socketListeners.forEach(listener => listener());
    }
  }

  function handleStateChange(): void {
    const state = reduxStore.getState();
    const hadNewConsentTerms = hasNewConsentTerms;
    hasNewConsentTerms = selectHasNewConsentTerms(state);
    if (hasNewConsentTerms && !hadNewConsentTerms) {
      requestProfile();
    }
    setSocketOpen(selectNeedsSocket(state));
  }

  /** After a failure the stored profile stays in force. */
  function requestProfile(): void {
    refreshProfile().catch(() => undefined);
  }

  function handleConnectivityChange(isOnline: boolean): void {
    reduxStore.dispatch(syncActions.connectivityChanged({ isOnline }));
    if (isOnline) {
      sync.requestSync();
      requestProfile();
    }
  }

  function handleClockTick(): void {
    // Repeats a failed request, and tells a locked phone without a socket of the erasure.
    if (hasNewConsentTerms || selectSessionStage(reduxStore.getState()) === 'locked') {
      requestProfile();
    }
    const { lastSyncedAt } = reduxStore.getState().sync.snapshot;
    const elapsedMs = services.clock.now().getTime() - new Date(lastSyncedAt ?? 0).getTime();
    if (!socket?.isConnected() || Math.abs(elapsedMs) >= MAX_SYNC_INTERVAL_MS) {
      sync.requestSync();
    }
  }

  return {
    start: () => {
      sync.setRetryEnabled(true);
      const subscriptions = [
        reduxStore.subscribe(handleStateChange),
        services.connectivity.subscribe(handleConnectivityChange),
        services.clock.subscribe(handleClockTick),
      ];
      handleStateChange();
      return () => {
        subscriptions.forEach(unsubscribe => unsubscribe());
        setSocketOpen(false);
        sync.setRetryEnabled(false);
      };
    },
    getSocket: () => socket,
    subscribe: listener => addListener(socketListeners, listener),
    subscribeToConnect: listener => addListener(connectListeners, listener),
  };
}
