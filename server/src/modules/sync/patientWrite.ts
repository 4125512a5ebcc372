import type { Language, PatientStatus } from '@senda/domain';
import type { Database } from '../../database/client';
import { Prisma } from '../../generated/prisma/client';
import { createNotFoundError } from '../../http/ApiError';
import type { Services } from '../../services';
import { IS_ACTIVE_MEMBER } from '../staff/memberConditions';

/** The patient's row as it was when the write took its lock. */
export interface LockedPatient {
  id: string;
  centreId: string;
  /** The centre's content counter. */
  contentVersion: number;
  userId: string | null;
  name: string;
  timeZone: string;
  language: Language;
  status: PatientStatus;
  cardiacGroup: boolean;
  lastSyncAt: Date | null;
  /** The user ids of the active care team. */
  careTeamUserIds: string[];
}

export interface PatientWrite {
  services: Services;
  transaction: Database;
  patient: LockedPatient;
  /** Stamp this on every synced row that the write inserts or updates. */
  version: number;
  now: Date;
  /** Defers `callback`, usually a socket event, until the transaction has committed. */
  afterCommit: (callback: () => void) => void;
}

export type PatientRecipients = Pick<LockedPatient, 'id' | 'userId' | 'careTeamUserIds'>;

/** Selects `PatientRecipients` from the row of `patients` whose alias is `p`. */
export const RECIPIENT_COLUMNS = Prisma.sql`
  p.id, p.user_id AS "userId",
  ARRAY(
    SELECT member.user_id::text
    FROM care_links JOIN professionals member ON member.id = professional_id
    WHERE patient_id = p.id AND ${IS_ACTIVE_MEMBER}
  ) AS "careTeamUserIds"`;

/** The users who may receive this patient's events: the care team and the patient. */
export function getRecipientUserIds(patient: PatientRecipients): string[] {
  return patient.userId ? [...patient.careTeamUserIds, patient.userId] : patient.careTeamUserIds;
}

async function incrementVersion(
  transaction: Database,
  patientId: string,
): Promise<LockedPatient & { version: number }> {
  const [patient] = await transaction.$queryRaw<(LockedPatient & { version: number })[]>`
    UPDATE patients p SET version = version + 1 WHERE id = ${patientId}::uuid
    RETURNING ${RECIPIENT_COLUMNS}, version, name, language::text, status::text,
      centre_id AS "centreId", time_zone AS "timeZone",
      cardiac_group AS "cardiacGroup", last_sync_at AS "lastSyncAt",
      (SELECT content_version FROM centres WHERE id = p.centre_id) AS "contentVersion"`;
  if (!patient) {
    throw createNotFoundError('patientId');
  }
  return patient;
}

/**
 * Runs a write to one patient's data. Incrementing the version first takes the patient's row lock,
 * so writes commit in version order and a sync cursor can never pass an uncommitted row.
 */
export async function writePatientData<Result>(
  services: Services,
  patientId: string,
  action: (write: PatientWrite) => Promise<Result>,
): Promise<Result> {
  const callbacks: (() => void)[] = [];
  const afterCommit = (callback: () => void): void => void callbacks.push(callback);

  const result = await services.prisma.$transaction(async transaction => {
    const patient = await incrementVersion(transaction, patientId);
    const actionResult = await action({
      services,
      transaction,
      patient,
      version: patient.version,
      now: services.clock.now(),
      afterCommit,
    });
    afterCommit(() =>
      services.realtime
        .toUsers(getRecipientUserIds(patient))
        .emit('patient:changed', { patientId }),
    );
    return actionResult;
  });

  callbacks.forEach(callback => callback());
  return result;
}
