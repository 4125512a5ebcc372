import { beforeEach, expect, it, vi } from 'vitest';
import { createServerClock } from './serverClock';

const WORKSTATION_TIME = new Date('2020-06-01T10:00:00Z');
const DATE_HEADER = 'Tue, 12 Jan 2027 07:00:00 GMT';

beforeEach(() => {
  vi.useFakeTimers({ now: WORKSTATION_TIME });
});

it("runs on from the server's time, whatever the workstation's is", () => {
  const clock = createServerClock();
  clock.subscribe(vi.fn());

  clock.synchronize(DATE_HEADER);
  vi.advanceTimersByTime(60_000);

  expect(clock.getSnapshot().toISOString()).toBe('2027-01-12T07:01:00.000Z');
});

it('does not notify for a header that agrees with it', () => {
  const clock = createServerClock();
  const listener = vi.fn();
  clock.synchronize(DATE_HEADER);
  clock.subscribe(listener);

  clock.synchronize('Tue, 12 Jan 2027 07:00:01 GMT');

  expect(listener).not.toHaveBeenCalled();
});

it('ignores an unreadable header', () => {
  const clock = createServerClock();

  clock.synchronize('not a date');

  expect(clock.now()).toEqual(WORKSTATION_TIME);
});
