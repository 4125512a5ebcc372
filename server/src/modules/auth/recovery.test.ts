import { randomUUID } from 'node:crypto';
import { HOUR_MS } from '@senda/domain';
import { expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { issueCode } from './codes';

const server = setUpTestServer();
const password = 'a new long password';

async function issueRecoveryCode(owner) {
  return (await issueCode(server.services, server.prisma, 'recovery', owner)).code;
}

function postRecovery(code, birthDate) {
  return server.api
    .post('/auth/recovery')
    .send({ code, birthDate, password, deviceId: randomUUID() });
}

async function createPatientWithCode() {
  const { patient } = await server.createCareTeam();
  return { ...patient, code: await issueRecoveryCode({ patientId: patient.id }) };
}

it('sets the new password', async () => {
  const { code, birthDate, email } = await createPatientWithCode();

  await postRecovery(code, birthDate).expect(200);

  expect((await server.api.post('/auth/login').send({ email, password })).status).toBe(200);
});

it('ends the earlier sessions', async () => {
  const { code, birthDate, api } = await createPatientWithCode();

  await postRecovery(code, birthDate).expect(200);

  expect((await api.get('/sync')).status).toBe(401);
});

it("refuses a patient's code without the birth date", async () => {
  const { code } = await createPatientWithCode();

  expect((await postRecovery(code)).body.code).toBe('code_invalid');
});

it('refuses a code after 48 hours', async () => {
  const { code, birthDate } = await createPatientWithCode();
  server.clock.advanceBy(48 * HOUR_MS);

  expect((await postRecovery(code, birthDate)).body.code).toBe('code_invalid');
});

it('refuses a used code', async () => {
  const { code, birthDate } = await createPatientWithCode();
  await postRecovery(code, birthDate).expect(200);

  expect((await postRecovery(code, birthDate)).body.code).toBe('code_invalid');
});

it('makes a professional enrol a new authenticator', async () => {
  const professional = await server.createProfessional(
    await server.createCentre({ isTotpRequired: true }),
  );
  await server.prisma.user.update({
    where: { id: professional.userId },
    data: { totpEnabledAt: server.clock.now() },
  });

  const response = await postRecovery(await issueRecoveryCode({ professionalId: professional.id }));

  expect(response.body.account.needsTotpEnrolment).toBe(true);
});
