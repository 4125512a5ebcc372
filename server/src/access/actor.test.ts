import { randomUUID } from 'node:crypto';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';
import { loadActor } from './actor';

const server = setUpTestServer();

it('gives each of several simultaneous sessions its own result', async () => {
  const { patient, professional } = await server.createCareTeam();
  const sessionIds = [
    professional.sessionId,
    randomUUID(),
    patient.sessionId,
    professional.sessionId,
  ];

  const results = await Promise.allSettled(sessionIds.map(id => loadActor(server.services, id)));

  expect(results).toMatchObject([
    { value: { professionalId: professional.id } },
    { reason: { code: 'unauthenticated' } },
    { value: { patientId: patient.id } },
    { value: { professionalId: professional.id } },
  ]);
});
