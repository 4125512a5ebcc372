import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

it("gives the covering colleague the caller's patients and no others", async () => {
  const { centreId, professional, patient } = await server.createCareTeam();
  const colleague = await server.createProfessional(centreId);
  await server.createPatient(centreId);

  await professional.api.post('/colleagues/cover').send({ successorId: colleague.id }).expect(204);

  expect((await colleague.api.get('/patients')).body.items).toMatchObject([{ id: patient.id }]);
});

it('keeps the caller in their care teams', async () => {
  const { centreId, professional, patient } = await server.createCareTeam();
  const colleague = await server.createProfessional(centreId);

  await professional.api.post('/colleagues/cover').send({ successorId: colleague.id }).expect(204);

  expect((await professional.api.get(`/patients/${patient.id}`)).status).toBe(200);
});

it('refuses a colleague from another centre', async () => {
  const { professional } = await server.createCareTeam();
  const { professional: outsider } = await server.createCareTeam();

  const { body } = await professional.api
    .post('/colleagues/cover')
    .send({ successorId: outsider.id });

  expect(body.code).toBe('professional_unavailable');
});
