import { describe, expect, it } from 'vitest';
import { CAPECITABINE_PRESCRIPTION } from '../../../test/symptoms';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();

const NEW_PATIENT = { name: 'Luis Romero', recordNumber: 'H-200', birthDate: '1950-05-04' };
const DISCHARGE = { status: 'discharged', reason: 'deceased' };

describe('creating a patient', () => {
  it('returns a code that activates with the birth date', async () => {
    const { professional } = await server.createCareTeam();
    const { accessCode } = (await professional.api.post('/patients').send(NEW_PATIENT).expect(201))
      .body;

    const response = await server.api
      .post('/activation')
      .send({ code: accessCode.code, birthDate: NEW_PATIENT.birthDate, deviceId: 'phone' });

    expect(response.status).toBe(200);
  });

  it('links the creator and the chosen colleagues', async () => {
    const { centreId, professional } = await server.createCareTeam();
    const nurse = await server.createProfessional(centreId, { name: 'Iván Costa' });

    const { patient } = (
      await professional.api.post('/patients').send({ ...NEW_PATIENT, colleagueIds: [nurse.id] })
    ).body;

    expect((await nurse.api.get(`/patients/${patient.id}/care-team`)).body.items).toMatchObject([
      { id: nurse.id },
      { id: professional.id },
    ]);
  });

  it('refuses a colleague from another centre', async () => {
    const { professional } = await server.createCareTeam();
    const { professional: otherCentreProfessional } = await server.createCareTeam();

    const response = await professional.api
      .post('/patients')
      .send({ ...NEW_PATIENT, colleagueIds: [otherCentreProfessional.id] });

    expect(response.body).toMatchObject({
      code: 'professional_unavailable',
      field: 'colleagueIds',
    });
  });

  it.each([
    ['name', ' '],
    ['birthDate', '2027-01-13'],
    ['birthDate', '1950-02-30'],
    ['phone', 'call me'],
  ])('refuses %s "%s" and stores nothing', async (field, value) => {
    const { centreId, professional } = await server.createCareTeam();

    const response = await professional.api
      .post('/patients')
      .send({ ...NEW_PATIENT, [field]: value })
      .expect(400);

    expect(response.body.field).toBe(field);
    expect(await server.prisma.patient.count({ where: { centreId } })).toBe(1);
  });
});

describe('a duplicate record number', () => {
  it('warns in any letter case', async () => {
    const { professional } = await server.createCareTeam({ recordNumber: 'h-200' });

    expect((await professional.api.post('/patients').send(NEW_PATIENT)).body.code).toBe(
      'record_number_duplicate',
    );
  });

  it('is stored once confirmed', async () => {
    const { professional } = await server.createCareTeam({ recordNumber: 'H-200' });

    expect(
      (
        await professional.api
          .post('/patients')
          .send({ ...NEW_PATIENT, allowDuplicateRecordNumber: true })
      ).status,
    ).toBe(201);
  });

  it("ignores another centre's patients", async () => {
    await server.createCareTeam({ recordNumber: 'H-200' });
    const { professional } = await server.createCareTeam();

    expect((await professional.api.post('/patients').send(NEW_PATIENT)).status).toBe(201);
  });

  it('also warns on an edit', async () => {
    const { professional, patient } = await server.createCareTeam();
    await professional.api.post('/patients').send(NEW_PATIENT);

    expect(
      (await professional.api.patch(`/patients/${patient.id}`).send({ recordNumber: 'H-200' })).body
        .code,
    ).toBe('record_number_duplicate');
  });
});

describe('editing a patient', () => {
  it('leaves the fields that were not sent', async () => {
    const { professional, patient } = await server.createCareTeam({ allergies: 'Penicillin' });

    const response = await professional.api.patch(`/patients/${patient.id}`).send({ phone: '' });

    expect(response.body).toMatchObject({ phone: '', allergies: 'Penicillin' });
  });

  it("reaches the patient's phone at its next sync", async () => {
    const { professional, patient } = await server.createCareTeam();
    const { cursor } = await patient.pullChanges();

    await professional.api.patch(`/patients/${patient.id}`).send({ cardiacGroup: true });

    expect((await patient.pullChanges(cursor)).records.patient).toMatchObject([
      { cardiacGroup: true },
    ]);
  });

  it('makes the new name searchable', async () => {
    const { professional, patient } = await server.createCareTeam();

    await professional.api.patch(`/patients/${patient.id}`).send({ name: 'Carmen Núñez' });

    expect((await professional.api.get('/patients?q=nunez')).body.items).toMatchObject([
      { id: patient.id },
    ]);
  });

  it('is refused to the patient', async () => {
    const { patient } = await server.createCareTeam();

    expect(
      (await patient.api.patch(`/patients/${patient.id}`).send({ allergies: '' })).status,
    ).toBe(403);
  });
});

describe("changing a patient's status", () => {
  async function createTreatedPatient() {
    const { professional, patient } = await server.createCareTeam();
    await professional.api
      .post(`/patients/${patient.id}/medications`)
      .send(CAPECITABINE_PRESCRIPTION)
      .expect(201);
    return {
      setStatus: (body: object) =>
        professional.api.put(`/patients/${patient.id}/status`).send(body),
      countPendingTasks: () =>
        server.prisma.task.count({ where: { patientId: patient.id, status: 'pending' } }),
    };
  }

  it.each([{ status: 'paused' }, DISCHARGE])(
    'to $status cancels the pending doses',
    async change => {
      const { setStatus, countPendingTasks } = await createTreatedPatient();

      await setStatus(change).expect(200);

      expect(await countPendingTasks()).toBe(0);
    },
  );

  it('back to active restores the same number of doses', async () => {
    const { setStatus, countPendingTasks } = await createTreatedPatient();
    const expectedTaskCount = await countPendingTasks();
    await setStatus({ status: 'paused' }).expect(200);

    await setStatus({ status: 'active' });

    expect(await countPendingTasks()).toBe(expectedTaskCount);
  });

  it('to discharged needs a reason', async () => {
    const { setStatus } = await createTreatedPatient();

    expect((await setStatus({ status: 'discharged' })).body).toMatchObject({
      code: 'validation_failed',
      field: 'reason',
    });
  });

  it('to discharged revokes an unused code', async () => {
    const { professional } = await server.createCareTeam();
    const { patient } = (await professional.api.post('/patients').send(NEW_PATIENT)).body;

    await professional.api.put(`/patients/${patient.id}/status`).send(DISCHARGE);

    expect((await professional.api.get('/access-codes')).body.items).toMatchObject([
      { status: 'revoked' },
    ]);
  });
});
