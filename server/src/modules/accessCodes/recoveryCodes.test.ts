import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { loadActor } from '../../access/actor';
import { issueRecoveryCode } from './recoveryCodes';

const server = setUpTestServer();
let issuer;
let colleague;
let patient;

beforeEach(async () => {
  const centreId = await server.createCentre();
  issuer = await server.createProfessional(centreId, { isAdministrator: true });
  colleague = await server.createProfessional(centreId, { isAdministrator: true });
  patient = await server.createPatient(centreId, { careTeam: [issuer.id, colleague.id] });
});

async function requestCode(ownerPath) {
  return (await issuer.api.post(`${ownerPath}/codes`).send({ kind: 'recovery' }).expect(201)).body
    .code;
}

function postRecovery(code) {
  return server.api.post('/auth/recovery').send({
    code,
    birthDate: patient.birthDate,
    password: 'a new long password',
    deviceId: randomUUID(),
  });
}

function endCareLink({ id }) {
  return colleague.api.delete(`/patients/${patient.id}/care-team/${id}`).expect(204);
}

function deactivateIssuer() {
  return colleague.api.post(`/staff/${issuer.id}/deactivation`).send({}).expect(204);
}

function demoteIssuer() {
  return colleague.api
    .put(`/staff/${issuer.id}`)
    .send({ name: issuer.name, role: 'nurse', isAdministrator: false })
    .expect(204);
}

describe("a patient's recovery code", () => {
  it.each([
    ["the end of its issuer's CareLink", () => endCareLink(issuer)],
    ["its issuer's deactivation", deactivateIssuer],
  ])('is revoked by %s', async (_description, changeStaff) => {
    const code = await requestCode(`/patients/${patient.id}`);

    await changeStaff();

    expect((await postRecovery(code)).body.code).toBe('code_invalid');
  });

  it.each([
    ['the end of another CareLink', () => endCareLink(colleague)],
    ["its issuer's loss of the administrator role", demoteIssuer],
  ])('stays valid after %s', async (_description, changeStaff) => {
    const code = await requestCode(`/patients/${patient.id}`);

    await changeStaff();

    expect((await postRecovery(code)).status).toBe(200);
  });

  it('is refused when the CareLink ends after the request was authorised', async () => {
    const actor = await loadActor(server.services, issuer.sessionId);

    await endCareLink(issuer);

    await expect(
      issueRecoveryCode(server.services, server.prisma, { patientId: patient.id }, actor),
    ).rejects.toMatchObject({ code: 'forbidden' });
  });
});

describe("a professional's recovery code", () => {
  it.each([
    ["its issuer's deactivation", deactivateIssuer],
    ["its issuer's loss of the administrator role", demoteIssuer],
  ])('is revoked by %s', async (_description, changeStaff) => {
    const code = await requestCode(`/staff/${colleague.id}`);

    await changeStaff();

    expect((await postRecovery(code)).body.code).toBe('code_invalid');
  });
});
