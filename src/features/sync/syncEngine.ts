import {
  isApiError,
  isTransientError,
  type ApiClient,
  type ApiError,
  type RealtimeClient,
} from '@senda/api-client';
import type { Operation } from '@senda/domain';
import { coalesceCalls } from '../../shared/async/coalesceCalls';
import type { ReduxStore } from '../runtime/reduxStore';
import { countPageRecords, type LocalRecords } from './localRecords';
import { emitMessageOperations, pushOperations, type PushContext } from './pushOperations';
import { RetryTimer } from './retryTimer';
import { StorageError } from './storageError';
import { selectPendingOperations, syncActions, type SyncOutcome } from './syncSlice';

interface SyncDependencies {
  api: ApiClient;
  records: LocalRecords;
  reduxStore: ReduxStore;
  getSocket: () => RealtimeClient | null;
  afterPush: () => Promise<void>;
  /** Receives a refusal of a whole request, such as for a locked record. */
  onRefusal: (error: ApiError) => Promise<void>;
}

function getFailureOutcome(error: unknown): SyncOutcome {
  const hasCode = isApiError(error) || error instanceof StorageError;
  return { isOffline: isTransientError(error), errorCode: hasCode ? error.code : 'sync_failed' };
}

/** A response that arrives after sign-out must not refill the cleared database. */
function assertNotAborted(signal: AbortSignal): void {
  if (signal.aborted) {
    throw new Error('Sync was stopped during a request');
  }
}

/** Pushes the queue, then pulls. One sync runs at a time. */
export class SyncEngine {
  private abortController: AbortController | null = null;
  private readonly syncRetryTimer = new RetryTimer(() => this.requestSync());
  private readonly afterPushRetryTimer = new RetryTimer(() => this.requestSync());
  private readonly startAfterPush = coalesceCalls(() => this.runAfterPush());
  private lastAfterPush = Promise.resolve();

  /** Resolves when a sync that started after this call has ended, with or without success. */
  readonly syncNow = coalesceCalls(() => this.runSync());

  constructor(private readonly dependencies: SyncDependencies) {}

  start(): void {
    this.abortController ??= new AbortController();
  }

  stop(): void {
    this.abortController?.abort();
    this.abortController = null;
    this.syncRetryTimer.reset();
    this.afterPushRetryTimer.reset();
  }

  /** Only an open app retries by timer; a closed one waits for its next background task. */
  setRetryEnabled(isEnabled: boolean): void {
    this.syncRetryTimer.setEnabled(isEnabled);
    this.afterPushRetryTimer.setEnabled(isEnabled);
  }

  requestSync(): void {
    void this.syncNow();
  }

  /** Lets a background task stay alive until the uploads that its sync started have ended. */
  waitForAfterPush(): Promise<void> {
    return this.lastAfterPush;
  }

  private getPendingOperations(): Operation[] {
    return selectPendingOperations(this.dependencies.reduxStore.getState());
  }

  private async runSync(): Promise<void> {
    const signal = this.abortController?.signal;
    if (!signal) {
      return;
    }
    const { reduxStore, onRefusal } = this.dependencies;
    let outcome: SyncOutcome = { isOffline: false, errorCode: null };
    reduxStore.dispatch(syncActions.syncStarted());
    try {
      await this.exchangeChanges(signal);
    } catch (error) {
      outcome = getFailureOutcome(error);
      if (isApiError(error) && !isTransientError(error)) {
        await onRefusal(error).catch((refusalError: unknown) => {
          outcome = getFailureOutcome(refusalError);
        });
      }
    }
    if (signal.aborted) {
      return;
    }
    reduxStore.dispatch(syncActions.syncEnded(outcome));
    if (outcome.errorCode === null && this.getPendingOperations().length === 0) {
      this.syncRetryTimer.reset();
    } else {
      this.syncRetryTimer.recordFailure();
    }
  }

  /** Pushes before every page, so that a new entry does not wait behind a long pull. */
  private async exchangeChanges(signal: AbortSignal): Promise<void> {
    const { api, records, reduxStore } = this.dependencies;
    let pushError: ApiError | null = null;
    let pulledCount = 0;
    let isComplete = false;
    while (!isComplete) {
      pushError ??= await this.pushQueue(signal);
      const since = (await records.getCursor()) ?? undefined;
      const page = await api.get('/sync', { query: { since }, signal });
      assertNotAborted(signal);
      await records.savePage(page);
      pulledCount += countPageRecords(page);
      const progress = page.hasMore ? pulledCount / (pulledCount + page.remainingCount || 1) : 1;
      reduxStore.dispatch(syncActions.pullProgressed(progress));
      // A reset queues the recently accepted operations again.
      isComplete = !page.hasMore && !(page.isReset && since !== undefined);
    }
    if (pushError) {
      throw pushError;
    }
  }

  /** Returns the server's error instead of throwing it: the pull may still bring a held dose. */
  private async pushQueue(signal: AbortSignal): Promise<ApiError | null> {
    const { api, records, reduxStore, getSocket } = this.dependencies;
    const context: PushContext = {
      api,
      signal,
      saveResults: changes => {
        assertNotAborted(signal);
        return records.changeStatuses(changes);
      },
    };
    const socket = getSocket();
    const { patient } = reduxStore.getState().sync.snapshot;
    try {
      if (socket?.isConnected() && patient) {
        await emitMessageOperations(this.getPendingOperations(), socket, patient.id, context);
      }
      await pushOperations(this.getPendingOperations(), context);
    } catch (error) {
      if (isApiError(error) && error.code !== 'network_error') {
        return error;
      }
      throw error;
    }
    this.lastAfterPush = this.startAfterPush();
    return null;
  }

  private async runAfterPush(): Promise<void> {
    const signal = this.abortController?.signal;
    if (!signal) {
      return;
    }
    try {
      await this.dependencies.afterPush();
      this.afterPushRetryTimer.reset();
    } catch {
      if (!signal.aborted) {
        this.afterPushRetryTimer.recordFailure();
      }
    }
  }
}
