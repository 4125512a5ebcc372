import { getCodeStatus, type CodeStatus } from '@senda/domain';
import type { ProfessionalActor } from '../../access/actor';
import { toNullableInstant } from '../../database/conversions';
import { toPage, type Page } from '../../database/paging';
import type { Prisma } from '../../generated/prisma/client';
import { ApiError, createNotFoundError } from '../../http/ApiError';
import type { Services } from '../../services';
import { issueCode, type IssuedCode } from '../auth/codes';
import { requireCompletedSetup } from '../centres/settings';
import { createSearchFilter } from '../patients/search';
import type { PatientWrite } from '../sync/patientWrite';
import { requireCodeKind } from './codeKinds';
import { issueRecoveryCode } from './recoveryCodes';
import type { AccessCode, AccessCodeQuery, PatientCodeKind } from './schemas';

function createStatusFilter(status: CodeStatus, now: Date): Prisma.CodeWhereInput {
  const filters: Record<CodeStatus, Prisma.CodeWhereInput> = {
    issued: { usedAt: null, revokedAt: null, expiresAt: { gt: now } },
    expired: { usedAt: null, revokedAt: null, expiresAt: { lte: now } },
    used: { usedAt: { not: null } },
    revoked: { revokedAt: { not: null } },
  };
  return filters[status];
}

/** Lists the codes of the matching patients, newest first. */
export async function listAccessCodes(
  services: Services,
  patients: Prisma.PatientWhereInput,
  query: AccessCodeQuery,
): Promise<Page<AccessCode>> {
  const now = services.clock.now();
  const rows = await services.prisma.code.findMany({
    where: {
      ...(query.status && createStatusFilter(query.status, now)),
      patient: { ...patients, ...createSearchFilter(query.q), deletionRequestedAt: null },
    },
    include: { patient: true },
    orderBy: { sequence: 'desc' },
    skip: query.offset,
    take: query.limit + 1,
  });
  const codes = rows.flatMap(({ patient, ...code }): AccessCode[] =>
    patient && code.kind !== 'invitation'
      ? [
          {
            id: code.id,
            kind: code.kind,
            status: getCodeStatus(code, now),
            issuedAt: code.issuedAt.toISOString(),
            expiresAt: code.expiresAt.toISOString(),
            usedAt: toNullableInstant(code.usedAt),
            revokedAt: toNullableInstant(code.revokedAt),
            patient: {
              id: patient.id,
              name: patient.name,
              recordNumber: patient.recordNumber,
              language: patient.language,
              isActivated: patient.userId !== null,
            },
          },
        ]
      : [],
  );
  return toPage(codes, query.limit);
}

export async function issuePatientCode(
  { services, transaction, patient }: PatientWrite,
  kind: PatientCodeKind,
  issuer: ProfessionalActor,
): Promise<IssuedCode> {
  requireCodeKind(kind, patient.userId);
  if (kind === 'access' && patient.status === 'discharged') {
    throw new ApiError(
      409,
      'patient_discharged',
      'A discharged patient cannot get an access code',
      'patientId',
    );
  }
  await requireCompletedSetup(transaction, patient.centreId);
  const owner = { patientId: patient.id };
  return kind === 'recovery'
    ? issueRecoveryCode(services, transaction, owner, issuer)
    : issueCode(services, transaction, kind, owner);
}

export async function revokePatientCode(
  { transaction, patient, now }: PatientWrite,
  codeId: string,
): Promise<void> {
  const where = { id: codeId, patientId: patient.id };
  await transaction.code.updateMany({
    where: { ...where, ...createStatusFilter('issued', now) },
    data: { revokedAt: now },
  });
  const code = await transaction.code.findUnique({ where });
  if (!code) {
    throw createNotFoundError('codeId');
  }
  if (code.usedAt) {
    throw new ApiError(409, 'code_used', 'codeId was used before it could be revoked', 'codeId');
  }
}
