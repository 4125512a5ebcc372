import { randomUUID } from 'node:crypto';
import type { Operation, OperationType, PayloadOf } from '@senda/domain';
import { operationHandlers } from '../../src/modules';
import { pushOperations } from '../../src/modules/sync/push';
import type { DemoContext } from './scenario';

export function createOperation<Type extends OperationType>(
  type: Type,
  payload: PayloadOf<Type>,
  occurredAt: string,
): Operation {
  return { id: randomUUID(), type, occurredAt, payload } as Operation;
}

/** Applies operations as the patient's phone would, so that the real rules produce the history. */
export async function applyOperations(
  { services, patient }: DemoContext,
  operations: Operation[],
): Promise<void> {
  const results = await pushOperations(
    { services, handlers: operationHandlers, patientId: patient.id },
    operations,
  );
  const refusedIndex = results.findIndex(result => result.status !== 'applied');
  if (refusedIndex >= 0) {
    throw new Error(
      `Demo operation ${operations[refusedIndex]?.type} was not applied: ${JSON.stringify(results[refusedIndex])}`,
    );
  }
}

export function applyOperation<Type extends OperationType>(
  context: DemoContext,
  type: Type,
  payload: PayloadOf<Type>,
): Promise<void> {
  return applyOperations(context, [
    createOperation(type, payload, context.services.clock.now().toISOString()),
  ]);
}
