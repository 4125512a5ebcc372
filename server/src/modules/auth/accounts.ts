import type { Database } from '../../database/client';
import { toNullableInstant } from '../../database/conversions';
import { isUniqueViolation } from '../../database/errors';
import { ApiError } from '../../http/ApiError';
import type { Account } from './schemas';

function getConsentStatus(
  acceptedVersion: number | null,
  currentVersion: number,
): 'missing' | 'outdated' | 'current' {
  if (acceptedVersion === null) {
    return 'missing';
  }
  return acceptedVersion < currentVersion ? 'outdated' : 'current';
}

export async function getAccount(database: Database, userId: string): Promise<Account> {
  const { email, totpEnabledAt, patient, professional } = await database.user.findUniqueOrThrow({
    where: { id: userId },
    include: {
      patient: { include: { centre: true } },
      professional: { include: { centre: true } },
    },
  });
  if (patient) {
    return {
      kind: 'patient',
      userId,
      email,
      name: patient.name,
      centreId: patient.centreId,
      centreName: patient.centre.name,
      patientId: patient.id,
      consentStatus: getConsentStatus(patient.consentVersion, patient.centre.consentVersion),
      isLocked: patient.deletionRequestedAt !== null,
      deletionRequestedAt: toNullableInstant(patient.deletionRequestedAt),
    };
  }
  if (!professional) {
    throw new Error(`User ${userId} is neither a patient nor a professional`);
  }
  return {
    kind: 'professional',
    userId,
    email,
    name: professional.name,
    centreId: professional.centreId,
    centreName: professional.centre.name,
    professionalId: professional.id,
    role: professional.role,
    isAdministrator: professional.isAdministrator,
    isTotpEnabled: totpEnabledAt !== null,
    needsTotpEnrolment: professional.centre.isTotpRequired && totpEnabledAt === null,
  };
}

/** Returns the new user's id. */
export async function createUser(
  transaction: Database,
  email: string,
  passwordHash: string,
  now: Date,
): Promise<string> {
  try {
    const user = await transaction.user.create({ data: { email, passwordHash, createdAt: now } });
    return user.id;
  } catch (error) {
    throw isUniqueViolation(error)
      ? new ApiError(409, 'email_taken', 'email belongs to another account', 'email')
      : error;
  }
}
