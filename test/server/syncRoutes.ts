import { ApiError, type Schemas } from '@senda/api-client';
import {
  RECORD_TYPES,
  type Operation,
  type OperationOf,
  type OperationType,
  type RecordsByType,
} from '@senda/domain';
import type { Projection } from '../../src/features/sync/projection';
import type { InMemoryServer } from './inMemoryServer';

async function runHandler<Type extends OperationType>(
  server: InMemoryServer,
  operation: OperationOf<Type>,
): Promise<RecordsByType> {
  const handler: Projection<Type> | undefined = server.operationHandlers[operation.type];
  const context = {
    store: server.data.getStore(),
    patient: server.getPatient(),
    userId: server.accounts.patient.userId,
  };
  return (await handler?.(operation, context)) ?? {};
}

async function applyOperation(
  server: InMemoryServer,
  operation: Operation,
): Promise<Schemas['OperationResult']> {
  const { id } = operation;
  if (server.appliedOperations.some(appliedOperation => appliedOperation.id === id)) {
    return { id, status: 'applied' };
  }
  const forcedOutcome = server.forcedOutcomes.get(operation.type);
  if (forcedOutcome) {
    return { id, ...forcedOutcome };
  }
  try {
    server.data.saveRecords(await runHandler(server, operation));
  } catch (error) {
    if (error instanceof ApiError) {
      return { id, status: 'rejected', code: error.code, field: error.field };
    }
    throw error;
  }
  server.appliedOperations.push(operation);
  return { id, status: 'applied' };
}

function readPage(server: InMemoryServer, since: string | undefined): Schemas['PullResult'] {
  const { data } = server;
  const [epoch = data.epoch, ...counters] = since?.split('.').map(Number) ?? [];
  const isReset = epoch !== data.epoch;
  const [version = 0, contentVersion = 0] = isReset ? [] : counters;
  const changes = data.listChangesSince(version);
  const page = changes.slice(0, server.pullPageSize);
  const hasNewContent = contentVersion < data.contentVersion;
  return {
    cursor: [data.epoch, page.at(-1)?.version ?? version, data.contentVersion].join('.'),
    hasMore: changes.length > page.length,
    remainingCount: changes.length - page.length,
    isReset,
    records: Object.fromEntries(
      RECORD_TYPES.map(type => [
        type,
        page.filter(record => record.type === type).map(record => record.data),
      ]),
    ),
    content: hasNewContent ? data.content : [],
    centre: hasNewContent ? server.centre : null,
  };
}

export function addSyncRoutes(server: InMemoryServer): void {
  server.addRoute('get', '/sync', ({ query }) => readPage(server, query.since));

  server.addRoute('post', '/sync', async ({ body }) => {
    const results = [];
    for (const operation of body.operations) {
      results.push(await applyOperation(server, operation));
    }
    return { results };
  });
}
