import { createHmac, randomInt } from 'node:crypto';
import { CODE_ALPHABET, CODE_LENGTH, DAY_MS } from '@senda/domain';
import { listAcceptedKeys } from '../../config';
import type { Database } from '../../database/client';
import type { CodeKind, Prisma } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';

const CODE_LIFETIME_MS: Record<CodeKind, number> = {
  access: 30 * DAY_MS,
  invitation: 7 * DAY_MS,
  recovery: 2 * DAY_MS,
};

export type CodeOwner = { patientId: string } | { professionalId: string };

export interface IssuedCode {
  id: string;
  /** The only copy of the plain code: the database holds its keyed hash. */
  code: string;
  expiresAt: string;
}

export function generateCode(): string {
  return Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)],
  ).join('');
}

/** A keyed hash, because a short code could be recovered from a plain one by brute force. */
export function hashCode(services: Services, code: string, keys = services.config.keys): string {
  return createHmac('sha256', keys.code).update(code).digest('base64url');
}

/** The hashes under which `code` can be stored, given that the key may have been replaced. */
export function listCodeHashes(services: Services, code: string): string[] {
  return listAcceptedKeys(services.config).map(keys => hashCode(services, code, keys));
}

/** The same error for every cause, so that it reveals nothing about a guessed code. */
export function createInvalidCodeError(): ApiError {
  return new ApiError(
    400,
    'code_invalid',
    'code is unknown, used, revoked or expired, or does not match birthDate',
    'code',
  );
}

function createUsableCodeFilter(now: Date): Prisma.CodeWhereInput {
  return { usedAt: null, revokedAt: null, expiresAt: { gt: now } };
}

/** Revokes the owner's unused codes: those of `kind`, or all of them. */
export async function revokeCodes(
  database: Database,
  owner: CodeOwner,
  now: Date,
  kind?: CodeKind,
): Promise<void> {
  await database.code.updateMany({
    where: { ...owner, kind, ...createUsableCodeFilter(now) },
    data: { revokedAt: now },
  });
}

/**
 * Whoever issued a recovery code could use it, so it ends with their right to issue it.
 * `patientId` null selects the codes of staff; without it, all of the issuer's codes end.
 */
export async function revokeIssuerCodes(
  database: Database,
  filter: { issuerId: string } & Pick<Prisma.CodeWhereInput, 'patientId'>,
  now: Date,
): Promise<void> {
  await database.code.updateMany({
    where: { ...filter, ...createUsableCodeFilter(now) },
    data: { revokedAt: now },
  });
}

/** Issues a code, which replaces the owner's unused codes of the same kind. */
export async function issueCode(
  services: Services,
  transaction: Database,
  kind: CodeKind,
  owner: CodeOwner,
  issuerId: string | null = null,
): Promise<IssuedCode> {
  const now = services.clock.now();
  const code = generateCode();
  const expiresAt = new Date(now.getTime() + CODE_LIFETIME_MS[kind]);
  await revokeCodes(transaction, owner, now, kind);
  const { id } = await transaction.code.create({
    data: {
      ...owner,
      kind,
      issuerId,
      codeHash: hashCode(services, code),
      issuedAt: now,
      expiresAt,
    },
  });
  return { id, code, expiresAt: expiresAt.toISOString() };
}

/** Marks a code as used. Of two concurrent calls, the second throws. */
export async function consumeCode(transaction: Database, codeId: string, now: Date): Promise<void> {
  const { count } = await transaction.code.updateMany({
    where: { id: codeId, ...createUsableCodeFilter(now) },
    data: { usedAt: now },
  });
  if (count === 0) {
    throw createInvalidCodeError();
  }
}
