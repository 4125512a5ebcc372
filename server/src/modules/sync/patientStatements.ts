import type { QueryResultRow } from 'pg';
import type { Database } from '../../database/client';
import type { Prisma } from '../../generated/prisma/client';
import type { Realtime } from '../../realtime/realtime';
import type { LockedPatient, PatientRecipients, PatientWrite } from './patientWrite';

/**
 * An INSERT or UPDATE that selects the patient's `id` and new `version` from the relation `patient`.
 * A transaction and an optimistic write each define that relation, so both can run the statement.
 */
export type PatientStatement = Prisma.Sql;

/** What a write stores and announces, decided from reads alone. */
export interface WritePlan {
  /** They may run as parts of one statement, in which none sees the changes of another. */
  statements: PatientStatement[];
  /** Runs after the commit. */
  emitEvent?: (realtime: Realtime, recipients: PatientRecipients) => void;
}

/** Reads one patient's data, inside or outside a transaction, in order to plan statements. */
export interface PatientReader {
  database: Database;
  runQuery: <Row extends QueryResultRow>(sql: Prisma.Sql) => Promise<Row[]>;
  patient: Omit<LockedPatient, 'language' | 'lastSyncAt' | 'careTeamUserIds'>;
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

export async function executePlan(write: PatientWrite, plan: WritePlan): Promise<void> {
  await executeStatements(write, plan.statements);
  write.afterCommit(() => plan.emitEvent?.(write.services.realtime, write.patient));
}
