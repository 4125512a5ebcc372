import { fireEvent } from '@testing-library/react';
import { beforeEach, expect, it, vi } from 'vitest';
import { IDLE_TIMEOUT_MS, idleLock } from './idleLock';

beforeEach(() => {
  vi.useFakeTimers();
  idleLock.start('first-user');
  return idleLock.subscribe(vi.fn());
});

it('locks after exactly 30 minutes without activity', () => {
  vi.advanceTimersByTime(30 * 60_000 - 1);
  expect(idleLock.isLocked()).toBe(false);

  vi.advanceTimersByTime(1);
  expect(idleLock.isLocked()).toBe(true);
});

it('counts again from a key press', () => {
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  fireEvent.keyDown(document.body);
  vi.advanceTimersByTime(IDLE_TIMEOUT_MS - 1);

  expect(idleLock.isLocked()).toBe(false);
});

it('is not lifted by the activity that wakes a sleeping computer', () => {
  vi.setSystemTime(Date.now() + IDLE_TIMEOUT_MS);

  fireEvent.pointerMove(document.body);

  expect(idleLock.isLocked()).toBe(true);
});

it('is not lifted by a page load', () => {
  idleLock.lock();

  idleLock.start('first-user');

  expect(idleLock.isLocked()).toBe(true);
});

it("is not lifted by another user's sign-in", () => {
  idleLock.lock();

  idleLock.start('second-user');
  idleLock.unlock();
  idleLock.start('first-user');

  expect(idleLock.isLocked()).toBe(true);
});
