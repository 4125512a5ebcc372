import { randomUUID } from 'node:crypto';
import { MINUTE_MS } from '@senda/domain';
import { TOTP } from 'otpauth';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { DEVELOPMENT_ENVIRONMENT } from '../../dev/environment';
import { downloadContent, readFixture, uploadAttachment } from '../../test/attachments';
import { setUpTestServer } from '../../test/testServer';
import { parseConfig } from '../config';
import { reencryptData } from './reencryptData';

const OLD_KEY = DEVELOPMENT_ENVIRONMENT.SECRET_KEY;
const NEW_KEY = 'n'.repeat(32);
const LEAFLET = readFixture('leaflet.pdf');

const server = setUpTestServer();

function setKeys(SECRET_KEY, PREVIOUS_SECRET_KEY) {
  const environment = { ...DEVELOPMENT_ENVIRONMENT, SECRET_KEY, PREVIOUS_SECRET_KEY };
  const { keys, previousKeys } = parseConfig(environment);
  Object.assign(server.services.config, { keys, previousKeys });
}

function postLogin({ email, password }, totpCode) {
  return server.api.post('/auth/login').send({ email, password, totpCode });
}

function postRefresh({ refreshToken }) {
  return server.api.post('/auth/refresh').send({ refreshToken });
}

function generateTotpCode(secret) {
  return new TOTP({ secret }).generate({ timestamp: server.clock.now().getTime() });
}

describe('after re-encryption', () => {
  let professional;
  let secret;
  let backupCodes;
  let filePaths;

  beforeAll(async () => {
    setKeys(OLD_KEY);
    const team = await server.createCareTeam();
    professional = team.professional;
    const { api } = professional;
    const attachment = await uploadAttachment(team.patient.api, { fileName: 'leaflet.pdf' });
    const centreFile = await api.post('/centre-files').attach('file', LEAFLET, 'leaflet.pdf');
    filePaths = [`/attachments/${attachment.body.id}`, `/centre-files/${centreFile.body.id}`];
    ({ secret } = (await api.post('/account/totp')).body);
    const totpCode = generateTotpCode(secret);
    ({ backupCodes } = (await api.post('/account/totp/confirm').send({ totpCode })).body);
    await server.prisma.centre.update({
      where: { id: team.centreId },
      data: { isTotpRequired: true },
    });

    setKeys(NEW_KEY, OLD_KEY);
    await reencryptData(server.services);
  });

  beforeEach(() => setKeys(NEW_KEY));

  it('files open without the previous key', async () => {
    const { api } = await server.signIn(professional);

    for (const filePath of filePaths) {
      expect(await downloadContent(api, `${filePath}/content`)).toEqual(LEAFLET);
    }
  });

  it('an authenticator works without the previous key', async () => {
    server.clock.advanceBy(2 * MINUTE_MS);

    expect((await postLogin(professional, generateTotpCode(secret))).status).toBe(200);
  });

  it('a backup code works with the previous key', async () => {
    setKeys(NEW_KEY, OLD_KEY);

    expect((await postLogin(professional, backupCodes[0])).status).toBe(200);
  });

  it('a second run changes nothing', async () => {
    setKeys(NEW_KEY, OLD_KEY);

    expect(await reencryptData(server.services)).toMatchObject({ reencrypted: [], unreadable: [] });
  });

  it('a run with wrong keys reports every item', async () => {
    setKeys('x'.repeat(32), OLD_KEY);

    expect((await reencryptData(server.services)).unreadable).toHaveLength(3);
  });
});

describe('credentials of the previous key', () => {
  let centreId;
  let session;

  beforeEach(async () => {
    setKeys(OLD_KEY);
    centreId = await server.createCentre();
    session = (await postLogin(await server.createPatient(centreId))).body;
  });

  it('keep a phone signed in that refreshes before the key is removed', async () => {
    setKeys(NEW_KEY, OLD_KEY);
    const { body: refreshedSession } = await postRefresh(session);

    setKeys(NEW_KEY);

    expect((await postRefresh(refreshedSession)).status).toBe(200);
  });

  it('are refused once the key is removed', async () => {
    setKeys(NEW_KEY);

    expect((await postRefresh(session)).body.code).toBe('refresh_token_invalid');
  });

  it('include an access code that a patient already holds', async () => {
    const { code, birthDate } = await server.createUnactivatedPatient(centreId);
    setKeys(NEW_KEY, OLD_KEY);

    const response = await server.api
      .post('/activation')
      .send({ code, birthDate, deviceId: randomUUID() });

    expect(response.status).toBe(200);
  });
});
