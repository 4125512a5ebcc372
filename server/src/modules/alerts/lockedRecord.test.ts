import { beforeEach, describe, expect, it } from 'vitest';
import { buildMeasurementPayload } from '../../../packages/domain/src/measurements/test/factories';
import { CAPECITABINE_PRESCRIPTION, createSymptomPayload } from '../../../test/symptoms';
import { setUpTestServer, START_TIME } from '../../../test/testServer';

const server = setUpTestServer();
let team: Awaited<ReturnType<typeof server.createCareTeam>>;

beforeEach(async () => {
  team = await server.createCareTeam();
  const { patient, professional } = team;
  await professional.api
    .post(`/patients/${patient.id}/medications`)
    .send(CAPECITABINE_PRESCRIPTION)
    .expect(201);
  await patient.pushOperation('symptom.report', createSymptomPayload('feverWithChills'));
  await patient.pushOperation(
    'measurement.record',
    buildMeasurementPayload({ type: 'pain', value1: 8, takenAt: START_TIME }),
  );
  await patient.api.post('/deletion-requests').send({ password: patient.password }).expect(201);
});

async function closeAlert(level: 'red' | 'amber') {
  const patientId = team.patient.id;
  const { id } = await server.prisma.alert.findFirstOrThrow({ where: { patientId, level } });
  return team.professional.api
    .post(`/patients/${patientId}/alerts/${id}/close`)
    .send({ outcome: 'sent_to_emergency', note: 'Called the patient', occurrenceCount: 1 });
}

describe('after a deletion request', () => {
  it('only the open red alert stays in the queue', async () => {
    const { body } = await team.professional.api.get('/alerts');

    expect(body.items).toMatchObject([{ level: 'red', patient: { name: team.patient.name } }]);
  });

  it('the red alert has no clinical content', async () => {
    const { text } = await team.professional.api
      .get(`/patients/${team.patient.id}/alerts`)
      .expect(200);

    expect(text).not.toMatch(/fever|shiver|pain|capecitabine/i);
  });

  it('the red alert keeps the alarm sounding', async () => {
    const { body } = await team.professional.api.get('/alerts/counts');

    expect(body).toMatchObject({ unassignedRedCount: 1, amberCount: 0 });
  });

  it('the red alert reaches the administrators once it is overdue', async () => {
    server.clock.setTime('2027-01-12T08:00:00.000Z');
    const administrator = await server.createProfessional(team.centreId, { isAdministrator: true });

    expect((await administrator.api.get('/alerts/overdue')).body.items).toHaveLength(1);
  });

  it('the red alert can be closed, and is then hidden', async () => {
    expect((await closeAlert('red')).status).toBe(200);

    expect((await team.professional.api.get('/alerts?status=closed')).body.items).toEqual([]);
  });

  it('an amber alert cannot be closed', async () => {
    expect((await closeAlert('amber')).status).toBe(423);
  });
});
