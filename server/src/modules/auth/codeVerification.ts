import { getCodeStatus } from '@senda/domain';
import { toLocalDate } from '../../database/conversions';
import type { CodeKind, Prisma } from '../../generated/prisma/client';
import type { Services } from '../../services';
import { createInvalidCodeError, listCodeHashes } from './codes';
import { limitFailures } from './failureLimits';

export interface CodeAttempt {
  code: string;
  /** Required for a patient's code. */
  birthDate?: string;
  deviceId: string;
  address: string;
}

const ownerRelations = {
  patient: { include: { centre: true } },
  professional: true,
} satisfies Prisma.CodeInclude;
type CodeWithOwner = Prisma.CodeGetPayload<{ include: typeof ownerRelations }>;

function matchesOwner({ patient, professional }: CodeWithOwner, attempt: CodeAttempt): boolean {
  return patient
    ? patient.deletionRequestedAt === null && toLocalDate(patient.birthDate) === attempt.birthDate
    : professional?.deactivatedAt === null;
}

/** Returns a usable code without consuming it. Failures count against the device, code and address. */
export async function verifyCode(
  services: Services,
  kind: CodeKind,
  attempt: CodeAttempt,
): Promise<CodeWithOwner> {
  const code = await limitFailures(
    services,
    [
      { name: 'codeByAddress', key: attempt.address },
      { name: 'codeByDevice', key: attempt.deviceId },
      { name: 'codeByCode', key: attempt.code },
    ],
    async () => {
      const row = await services.prisma.code.findFirst({
        where: { codeHash: { in: listCodeHashes(services, attempt.code) }, kind },
        include: ownerRelations,
      });
      const isUsable =
        row && getCodeStatus(row, services.clock.now()) === 'issued' && matchesOwner(row, attempt);
      return isUsable ? row : null;
    },
  );
  if (!code) {
    throw createInvalidCodeError();
  }
  return code;
}
