import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { downloadContent, listPaths } from '../../../test/attachments';
import { createPatientHistory, type CareTeam } from '../../../test/patientHistory';
import { createTemperaturePayload } from '../../../test/payloads';
import { setUpTestServer, START_TIME, waitForEvent } from '../../../test/testServer';

const server = setUpTestServer();

async function createCentre() {
  const team = await server.createCareTeam({
    name: `Carmen ${randomUUID()}`,
    recordNumber: randomUUID().slice(-12),
  });
  return {
    ...team,
    administrator: await server.createProfessional(team.centreId, { isAdministrator: true }),
  };
}

function requestDeletion({ api, password }: CareTeam['patient' | 'professional']) {
  return api.post('/deletion-requests').send({ password });
}

async function lockRecord(patient: CareTeam['patient']): Promise<string> {
  await requestDeletion(patient).expect(201);
  return (
    await server.prisma.deletionRequest.findUniqueOrThrow({ where: { patientId: patient.id } })
  ).id;
}

function confirmDeletion({ api, password }: CareTeam['professional'], requestId: string) {
  return api.post(`/deletion-requests/${requestId}/confirm`).send({ password });
}

async function erasePatient({
  patient,
  administrator,
}: Awaited<ReturnType<typeof createCentre>>): Promise<void> {
  await confirmDeletion(administrator, await lockRecord(patient)).expect(204);
}

/** Searches the text of every row of every table, in every schema. */
async function findRowsByTable(searchTexts: string[]): Promise<Record<string, string[]>> {
  const { pool } = server.services;
  const { rows: tables } = await pool.query<{ name: string }>(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
     WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`,
  );
  const rowsByTable: Record<string, string[]> = {};
  for (const { name } of tables) {
    const { rows } = await pool.query<{ text: string }>(
      `SELECT t::text AS text FROM ${name} t WHERE t::text ILIKE ANY ($1) ORDER BY 1`,
      [searchTexts.map(text => `%${text}%`)],
    );
    if (rows.length > 0) {
      rowsByTable[name] = rows.map(row => row.text);
    }
  }
  return rowsByTable;
}

describe('POST /deletion-requests', () => {
  it('returns a deadline 30 days ahead', async () => {
    const { patient } = await createCentre();

    expect((await requestDeletion(patient)).body).toEqual({
      requestedAt: START_TIME,
      deadlineAt: '2027-02-11T07:00:00.000Z',
    });
  });

  it('keeps the first deadline when it is repeated', async () => {
    const { patient } = await createCentre();
    await lockRecord(patient);
    server.clock.setTime('2027-01-20T07:00:00.000Z');

    expect((await requestDeletion(patient)).body.requestedAt).toBe(START_TIME);
  });

  it('locks nothing when the password is wrong', async () => {
    const { patient } = await createCentre();

    await requestDeletion({ ...patient, password: 'another password' }).expect(403);

    expect((await patient.api.get('/account')).body.isLocked).toBe(false);
  });

  it('refuses a professional', async () => {
    const { administrator } = await createCentre();

    expect((await requestDeletion(administrator)).body.code).toBe('forbidden');
  });

  it('locks the record, its exports and its files for the patient and the team', async () => {
    const centre = await createCentre();
    const { patient, professional } = centre;
    const { attachmentId } = await createPatientHistory(server, centre);
    const urls = [
      `/patients/${patient.id}/timeline`,
      `/export/fhir?patientId=${patient.id}`,
      `/attachments/${attachmentId}/content`,
    ];

    await lockRecord(patient);

    const responses = await Promise.all(
      urls.flatMap(url => [patient.api.get(url), professional.api.get(url)]),
    );
    expect(responses.map(response => response.body.code)).toEqual(Array(6).fill('record_locked'));
  });

  it('prompts an administrator outside the care team', async () => {
    const { patient, administrator } = await createCentre();
    const event = waitForEvent(await administrator.connectSocket(), 'patient:changed');

    await lockRecord(patient);

    expect(await event).toEqual({ patientId: patient.id });
  });
});

it('ends at the erasure a socket that the patient opened after the lock', async () => {
  const { patient, administrator } = await createCentre();
  const requestId = await lockRecord(patient);
  const disconnection = waitForEvent(await patient.connectSocket(), 'disconnect');

  await confirmDeletion(administrator, requestId);

  expect(await disconnection).toBe('io server disconnect');
});

describe('GET /deletion-requests', () => {
  it('shows the alerts that were open', async () => {
    const { patient, administrator } = await createCentre();
    await patient.pushOperation(
      'measurement.record',
      createTemperaturePayload(38.4, server.clock.now()),
    );
    await lockRecord(patient);

    const { body } = await administrator.api.get('/deletion-requests');

    expect(body.pending).toMatchObject([
      { patient: { name: patient.name }, openRedAlertCount: 1, openAmberAlertCount: 0 },
    ]);
  });

  it('omits the requests of another centre', async () => {
    await lockRecord((await createCentre()).patient);
    const { administrator } = await createCentre();

    expect((await administrator.api.get('/deletion-requests')).body).toEqual({
      pending: [],
      confirmed: [],
    });
  });

  it('keeps an anonymous proof of an erasure', async () => {
    const centre = await createCentre();

    await erasePatient(centre);

    expect((await centre.administrator.api.get('/deletion-requests')).body).toMatchObject({
      pending: [],
      confirmed: [
        { patient: null, confirmedAt: START_TIME, confirmedByName: centre.administrator.name },
      ],
    });
  });
});

describe('POST /deletion-requests/{requestId}/confirm', () => {
  it('leaves nothing of the patient in any table', async () => {
    const centre = await createCentre();
    const { id, userId, name, email } = centre.patient;
    const freeText = `Note ${randomUUID()}`;
    const { attachmentId, reportId } = await createPatientHistory(server, centre, freeText);
    const { recordNumber } = await server.prisma.patient.findUniqueOrThrow({ where: { id } });
    const searchTexts = [id, userId, name, email, recordNumber, freeText, attachmentId, reportId];
    expect(Object.keys(await findRowsByTable(searchTexts)).length).toBeGreaterThanOrEqual(17);

    await erasePatient(centre);

    expect(await findRowsByTable(searchTexts)).toEqual({});
  });

  it('reaches every table that has a patient_id column', async () => {
    const { rows } = await server.services.pool.query(
      `SELECT table_name FROM information_schema.columns
       WHERE column_name = 'patient_id' AND table_name NOT IN (
         SELECT conrelid::regclass::text FROM pg_constraint
         WHERE confrelid = 'patients'::regclass AND confdeltype = 'c')
       ORDER BY 1`,
    );

    // These two are anonymised instead of deleted.
    expect(rows).toEqual([{ table_name: 'audit_entries' }, { table_name: 'deletion_requests' }]);
  });

  it('leaves nothing of the patient in the attachment directory', async () => {
    const { attachmentDirectory } = server.services.config;
    await createPatientHistory(server, await createCentre());
    const expectedPaths = await listPaths(attachmentDirectory);
    const centre = await createCentre();
    await createPatientHistory(server, centre);

    await erasePatient(centre);

    expect(await listPaths(attachmentDirectory)).toEqual(expectedPaths);
  });

  it('leaves another patient of the same team untouched', async () => {
    const centre = await createCentre();
    const otherPatient = await server.createPatient(centre.centreId, {
      careTeam: [centre.professional.id],
    });
    await createPatientHistory(server, centre);
    const { attachmentId } = await createPatientHistory(server, {
      ...centre,
      patient: otherPatient,
    });
    const readData = async () => ({
      rows: await findRowsByTable([otherPatient.id, otherPatient.userId]),
      file: await downloadContent(otherPatient.api, `/attachments/${attachmentId}/content`),
    });
    const expectedData = await readData();

    await erasePatient(centre);

    expect(await readData()).toEqual(expectedData);
  });

  it('anonymises the audit entries', async () => {
    const centre = await createCentre();
    await centre.professional.api.get(`/patients/${centre.patient.id}/timeline`).expect(200);

    await erasePatient(centre);

    expect(
      await server.prisma.auditEntry.findMany({
        where: { professionalId: centre.professional.id },
      }),
    ).toMatchObject([{ action: 'listTimeline', patientId: null }]);
  });

  it('tells the phone’s next refresh that the account was erased', async () => {
    const centre = await createCentre();
    const { email, password } = centre.patient;
    const { refreshToken } = (await server.api.post('/auth/login').send({ email, password })).body;

    await erasePatient(centre);

    expect((await server.api.post('/auth/refresh').send({ refreshToken })).body.code).toBe(
      'account_erased',
    );
  });

  it('succeeds when it is repeated', async () => {
    const { patient, administrator } = await createCentre();
    const requestId = await lockRecord(patient);
    await confirmDeletion(administrator, requestId);

    expect((await confirmDeletion(administrator, requestId)).status).toBe(204);
  });

  it('refuses a wrong password', async () => {
    const { patient, administrator } = await createCentre();

    const response = await confirmDeletion(
      { ...administrator, password: 'another password' },
      await lockRecord(patient),
    );

    expect(response.body.code).toBe('password_incorrect');
  });

  it('refuses a professional who is not an administrator', async () => {
    const { patient, centreId } = await createCentre();
    const nurse = await server.createProfessional(centreId, { isAdministrator: false });

    expect((await confirmDeletion(nurse, await lockRecord(patient))).body.code).toBe('forbidden');
  });

  it('refuses the administrator of another centre', async () => {
    const requestId = await lockRecord((await createCentre()).patient);

    expect((await confirmDeletion((await createCentre()).administrator, requestId)).status).toBe(
      404,
    );
  });
});
