import type { ApiClient } from '@senda/api-client';
import type { Centre, Operation, Patient } from '@senda/domain';
import {
  keepPreviousData,
  useQuery,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { shallowEqual } from 'react-redux';
import { useServices } from '../../shared/services';
import type { Core } from '../runtime/core';
import { LOCAL_QUERY_OPTIONS, RECORD_QUERY_KEY } from '../runtime/queryClient';
import { useAppSelector, useRuntime } from '../runtime/RuntimeContext';
import type { RecordStore } from './recordStore';
import { selectPendingOperations } from './syncSlice';

interface RecordQueryOptions<Data, Result> {
  enabled?: boolean;
  /** Shows the previous key's result, instead of a loading state, while a new key loads. */
  keepPreviousData?: boolean;
  /** Derives the result on each render, without reading the store again. */
  select?: (data: Data) => Result;
}

/** Runs `query` on the local store, and again whenever a record or the content changes. */
export function useRecordQuery<Data, Result = Data>(
  queryKey: QueryKey,
  query: (store: RecordStore) => Promise<Data>,
  options: RecordQueryOptions<Data, Result> = {},
): UseQueryResult<NoInfer<Result>> {
  const { records } = useRuntime();
  return useQuery({
    ...LOCAL_QUERY_OPTIONS,
    queryKey: [...RECORD_QUERY_KEY, ...queryKey],
    queryFn: () => query(records.getStore()),
    enabled: options.enabled,
    select: options.select,
    placeholderData: options.keepPreviousData ? keepPreviousData : undefined,
  });
}

export function useOptionalPatient(): Patient | null {
  return useAppSelector(state => state.sync.snapshot.patient);
}

/** A professional and a patient with a locked record have the centre that came with the account. */
export function useOptionalCentre(): Centre | null {
  return useAppSelector(state => state.sync.snapshot.centre ?? state.session.centre);
}

export function usePatient(): Patient {
  const patient = useOptionalPatient();
  if (!patient) {
    throw new Error('usePatient requires a patient whose first sync has ended');
  }
  return patient;
}

export function useCentre(): Centre {
  const centre = useOptionalCentre();
  if (!centre) {
    throw new Error('useCentre requires a signed-in user');
  }
  return centre;
}

export function useApi(): ApiClient {
  return useRuntime().api;
}

export function useCreateId(): () => string {
  return useServices().createUuid;
}

export function useEnqueueOperation(): Core['enqueueOperation'] {
  return useRuntime().enqueueOperation;
}

/** The operations that the server has not accepted yet, oldest first. */
export function usePendingOperations(): Operation[] {
  return useAppSelector(selectPendingOperations);
}

export interface SyncStatus {
  isOffline: boolean;
  isSyncing: boolean;
  pendingCount: number;
  lastSyncedAt: string | null;
  /** From 0 to 1; stays at 1 once the first sync has ended. */
  firstSyncProgress: number;
  errorCode: string | null;
}

export function useSyncStatus(): SyncStatus {
  return useAppSelector(state => {
    const { isOffline, isSyncing, errorCode, pullProgress, snapshot } = state.sync;
    return {
      isOffline,
      isSyncing,
      errorCode,
      pendingCount: selectPendingOperations(state).length,
      lastSyncedAt: snapshot.lastSyncedAt,
      firstSyncProgress: snapshot.lastSyncedAt === null ? pullProgress : 1,
    };
  }, shallowEqual);
}

/** Unlike `useSyncStatus`, it does not render again for each sync. */
export function useIsOffline(): boolean {
  return useAppSelector(state => state.sync.isOffline);
}

export function useSyncNow(): () => Promise<void> {
  return useRuntime().sync.syncNow;
}
