import { randomUUID } from 'node:crypto';
import { HOUR_MS, MINUTE_MS } from '@senda/domain';
import { beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer, START_TIME } from '../../test/testServer';
import { routes } from '../modules';

const server = setUpTestServer();
let professional;
let patient;
let cookie;

beforeEach(async () => {
  ({ professional, patient } = await server.createCareTeam());
  const { email, password } = professional;
  const response = await server.api.post('/auth/login').send({ email, password, client: 'web' });
  cookie = response.headers['set-cookie'];
});

function postRefresh() {
  return server.api.post('/auth/refresh').set('Cookie', cookie);
}

/** Moves the clock and refreshes the access token, as an unattended page does. */
async function refreshAfter(durationMs) {
  server.clock.advanceBy(durationMs);
  return server.createClient((await postRefresh().expect(200)).body.accessToken);
}

it('locks a web session after 32 minutes without activity, despite its requests', async () => {
  await (await refreshAfter(31 * MINUTE_MS)).get('/patients').expect(200);

  const api = await refreshAfter(MINUTE_MS);

  expect((await api.get('/patients')).body.code).toBe('session_locked');
});

it('counts again from reported activity', async () => {
  await (await refreshAfter(31 * MINUTE_MS)).post('/account/activity').expect(204);

  const api = await refreshAfter(31 * MINUTE_MS);

  expect((await api.get('/patients')).status).toBe(200);
});

it('stops refreshing a web session 12 hours after its last activity', async () => {
  await refreshAfter(11 * HOUR_MS);

  server.clock.advanceBy(HOUR_MS);

  expect((await postRefresh()).body.code).toBe('refresh_token_invalid');
});

it("never locks a phone's session", async () => {
  await patient.api.post('/account/lock').expect(204);

  expect((await patient.api.get('/sync')).status).toBe(200);
});

it('exempts only the routes that the lock screen needs', () => {
  const exemptRoutes = routes.filter(route => route.servesLockedSession);

  expect(exemptRoutes.map(route => route.operationId).sort()).toEqual([
    'countOpenAlerts',
    'getAccount',
    'getAccountCentre',
    'lockSession',
    'signOut',
    'verifyPassword',
  ]);
});

describe('a locked web session', () => {
  let api;

  beforeEach(async () => {
    api = await refreshAfter(0);
    await api.post('/account/lock').expect(204);
  });

  it('still counts alerts', async () => {
    expect((await api.get('/alerts/counts')).status).toBe(200);
  });

  it('cannot emit a socket event', async () => {
    const socket = await server.connectSocket((await postRefresh()).body.accessToken);

    const { error } = await socket.emitWithAck('message:read', {
      patientId: patient.id,
      messageIds: [randomUUID()],
      readAt: START_TIME,
    });

    expect(error.code).toBe('session_locked');
  });

  it('is not unlocked by reported activity', async () => {
    await api.post('/account/activity');

    expect((await api.get('/patients')).body.code).toBe('session_locked');
  });

  it('is not unlocked by a wrong password', async () => {
    await api.post('/account/password/verify').send({ password: 'not the password' });

    expect((await api.get('/patients')).body.code).toBe('session_locked');
  });

  it('is unlocked by the password', async () => {
    await api.post('/account/password/verify').send({ password: professional.password });

    expect((await api.get('/patients')).status).toBe(200);
  });
});
