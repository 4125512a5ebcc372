import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { insertAlert } from '../../../test/alertRows';
import { setUpTestServer, waitForEvent } from '../../../test/testServer';

const server = setUpTestServer();

const NURSE = { name: 'Elena Ruiz', role: 'nurse', isAdministrator: false };

/** `member` is the only professional of `patient`. */
async function createStaff() {
  const { centreId, professional: member, patient } = await server.createCareTeam();
  const administrator = await server.createProfessional(centreId, {
    name: 'Ana Gil',
    isAdministrator: true,
  });
  const successor = await server.createProfessional(centreId, { name: 'Iván Costa' });
  return {
    centreId,
    api: administrator.api,
    administrator,
    member,
    successor,
    patient,
    memberPath: `/staff/${member.id}`,
  };
}

function submitCode(path: string, code: string) {
  return server.api.post(path).send({
    code,
    deviceId: randomUUID(),
    email: `${randomUUID()}@example.org`,
    password: 'green river morning',
  });
}

describe('invitations', () => {
  it('give the colleague an account with the chosen role', async () => {
    const { api } = await createStaff();
    const { invitation } = (await api.post('/staff').send(NURSE).expect(201)).body;

    expect((await submitCode('/auth/invitation', invitation.code)).body.account).toMatchObject(
      NURSE,
    );
  });

  it('stop working once a new one is issued', async () => {
    const { api } = await createStaff();
    const { invitation, professionalId } = (await api.post('/staff').send(NURSE)).body;

    await api.post(`/staff/${professionalId}/codes`).send({ kind: 'invitation' }).expect(201);

    expect((await submitCode('/auth/invitation', invitation.code)).body.code).toBe('code_invalid');
  });

  it('stop working once the invited colleague is deactivated', async () => {
    const { api } = await createStaff();
    const { invitation, professionalId } = (await api.post('/staff').send(NURSE)).body;

    await api.post(`/staff/${professionalId}/deactivation`).send({}).expect(204);

    expect((await submitCode('/auth/invitation', invitation.code)).body.code).toBe('code_invalid');
  });

  it('are refused for a colleague who has an account', async () => {
    const { api, memberPath } = await createStaff();

    expect((await api.post(`${memberPath}/codes`).send({ kind: 'invitation' })).body.code).toBe(
      'account_exists',
    );
  });
});

describe('recovery', () => {
  it("opens the colleague's own account", async () => {
    const { api, member, memberPath } = await createStaff();
    const { code } = (await api.post(`${memberPath}/codes`).send({ kind: 'recovery' })).body;

    expect((await submitCode('/auth/recovery', code)).body.account.userId).toBe(member.userId);
  });

  it("is refused to another centre's administrator", async () => {
    const { memberPath } = await createStaff();
    const { api: otherCentreApi } = await createStaff();

    expect(
      (await otherCentreApi.post(`${memberPath}/codes`).send({ kind: 'recovery' })).status,
    ).toBe(404);
  });
});

describe('roles', () => {
  it('apply to a session that is already open', async () => {
    const { api, member, memberPath } = await createStaff();

    await api
      .put(memberPath)
      .send({ ...NURSE, isAdministrator: true })
      .expect(204);

    expect((await member.api.get('/staff')).status).toBe(200);
  });

  it('cannot be changed by their holder', async () => {
    const { member, memberPath } = await createStaff();

    expect(
      (await member.api.put(memberPath).send({ ...NURSE, isAdministrator: true })).status,
    ).toBe(403);
  });

  it('keep the last active administrator, even when another is invited', async () => {
    const { api, administrator } = await createStaff();
    await api.post('/staff').send({ ...NURSE, isAdministrator: true });

    expect((await api.put(`/staff/${administrator.id}`).send(NURSE)).body.code).toBe(
      'administrator_required',
    );
  });

  it('keep one administrator when two demote each other at once', async () => {
    const { centreId, administrator } = await createStaff();
    const other = await server.createProfessional(centreId, { isAdministrator: true });

    await Promise.all([
      administrator.api.put(`/staff/${other.id}`).send(NURSE),
      other.api.put(`/staff/${administrator.id}`).send(NURSE),
    ]);

    expect(
      await server.prisma.professional.count({ where: { centreId, isAdministrator: true } }),
    ).toBe(1);
  });
});

describe('deactivation', () => {
  it('refuses the access token at once', async () => {
    const { api, successor } = await createStaff();

    await api.post(`/staff/${successor.id}/deactivation`).send({}).expect(204);

    expect((await successor.api.get('/patients')).status).toBe(401);
  });

  it('disconnects open sockets', async () => {
    const { api, successor } = await createStaff();
    const disconnection = waitForEvent(await successor.connectSocket(), 'disconnect');

    await api.post(`/staff/${successor.id}/deactivation`).send({});

    expect(await disconnection).toBe('io server disconnect');
  });

  it("is refused for a patient's only professional, and changes nothing", async () => {
    const { api, member, memberPath, patient } = await createStaff();

    expect((await api.post(`${memberPath}/deactivation`).send({})).body.code).toBe(
      'care_team_required',
    );
    await member.api.get(`/patients/${patient.id}`).expect(200);
  });

  it('hands the patients to a named successor', async () => {
    const { api, memberPath, successor, patient } = await createStaff();

    await api.post(`${memberPath}/deactivation`).send({ successorId: successor.id }).expect(204);

    expect((await successor.api.get(`/patients/${patient.id}`)).status).toBe(200);
  });

  it('is refused for the last administrator', async () => {
    const { api, administrator } = await createStaff();

    expect((await api.post(`/staff/${administrator.id}/deactivation`).send({})).body.code).toBe(
      'administrator_required',
    );
  });

  it('is undone without restoring the former patients', async () => {
    const { api, member, memberPath, successor } = await createStaff();
    await api.post(`${memberPath}/deactivation`).send({ successorId: successor.id });

    await api.delete(`${memberPath}/deactivation`).expect(204);

    const login = await server.api
      .post('/auth/login')
      .send({ email: member.email, password: member.password })
      .expect(200);
    expect((await server.createClient(login.body.accessToken).get('/patients')).body.items).toEqual(
      [],
    );
  });
});

describe('a handover', () => {
  it('replaces the colleague in the care team', async () => {
    const { api, memberPath, successor, patient } = await createStaff();

    await api.post(`${memberPath}/handover`).send({ successorId: successor.id }).expect(204);

    const { items } = (await patient.api.get(`/patients/${patient.id}/care-team`)).body;
    expect(items).toMatchObject([{ id: successor.id }]);
  });

  it('reassigns the open alerts', async () => {
    const { api, member, memberPath, successor, patient } = await createStaff();
    const { id } = await insertAlert(server.services, patient.id, { assigneeId: member.id });

    await api.post(`${memberPath}/handover`).send({ successorId: successor.id });

    expect(await server.prisma.alert.findUnique({ where: { id } })).toMatchObject({
      assigneeId: successor.id,
    });
  });

  it("prompts the successor's open console", async () => {
    const { api, memberPath, successor } = await createStaff();
    const eventNames: string[] = [];
    (await successor.connectSocket()).onAny(name => eventNames.push(name));

    await api.post(`${memberPath}/handover`).send({ successorId: successor.id });

    await expect.poll(() => eventNames).toEqual(['access:changed']);
  });

  it('refuses a successor from another centre', async () => {
    const { api, memberPath } = await createStaff();
    const { successor: otherCentreProfessional } = await createStaff();

    const response = await api
      .post(`${memberPath}/handover`)
      .send({ successorId: otherCentreProfessional.id });

    expect(response.body).toMatchObject({ code: 'professional_unavailable', field: 'successorId' });
  });

  it('refuses the colleague as their own successor', async () => {
    const { api, member, memberPath } = await createStaff();

    expect((await api.post(`${memberPath}/handover`).send({ successorId: member.id })).status).toBe(
      422,
    );
  });
});

describe('the staff list', () => {
  it('counts the patients who have nobody else', async () => {
    const { api, centreId, member, successor } = await createStaff();
    await server.createPatient(centreId, { careTeam: [member.id, successor.id] });
    await server.createPatient(centreId, { careTeam: [member.id], status: 'discharged' });

    expect((await api.get('/staff')).body.items).toContainEqual(
      expect.objectContaining({ id: member.id, patientCount: 3, solePatientCount: 1 }),
    );
  });

  it('offers only active professionals as colleagues', async () => {
    const { api, successor } = await createStaff();
    await api.post('/staff').send(NURSE);
    await api.post(`/staff/${successor.id}/deactivation`).send({});

    expect((await api.get('/colleagues')).body.items).toMatchObject([
      { name: 'Ana Gil' },
      { name: 'Marta Vidal' },
    ]);
  });
});
