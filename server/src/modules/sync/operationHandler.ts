import type { OperationOf, OperationType } from '@senda/domain';
import type { PatientReader, WritePlan } from './patientStatements';
import type { PatientWrite } from './patientWrite';

/**
 * Applies a run of consecutive operations of one type; replays have been removed.
 * Throwing an `ApiError` rejects the operation at fault, and any other error makes the phone retry.
 */
export type OperationHandler<Type extends OperationType> = (
  write: PatientWrite,
  operations: OperationOf<Type>[],
) => Promise<void>;

export type OperationHandlers = { [Type in OperationType]?: OperationHandler<Type> };

/**
 * Returns a plan that has the same effect as the type's handler, without writing.
 * Returns null when `operations` need the handler's transaction, because a step reads what
 * an earlier one wrote.
 */
export type OperationPlanner<Type extends OperationType> = (
  reader: PatientReader,
  operations: OperationOf<Type>[],
) => Promise<WritePlan | null>;

export type OperationPlanners = { [Type in OperationType]?: OperationPlanner<Type> };

/** Builds a handler from a function that applies one operation. */
export function handleEach<Type extends OperationType>(
  applyOperation: (write: PatientWrite, operation: OperationOf<Type>) => Promise<unknown>,
): OperationHandler<Type> {
  return async (write, operations) => {
    for (const operation of operations) {
      await applyOperation(write, operation);
    }
  };
}

/** Builds a planner from a function that plans one operation. A longer run gets no plan. */
export function createSingleOperationPlanner<Type extends OperationType>(
  planOperation: (reader: PatientReader, operation: OperationOf<Type>) => Promise<WritePlan | null>,
): OperationPlanner<Type> {
  return async (reader, [operation, ...laterOperations]) =>
    operation && laterOperations.length === 0 ? planOperation(reader, operation) : null;
}
