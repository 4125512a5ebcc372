import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();
const NO_CONSENT = { consentAt: null, consentVersion: null };

function publishNewTerms(centreId) {
  return server.prisma.centre.update({ where: { id: centreId }, data: { consentVersion: 2 } });
}

it('refuses sync before consent', async () => {
  const { patient } = await server.createCareTeam(NO_CONSENT);

  expect((await patient.api.get('/sync')).body.code).toBe('consent_required');
});

it('records the time and version of the consent', async () => {
  const { patient } = await server.createCareTeam(NO_CONSENT);

  await patient.api.post('/account/consent').send({ consentVersion: 1 }).expect(200);

  expect((await patient.pullChanges()).records.patient).toMatchObject([
    { consentAt: server.clock.now().toISOString(), consentVersion: 1 },
  ]);
});

it('refuses consent to terms that have been replaced', async () => {
  const { centreId, patient } = await server.createCareTeam(NO_CONSENT);
  await publishNewTerms(centreId);

  const response = await patient.api.post('/account/consent').send({ consentVersion: 1 });

  expect(response.body.code).toBe('consent_outdated');
});

it('accepts writes while a renewed consent is pending', async () => {
  const { centreId, patient } = await server.createCareTeam();
  await publishNewTerms(centreId);

  const result = await patient.pushOperation('patient.setLanguage', { language: 'es' });

  expect(result.status).toBe('applied');
});
