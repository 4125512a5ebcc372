import { RECORD_TYPES, type Operation } from '@senda/domain';
import { replaceEqualDeep } from '@tanstack/react-query';
import { createMutex } from '../../shared/async/mutex';
import type { Clock } from '../../shared/services/clock';
import type { ReduxStore } from '../runtime/reduxStore';
import { createContentReader } from './contentTable';
import type { Database } from './database';
import {
  deleteOperation,
  deleteUserOperations,
  insertOperation,
  listUnsettledEntries,
  requeueAcceptedOperations,
  settleAppliedOperations,
  updateStatuses,
  type StatusChange,
} from './operationTable';
import { deletePulledData, loadPullState, savePulledPage, type PulledPage } from './pullState';
import { applyOverlay, extendOverlay, type RecordOverlay } from './recordOverlay';
import type { RecordStore } from './recordStore';
import { createSyncedRecordReader } from './recordTable';
import { selectQueue, syncActions, type LocalSnapshot } from './syncSlice';

type ChangeListener = () => Promise<void> | void;

export function countPageRecords(page: PulledPage): number {
  return RECORD_TYPES.reduce((count, type) => count + (page.records[type]?.length ?? 0), 0);
}

/** The only writer of the signed-in patient's records and queue. It never uses the network. */
export class LocalRecords {
  private readonly runExclusive = createMutex();
  private readonly listeners = new Set<ChangeListener>();
  private userId: string | null = null;
  private syncedStore: RecordStore;
  private overlay: RecordOverlay = new Map();

  constructor(
    private readonly database: Database,
    private readonly reduxStore: ReduxStore,
    private readonly clock: Pick<Clock, 'now'>,
  ) {
    this.syncedStore = this.createSyncedStore();
  }

  /** The store keeps the overlay of this moment: take a new one for each query. */
  getStore(): RecordStore {
    return applyOverlay(this.syncedStore, this.overlay);
  }

  async getCursor(): Promise<string | null> {
    return (await loadPullState(this.database)).cursor;
  }

  subscribe(listener: ChangeListener): () => void {
    this.listeners.add(listener);
    return () => void this.listeners.delete(listener);
  }

  /** Never rejects: a listener's failure must not make a stored write look failed. */
  async notifyChange(): Promise<void> {
    await Promise.allSettled([...this.listeners].map(async listener => listener()));
  }

  async open(userId: string): Promise<void> {
    await this.runExclusive(async () => {
      this.userId = userId;
      await this.reload(userId);
    });
  }

  /** Deletes every record. `keepsUnsent` retains the queue until `userId` signs in again. */
  async clear(userId: string, keepsUnsent: boolean): Promise<void> {
    await this.runExclusive(async () => {
      this.userId = null;
      this.overlay = new Map();
      this.reduxStore.dispatch(syncActions.dataCleared());
      await this.database.runTransaction(async transaction => {
        await deletePulledData(transaction);
        await deleteUserOperations(transaction, userId, keepsUnsent);
      });
      this.syncedStore = this.createSyncedStore();
    });
  }

  async addOperation(operation: Operation): Promise<void> {
    await this.write(async userId => {
      const overlay = await extendOverlay(this.overlay, [operation], this.syncedStore, userId);
      const [patient = null] = await applyOverlay(this.syncedStore, overlay).listRecords('patient');
      // The insert is the last step that can fail, so a rejection always means "not stored".
      await insertOperation(this.database, userId, operation);
      this.overlay = overlay;
      const queue = selectQueue(this.reduxStore.getState());
      this.publish({
        patient,
        queue: [...queue, { operation, status: 'pending', errorCode: null }],
      });
    });
  }

  async changeStatuses(changes: StatusChange[]): Promise<void> {
    const hasRejection = changes.some(change => change.status === 'rejected');
    await this.write(async userId => {
      await updateStatuses(this.database, changes);
      if (hasRejection) {
        await this.reload(userId);
      } else {
        this.publish({ queue: await listUnsettledEntries(this.database, userId) });
      }
    });
    if (hasRejection) {
      await this.notifyChange();
    }
  }

  async discardRejection(operationId: string): Promise<void> {
    await this.write(async userId => {
      await deleteOperation(this.database, operationId);
      this.publish({ queue: await listUnsettledEntries(this.database, userId) });
    });
  }

  /** Every `applied` operation must have been accepted before `page` was requested. */
  async savePage(page: PulledPage): Promise<void> {
    const hasQueue = selectQueue(this.reduxStore.getState()).length > 0;
    const hasContent = page.isReset || page.content.length > 0 || page.centre !== null;
    const hasChanges = await this.write(async userId => {
      const now = this.clock.now();
      const { cursor, hasStaleRows } = await loadPullState(this.database);
      await this.database.runTransaction(async transaction => {
        await savePulledPage(transaction, page, now);
        // A restored server has lost its latest writes, and would ask for a taken dose again.
        if (page.isReset && cursor !== null) {
          await requeueAcceptedOperations(transaction, userId);
        }
        if (!page.hasMore) {
          await settleAppliedOperations(transaction, userId, now);
        }
      });
      if (hasContent || hasStaleRows) {
        this.syncedStore = this.createSyncedStore();
      }
      await this.reload(userId);
      return hasQueue || hasContent || hasStaleRows || countPageRecords(page) > 0;
    });
    if (hasChanges) {
      await this.notifyChange();
    }
  }

  private createSyncedStore(): RecordStore {
    return { ...createSyncedRecordReader(this.database), ...createContentReader(this.database) };
  }

  private write<Result>(task: (userId: string) => Promise<Result>): Promise<Result> {
    return this.runExclusive(async () => {
      if (this.userId === null) {
        throw new Error('Local records cannot be written while no patient is signed in');
      }
      return task(this.userId);
    });
  }

  private async reload(userId: string): Promise<void> {
    const queue = await listUnsettledEntries(this.database, userId);
    const operations = queue
      .filter(entry => entry.status === 'pending' || entry.status === 'applied')
      .map(entry => entry.operation);
    this.overlay = await extendOverlay(new Map(), operations, this.syncedStore, userId);
    const { centre, lastSyncedAt } = await loadPullState(this.database);
    const [patient = null] = await this.getStore().listRecords('patient');
    this.publish({ queue, patient, centre, lastSyncedAt });
  }

  /** Unchanged values keep their identity, so a sync that brings nothing renders nothing. */
  private publish(changes: Partial<LocalSnapshot>): void {
    const { snapshot } = this.reduxStore.getState().sync;
    const nextSnapshot = replaceEqualDeep(snapshot, { ...snapshot, ...changes });
    this.reduxStore.dispatch(syncActions.snapshotLoaded(nextSnapshot));
  }
}
