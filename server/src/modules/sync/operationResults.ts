import type { Database } from '../../database/client';
import type { OperationResult as OperationResultRow } from '../../generated/prisma/client';
import type { ApiError } from '../../http/ApiError';
import type { OperationResult } from './schemas';

function toOperationResult({
  id,
  rejectionCode,
  rejectionField,
}: OperationResultRow): OperationResult {
  return rejectionCode === null
    ? { id, status: 'applied' }
    : { id, status: 'rejected', code: rejectionCode, field: rejectionField ?? undefined };
}

/** Marks operations as applied, and returns the ids that had no stored result. */
export async function claimOperations(
  transaction: Database,
  patientId: string,
  ids: string[],
): Promise<Set<string>> {
  const rows = await transaction.$queryRaw<{ id: string }[]>`
    INSERT INTO operation_results (patient_id, id)
    SELECT ${patientId}::uuid, unnest(${ids}::uuid[])
    ON CONFLICT DO NOTHING RETURNING id`;
  return new Set(rows.map(row => row.id));
}

export async function loadStoredResults(
  database: Database,
  patientId: string,
  ids: string[],
): Promise<OperationResult[]> {
  if (ids.length === 0) {
    return [];
  }
  const rows = await database.operationResult.findMany({ where: { patientId, id: { in: ids } } });
  return rows.map(toOperationResult);
}

/** Stores a rejection, unless a concurrent push has already stored a result for `id`. */
export async function storeRejection(
  database: Database,
  patientId: string,
  id: string,
  error: ApiError,
): Promise<OperationResult> {
  await database.operationResult.createMany({
    data: { patientId, id, rejectionCode: error.code, rejectionField: error.field },
    skipDuplicates: true,
  });
  return toOperationResult(
    await database.operationResult.findUniqueOrThrow({
      where: { patientId_id: { patientId, id } },
    }),
  );
}
