import { DAY_MS, HOUR_MS } from '@senda/domain';
import { z } from 'zod';
import { createAccessToken } from '../../access/accessTokens';
import type { Actor } from '../../access/actor';
import { readSignedToken, signToken } from '../../access/signedTokens';
import type { ClientType, Prisma, Session } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import type { Device, SignedInDevice } from './schemas';

/** How long a session lasts without a refresh. */
const IDLE_LIFETIME_MS: Record<ClientType, number> = { phone: 180 * DAY_MS, web: 12 * HOUR_MS };

const refreshClaimsSchema = z.object({
  userId: z.string(),
  sessionId: z.string(),
  generation: z.int(),
});

export interface SessionTokens {
  userId: string;
  client: ClientType;
  accessToken: string;
  refreshToken: string;
}

function getExpiry(client: ClientType, now: Date): Date {
  return new Date(now.getTime() + IDLE_LIFETIME_MS[client]);
}

function createSessionEndedError(): ApiError {
  return new ApiError(
    401,
    'refresh_token_invalid',
    'refreshToken is invalid, revoked or expired',
    'refreshToken',
  );
}

async function createTokens(
  services: Services,
  { id: sessionId, userId, client, generation }: Session,
): Promise<SessionTokens> {
  return {
    userId,
    client,
    accessToken: await createAccessToken(services, sessionId),
    refreshToken: await signToken(
      { userId, sessionId, generation },
      services.config.keys.refreshToken,
    ),
  };
}

export async function createSession(
  services: Services,
  userId: string,
  { client, deviceName }: Device,
): Promise<SessionTokens> {
  const now = services.clock.now();
  const session = await services.prisma.session.create({
    data: {
      userId,
      client,
      deviceName,
      createdAt: now,
      lastUsedAt: now,
      expiresAt: getExpiry(client, now),
    },
  });
  return createTokens(services, session);
}

/** Ends the matching sessions at once, with their sockets. */
export async function revokeSessions(
  services: Services,
  where: Prisma.SessionWhereInput & { userId: string },
): Promise<void> {
  const sessions = await services.prisma.session.findMany({ where, select: { id: true } });
  const sessionIds = sessions.map(session => session.id);
  await services.prisma.session.deleteMany({ where: { id: { in: sessionIds } } });
  services.realtime.disconnectSessions(sessionIds);
}

/**
 * Exchanges refresh token n for token n + 1. Token n stays valid until n + 1 is used, so a lost
 * response or two concurrent refreshes sign nobody out. An older token is a stolen copy or its
 * victim, and ends the session.
 */
export async function refreshSession(
  services: Services,
  refreshToken: string,
): Promise<SessionTokens> {
  const { prisma, clock, config } = services;
  const now = clock.now();
  const claims = await readSignedToken(
    refreshToken,
    config.keys.refreshToken,
    refreshClaimsSchema,
    now,
  );
  if (!claims) {
    throw createSessionEndedError();
  }
  const session = await prisma.session.findUnique({
    where: { id: claims.sessionId, expiresAt: { gt: now } },
  });
  if (!session) {
    // Only erasure deletes a user. The code tells the phone to wipe its copy.
    const isErased = (await prisma.user.count({ where: { id: claims.userId } })) === 0;
    throw isErased
      ? new ApiError(401, 'account_erased', 'The account has been erased')
      : createSessionEndedError();
  }

  const generation = claims.generation + 1;
  const { count } = await prisma.session.updateMany({
    where: { id: session.id, generation: { lte: generation } },
    data: { generation, lastUsedAt: now, expiresAt: getExpiry(session.client, now) },
  });
  if (count === 0) {
    await revokeSessions(services, { userId: session.userId, id: session.id });
    throw createSessionEndedError();
  }
  return createTokens(services, { ...session, generation });
}

export async function listSignedInDevices(
  services: Services,
  actor: Actor,
): Promise<SignedInDevice[]> {
  const sessions = await services.prisma.session.findMany({
    where: { userId: actor.userId, expiresAt: { gt: services.clock.now() } },
    orderBy: { lastUsedAt: 'desc' },
  });
  return sessions.map(session => ({
    id: session.id,
    client: session.client,
    deviceName: session.deviceName,
    createdAt: session.createdAt.toISOString(),
    lastUsedAt: session.lastUsedAt.toISOString(),
    isCurrent: session.id === actor.sessionId,
  }));
}

export async function deleteExpiredSessions(services: Services): Promise<void> {
  await services.prisma.session.deleteMany({ where: { expiresAt: { lte: services.clock.now() } } });
}
