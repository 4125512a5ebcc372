import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

const BIRTH_DATE = '1950-05-04';

async function createPatientWithCode() {
  const { centreId, professional } = await server.createCareTeam();
  const { api } = professional;
  const { patient, accessCode } = (
    await api
      .post('/patients')
      .send({ name: 'Luis Romero', recordNumber: '200', birthDate: BIRTH_DATE })
  ).body;
  return {
    centreId,
    api,
    accessCode,
    patientPath: `/patients/${patient.id}`,
    listCodes: async (query = {}) =>
      (await api.get('/access-codes').query(query).expect(200)).body.items,
  };
}

function startActivation(code: string) {
  return server.api
    .post('/activation')
    .send({ code, birthDate: BIRTH_DATE, deviceId: randomUUID() });
}

describe('access codes', () => {
  it('are never returned again after they are issued', async () => {
    const { accessCode, listCodes } = await createPatientWithCode();

    const codes = await listCodes();

    expect(codes).toMatchObject([{ id: accessCode.id, status: 'issued' }]);
    expect(JSON.stringify(codes)).not.toContain(accessCode.code);
  });

  it('are listed as expired 30 days after issue', async () => {
    const { listCodes } = await createPatientWithCode();

    server.clock.setTime('2027-02-11T07:00:00.000Z', { isFrozen: true });

    expect(await listCodes({ status: 'issued' })).toEqual([]);
    expect(await listCodes({ status: 'expired' })).toMatchObject([{ status: 'expired' }]);
  });

  it('stop working when revoked', async () => {
    const { api, accessCode, patientPath } = await createPatientWithCode();

    await api.delete(`${patientPath}/codes/${accessCode.id}`).expect(204);

    expect((await startActivation(accessCode.code)).body.code).toBe('code_invalid');
  });

  it('are replaced by a reissue', async () => {
    const { api, accessCode, patientPath } = await createPatientWithCode();

    const { body: newCode } = await api.post(`${patientPath}/codes`).send({ kind: 'access' });

    expect((await startActivation(accessCode.code)).status).toBe(400);
    expect((await startActivation(newCode.code)).status).toBe(200);
  });

  it('leave one usable after two simultaneous reissues', async () => {
    const { api, patientPath, listCodes } = await createPatientWithCode();
    const reissueCode = () => api.post(`${patientPath}/codes`).send({ kind: 'access' }).expect(201);

    await Promise.all([reissueCode(), reissueCode()]);

    expect(await listCodes({ status: 'issued' })).toHaveLength(1);
  });

  it('report a revocation that comes after their use', async () => {
    const { api, accessCode, patientPath } = await createPatientWithCode();
    const { activationToken } = (await startActivation(accessCode.code)).body;
    await server.api
      .post('/auth/register')
      .send({
        activationToken,
        email: `${randomUUID()}@example.org`,
        password: 'green river morning',
        timeZone: 'Europe/Madrid',
      })
      .expect(201);

    expect((await api.delete(`${patientPath}/codes/${accessCode.id}`)).body.code).toBe('code_used');
  });

  it("cannot be revoked through another patient's path", async () => {
    const { accessCode } = await createPatientWithCode();
    const otherCentre = await createPatientWithCode();

    await otherCentre.api.delete(`${otherCentre.patientPath}/codes/${accessCode.id}`).expect(404);

    expect((await startActivation(accessCode.code)).status).toBe(200);
  });

  it('are refused for a discharged patient', async () => {
    const { api, patientPath } = await createPatientWithCode();
    await api.put(`${patientPath}/status`).send({ status: 'discharged', reason: 'transferred' });

    expect((await api.post(`${patientPath}/codes`).send({ kind: 'access' })).body.code).toBe(
      'patient_discharged',
    );
  });

  it('are hidden from an unlinked administrator', async () => {
    const { centreId } = await createPatientWithCode();
    const administrator = await server.createProfessional(centreId, { isAdministrator: true });

    expect((await administrator.api.get('/access-codes')).body.items).toEqual([]);
  });
});

describe('recovery codes', () => {
  it("open the patient's account with a new password", async () => {
    const { professional, patient } = await server.createCareTeam();
    const { code } = (
      await professional.api.post(`/patients/${patient.id}/codes`).send({ kind: 'recovery' })
    ).body;

    const response = await server.api.post('/auth/recovery').send({
      code,
      birthDate: patient.birthDate,
      deviceId: 'new phone',
      password: 'green river morning',
    });

    expect(response.body.account.patientId).toBe(patient.id);
  });

  it('are refused before activation', async () => {
    const { api, patientPath } = await createPatientWithCode();

    expect((await api.post(`${patientPath}/codes`).send({ kind: 'recovery' })).body.code).toBe(
      'account_missing',
    );
  });
});
