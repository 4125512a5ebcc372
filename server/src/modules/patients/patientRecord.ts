import type { Patient } from '@senda/domain';
import type { Database } from '../../database/client';
import { toLocalDate, toNullableInstant } from '../../database/conversions';
import type { Patient as PatientRow } from '../../generated/prisma/client';

export function toPatient(row: PatientRow): Patient {
  return {
    id: row.id,
    centreId: row.centreId,
    name: row.name,
    recordNumber: row.recordNumber,
    birthDate: toLocalDate(row.birthDate),
    phone: row.phone,
    diagnosis: row.diagnosis,
    allergies: row.allergies,
    language: row.language,
    timeZone: row.timeZone,
    status: row.status,
    cardiacGroup: row.cardiacGroup,
    consentAt: toNullableInstant(row.consentAt),
    consentVersion: row.consentVersion,
    deletionRequestedAt: toNullableInstant(row.deletionRequestedAt),
  };
}

export async function getPatient(database: Database, patientId: string): Promise<Patient> {
  return toPatient(await database.patient.findUniqueOrThrow({ where: { id: patientId } }));
}
