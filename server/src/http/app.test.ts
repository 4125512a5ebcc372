import { describe, expect, it } from 'vitest';
import { setUpTestServer } from '../../test/testServer';
import { MAX_BODY_BYTES } from './jsonBody';

describe('request limits', () => {
  const server = setUpTestServer({ environment: { REQUESTS_PER_MINUTE: '10' } });

  function postLoginText(text) {
    return server.api.post('/auth/login').type('json').send(text);
  }

  it('refuses a body that is not JSON', async () => {
    const response = await postLoginText('{"email":');

    expect(response).toMatchObject({
      status: 400,
      body: { code: 'malformed_request', field: 'body' },
    });
  });

  it('refuses a body over the size limit', async () => {
    const response = await postLoginText(JSON.stringify({ email: 'a'.repeat(MAX_BODY_BYTES) }));

    expect(response).toMatchObject({ status: 413, body: { code: 'body_too_large' } });
  });

  it('refuses a body nested 100,000 levels deep', async () => {
    const response = await postLoginText('['.repeat(100_000) + ']'.repeat(100_000));

    expect(response).toMatchObject({ status: 400, body: { code: 'body_too_deep' } });
  });

  it('limits the request rate of each session separately', async () => {
    const { patient, professional } = await server.createCareTeam();
    await Promise.all(Array.from({ length: 10 }, () => patient.api.get('/account').expect(200)));

    expect((await patient.api.get('/account')).body.code).toBe('rate_limited');
    expect((await professional.api.get('/account')).status).toBe(200);
  });

  it('has no clock route', async () => {
    expect((await server.api.get('/dev/clock')).status).toBe(404);
  });
});

describe('with an https PUBLIC_URL', () => {
  const server = setUpTestServer({ environment: { PUBLIC_URL: 'https://senda.example' } });

  it('refuses plain HTTP', async () => {
    expect((await server.api.post('/auth/login')).body.code).toBe('https_required');
  });

  it('refuses a socket over plain HTTP', async () => {
    const { professional } = await server.createCareTeam();

    await expect(professional.connectSocket()).rejects.toThrow('websocket error');
  });

  it('answers a health probe over plain HTTP', async () => {
    expect((await server.api.get('/health/ready')).status).toBe(204);
  });

  it('sets a Secure cookie for a request that the proxy received over HTTPS', async () => {
    const { email, password } = (await server.createCareTeam()).professional;

    const response = await server.api
      .post('/auth/login')
      .set('X-Forwarded-Proto', 'https')
      .send({ email, password, client: 'web' });

    expect(response.headers['set-cookie'][0]).toContain('; Secure');
  });
});
