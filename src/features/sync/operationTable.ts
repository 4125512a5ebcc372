import { DAY_MS, type Operation } from '@senda/domain';
import type { SqlExecutor } from '../../shared/services/sqlDriver';

/** How long a settled operation is retained, to be sent again if the server is restored. */
const SETTLED_RETENTION_MS = 7 * DAY_MS;

/**
 * - `pending`: not accepted by the server yet.
 * - `applied`: accepted, but its effect has not been pulled, so it is still projected.
 * - `settled`: its effect is in the synced records.
 * - `rejected`: refused; `acknowledged` once the user has been told.
 */
export type OperationStatus = 'pending' | 'applied' | 'settled' | 'rejected' | 'acknowledged';

export interface QueueEntry {
  operation: Operation;
  status: OperationStatus;
  errorCode: string | null;
}

export interface StatusChange {
  id: string;
  status: OperationStatus;
  errorCode: string | null;
}

export async function listUnsettledEntries(
  executor: SqlExecutor,
  userId: string,
): Promise<QueueEntry[]> {
  const rows = await executor.query<Omit<QueueEntry, 'operation'> & { data: string }>(
    `SELECT data, status, error_code AS errorCode FROM operations
     WHERE user_id = ? AND status IN ('pending', 'applied', 'rejected', 'acknowledged')
     ORDER BY sequence`,
    [userId],
  );
  return rows.map(({ data, ...row }) => ({ ...row, operation: JSON.parse(data) as Operation }));
}

export function insertOperation(
  executor: SqlExecutor,
  userId: string,
  operation: Operation,
): Promise<void> {
  return executor.run(
    "INSERT INTO operations (id, user_id, status, data) VALUES (?, ?, 'pending', ?)",
    [operation.id, userId, JSON.stringify(operation)],
  );
}

export function updateStatuses(executor: SqlExecutor, changes: StatusChange[]): Promise<void> {
  return executor.run(
    `UPDATE operations SET status = change.value ->> 'status', error_code = change.value ->> 'errorCode'
     FROM json_each(?) AS change WHERE operations.id = change.value ->> 'id'`,
    [JSON.stringify(changes)],
  );
}

export async function settleAppliedOperations(
  transaction: SqlExecutor,
  userId: string,
  now: Date,
): Promise<void> {
  await transaction.run(
    `UPDATE operations SET status = 'settled', settled_at = ?
     WHERE user_id = ? AND status = 'applied'`,
    [now.toISOString(), userId],
  );
  await transaction.run(
    "DELETE FROM operations WHERE user_id = ? AND status = 'settled' AND settled_at < ?",
    [userId, new Date(now.getTime() - SETTLED_RETENTION_MS).toISOString()],
  );
}

export function requeueAcceptedOperations(executor: SqlExecutor, userId: string): Promise<void> {
  return executor.run(
    `UPDATE operations SET status = 'pending', settled_at = NULL
     WHERE user_id = ? AND status IN ('applied', 'settled')`,
    [userId],
  );
}

export function deleteOperation(executor: SqlExecutor, operationId: string): Promise<void> {
  return executor.run('DELETE FROM operations WHERE id = ?', [operationId]);
}

export function deleteUserOperations(
  executor: SqlExecutor,
  userId: string,
  keepsUnsent: boolean,
): Promise<void> {
  const condition = keepsUnsent ? "AND status IN ('applied', 'settled')" : '';
  return executor.run(`DELETE FROM operations WHERE user_id = ? ${condition}`, [userId]);
}
