import type { Operation, OperationOf, OperationType } from '@senda/domain';
import type { PatientActor } from '../../access/actor';
import { isUniqueViolation } from '../../database/errors';
import { ApiError } from '../../http/ApiError';
import { toApiError } from '../../http/errorHandler';
import type { Services } from '../../services';
import type { OperationHandlers, OperationPlanners } from './operationHandler';
import { claimOperations, loadStoredResults, storeRejection } from './operationResults';
import { commitIfUnchanged, createUnlockedReader } from './optimisticWrite';
import { writePatientData, type PatientWrite } from './patientWrite';
import { operationSchema, type OperationResult } from './schemas';

interface Push {
  services: Services;
  handlers: OperationHandlers;
  patientId: string;
  /** Enables an optimistic write, which is planned on the state that `actor` was loaded with. */
  optimistic?: { planners: OperationPlanners; actor: PatientActor };
}

interface OperationRun<Type extends OperationType> {
  type: Type;
  operations: OperationOf<Type>[];
}

/** Groups consecutive operations of one type, which keeps their order and allows bulk inserts. */
function groupIntoRuns(operations: Operation[]): OperationRun<OperationType>[] {
  const runs: OperationRun<OperationType>[] = [];
  for (const operation of operations) {
    const lastRun = runs.at(-1);
    if (lastRun?.type === operation.type) {
      lastRun.operations.push(operation);
    } else {
      runs.push({ type: operation.type, operations: [operation] });
    }
  }
  return runs;
}

function applyRun<Type extends OperationType>(
  handlers: OperationHandlers,
  write: PatientWrite,
  run: OperationRun<Type>,
): Promise<void> {
  const handler = handlers[run.type];
  if (!handler) {
    throw new Error(`No module handles the operation type ${run.type}`);
  }
  return handler(write, run.operations);
}

/** Returns false, having stored nothing, when the run has no plan or the plan is outdated. */
async function applyOptimistically<Type extends OperationType>(
  { services, optimistic }: Push,
  { type, operations }: OperationRun<Type>,
): Promise<boolean> {
  const planOperations = optimistic?.planners[type];
  if (!planOperations) {
    return false;
  }
  const { actor } = optimistic;
  const plan = await planOperations(createUnlockedReader(services, actor), operations);
  const ids = operations.map(operation => operation.id);
  return plan !== null && commitIfUnchanged(services, actor, ids, plan);
}

function applyInTransaction(push: Push, operations: Operation[]): Promise<OperationResult[]> {
  return writePatientData(push.services, push.patientId, async write => {
    const ids = operations.map(operation => operation.id);
    const newIds = await claimOperations(write.transaction, push.patientId, ids);
    for (const run of groupIntoRuns(operations.filter(operation => newIds.has(operation.id)))) {
      await applyRun(push.handlers, write, run);
    }
    const replayedIds = ids.filter(id => !newIds.has(id));
    return [
      ...[...newIds].map((id): OperationResult => ({ id, status: 'applied' })),
      ...(await loadStoredResults(write.transaction, push.patientId, replayedIds)),
    ];
  });
}

async function applyIndividually(push: Push, operations: Operation[]): Promise<OperationResult[]> {
  const { prisma, logger } = push.services;
  const results: OperationResult[] = [];
  for (const operation of operations) {
    try {
      results.push(...(await applyInTransaction(push, [operation])));
    } catch (error) {
      const apiError = isUniqueViolation(error)
        ? new ApiError(409, 'duplicate_id', 'A record with this id exists', 'payload')
        : toApiError(error, logger);
      // A refusal after a failure may be its consequence, such as a dose of a drug not yet stored.
      const isFinal = apiError.status < 500 && results.every(result => result.status !== 'failed');
      results.push(
        isFinal
          ? await storeRejection(prisma, push.patientId, operation.id, apiError)
          : { id: operation.id, status: 'failed', code: apiError.code },
      );
    }
  }
  return results;
}

/** Tries the cheapest method first. Each is atomic, and only the last reports its errors. */
async function applyOperations(push: Push, operations: Operation[]): Promise<OperationResult[]> {
  const [run, ...laterRuns] = groupIntoRuns(operations);
  if (!run) {
    return [];
  }
  if (laterRuns.length === 0 && (await applyOptimistically(push, run).catch(() => false))) {
    return operations.map(({ id }) => ({ id, status: 'applied' }));
  }
  return applyInTransaction(push, operations).catch(() => applyIndividually(push, operations));
}

/** Applies a phone's queued writes and returns one result for each input, in the same order. */
export async function pushOperations(
  push: Push,
  inputs: { id: string }[],
): Promise<OperationResult[]> {
  const parsedInputs = inputs.map(input => ({ id: input.id, ...operationSchema.safeParse(input) }));
  const operationsById = new Map<string, Operation>();
  for (const { data: operation } of parsedInputs) {
    if (operation && !operationsById.has(operation.id)) {
      operationsById.set(operation.id, operation);
    }
  }

  const results = await applyOperations(push, [...operationsById.values()]);
  const resultsById = new Map(results.map(result => [result.id, result]));

  return parsedInputs.map(({ id, data: operation, error }) => {
    const result = operation && resultsById.get(operation.id);
    return result
      ? { ...result, id }
      : {
          id,
          status: 'rejected',
          code: 'validation_failed',
          field: error?.issues[0]?.path.join('.'),
        };
  });
}
