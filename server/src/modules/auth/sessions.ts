import { DAY_MS, HOUR_MS, MINUTE_MS } from '@senda/domain';
import { z } from 'zod';
import { createAccessToken } from '../../access/accessTokens';
import type { Actor } from '../../access/actor';
import { readSignedToken, signToken } from '../../access/signedTokens';
import { listAcceptedKeys } from '../../config';
import type { ClientType, Prisma, Session } from '../../generated/prisma/client';
import { ApiError } from '../../http/ApiError';
import type { Services } from '../../services';
import type { Device, SignedInDevice } from './schemas';

/** Counted from the last refresh. */
const PHONE_LIFETIME_MS = 180 * DAY_MS;
/** Counted from the user's last activity, because an unattended page also refreshes. */
const WEB_LIFETIME_MS = 12 * HOUR_MS;
/** The browser locks first, after 30 minutes, although it reports activity only once a minute. */
const WEB_LOCK_TIMEOUT_MS = 32 * MINUTE_MS;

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

export function getSessionDeadlines(
  client: ClientType,
  now: Date,
): Pick<Session, 'locksAt' | 'expiresAt'> {
  const addToNow = (durationMs: number): Date => new Date(now.getTime() + durationMs);
  return client === 'web'
    ? { locksAt: addToNow(WEB_LOCK_TIMEOUT_MS), expiresAt: addToNow(WEB_LIFETIME_MS) }
    : { locksAt: null, expiresAt: addToNow(PHONE_LIFETIME_MS) };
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
      ...getSessionDeadlines(client, now),
    },
  });
  return createTokens(services, session);
}

/** Restarts a web session's timeouts. A report that a lock overtakes does not unlock it. */
export async function recordSessionActivity(services: Services, sessionId: string): Promise<void> {
  const now = services.clock.now();
  await services.prisma.session.updateMany({
    where: { id: sessionId, locksAt: { gt: now } },
    data: getSessionDeadlines('web', now),
  });
}

export async function lockSession(services: Services, sessionId: string): Promise<void> {
  await services.prisma.session.updateMany({
    where: { id: sessionId, client: 'web' },
    // The epoch is in the past for every instance's clock and every request in flight.
    data: { locksAt: new Date(0) },
  });
}

export async function unlockSession(services: Services, sessionId: string): Promise<void> {
  const now = services.clock.now();
  await services.prisma.session.updateMany({
    where: { id: sessionId, client: 'web', expiresAt: { gt: now } },
    data: getSessionDeadlines('web', now),
  });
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

async function readRefreshToken(
  { config, clock }: Services,
  token: string,
): Promise<z.infer<typeof refreshClaimsSchema>> {
  for (const keys of listAcceptedKeys(config)) {
    const claims = await readSignedToken(
      token,
      keys.refreshToken,
      refreshClaimsSchema,
      clock.now(),
    );
    if (claims) {
      return claims;
    }
  }
  throw createSessionEndedError();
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
  const { prisma, clock } = services;
  const now = clock.now();
  const claims = await readRefreshToken(services, refreshToken);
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
  const deadlines = session.client === 'phone' ? getSessionDeadlines('phone', now) : {};
  const { count } = await prisma.session.updateMany({
    where: { id: session.id, generation: { lte: generation } },
    data: { generation, lastUsedAt: now, ...deadlines },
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
