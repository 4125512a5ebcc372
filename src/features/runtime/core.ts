import { createApiClient, type ApiClient } from '@senda/api-client';
import {
  operationPayloadSchemas,
  type Operation,
  type OperationOf,
  type OperationType,
  type PayloadOf,
} from '@senda/domain';
import type { CoreServices } from '../../shared/services/coreServices';
import type { DataServices } from '../../shared/services/dataServices';
import { createSessionActions, type SessionActions } from '../session/sessionActions';
import { SessionManager } from '../session/sessionManager';
import { measureClockSkew } from '../sync/clockSkew';
import { createDatabase, type Database } from '../sync/database';
import { LocalRecords } from '../sync/localRecords';
import { createServerConnection, type ServerConnection } from '../sync/serverConnection';
import { createStoredValues, type StoredValues } from '../sync/storedValues';
import { SyncEngine } from '../sync/syncEngine';
import { syncActions } from '../sync/syncSlice';
import { createLifecycle, type Lifecycle } from './lifecycle';
import { createReduxStore, type ReduxStore } from './reduxStore';

export type CoreDependencies = DataServices &
  Pick<CoreServices, 'serverUrl' | 'clock' | 'device' | 'createUuid'>;

/** Session, storage and sync. Nothing reachable from here imports React Native. */
export interface Core {
  api: ApiClient;
  connection: ServerConnection;
  database: Database;
  lifecycle: Lifecycle;
  records: LocalRecords;
  reduxStore: ReduxStore;
  session: SessionActions;
  storedValues: StoredValues;
  sync: SyncEngine;
  getUserId: () => string | null;
  /** Resolves once the operation is on disk and the queries show it. It never awaits the network. */
  enqueueOperation: <Type extends OperationType>(
    type: Type,
    payload: PayloadOf<Type>,
  ) => Promise<OperationOf<Type>>;
}

export function createCore(services: CoreDependencies): Core {
  const reduxStore = createReduxStore();
  const lifecycle = createLifecycle();
  const database = createDatabase(services);
  const records = new LocalRecords(database, reduxStore, services.clock);
  const storedValues = createStoredValues(database, getUserId);
  const api = createApiClient({
    baseUrl: services.serverUrl,
    adapter: services.network.httpAdapter,
    refreshAccessToken: (): Promise<string> => sessionManager.refreshTokens(),
    onSessionEnd: error => void sessionManager.handleSessionEnd(error),
    onServerDate: dateHeader => {
      const skewMs = measureClockSkew(dateHeader, services.clock.now());
      reduxStore.dispatch(syncActions.clockSkewMeasured(skewMs));
    },
  });
  const sync: SyncEngine = new SyncEngine({
    api,
    records,
    reduxStore,
    getSocket: () => connection.getSocket(),
    afterPush: lifecycle.afterPush,
    onRefusal: error => sessionManager.handleRefusal(error),
  });
  const connection = createServerConnection({
    services,
    api,
    reduxStore,
    sync,
    refreshProfile: () => sessionManager.refreshProfile(),
  });
  const parts = { api, lifecycle, records, reduxStore, storedValues, sync };
  const sessionManager: SessionManager = new SessionManager({ ...parts, services });

  function getUserId(): string | null {
    return reduxStore.getState().session.account?.userId ?? null;
  }

  async function enqueueOperation<Type extends OperationType>(
    type: Type,
    payload: PayloadOf<Type>,
  ): Promise<OperationOf<Type>> {
    const operation: OperationOf<Type> = {
      id: services.createUuid(),
      type,
      occurredAt: services.clock.now().toISOString(),
      payload: operationPayloadSchemas[type].parse(payload),
    };
    await records.addOperation(operation as Operation);
    sync.requestSync();
    await records.notifyChange();
    return operation;
  }

  const session = createSessionActions({ ...parts, services }, sessionManager);
  return { ...parts, connection, database, session, getUserId, enqueueOperation };
}
