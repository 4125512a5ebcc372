import { ApiError } from '@senda/api-client';
import { fireEvent } from '@testing-library/react';
import { beforeEach, expect, it, vi } from 'vitest';
import { api, queryClient } from '../api';
import { idleLock } from './idleLock';
import { lockSession, startActivityReports } from './serverLock';

beforeEach(() => {
  vi.useFakeTimers();
  vi.spyOn(api, 'post').mockResolvedValue(undefined);
  idleLock.start('user');
  idleLock.unlock();
  return startActivityReports();
});

it('reports continuous input once a minute', () => {
  for (let second = 0; second < 120; second += 1) {
    fireEvent.keyDown(document.body);
    vi.advanceTimersByTime(1000);
  }

  expect(api.post).toHaveBeenCalledTimes(2);
});

it('reports no input on the lock screen', () => {
  idleLock.lock();

  fireEvent.keyDown(document.body);

  expect(api.post).not.toHaveBeenCalled();
});

it("locks the server's session on request", () => {
  lockSession();

  expect(api.post).toHaveBeenCalledWith('/account/lock');
});

it('locks the page when the server has locked the session', async () => {
  await queryClient.prefetchQuery({
    queryKey: ['patients'],
    queryFn: () => Promise.reject(new ApiError(403, 'session_locked', '')),
  });

  expect(idleLock.isLocked()).toBe(true);
});
