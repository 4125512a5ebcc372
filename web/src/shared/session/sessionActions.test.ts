import { ApiError } from '@senda/api-client';
import { expect, it, vi } from 'vitest';
import { testCentre, testProfessional } from '../../../test/render';
import { api, queryClient } from '../api';
import { restoreSession } from './sessionActions';
import { sessionStore } from './sessionStore';

function stubRefresh(userId = testProfessional.userId) {
  vi.spyOn(api, 'get').mockResolvedValue(testCentre);
  return vi.spyOn(api, 'post').mockResolvedValue({
    accessToken: 'token',
    refreshToken: null,
    account: { ...testProfessional, userId },
  });
}

it.each([
  { error: new ApiError(401, 'refresh_token_invalid', ''), expectedStatus: 'signedOut' },
  { error: new ApiError(0, 'network_error', ''), expectedStatus: 'unreachable' },
])('is $expectedStatus after $error.code at start', async ({ error, expectedStatus }) => {
  stubRefresh().mockRejectedValue(error);

  await restoreSession();

  expect(sessionStore.getState().status).toBe(expectedStatus);
});

it('ends the session and drops its data when another tab has signed in as someone else', async () => {
  stubRefresh();
  await restoreSession();
  queryClient.setQueryData(['patient'], { name: 'Carmen Ortega' });

  stubRefresh('another-user');
  await expect(api.refreshAccessToken()).rejects.toThrow('another user');

  expect(sessionStore.getState().status).toBe('signedOut');
  expect(queryClient.getQueryData(['patient'])).toBeUndefined();
});
