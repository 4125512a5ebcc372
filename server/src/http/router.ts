import { Router, type Request, type Response } from 'express';
import { z } from 'zod';
import { requireAccessLevel, type Access } from '../access/accessLevels';
import { verifyAccessToken } from '../access/accessTokens';
import { loadActor, type Actor } from '../access/actor';
import { recordAudit } from '../access/audit';
import { requirePatientAccess } from '../access/patientAccess';
import { requireUnlockedSession } from '../access/sessionLock';
import type { Services } from '../services';
import { parseInput } from './ApiError';
import { getClientAddress } from './clientAddress';
import { readJsonBody } from './jsonBody';
import { createRequestLimiter, type RequestLimiter } from './requestLimiter';
import { patientParamsSchema, type Route } from './route';

const PATIENT_SCOPED_ACCESS: Access[] = ['careTeam', 'patientOrCareTeam'];
const AUDITED_ACCESS: Access[] = ['professional', 'administrator', ...PATIENT_SCOPED_ACCESS];

const auditParamsSchema = z
  .object({ patientId: z.string(), professionalId: z.string(), key: z.string() })
  .partial()
  .default({});

async function authorizeRequest(
  services: Services,
  limitRequests: RequestLimiter,
  route: Route,
  request: Request,
): Promise<Actor | null> {
  if (route.access === 'public') {
    await limitRequests(getClientAddress(request));
    return null;
  }
  const token = request.headers.authorization?.replace(/^Bearer /i, '') ?? '';
  const sessionId = await verifyAccessToken(services, token);
  await limitRequests(sessionId);
  const actor = await loadActor(services, sessionId);
  if (!route.servesLockedSession) {
    requireUnlockedSession(actor, services.clock.now());
  }
  requireAccessLevel(actor, route.access);
  if (PATIENT_SCOPED_ACCESS.includes(route.access)) {
    const { patientId } = parseInput(patientParamsSchema, request.params, 'params');
    await requirePatientAccess(services, actor, patientId, route);
  }
  return actor;
}

async function runRoute(
  services: Services,
  route: Route,
  actor: Actor | null,
  request: Request,
  response: Response,
): Promise<void> {
  const params = route.params && parseInput(route.params, request.params, 'params');
  const query = route.query && parseInput(route.query, request.query, 'query');
  const body = route.body && parseInput(route.body, await readJsonBody(request, response), 'body');

  // The entry is written first: a request that cannot be audited is not served.
  if (actor && AUDITED_ACCESS.includes(route.access) && !route.skipAudit) {
    const { patientId, professionalId, key } = auditParamsSchema.parse(params);
    await recordAudit(services, actor, {
      action: route.operationId,
      isWrite: route.method !== 'get',
      patientId,
      subject: professionalId ?? key,
    });
  }

  const result = await route.handle({ services, actor, params, query, body, request, response });
  if (route.rawResponseType) {
    return;
  }
  if (route.response) {
    response.status(route.status ?? 200).json(result);
  } else {
    response.status(204).end();
  }
}

export function createApiRouter(services: Services, routes: Route[]): Router {
  const router = Router();
  const limitRequests = createRequestLimiter(services.config.requestsPerMinute);
  for (const route of routes) {
    const expressPath = route.path.replace(/\{(\w+)\}/g, ':$1');
    router[route.method](expressPath, async (request, response) => {
      response.locals.operationId = route.operationId;
      response.setHeader('Cache-Control', 'no-store');
      // The web app shows waiting times by the server's clock, which it reads from this header.
      response.setHeader('Date', services.clock.now().toUTCString());
      const actor = await authorizeRequest(services, limitRequests, route, request);
      await runRoute(services, route, actor, request, response);
    });
  }
  return router;
}
