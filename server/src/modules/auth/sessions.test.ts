import { DAY_MS, MINUTE_MS } from '@senda/domain';
import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import { setUpTestServer, waitForEvent } from '../../../test/testServer';

const server = setUpTestServer();
let centreId;
let user;

beforeAll(async () => {
  centreId = await server.createCentre();
});

beforeEach(async () => {
  user = await server.createPatient(centreId);
});

function postLogin(overrides = {}) {
  return server.api
    .post('/auth/login')
    .send({ email: user.email, password: user.password, ...overrides });
}

async function signIn(overrides) {
  return (await postLogin(overrides).expect(200)).body;
}

function postRefresh({ refreshToken }) {
  return server.api.post('/auth/refresh').send({ refreshToken });
}

describe('POST /auth/login', () => {
  it('accepts an e-mail with capitals and surrounding spaces', async () => {
    expect((await postLogin({ email: ` ${user.email.toUpperCase()} ` })).status).toBe(200);
  });

  it('answers a wrong password and an unknown e-mail identically', async () => {
    const wrongPassword = await postLogin({ password: 'not the password' }).expect(401);
    const unknownEmail = await postLogin({ email: 'unknown@senda.example' }).expect(401);

    expect(unknownEmail.body).toEqual(wrongPassword.body);
  });

  it('blocks an account from one address after 10 wrong passwords', async () => {
    for (let attempt = 0; attempt < 10; attempt += 1) {
      await postLogin({ password: 'not the password' }).expect(401);
    }

    expect((await postLogin()).status).toBe(429);
  });

  it('refuses a deactivated professional', async () => {
    user = await server.createProfessional(centreId, { deactivatedAt: server.clock.now() });

    expect((await postLogin()).body.code).toBe('account_deactivated');
  });

  it('gives a web client its refresh token only as an HttpOnly cookie', async () => {
    const response = await postLogin({ client: 'web' });

    expect(response.body.refreshToken).toBeNull();
    expect(response.headers['set-cookie'][0]).toMatch(/Path=\/auth; HttpOnly; SameSite=Strict$/);
  });
});

describe('access token', () => {
  it('expires after 15 minutes', async () => {
    const api = server.createClient((await signIn()).accessToken);
    await api.get('/account').expect(200);

    server.clock.advanceBy(15 * MINUTE_MS);

    expect((await api.get('/account')).status).toBe(401);
  });

  it('cannot be replaced by a refresh token', async () => {
    const api = server.createClient((await signIn()).refreshToken);

    expect((await api.get('/account')).status).toBe(401);
  });
});

describe('POST /auth/refresh', () => {
  it('rotates the refresh token', async () => {
    const session = await signIn();

    const response = await postRefresh(session).expect(200);

    expect(response.body.refreshToken).not.toBe(session.refreshToken);
  });

  it('accepts the same token days after a lost response', async () => {
    const session = await signIn();
    await postRefresh(session).expect(200);
    server.clock.advanceBy(3 * DAY_MS);

    const retry = await postRefresh(session).expect(200);

    expect((await postRefresh(retry.body)).status).toBe(200);
  });

  it('ends the session when a token is reused after its successor', async () => {
    const firstSession = await signIn();
    const secondSession = (await postRefresh(firstSession)).body;
    const thirdSession = (await postRefresh(secondSession)).body;

    await postRefresh(firstSession).expect(401);

    expect((await postRefresh(thirdSession)).body.code).toBe('refresh_token_invalid');
  });

  it('reads the token of a web session from its cookie', async () => {
    const cookie = (await postLogin({ client: 'web' })).headers['set-cookie'];

    expect((await server.api.post('/auth/refresh').set('Cookie', cookie)).status).toBe(200);
  });
});

describe('POST /auth/logout', () => {
  it('invalidates both tokens at once', async () => {
    const session = await signIn();
    const api = server.createClient(session.accessToken);

    await api.post('/auth/logout').expect(204);

    expect((await api.get('/account')).status).toBe(401);
    expect((await postRefresh(session)).status).toBe(401);
  });

  it("disconnects the session's socket", async () => {
    const disconnection = waitForEvent(await user.connectSocket(), 'disconnect');

    await user.api.post('/auth/logout');

    expect(await disconnection).toBe('io server disconnect');
  });
});

describe('signed-in devices', () => {
  it("lists the account's sessions and marks the current one", async () => {
    server.clock.advanceBy(MINUTE_MS);
    await signIn({ deviceName: 'Tablet' });

    expect((await user.api.get('/account/sessions')).body.items).toMatchObject([
      { deviceName: 'Tablet', isCurrent: false },
      { id: user.sessionId, isCurrent: true },
    ]);
  });

  it("does not revoke another user's session", async () => {
    const otherUser = await server.createPatient(centreId);

    await user.api.delete(`/account/sessions/${otherUser.sessionId}`);

    expect((await otherUser.api.get('/account')).status).toBe(200);
  });
});

describe('PUT /account/password', () => {
  const newPassword = 'a new long password';

  it('replaces the password', async () => {
    await user.api.put('/account/password').send({ currentPassword: user.password, newPassword });

    expect((await postLogin()).status).toBe(401);
    expect((await postLogin({ password: newPassword })).status).toBe(200);
  });

  it('ends only the other sessions', async () => {
    const otherSession = await signIn();

    await user.api.put('/account/password').send({ currentPassword: user.password, newPassword });

    expect((await postRefresh(otherSession)).status).toBe(401);
    expect((await user.api.get('/account')).status).toBe(200);
  });

  it('refuses a wrong current password', async () => {
    const response = await user.api
      .put('/account/password')
      .send({ currentPassword: 'wrong', newPassword });

    expect(response.body).toMatchObject({ code: 'password_incorrect', field: 'currentPassword' });
  });
});
