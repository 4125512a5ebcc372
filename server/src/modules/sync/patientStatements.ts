import type { QueryResultRow } from 'pg';
import type { Database } from '../../database/client';
import type { Prisma } from '../../generated/prisma/client';
import type { LockedPatient, PatientWrite } from './patientWrite';

/**
 * An INSERT or UPDATE that selects the patient's `id` and new `version` from the relation `patient`.
 * A transaction and an optimistic write each define that relation, so both can run the statement.
 */
export type PatientStatement = Prisma.Sql;

/** Reads one patient's data, inside or outside a transaction, in order to plan statements. */
export interface PatientReader {
  database: Database;
  runQuery: <Row extends QueryResultRow>(sql: Prisma.Sql) => Promise<Row[]>;
  patient: Pick<LockedPatient, 'id' | 'centreId' | 'contentVersion' | 'timeZone' | 'cardiacGroup'>;
  now: Date;
}

export function toPatientReader({ transaction, patient, now }: PatientWrite): PatientReader {
  return { database: transaction, runQuery: sql => transaction.$queryRaw(sql), patient, now };
}

export async function executeStatements(
  { transaction, patient, version }: PatientWrite,
  statements: PatientStatement[],
): Promise<void> {
  for (const statement of statements) {
    await transaction.$executeRaw`
      WITH patient (id, version) AS (VALUES (${patient.id}::uuid, ${version}::integer))
      ${statement}`;
  }
}
