import type { PatientActor } from '../../access/actor';
import { runDriverQuery } from '../../database/driverQuery';
import { Prisma } from '../../generated/prisma/client';
import type { Services } from '../../services';
import type { PatientReader, WritePlan } from './patientStatements';
import { getRecipientUserIds, RECIPIENT_COLUMNS, type PatientRecipients } from './patientWrite';

/** Reads without a lock. `commitIfUnchanged` detects a write that has made the reads outdated. */
export function createUnlockedReader(services: Services, actor: PatientActor): PatientReader {
  return {
    database: services.prisma,
    runQuery: sql => runDriverQuery(services.pool, sql),
    patient: { ...actor, id: actor.patientId },
    now: services.clock.now(),
  };
}

/**
 * Increments the patient's version, marks `operationIds` as applied and runs the plan, all in
 * one atomic statement. It stores nothing and returns false when the version is no longer
 * `actor.version`, and stores nothing and throws when an operation or a record is already stored.
 */
export async function commitIfUnchanged(
  services: Services,
  actor: PatientActor,
  operationIds: string[],
  { statements, emitEvent }: WritePlan,
): Promise<boolean> {
  const clauses = statements.map(
    (statement, index) => Prisma.sql`${Prisma.raw(`statement_${index}`)} AS (${statement})`,
  );
  const [patient] = await runDriverQuery<PatientRecipients>(
    services.pool,
    Prisma.sql`
      WITH patient AS (
        UPDATE patients p SET version = version + 1
        WHERE id = ${actor.patientId}::uuid AND version = ${actor.version}::integer
        RETURNING ${RECIPIENT_COLUMNS}, version
      ), results AS (
        INSERT INTO operation_results (patient_id, id)
        SELECT patient.id, unnest(${operationIds}::uuid[]) FROM patient
      ), ${Prisma.join(clauses)}
      SELECT * FROM patient`,
  );
  if (!patient) {
    return false;
  }
  emitEvent?.(services.realtime, patient);
  services.realtime.emitBatchedChange({
    patientId: patient.id,
    userIds: getRecipientUserIds(patient),
  });
  return true;
}
