import { MINUTE_MS } from '@senda/domain';
import { TOTP } from 'otpauth';
import { beforeAll, beforeEach, expect, it } from 'vitest';
import { setUpTestServer } from '../../../test/testServer';

const server = setUpTestServer();
let centreId;
let professional;

beforeAll(async () => {
  centreId = await server.createCentre({ isTotpRequired: true });
});

beforeEach(async () => {
  professional = await server.createProfessional(centreId);
});

function generateTotpCode(secret) {
  return new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() });
}

async function enrolAuthenticator() {
  const { secret } = (await professional.api.post('/account/totp').expect(200)).body;
  const response = await professional.api
    .post('/account/totp/confirm')
    .send({ totpCode: generateTotpCode(secret) })
    .expect(200);
  server.clock.advanceBy(2 * MINUTE_MS);
  return { secret, backupCodes: response.body.backupCodes };
}

function postLogin(totpCode) {
  return server.api
    .post('/auth/login')
    .send({ email: professional.email, password: professional.password, totpCode });
}

it('refuses patient data until the professional has enrolled', async () => {
  expect((await professional.api.get('/alerts')).body.code).toBe('totp_enrolment_required');
});

it('serves patient data after enrolment', async () => {
  await enrolAuthenticator();

  expect((await professional.api.get('/alerts')).status).toBe(200);
});

it('ends the sessions that were opened before enrolment', async () => {
  const earlierApi = server.createClient((await postLogin()).body.accessToken);

  await enrolAuthenticator();

  expect((await earlierApi.get('/alerts')).status).toBe(401);
});

it('asks an enrolled professional for a code at sign-in', async () => {
  await enrolAuthenticator();

  expect((await postLogin()).body.code).toBe('totp_required');
});

it('accepts a code typed with a space', async () => {
  const code = generateTotpCode((await enrolAuthenticator()).secret);

  expect((await postLogin(`${code.slice(0, 3)} ${code.slice(3)}`)).status).toBe(200);
});

it('accepts an authenticator code only once', async () => {
  const code = generateTotpCode((await enrolAuthenticator()).secret);
  await postLogin(code).expect(200);

  expect((await postLogin(code)).body.code).toBe('totp_invalid');
});

it('accepts a backup code only once', async () => {
  const [backupCode] = (await enrolAuthenticator()).backupCodes;
  await postLogin(backupCode.toLowerCase()).expect(200);

  expect((await postLogin(backupCode)).body.code).toBe('totp_invalid');
});

it('blocks sign-in after 10 wrong codes', async () => {
  const { secret } = await enrolAuthenticator();
  for (let attempt = 0; attempt < 10; attempt += 1) {
    await postLogin('wrong').expect(401);
  }

  expect((await postLogin(generateTotpCode(secret))).status).toBe(429);
});

it('does not let a session replace an enrolled authenticator', async () => {
  await enrolAuthenticator();

  expect((await professional.api.post('/account/totp')).body.code).toBe('totp_already_enabled');
});

it('stores the secret encrypted', async () => {
  const { secret } = await enrolAuthenticator();

  expect(JSON.stringify(await server.prisma.user.findMany())).not.toContain(secret);
});
