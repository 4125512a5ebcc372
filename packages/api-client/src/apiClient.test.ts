import { AxiosError, type InternalAxiosRequestConfig } from 'axios';
import { createApiClient, REQUEST_TIMEOUT_MS } from './apiClient';
import { ApiError } from './apiError';
import { getRetryDelayMs } from './backoff';

type Respond = (config: InternalAxiosRequestConfig) => { status: number; data?: unknown };

function setUpClient(respond: Respond = () => ({ status: 200, data: {} })) {
  const requests: InternalAxiosRequestConfig[] = [];
  const refreshAccessToken = jest.fn().mockResolvedValue('new-token');
  const onSessionEnd = jest.fn();
  const api = createApiClient({
    baseUrl: 'https://senda.test',
    refreshAccessToken,
    onSessionEnd,
    adapter: async config => {
      requests.push(config);
      const response = { data: {}, ...respond(config), statusText: '', headers: {}, config };
      if (response.status >= 400) {
        throw new AxiosError('Refused', undefined, config, null, response);
      }
      return response;
    },
  });
  api.setAccessToken('old-token');
  return { api, requests, refreshAccessToken, onSessionEnd };
}

const acceptOnlyNewToken: Respond = config => ({
  status: config.headers.Authorization === 'Bearer new-token' ? 200 : 401,
});

describe('requests', () => {
  it('encodes path parameters', async () => {
    const { api, requests } = setUpClient();

    await api.get('/patients/{patientId}', { params: { patientId: 'a/b' } });

    expect(requests[0]?.url).toBe('/patients/a%2Fb');
  });

  it('times out after 15 s unless timeoutMs is 0', async () => {
    const { api, requests } = setUpClient();

    await api.get('/account');
    await api.get('/account', { timeoutMs: 0 });

    expect(requests.map(request => request.timeout)).toEqual([15_000, 0]);
  });

  it("rejects with the server's status, code and field", async () => {
    const { api } = setUpClient(() => ({
      status: 400,
      data: { code: 'validation_failed', message: 'Bad', field: 'since' },
    }));

    await expect(api.get('/sync')).rejects.toMatchObject({
      status: 400,
      code: 'validation_failed',
      field: 'since',
    });
  });

  it("gives a proxy's error page a code", async () => {
    const { api } = setUpClient(() => ({ status: 502, data: '<html>' }));

    await expect(api.get('/sync')).rejects.toMatchObject({
      status: 502,
      code: 'unexpected_response',
    });
  });

  it("treats a captive portal's page as no connection", async () => {
    const { api } = setUpClient(() => ({ status: 200, data: '<html>' }));

    await expect(api.get('/sync')).rejects.toMatchObject({ status: 0, code: 'network_error' });
  });

  it.each([
    [AxiosError.ETIMEDOUT, 'timeout'],
    [AxiosError.ERR_NETWORK, 'network_error'],
  ])('reports %s as %s with status 0', async (axiosCode, code) => {
    const { api } = setUpClient(() => {
      throw new AxiosError('Failed', axiosCode);
    });

    await expect(api.get('/sync')).rejects.toMatchObject({ status: 0, code });
  });
});

describe('a 401 response', () => {
  it('starts one refresh for concurrent requests, and repeats each', async () => {
    const { api, requests, refreshAccessToken } = setUpClient(acceptOnlyNewToken);

    await Promise.all([api.get('/sync'), api.get('/account')]);

    expect(refreshAccessToken).toHaveBeenCalledTimes(1);
    expect(requests).toHaveLength(4);
  });

  it('ends the session when the repeated request is refused too', async () => {
    const { api, requests, onSessionEnd } = setUpClient(() => ({ status: 401 }));

    await expect(api.get('/sync')).rejects.toMatchObject({ status: 401 });

    expect(requests).toHaveLength(2);
    expect(onSessionEnd).toHaveBeenCalledTimes(1);
  });

  it('keeps the session when the new token expires before the repeated request', async () => {
    const { api, onSessionEnd } = setUpClient(() => ({
      status: 401,
      data: { code: 'access_token_expired' },
    }));

    await expect(api.get('/sync')).rejects.toMatchObject({ status: 0, code: 'timeout' });

    expect(onSessionEnd).not.toHaveBeenCalled();
  });

  it.each([0, 429, 503])(
    'keeps the session when the refresh fails with status %i',
    async status => {
      const { api, refreshAccessToken, onSessionEnd } = setUpClient(acceptOnlyNewToken);
      refreshAccessToken.mockRejectedValueOnce(new ApiError(status, 'unavailable', 'Failed'));

      await expect(api.get('/sync')).rejects.toMatchObject({ status });

      expect(onSessionEnd).not.toHaveBeenCalled();
      await expect(api.get('/sync')).resolves.toEqual({});
    },
  );

  it('starts no refresh for an anonymous request', async () => {
    const { api, refreshAccessToken } = setUpClient(() => ({ status: 401 }));

    await expect(api.get('/account', { isAnonymous: true })).rejects.toMatchObject({ status: 401 });

    expect(refreshAccessToken).not.toHaveBeenCalled();
  });

  it("never repeats a request with the next user's token", async () => {
    const { api, requests } = setUpClient(acceptOnlyNewToken);

    const request = api.get('/sync');
    api.setAccessToken('new-token');

    await expect(request).rejects.toMatchObject({ code: 'cancelled' });
    expect(requests).toHaveLength(1);
  });
});

it('doubles the retry delay up to 60 s', () => {
  expect([1, 2, 3, 7, 2000].map(failureCount => getRetryDelayMs(failureCount, 0))).toEqual([
    1000, 2000, 4000, 60_000, 60_000,
  ]);
});

it.each([
  [REQUEST_TIMEOUT_MS, 1],
  [REQUEST_TIMEOUT_MS + 1, 0],
])(
  'for a response read after %i ms, calls onServerDate %i times',
  async (delayMs, expectedCount) => {
    const dateNow = jest.spyOn(Date, 'now').mockReturnValue(0);
    const onServerDate = jest.fn();
    const api = createApiClient({
      baseUrl: 'https://senda.test',
      refreshAccessToken: jest.fn(),
      onSessionEnd: jest.fn(),
      onServerDate,
      adapter: async config => {
        dateNow.mockReturnValue(delayMs);
        const headers = { date: 'Tue, 12 Jan 2027 07:00:00 GMT' };
        return { data: {}, status: 200, statusText: '', headers, config };
      },
    });

    await api.get('/sync', { isAnonymous: true }).finally(() => dateNow.mockRestore());

    expect(onServerDate).toHaveBeenCalledTimes(expectedCount);
  },
);
