import { randomUUID } from 'node:crypto';
import { DAY_MS } from '@senda/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';
import { issueCode } from './codes';

const server = setUpTestServer();
let centreId;
let patient;

beforeAll(async () => {
  centreId = await server.createCentre();
});

beforeEach(async () => {
  await server.prisma.$executeRaw`DELETE FROM rate_limits`;
  patient = await server.createUnactivatedPatient(centreId);
});

function postActivation(overrides = {}) {
  return server.api.post('/activation').send({
    code: patient.code,
    birthDate: patient.birthDate,
    deviceId: randomUUID(),
    ...overrides,
  });
}

async function createRegistration(overrides = {}) {
  const { activationToken } = (await postActivation().expect(200)).body;
  return {
    activationToken,
    email: `${randomUUID()}@senda.example`,
    password: 'a long password',
    timeZone: 'Europe/Madrid',
    ...overrides,
  };
}

function postRegistration(registration) {
  return server.api.post('/auth/register').send(registration);
}

async function repeatRequest(count, sendRequest) {
  for (let index = 0; index < count; index += 1) {
    await sendRequest(index).expect(400);
  }
}

describe('POST /activation', () => {
  it('accepts a code in lower case with spaces and a dash', async () => {
    const code = ` ${patient.code.slice(0, 4)} - ${patient.code.slice(4)} `.toLowerCase();

    expect((await postActivation({ code })).status).toBe(200);
  });

  it('refuses a birth date that does not match', async () => {
    expect((await postActivation({ birthDate: '1954-03-18' })).body.code).toBe('code_invalid');
  });

  it('accepts a code 1 ms before its 30 days end', async () => {
    server.clock.advanceBy(30 * DAY_MS - 1);

    expect((await postActivation()).status).toBe(200);
  });

  it('refuses a code 30 days after its issue', async () => {
    server.clock.advanceBy(30 * DAY_MS);

    expect((await postActivation()).body.code).toBe('code_invalid');
  });

  it('refuses a used code', async () => {
    await postRegistration(await createRegistration()).expect(201);

    expect((await postActivation()).body.code).toBe('code_invalid');
  });

  it('refuses a code that a newer one replaced', async () => {
    await issueCode(server.services, server.prisma, 'access', { patientId: patient.id });

    expect((await postActivation()).body.code).toBe('code_invalid');
  });

  it('refuses a recovery code', async () => {
    const { code } = await issueCode(server.services, server.prisma, 'recovery', {
      patientId: patient.id,
    });

    expect((await postActivation({ code })).body.code).toBe('code_invalid');
  });

  it('blocks a device after 5 wrong attempts, even with the right code', async () => {
    await repeatRequest(5, index => postActivation({ deviceId: 'phone', code: `WRONG00${index}` }));

    expect((await postActivation({ deviceId: 'phone' })).status).toBe(429);
  });

  it('accepts the right code after 4 wrong attempts', async () => {
    await repeatRequest(4, index => postActivation({ deviceId: 'phone', code: `WRONG00${index}` }));

    expect((await postActivation({ deviceId: 'phone' })).status).toBe(200);
  });

  it('blocks a code after 5 wrong birth dates from different devices', async () => {
    await repeatRequest(5, () => postActivation({ birthDate: '1960-01-01' }));

    expect((await postActivation()).status).toBe(429);
  });

  it('blocks an address after 100 wrong attempts from different devices', async () => {
    await repeatRequest(100, index => postActivation({ code: String(index).padStart(8, '0') }));

    expect((await postActivation()).status).toBe(429);
  });

  it('evaluates no more than 5 of 20 parallel guesses', async () => {
    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postActivation({ birthDate: '1960-01-01' })),
    );

    expect(responses.filter(response => response.status === 400)).toHaveLength(5);
  });

  it('does not store the plain code', async () => {
    const rows = await server.prisma.code.findMany({ where: { patientId: patient.id } });

    expect(JSON.stringify(rows)).not.toContain(patient.code);
  });
});

describe('POST /auth/register', () => {
  it('returns a session that still needs consent', async () => {
    const response = await postRegistration(await createRegistration()).expect(201);

    expect(response.body.account).toMatchObject({
      patientId: patient.id,
      consentStatus: 'missing',
    });
  });

  it("stores the phone's time zone", async () => {
    await postRegistration(await createRegistration({ timeZone: 'Atlantic/Canary' })).expect(201);

    expect(await server.prisma.patient.findUnique({ where: { id: patient.id } })).toMatchObject({
      timeZone: 'Atlantic/Canary',
    });
  });

  it("keeps the centre's zone for a phone that reports only its offset", async () => {
    await postRegistration(await createRegistration({ timeZone: 'GMT+01:00' })).expect(201);

    expect(await server.prisma.patient.findUnique({ where: { id: patient.id } })).toMatchObject({
      timeZone: 'Europe/Madrid',
    });
  });

  it('hashes the password with Argon2id', async () => {
    const { account } = (await postRegistration(await createRegistration())).body;

    const user = await server.prisma.user.findUnique({ where: { id: account.userId } });
    expect(user.passwordHash).toMatch(/^\$argon2id\$/);
  });

  it('creates one account from two simultaneous uses of a code', async () => {
    const registrations = [await createRegistration(), await createRegistration()];

    const responses = await Promise.all(registrations.map(postRegistration));

    expect(responses.map(response => response.status).sort()).toEqual([201, 400]);
    expect(
      await server.prisma.user.count({
        where: { email: { in: registrations.map(({ email }) => email) } },
      }),
    ).toBe(1);
  });

  it('signs in to the same account when the request is repeated after a lost response', async () => {
    const registration = await createRegistration();
    const firstResponse = await postRegistration(registration).expect(201);

    const secondResponse = await postRegistration(registration).expect(201);

    expect(secondResponse.body.account.userId).toBe(firstResponse.body.account.userId);
  });

  it('leaves the code unused when the e-mail is taken', async () => {
    const { email } = await server.createPatient(centreId);

    const response = await postRegistration(
      await createRegistration({ email: email.toUpperCase() }),
    );

    expect(response.body).toMatchObject({ code: 'email_taken', field: 'email' });
    expect((await postActivation()).status).toBe(200);
  });

  it('names the field of a password that is too short', async () => {
    const response = await postRegistration(await createRegistration({ password: 'short' }));

    expect(response.body).toMatchObject({ code: 'validation_failed', field: 'password' });
  });
});
