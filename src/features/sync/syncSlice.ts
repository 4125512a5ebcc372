import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { Centre, Patient } from '@senda/domain';
import type { QueueEntry } from './operationTable';

/** A mirror of the database, which is the source of truth. */
export interface LocalSnapshot {
  queue: QueueEntry[];
  patient: Patient | null;
  centre: Centre | null;
  lastSyncedAt: string | null;
}

export interface SyncState {
  snapshot: LocalSnapshot;
  /** True when the phone has no network or the server did not answer. */
  isOffline: boolean;
  isSyncing: boolean;
  /** Fraction of the running pull that has arrived, from 0 to 1. */
  pullProgress: number;
  /** Why the last sync failed, or null if it succeeded. */
  errorCode: string | null;
  /** The latest result of `measureClockSkew`. */
  clockSkewMs: number;
}

export type SyncOutcome = Pick<SyncState, 'isOffline' | 'errorCode'>;

const initialState: SyncState = {
  snapshot: { queue: [], patient: null, centre: null, lastSyncedAt: null },
  isOffline: false,
  isSyncing: false,
  pullProgress: 0,
  errorCode: null,
  clockSkewMs: 0,
};

export const syncSlice = createSlice({
  name: 'sync',
  initialState,
  reducers: {
    snapshotLoaded(state, action: PayloadAction<LocalSnapshot>) {
      state.snapshot = action.payload;
    },
    connectivityChanged(state, action: PayloadAction<{ isOnline: boolean }>) {
      state.isOffline = !action.payload.isOnline;
    },
    syncStarted(state) {
      state.isSyncing = true;
    },
    pullProgressed(state, action: PayloadAction<number>) {
      state.pullProgress = action.payload;
    },
    syncEnded(state, action: PayloadAction<SyncOutcome>) {
      return { ...state, ...action.payload, isSyncing: false };
    },
    clockSkewMeasured(state, action: PayloadAction<number>) {
      state.clockSkewMs = action.payload;
    },
    dataCleared(state) {
      return { ...initialState, isOffline: state.isOffline };
    },
  },
  selectors: {
    selectQueue: state => state.snapshot.queue,
  },
});

export const syncActions = syncSlice.actions;
export const { selectQueue } = syncSlice.selectors;

export const selectPendingOperations = createSelector(selectQueue, queue =>
  queue.filter(entry => entry.status === 'pending').map(entry => entry.operation),
);

export const selectRejectedEntries = createSelector(selectQueue, queue =>
  queue.filter(entry => entry.status === 'rejected' || entry.status === 'acknowledged'),
);

/** A read receipt is not something that the patient entered. */
export const selectUnsentEntryCount = createSelector(
  selectPendingOperations,
  operations => operations.filter(({ type }) => type !== 'message.read').length,
);
