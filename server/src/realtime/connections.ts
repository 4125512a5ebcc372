import type { Server as HttpServer } from 'node:http';
import { MINUTE_MS } from '@senda/domain';
import { requireAccessLevel } from '../access/accessLevels';
import { verifyAccessToken } from '../access/accessTokens';
import { loadActor } from '../access/actor';
import { recordAudit } from '../access/audit';
import { requirePatientAccess } from '../access/patientAccess';
import { requireUnlockedSession } from '../access/sessionLock';
import { parseInput, type ErrorBody } from '../http/ApiError';
import { toApiError } from '../http/errorHandler';
import { createRequestLimiter, type RequestLimiter } from '../http/requestLimiter';
import type { Services } from '../services';
import type { SocketData } from './realtime';
import type { SocketEvent } from './socketEvent';

const SESSION_CHECK_INTERVAL_MS = MINUTE_MS;

type Acknowledgement = { data: unknown } | { error: ErrorBody & { status: number } };

async function authenticateSocket(services: Services, token: unknown): Promise<SocketData> {
  const sessionId = await verifyAccessToken(services, typeof token === 'string' ? token : '');
  const actor = await loadActor(services, sessionId);
  // A locked patient can emit no event, and connects only to be disconnected by the erasure.
  const isLockedPatient = actor.kind === 'patient' && actor.isLocked;
  requireAccessLevel(actor, isLockedPatient ? 'account' : 'member');
  return { userId: actor.userId, sessionId, centreId: actor.centreId };
}

async function handleEvent(
  services: Services,
  limitRequests: RequestLimiter,
  sessionId: string,
  event: SocketEvent,
  input: unknown,
): Promise<Acknowledgement> {
  try {
    await limitRequests(sessionId);
    const actor = await loadActor(services, sessionId);
    requireUnlockedSession(actor, services.clock.now());
    const payload = parseInput(event.payload, input, 'payload');
    await requirePatientAccess(services, actor, payload.patientId);
    await recordAudit(services, actor, {
      action: event.name,
      isWrite: event.isWrite,
      patientId: payload.patientId,
    });
    return { data: (await event.handle({ services, actor, payload })) ?? null };
  } catch (error) {
    const apiError = toApiError(error, services.logger);
    return { error: { ...apiError.toBody(), status: apiError.status } };
  }
}

/** Covers a revocation whose fan-out this instance missed while its database connection was down. */
async function disconnectEndedSessions(services: Services): Promise<void> {
  const sockets = [...services.realtime.io.sockets.sockets.values()];
  const sessions = await services.prisma.session.findMany({
    where: {
      id: { in: sockets.map(socket => socket.data.sessionId) },
      expiresAt: { gt: services.clock.now() },
    },
    select: { id: true },
  });
  const activeSessionIds = new Set(sessions.map(session => session.id));
  for (const socket of sockets) {
    if (!activeSessionIds.has(socket.data.sessionId)) {
      socket.disconnect(true);
    }
  }
}

/** Accepts authenticated sockets on `httpServer` and routes their events. */
export function acceptSockets(
  services: Services,
  httpServer: HttpServer,
  events: SocketEvent[],
): void {
  const { io } = services.realtime;
  const limitRequests = createRequestLimiter(services.config.requestsPerMinute);
  io.attach(httpServer);

  io.use((socket, next) => {
    authenticateSocket(services, socket.handshake.auth.token).then(
      data => {
        socket.data = data;
        next();
      },
      (error: unknown) => next(new Error(toApiError(error, services.logger).code)),
    );
  });

  io.on('connection', socket => {
    const { userId, sessionId, centreId } = socket.data;
    void socket.join([userId, sessionId, centreId]);
    for (const event of events) {
      socket.on(event.name, (input, acknowledge) => {
        void handleEvent(services, limitRequests, sessionId, event, input).then(acknowledgement => {
          if (typeof acknowledge === 'function') {
            (acknowledge as (value: Acknowledgement) => void)(acknowledgement);
          }
        });
      });
    }
  });

  const sessionCheckTimer = setInterval(() => {
    disconnectEndedSessions(services).catch((error: unknown) =>
      services.logger.warn({ err: error }, 'Socket session check failed'),
    );
  }, SESSION_CHECK_INTERVAL_MS);
  httpServer.on('close', () => clearInterval(sessionCheckTimer));
}
