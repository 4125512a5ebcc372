import { instantSchema } from '@senda/domain';
import cors from 'cors';
import express, { Router, type Express } from 'express';
import { z } from 'zod';
import { parseInput } from '../src/http/ApiError';
import { createApp } from '../src/http/app';
import { createErrorHandler } from '../src/http/errorHandler';
import { jobs } from '../src/modules';
import { getSessionDeadlines } from '../src/modules/auth/sessions';
import type { Services } from '../src/services';
import type { AdjustableClock } from './adjustableClock';

const LOCAL_ORIGIN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

const clockSchema = z.object({
  now: instantSchema.nullable(),
  isFrozen: z.boolean().default(false),
});

export async function runAllJobs(services: Services): Promise<void> {
  for (const job of jobs) {
    await job.run(services);
  }
}

/** Time that the clock skips is not inactivity, so it does not lock an open console. */
async function extendWebSessions(services: Services, targetTime: Date): Promise<void> {
  const now = services.clock.now();
  if (targetTime > now) {
    await services.prisma.session.updateMany({
      where: { locksAt: { gt: now } },
      data: getSessionDeadlines('web', targetTime),
    });
  }
}

function createClockRouter(services: Services, clock: AdjustableClock): Router {
  const getClockState = (): object => ({
    now: clock.now().toISOString(),
    isFrozen: clock.isFrozen(),
  });
  return Router()
    .get('/clock', (_request, response) => void response.json(getClockState()))
    .put('/clock', async (request, response) => {
      const { now, isFrozen } = parseInput(clockSchema, request.body, 'body');
      await extendWebSessions(services, new Date(now ?? Date.now()));
      clock.setTime(now, { isFrozen });
      // The job queue follows the system clock, so the skipped occurrences are run here.
      await runAllJobs(services);
      response.json(getClockState());
    });
}

/** Wraps the production app with the clock route and with CORS for the browser preview. */
export function createDevApp(
  services: Services,
  clock: AdjustableClock,
  ...devRouters: Router[]
): Express {
  return express()
    .use(
      cors({ origin: LOCAL_ORIGIN, exposedHeaders: ['Date', 'Content-Disposition'], maxAge: 3600 }),
    )
    .use(
      '/dev',
      express.json(),
      createClockRouter(services, clock),
      ...devRouters,
      createErrorHandler(services.logger),
    )
    .use(createApp(services));
}
