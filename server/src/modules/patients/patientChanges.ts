import {
  getLocalDate,
  type NewPatient,
  type PatientChanges,
  type PatientStatusChange,
} from '@senda/domain';
import type { ProfessionalActor } from '../../access/actor';
import { recordAudit } from '../../access/audit';
import type { Database } from '../../database/client';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import { issueCode, revokeCodes, type IssuedCode } from '../auth/codes';
import { requireCompletedSetup } from '../centres/settings';
import { applyPatientStatus } from '../schedule/patientSchedule';
import { lockStaffing, requireActiveProfessionals, requireCareTeams } from '../staff/staffing';
import { notifyAccessChange } from '../staff/staffMembers';
import { extendCovers } from '../staff/succession';
import type { PatientWrite } from '../sync/patientWrite';
import { toPatientDetails } from './patientDetails';
import type { PatientDetails } from './schemas';
import { createSearchText } from './search';

function parseBirthDate(birthDate: string, timeZone: string, now: Date): Date {
  if (birthDate > getLocalDate(now, timeZone)) {
    throw new ApiError(400, 'birth_date_in_future', 'birthDate is later than today', 'birthDate');
  }
  return new Date(birthDate);
}

/** The error does not name the other patient, whom the caller may have no access to. */
async function requireUnusedRecordNumber(
  database: Database,
  centreId: string,
  recordNumber: string,
  ownPatientId: string | null,
): Promise<void> {
  const duplicates = await database.$queryRaw<unknown[]>`
    SELECT 1 FROM patients
    WHERE centre_id = ${centreId}::uuid AND lower(record_number) = lower(${recordNumber})
      AND id IS DISTINCT FROM ${ownPatientId}::uuid
    LIMIT 1`;
  if (duplicates.length > 0) {
    throw new ApiError(
      409,
      'record_number_duplicate',
      'Another patient has recordNumber; set allowDuplicateRecordNumber to proceed',
      'recordNumber',
    );
  }
}

export async function createPatient(
  services: Services,
  actor: ProfessionalActor,
  { colleagueIds = [], allowDuplicateRecordNumber, ...input }: NewPatient,
): Promise<{ patient: PatientDetails; accessCode: IssuedCode }> {
  const { centreId } = actor;
  const now = services.clock.now();
  const memberIds = [...new Set([actor.professionalId, ...colleagueIds])];
  const { successorIds, ...result } = await services.prisma.$transaction(async transaction => {
    await lockStaffing(transaction, centreId);
    await requireCompletedSetup(transaction, centreId);
    await requireActiveProfessionals(transaction, centreId, memberIds, 'colleagueIds');
    const { timeZone, languages } = await transaction.centre.findUniqueOrThrow({
      where: { id: centreId },
    });
    const birthDate = parseBirthDate(input.birthDate, timeZone, now);
    if (!allowDuplicateRecordNumber) {
      await requireUnusedRecordNumber(transaction, centreId, input.recordNumber, null);
    }
    const row = await transaction.patient.create({
      data: {
        ...input,
        centreId,
        birthDate,
        language: input.language ?? languages[0] ?? 'en',
        // Activation replaces it with the phone's zone.
        timeZone,
        searchText: createSearchText(input),
        createdAt: now,
        careLinks: {
          create: memberIds.map(professionalId => ({ professionalId, grantedAt: now })),
        },
      },
    });
    return {
      patient: toPatientDetails(row, now),
      accessCode: await issueCode(services, transaction, 'access', { patientId: row.id }),
      successorIds: await extendCovers(transaction, memberIds, now, row.id),
    };
  });
  // The route's own entry precedes the patient, so it cannot name them.
  await recordAudit(services, actor, {
    action: 'issuePatientCode',
    isWrite: true,
    patientId: result.patient.id,
  });
  await notifyAccessChange(services, [...memberIds, ...successorIds]);
  return result;
}

export async function updatePatient(
  { transaction, patient, now }: PatientWrite,
  { allowDuplicateRecordNumber, ...changes }: PatientChanges,
): Promise<PatientDetails> {
  const where = { id: patient.id };
  const current = await transaction.patient.findUniqueOrThrow({ where });
  const { name = current.name, recordNumber = current.recordNumber, birthDate } = changes;
  if (recordNumber !== current.recordNumber && !allowDuplicateRecordNumber) {
    await requireUnusedRecordNumber(transaction, patient.centreId, recordNumber, patient.id);
  }
  const row = await transaction.patient.update({
    where,
    data: {
      ...changes,
      birthDate: birthDate && parseBirthDate(birthDate, patient.timeZone, now),
      searchText: createSearchText({ name, recordNumber }),
      cardiacGroupLeftAt: current.cardiacGroup && changes.cardiacGroup === false ? now : undefined,
    },
  });
  return toPatientDetails(row, now);
}

export async function changePatientStatus(
  write: PatientWrite,
  change: PatientStatusChange,
): Promise<PatientDetails> {
  const { transaction, patient, now } = write;
  await lockStaffing(transaction, patient.centreId);
  const row = await transaction.patient.update({
    where: { id: patient.id },
    data: {
      status: change.status,
      statusReason: change.status === 'discharged' ? change.reason : null,
    },
  });
  await requireCareTeams(transaction, { id: patient.id });
  if (change.status === 'discharged') {
    await revokeCodes(transaction, { patientId: patient.id }, now);
  }
  if (change.status !== patient.status) {
    await applyPatientStatus(write, change.status);
  }
  return toPatientDetails(row, now);
}
