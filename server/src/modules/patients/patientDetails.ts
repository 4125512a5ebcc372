import { HOUR_MS, type DischargeReason } from '@senda/domain';
import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import type { Patient as PatientRow } from '../../generated/prisma/client';
import { toPatient } from './patientRecord';
import type { PatientDetails } from './schemas';

const SYNC_OVERDUE_AFTER_MS = 72 * HOUR_MS;

/** A phone that last synced at or before this instant is overdue. */
export function getSyncDeadline(now: Date): Date {
  return new Date(now.getTime() - SYNC_OVERDUE_AFTER_MS);
}

export function toPatientDetails(row: PatientRow, now: Date): PatientDetails {
  const lastContactAt = row.lastSyncAt ?? row.consentAt;
  return {
    ...toPatient(row),
    statusReason: row.statusReason as DischargeReason | null,
    isActivated: row.userId !== null,
    lastSyncAt: toNullableInstant(row.lastSyncAt),
    isSyncOverdue:
      row.status === 'active' && lastContactAt !== null && lastContactAt <= getSyncDeadline(now),
  };
}

export async function getPatientDetails(
  database: Database,
  patientId: string,
  now: Date,
): Promise<PatientDetails> {
  return toPatientDetails(
    await database.patient.findUniqueOrThrow({ where: { id: patientId } }),
    now,
  );
}
