import { isApiError, type ApiClient, type RealtimeClient } from '@senda/api-client';
import { MAX_OPERATIONS_PER_PUSH, type Operation } from '@senda/domain';
import type { StatusChange } from './operationTable';

/** Statuses that one operation can cause for its whole batch. */
const BATCH_CONTENT_STATUSES = [400, 413];

type MessageOperation = Extract<Operation, { type: `message.${string}` }>;

export interface PushContext {
  api: ApiClient;
  signal: AbortSignal;
  saveResults: (changes: StatusChange[]) => Promise<void>;
}

async function pushBatch(operations: Operation[], context: PushContext): Promise<void> {
  try {
    const { results } = await context.api.post('/sync', {
      body: { operations },
      signal: context.signal,
    });
    await context.saveResults(
      results.flatMap(({ id, status, code }) =>
        status === 'failed' ? [] : [{ id, status, errorCode: code ?? null }],
      ),
    );
  } catch (error) {
    if (!isApiError(error) || !BATCH_CONTENT_STATUSES.includes(error.status)) {
      throw error;
    }
    // Halving isolates the cause, which stays queued, and lets the other operations through.
    if (operations.length > 1) {
      const middleIndex = Math.ceil(operations.length / 2);
      await pushBatch(operations.slice(0, middleIndex), context);
      await pushBatch(operations.slice(middleIndex), context);
    }
  }
}

/** An operation leaves the queue only through its own result, never through a response status. */
export async function pushOperations(operations: Operation[], context: PushContext): Promise<void> {
  for (let index = 0; index < operations.length; index += MAX_OPERATIONS_PER_PUSH) {
    await pushBatch(operations.slice(index, index + MAX_OPERATIONS_PER_PUSH), context);
  }
}

function isMessageOperation(operation: Operation): operation is MessageOperation {
  return operation.type.startsWith('message.');
}

function emitMessageOperation(
  { type, payload, occurredAt }: MessageOperation,
  socket: RealtimeClient,
  patientId: string,
): Promise<unknown> {
  return type === 'message.send'
    ? socket.sendMessage({ ...payload, patientId, sentAt: occurredAt })
    : socket.markMessagesRead({ ...payload, patientId, readAt: occurredAt });
}

/**
 * Sends the queue over the socket when it holds only messages, so that a stalled socket never
 * delays a clinical entry. What is not acknowledged stays queued for `POST /sync` to decide.
 */
export async function emitMessageOperations(
  operations: Operation[],
  socket: RealtimeClient,
  patientId: string,
  context: PushContext,
): Promise<void> {
  if (!operations.every(isMessageOperation)) {
    return;
  }
  for (const operation of operations) {
    try {
      await emitMessageOperation(operation, socket, patientId);
    } catch {
      return;
    }
    await context.saveResults([{ id: operation.id, status: 'applied', errorCode: null }]);
  }
}
