// The entry point of the end-to-end tests. It prints its URL, then the production log, and
// runs until its input closes.
import { once } from 'node:events';
import { Router, type Request } from 'express';
import { createLogger } from '../src/logger';
import type { Services } from '../src/services';
import { createDevApp } from './devApp';
import {
  insertCentre,
  insertPatient,
  insertProfessional,
  insertUnactivatedPatient,
  type CentreOptions,
  type PatientOptions,
  type ProfessionalOptions,
} from './factories';
import { startTemporaryServer } from './temporaryServer';

type FixtureRequest<Options> = Request<{ centreId: string }, unknown, Options>;

function createFixtureRouter(services: Services): Router {
  return Router()
    .post('/centres', async (request: FixtureRequest<CentreOptions>, response) => {
      response.json({ id: await insertCentre(services, request.body) });
    })
    .post(
      '/centres/:centreId/professionals',
      async (request: FixtureRequest<ProfessionalOptions>, response) => {
        response.json(await insertProfessional(services, request.params.centreId, request.body));
      },
    )
    .post(
      '/centres/:centreId/patients',
      async (request: FixtureRequest<PatientOptions>, response) => {
        response.json(await insertPatient(services, request.params.centreId, request.body));
      },
    )
    .post(
      '/centres/:centreId/unactivated-patients',
      async (request: FixtureRequest<PatientOptions>, response) => {
        response.json(
          await insertUnactivatedPatient(services, request.params.centreId, request.body),
        );
      },
    );
}

const server = await startTemporaryServer({
  logger: createLogger('info'),
  environment: { WEB_DIRECTORY: process.env.WEB_DIRECTORY },
  createListener: (services, clock) => createDevApp(services, clock, createFixtureRouter(services)),
});
console.log(server.url);
await Promise.race([once(process.stdin.resume(), 'end'), once(process, 'SIGINT')]);
await server.dispose();
process.exit();
